import { expect, test } from "./fixtures";

test("a term is locked on the grade entry page", async ({ admin, server }) => {
  await admin.openPage("/grade-entry");

  await admin.pressButton("Lock term");

  await expect(admin.confirmation).toContainText("locked");
  expect(await server.listRows("terms")).toMatchObject([{ grade_entry_open: false }, { grade_entry_open: false }]);
});

test("a double click mails one reminder", async ({ admin, page, server }) => {
  await admin.openPage("/grade-entry");
  await page.getByRole("searchbox").fill("bohm");

  await page.getByRole("button", { name: "Remind 1 teacher" }).dblclick();

  await expect(admin.confirmation).toHaveText("Reminder mailed to 1 teacher.");
  expect(await server.listRows("admin_actions", { kind: "reminders_sent" })).toHaveLength(1);
});

test("a set of columns is applied to the courses without columns", async ({ admin, page }) => {
  await admin.openPage("/columns");
  await page.getByLabel("Status").selectOption("Without columns");
  await admin.followLink("Set up 3 courses");

  await admin.fillField("Title of column 1", "Athletics");
  await admin.fillField("Weight of column 1", "50");
  await admin.pressButton("Apply to 3 courses");

  await expect(admin.confirmation).toHaveText("Columns applied to 3 courses.");
  await expect(admin.rows.filter({ hasText: "Sport 5a" })).toContainText("Athletics 50%");
});

test("the weight of a column is changed in the courses that have it", async ({ admin, page }) => {
  await admin.openPage("/columns?subject=Maths");
  await page.getByLabel("Column", { exact: true }).selectOption("Oral");
  await admin.followLink(/Edit column in \d+ courses/);

  await admin.fillField("Weight %", "45");
  await admin.pressButton("Apply to");

  await expect(admin.rows.filter({ hasText: "Maths 5a" })).toContainText("Oral 45%");
});

test("the columns of the previous term are copied after a preview", async ({ admin }) => {
  await admin.openPage("/columns?search=maths+9b");

  await admin.followLink("Copy previous term");
  await admin.pressButton("Copy columns");

  await expect(admin.confirmation).toHaveText("Columns of the previous term copied to 1 course.");
});

test("an invalid weight gets the focus, and the typed title is kept", async ({ admin, page }) => {
  await admin.openPage("/columns");
  await admin.followLink("Edit Sport 5a");

  await admin.fillField("Title of column 1", "Swimming");
  await admin.fillField("Weight of column 1", "150");
  await admin.pressButton("Save columns");

  await expect(page.locator(":focus")).toHaveAccessibleDescription("Enter 100 or less.");
  await expect(page.getByLabel("Title of column 1")).toHaveValue("Swimming");
});

test("a warning is withdrawn after a confirmation", async ({ admin, server }) => {
  const noticeCount = (await server.listRows("warning_notices")).length;
  await admin.openPage("/warnings");

  await admin.followLink("Withdraw");
  await admin.pressButton("Withdraw warning");

  await expect(admin.confirmation).toContainText("withdrawn");
  expect(await server.listRows("warning_notices")).toHaveLength(noticeCount - 1);
});
