import { findAccessibilityViolations } from "../../../dev/playwright/findAccessibilityViolations";
import { listSubpages, MENU_PAGES } from "./adminPages";
import { simulateSchoolDay } from "./deviceActivity";
import { expect, test } from "./fixtures";

test("the login with its error has no accessibility violation", async ({ page, server }) => {
  await page.goto(`${server.proxyUrl}/admin`);
  await page.getByLabel("Username").fill(server.admin.username);
  await page.getByLabel("Password").fill("wrong");
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByLabel("Password")).toHaveAccessibleDescription("The username or the password is wrong.");
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("the pages behind the login have no accessibility violation", async ({ admin, page, server }) => {
  test.slow();
  for (const { name, path, trigger } of [...MENU_PAGES, ...listSubpages(await simulateSchoolDay(server))]) {
    await admin.openPage(path, trigger);

    await expect(page.locator("#error-message"), name).toHaveCount(name === "not-found" ? 1 : 0);
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  }
});
