import { signInAsAdministrator } from "./admin/adminSession";
import { expect, test } from "./support/fixtures";

test("acceptance check 1, PIN lockout: five wrong PINs lock the entry for 5 minutes", async ({ openDevice }) => {
  const device = await openDevice({ stage: "fresh" });
  await device.enterPin();
  await device.enterPin();
  await expect(device.getHeading("Pair device")).toBeVisible();
  await device.page.clock.setFixedTime(Date.now());
  await device.relaunchApp({ isLocked: true });

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await device.enterPin("000000");
    await expect(device.page.getByLabel("0 of 6 digits entered")).toBeVisible();
  }

  await expect(device.page.getByText("Try again in 5:00 min")).toBeVisible();
  await expect(device.page.getByRole("button", { name: "1", exact: true })).toBeDisabled();
});

test("acceptance check 2, pairing approval: Sign-in follows the administrator's approval", async ({
  page: adminPage,
  server,
  openDevice,
}) => {
  const device = await openDevice({ stage: "unpaired" });
  await device.submitPairingForm(await server.issuePairingCode());
  await expect(device.page.getByText("waiting for approval")).toBeVisible();

  await signInAsAdministrator(adminPage, server);
  await adminPage.goto(`${server.proxyUrl}/admin/devices`);
  await adminPage.getByRole("button", { name: /^Approve .*Browser preview/ }).click();
  await expect(adminPage.getByRole("row", { name: "Browser preview" })).toContainText("Approved");
  // A browser has no pull to refresh, and this button runs the same action.
  await device.pressButton("Check again");

  await expect(device.getHeading("Sign in to sync")).toBeVisible();
});

test("acceptance check 11, revoked device: a notice, a wipe, and the Pair screen", async ({ server, openDevice }) => {
  const device = await openDevice();
  await device.runSync();
  await server.revokeDevice();

  await device.startSync();

  await expect(device.getHeading("This device was revoked")).toBeVisible();
  await device.pressButton("Continue");
  await expect(device.getHeading("Pair device")).toBeVisible();
  expect(await device.evaluateInPreview(({ adapters }) => adapters.database.checkExists())).toBe(false);
  expect(await device.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("a QR link pairs a fresh install without typing", async ({ server, openDevice }) => {
  const query = new URLSearchParams({ server: server.apiUrl, code: await server.issuePairingCode() });
  const device = await openDevice({ stage: "fresh", route: `/pair?${query}` });
  await device.enterPin();
  await device.enterPin();

  await device.pressButton("Request approval");

  await expect(device.page.getByText("waiting for approval")).toBeVisible();
});
