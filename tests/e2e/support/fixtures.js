import { test as baseTest, expect } from "@playwright/test";
import { startRealServer } from "../../support/realServer/startRealServer";
import { createDevice } from "./createDevice";

export { expect };

export const test = baseTest.extend({
  workerServer: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const server = await startRealServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  /** The real server, reset to the demo school. */
  async server({ workerServer }, provideFixture) {
    await workerServer.reset();
    await provideFixture(workerServer);
  },

  /**
   * Each call returns another device in its own browser context, and takes the options of openApp. The school exposes
   * its photos only with exposesPhotos, because their download takes longer than the rest of a sync.
   */
  async openDevice({ browser, server }, provideFixture) {
    const devices = [];
    await provideFixture(async ({ exposesPhotos = false, ...options } = {}) => {
      await server.setExposure({ photos: exposesPhotos });
      const device = await createDevice(await browser.newPage(), server, options.teacherId);
      devices.push(device);
      await device.openApp(options);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    expect(devices.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },
});
