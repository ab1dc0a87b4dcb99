import { listSubpages, MENU_PAGES } from "./adminPages";
import { simulateSchoolDay } from "./deviceActivity";
import { expect, test } from "./fixtures";

test("a set-up step on the overview leads to the courses that need it", async ({ admin, page }) => {
  await admin.openPage("/");

  await admin.followLink("Start Set up columns");

  await expect(page.getByRole("link", { name: "Set up 3 courses" })).toBeVisible();
});

test("the chosen language applies to the next page too", async ({ admin, page }) => {
  await admin.openPage("/");

  await admin.followLink("Deutsch");
  await admin.followLink("Noteneingabe");

  await expect(page.getByRole("heading", { name: "Bei wem noch Noten fehlen" })).toBeVisible();
});

test("after signing out, a page leads to the login", async ({ admin, page }) => {
  await admin.openPage("/");
  await admin.pressButton("Sign out");
  await page.waitForURL(/login/);

  await admin.openPage("/students");

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("the font comes from our server", async ({ admin, page }) => {
  await admin.openPage("/licence");

  const statuses = await page.evaluate(async () => (await document.fonts.load("1em Inter")).map((font) => font.status));

  expect(statuses).toEqual(["loaded"]);
});

test.describe("on a tablet in German", () => {
  test.use({ viewport: { width: 768, height: 1024 }, hasTouch: true, locale: "de" });

  test("the menu is a drawer", async ({ admin, page }) => {
    await admin.openPage("/");
    await expect(page.getByRole("navigation")).toBeHidden();

    await admin.pressButton("Menü");
    await admin.followLink("Lizenz");

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Lizenz");
  });
});

test.describe("on a small phone in German", () => {
  test.use({ viewport: { width: 360, height: 640 }, hasTouch: true, locale: "de" });

  test("no page is wider than the screen", async ({ admin, page, server }) => {
    for (const adminPage of [...MENU_PAGES, ...listSubpages(await simulateSchoolDay(server))]) {
      await admin.openPage(adminPage.path, adminPage.trigger);

      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), adminPage.name).toBe(360);
    }
  });
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("a switch still works", async ({ admin, page }) => {
    await admin.openPage("/exposure");

    await page.getByRole("switch", { name: "Photos" }).click();

    await expect(page.getByRole("switch", { name: "Photos" })).not.toBeChecked();
  });
});
