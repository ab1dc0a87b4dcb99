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

async function recordNineWrongPins({ adapters }) {
  const appLock = JSON.parse(await adapters.secureStore.getItem("appLock"));
  await adapters.secureStore.setItem("appLock", JSON.stringify({ ...appLock, failedAttempts: 9 }));
}

scene("tenth wrong PIN", async ({ app, page }) => {
  await app.openApp({ isLocked: true, prepare: recordNineWrongPins });
  await app.captureScreen("last-attempt");
  await app.enterPin("000000");
  await expect(page.getByRole("heading", { name: app.t("lock.unlock.title") })).toBeHidden();
  await app.captureScreen("wiped");
});
