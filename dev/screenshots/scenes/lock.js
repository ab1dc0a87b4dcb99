import { expect, scene } from "../scene";

scene("set PIN", async ({ app }) => {
  await app.openApp({ stage: "fresh" });
  await app.captureScreen("set-pin");
  await app.enterPin();
  await app.enterPin("000");
  await app.captureScreen("repeat-pin");
  await app.enterPin("000");
  await app.captureScreen("mismatch");
});

scene("unlock", async ({ app, page }) => {
  async function enterWrongPin() {
    await app.enterPin("000000");
    await expect(page.getByLabel(app.t("lock.digitCount", { digitCount: 0, pinLength: 6 }))).toBeVisible();
  }

  await app.openApp({ isLocked: true });
  await enterWrongPin();
  await app.captureScreen("wrong-pin");
  for (let attempt = 2; attempt <= 5; attempt += 1) await enterWrongPin();
  await app.captureScreen("lockout");
  await page.getByRole("button", { name: app.t("lock.unlock.forgotPin") }).click();
  await app.captureScreen("forgot-pin");
});
