import { failSignIn, pairDevice, uploadChanges } from "./deviceActivity";
import { expect, test } from "./fixtures";

test("a paired device appears without a reload and is approved", async ({ admin, page, server }) => {
  await admin.openPage("/devices");
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  await pairDevice(server, server.teachers[0]);
  await admin.pressButton("Approve Katrin Weber");

  await expect(admin.rows).toContainText(["Approved"]);
  expect(await server.listRows("devices")).toMatchObject([{ status: "approved" }]);
});

test("a live update keeps the search and its focus", async ({ admin, page, server }) => {
  await admin.openPage("/devices");
  await page.getByRole("searchbox").fill("weber");
  await expect(page.getByText("Nothing matches")).toBeVisible();

  await pairDevice(server, server.teachers[1]);
  await pairDevice(server, server.teachers[0]);

  await expect(admin.rows).toHaveText([/Katrin Weber/]);
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("a device is revoked after a confirmation", async ({ admin, server }) => {
  await pairDevice(server, server.teachers[0]);
  await admin.openPage("/devices");

  await admin.followLink("Revoke Katrin Weber");
  await admin.pressButton("Revoke device");

  await expect(admin.rows).toContainText(["Revoked"]);
});

test("the printed sheet has a slip per teacher and no controls", async ({ admin, page, server }) => {
  await admin.openPage("/pairing");

  await admin.pressButton(/Print \d+ codes/);
  await page.emulateMedia({ media: "print" });

  await expect(page.getByRole("img", { name: /^QR code/ })).toHaveCount(server.teachers.length);
  await expect(page.getByRole("button").or(page.getByRole("link"))).toHaveCount(0);
});

test("a failed sign-in appears in the open sync log", async ({ admin, page, server }) => {
  await admin.openPage("/sync-log");
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  await failSignIn(server, server.teachers[0]);

  await expect(admin.rows).toContainText(["Wrong username or password"]);
});

test("a sync log entry opens to its changes", async ({ admin, page, server }) => {
  await uploadChanges(server);
  await admin.openPage("/sync-log");

  await admin.followLink("Changes Katrin Weber");
  await page.waitForURL(/sync-log\/.+/);
  await page.getByLabel("Result").selectOption("Rejected");

  await expect(admin.rows).toHaveText([/Test 1[^]*12\s+Rejected\s*Grade not on the scale/]);
});
