import { mergeTests } from "@playwright/test";
import { listSubpages, MENU_PAGES } from "../../../tests/e2e/admin/adminPages";
import { createUnknownOutcome, simulateSchoolDay } from "../../../tests/e2e/admin/deviceActivity";
import { adminTest } from "../../../tests/e2e/admin/fixtures";
import { expect, scene } from "../scene";

const EMPTY_PAGE_NAMES = ["overview", "devices", "sync-log", "grade-entry", "columns", "school-system", "licence"];
const NEW_PASSWORD = "another long password";

const adminScene = mergeTests(adminTest, scene).extend({
  // Every size is that of a phone or a tablet, and the controls are larger on a touch screen.
  hasTouch: true,

  async capturePages({ admin, captureScreen }, provideFixture) {
    await provideFixture(async (adminPages) => {
      for (const { name, path, trigger } of adminPages) {
        await admin.openPage(path, trigger);
        await captureScreen(name);
      }
    });
  },
});

/** Fills the fields by their IDs, which are the same in every language, and submits with the Enter key. */
async function submitFields(page, textById) {
  for (const [id, text] of Object.entries(textById)) {
    await page.locator(`#${id}`).fill(text);
  }
  await page.keyboard.press("Enter");
}

function waitForInvalidField(page) {
  return page.locator("[aria-invalid]:focus").waitFor();
}

adminScene("pages of the menu", async ({ server, capturePages }) => {
  adminScene.slow();
  await simulateSchoolDay(server);
  await capturePages(MENU_PAGES);
});

adminScene("subpages", async ({ server, capturePages }) => {
  adminScene.slow();
  await capturePages(listSubpages(await simulateSchoolDay(server)));
});

adminScene("pages of a new installation", async ({ server, capturePages }) => {
  await server.postJson("/empty-school");
  const emptyPages = MENU_PAGES.filter(({ name }) => EMPTY_PAGE_NAMES.includes(name));
  await capturePages(emptyPages.map(({ name, path }) => ({ name: `${name}-empty`, path })));
});

adminScene("first import", async ({ admin, page, server, captureScreen }) => {
  const [connection] = await server.listRows("school_system_connection");
  await server.postJson("/empty-school");
  await admin.openPage("/school-system");
  await page.locator("#certificate_trust").selectOption("ca");
  await page.locator("[data-text-field]").setInputFiles(server.caCertificatePath);
  await expect(page.locator("#certificate_pem")).toHaveValue(/BEGIN CERTIFICATE/);
  const { base_url, schema_name, username } = connection;
  await submitFields(page, { base_url, schema_name, username, password: "wrong" });
  await waitForInvalidField(page);
  await captureScreen("connection-refused");

  await submitFields(page, { password: server.svwsPassword });
  await page.locator(".statistics").waitFor();
  await captureScreen("first-import");
});

adminScene("totals to check", async ({ server, capturePages }) => {
  await createUnknownOutcome(server);
  await capturePages([{ name: "unknown-outcomes-filled", path: "/school-system/outcomes" }]);
});

adminScene("second administrator", async ({ admin, page, server, captureScreen }) => {
  const passwords = { new_password: NEW_PASSWORD, repeated_password: NEW_PASSWORD };
  await admin.openPage("/administrators/new");
  await submitFields(page, { display_name: "Tom Winter", username: server.admin.username, ...passwords });
  await waitForInvalidField(page);
  await captureScreen("administrator-invalid");

  await submitFields(page, { username: "winter", ...passwords });
  await page.locator(".snackbar").waitFor();
  await captureScreen("administrator-added");

  await admin.openPage("/administrators", "a[href$='/remove']");
  await captureScreen("administrator-remove");
});

adminScene("invalid columns", async ({ admin, page, captureScreen }) => {
  await admin.openPage("/columns/apply?state=without_columns");
  await submitFields(page, { "title-new-0": "Test 1", "weight_percent-new-0": "33,3", "title-new-1": "Oral" });
  await waitForInvalidField(page);
  await captureScreen("columns-invalid");
});

adminScene("error pages", async ({ server, capturePages }) => {
  const [{ id }] = await server.listRows("administrators");
  await capturePages([
    { name: "refusal", path: `/administrators/${id}/remove` },
    { name: "invalid-request", path: "/students?page=0" },
  ]);
});

adminScene("server error", async ({ server, capturePages }) => {
  await server.postJson("/corrupt-certificate");
  await capturePages([{ name: "server-error", path: "/school-system" }]);
});

adminScene("ended session", async ({ admin, page, context, server, captureScreen }) => {
  await admin.openPage("/licence");
  await context.clearCookies();
  await submitFields(page, { licence_number: "L-4711" });
  await page.locator("#session-error").waitFor();
  await captureScreen("session-ended");

  await admin.openPage("/login");
  await captureScreen("login");

  await submitFields(page, { username: server.admin.username, password: "wrong" });
  await waitForInvalidField(page);
  await captureScreen("login-refused");
});
