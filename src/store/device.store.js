import { createStore } from "zustand/vanilla";

import { convertToAppError } from "../domain/errors";

const UNPAIRED_DEVICE = { id: null, serverUrl: null, status: "unpaired", pairedAt: null, teacherName: null };

export function createDeviceStore({ deviceService, wipeService }) {
  return createStore((set, get) => {
    // The device secret stays out of the store.
    async function loadDevice() {
      const { id, serverUrl, status, pairedAt, teacherName } =
        (await deviceService.readPairedDevice()) ?? UNPAIRED_DEVICE;
      set({ device: { id, serverUrl, status, pairedAt, teacherName } });
    }

    return {
      device: UNPAIRED_DEVICE,
      wipeNotice: null,
      statusCheckError: null,

      loadDevice,
      pairDevice: (input) => deviceService.pairDevice(input).then(loadDevice),
      refreshDeviceStatus: () => deviceService.refreshDeviceStatus().then(loadDevice),
      unpairAndWipe: deviceService.unpairAndWipe,
      resumeWipe: async () => set({ wipeNotice: await wipeService.resumeWipe() }),
      handleWipe: (wipeNotice) => set({ device: UNPAIRED_DEVICE, wipeNotice, statusCheckError: null }),

      /** The check after an unlock. Its failure is recorded and not raised, since the app works without a server. */
      async checkDeviceStatus() {
        set({
          statusCheckError: await get()
            .refreshDeviceStatus()
            .then(() => null, convertToAppError),
        });
      },

      async cancelPairing() {
        // The form returns at once, although telling an unreachable server takes until its timeout.
        set({ device: UNPAIRED_DEVICE });
        await deviceService.cancelPairing().finally(loadDevice);
      },

      async dismissWipeNotice() {
        await wipeService.finishWipe();
        set({ wipeNotice: null });
      },
    };
  });
}
