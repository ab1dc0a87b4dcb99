/** Signs in through the login form, in any language. `server` is the development server's description. */
export async function signInAsAdministrator(page, server, credentials = server.admin) {
  await page.goto(`${server.proxyUrl}/admin/login`);
  await page.locator("#username").fill(credentials.username);
  await page.locator("#password").fill(credentials.password);
  await page.locator("#password").press("Enter");
  await page.waitForURL(`${server.proxyUrl}/admin/`);
}
