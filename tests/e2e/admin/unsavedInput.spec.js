import { signInAsAdministrator } from "./adminSession";
import { expect, test } from "./fixtures";

test("a form that is submitted after the session ended is saved after a sign-in in another tab", async ({
  admin,
  page,
  context,
  server,
}) => {
  await admin.openPage("/licence");
  await admin.fillField("Licence number", "L-4711");
  await context.clearCookies();
  await admin.pressButton("Save licence");
  await expect(page.getByRole("alert")).toContainText("Your session has ended.");

  const [loginPage] = await Promise.all([context.waitForEvent("page"), admin.followLink("Sign in in a new tab")]);
  await loginPage.waitForURL(/login/);
  await signInAsAdministrator(loginPage, server);
  await admin.pressButton("Save licence");

  await expect(admin.confirmation).toHaveText("Licence L-4711 saved.");
});

test("a background request after the session ended keeps the input", async ({ admin, page, context }) => {
  await admin.openPage("/school-system");
  await page.locator("#schema_name").fill("gymnasium");
  await context.clearCookies();

  await admin.pressButton("Exchange now");

  await expect(page.getByRole("alert")).toContainText("Your session has ended.");
  await expect(page.locator("#schema_name")).toHaveValue("gymnasium");
});

test("a form that is submitted without a connection keeps the input", async ({ admin, page, context }) => {
  await admin.openPage("/licence");
  await admin.fillField("Licence number", "L-4711");
  await context.setOffline(true);

  await admin.pressButton("Save licence");

  await expect(page.getByRole("alert")).toContainText("The server cannot be reached.");
  await expect(page.getByLabel("Licence number")).toHaveValue("L-4711");
  expect(admin.pageErrors.splice(0)).toEqual(["Failed to fetch"]);
});
