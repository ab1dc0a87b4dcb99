import { expect, test as serverTest } from "../support/fixtures";

export { expect };

const DESKTOP_VIEWPORT = { width: 1366, height: 820 };

/** Sets the session cookie without loading a page. */
async function createSession(page, { proxyUrl, admin: { username, password } }) {
  const response = await page.request.post(`${proxyUrl}/admin/login`, {
    form: { username, password },
    maxRedirects: 0,
  });
  expect(response.status(), "status of the sign-in").toBe(303);
}

/** Keeps the viewport of the Playwright project. */
export const adminTest = serverTest.extend({
  /** Signs the test's page in, and fails the test on a script error or a violation of the content security policy. */
  async admin({ page, server }, provideFixture) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) {
        pageErrors.push(message.text());
      }
    });
    await createSession(page, server);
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

export const test = adminTest.extend({ viewport: DESKTOP_VIEWPORT });
