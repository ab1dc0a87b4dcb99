import { expect, test as serverTest } from "../support/fixtures";
import { signInAsAdministrator } from "./adminSession";

export { expect };

const MIN_TABLET_WIDTH = 768;
const DESKTOP_VIEWPORT = { width: 1366, height: 820 };

export const test = serverTest.extend({
  /** The pages are made for tablets and desktops, so a desktop replaces a phone's viewport. */
  viewport: ({ viewport }, provideFixture) =>
    provideFixture(viewport.width < MIN_TABLET_WIDTH ? DESKTOP_VIEWPORT : viewport),

  /** Signs the test's page in, and fails the test on a script error or a violation of the content security policy. */
  async admin({ page, server }, provideFixture) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) {
        pageErrors.push(message.text());
      }
    });
    await signInAsAdministrator(page, server);
    await provideFixture({
      pageErrors,
      confirmation: page.getByRole("status"),
      rows: page.locator("#results tbody tr"),
      async openPage(path, triggerSelector) {
        const url = `${server.proxyUrl}/admin${path}`;
        await page.goto(url);
        if (triggerSelector) {
          await page.locator(triggerSelector).first().click();
          await page.waitForURL((nextUrl) => nextUrl.href !== url);
        }
      },
      pressButton: (name) => page.getByRole("button", { name }).click(),
      followLink: (name) => page.getByRole("link", { name }).first().click(),
      fillField: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    });
    expect(pageErrors).toEqual([]);
  },
});
