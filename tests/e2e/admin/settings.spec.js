import { signInAsAdministrator } from "./adminSession";
import { uploadChanges } from "./deviceActivity";
import { expect, test } from "./fixtures";

const NEW_PASSWORD = "another long password";

test("access is given with the arrow keys and the space bar", async ({ admin, page }) => {
  await admin.openPage("/access");
  await page.getByRole("button", { name: "Omar Haddad, Maths 5a" }).focus();

  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Space");

  await expect(page.getByRole("button", { name: "Omar Haddad, Sport 5a", pressed: true })).toBeFocused();
});

test("the skip link leads to the first exposure switch", async ({ admin, page }) => {
  await admin.openPage("/exposure");

  for (const key of ["Tab", "Enter", "Tab", "Space"]) {
    await page.keyboard.press(key);
  }

  await expect(page.getByRole("switch", { name: "Photos", checked: false })).toBeFocused();
});

test("a switch without a connection keeps its state and says why", async ({ admin, page, context }) => {
  await admin.openPage("/exposure");
  await context.setOffline(true);

  await page.getByRole("switch", { name: "Photos" }).click();

  await expect(page.getByRole("alert")).toContainText("The server cannot be reached.");
  await expect(page.getByRole("switch", { name: "Photos" })).toBeChecked();
  expect(admin.pageErrors.splice(0)).toEqual(["Failed to fetch"]);
});

test("a switch on a page of an earlier session says why it is refused", async ({ admin, page, context, server }) => {
  await admin.openPage("/exposure");
  await signInAsAdministrator(await context.newPage(), server);

  await page.getByRole("switch", { name: "Photos" }).click();

  await expect(admin.confirmation).toContainText("The form has expired");
});

test("a past term is deleted after its school year is typed", async ({ admin, page, server }) => {
  const pastTerm = (await server.listRows("terms")).find((term) => !term.is_current);
  await admin.openPage("/terms");

  await admin.followLink("Delete");
  await page.getByLabel("to confirm").fill(pastTerm.school_year);
  await admin.pressButton("Delete term");

  await expect(admin.confirmation).toContainText("deleted");
  expect(await server.reconcile()).toEqual({ errorCode: null });
  expect(await server.listRows("terms")).toMatchObject([{ is_current: true }]);
});

test("the connection test names the school", async ({ admin, page }) => {
  await admin.openPage("/school-system");

  await admin.pressButton("Save and test");

  await expect(page.getByText("Connected to Lindenberg School")).toBeVisible();
});

test("Exchange now delivers the waiting values without a reload", async ({ admin, page, server }) => {
  await uploadChanges(server);
  await admin.openPage("/school-system");
  await expect(page.getByRole("link", { name: "3 Values waiting" })).toBeVisible();

  await admin.pressButton("Exchange now");

  await expect(page.getByRole("link", { name: "0 Values waiting" })).toBeVisible();
});

test("an expired licence stops pairing", async ({ admin, page }) => {
  await admin.openPage("/licence");
  await admin.fillField("Valid until", "2020-07-31");
  await admin.pressButton("Save licence");
  await expect(admin.confirmation).toContainText("saved");

  await admin.openPage("/pairing");

  await expect(page.getByRole("alert")).toContainText("Without a valid licence");
});

test("a successor is added and removes the first administrator", async ({ admin, page, server }) => {
  await admin.openPage("/administrators");
  await admin.followLink("Add administrator");
  await admin.fillField("Name", "Tom Winter");
  await admin.fillField("Username", "winter");
  await admin.fillField("New password", NEW_PASSWORD);
  await admin.fillField("Repeat the password", NEW_PASSWORD);
  await admin.pressButton("Add administrator");
  await expect(admin.rows.first()).toContainText("Administrator Tom Winter added.");

  await signInAsAdministrator(page, server, { username: "winter", password: NEW_PASSWORD });
  await admin.followLink("Administrators");
  await admin.followLink("Remove Karin Sommer");
  await admin.pressButton("Remove administrator");

  await expect(admin.rows.first()).toHaveText(/Tom Winter[^]*Administrator Karin Sommer removed/);
});

test("a password change keeps this browser signed in", async ({ admin, server }) => {
  await admin.openPage("/");
  await admin.followLink("Karin Sommer");

  await admin.fillField("Current password", server.admin.password);
  await admin.fillField("New password", NEW_PASSWORD);
  await admin.fillField("Repeat the password", NEW_PASSWORD);
  await admin.pressButton("Change password");

  await expect(admin.confirmation).toContainText("Password changed.");
});

test("a certificate is loaded from its file", async ({ admin, page, server }) => {
  await admin.openPage("/school-system");
  await admin.fillField("Certificate", "");

  await page.getByLabel("Load from a file").setInputFiles(server.caCertificatePath);

  await expect(page.getByLabel("Certificate", { exact: true })).toHaveValue(/^-----BEGIN CERTIFICATE-----/);
});
