import { scene } from "../scene";

scene("startup error and restored backup", async ({ app, page }) => {
  await app.openApp({
    stage: "unpaired",
    isLocked: true,
    prepare: async ({ adapters: { secureStore } }) => {
      await secureStore.deleteItem("encryptionKeys");
      const { getItem } = secureStore;
      secureStore.getItem = async () => {
        secureStore.getItem = getItem;
        throw new Error("keychain is unavailable");
      };
    },
  });
  await page.getByText(app.t("lock.startup.title")).waitFor();
  await app.captureScreen("startup-error");
  await page.getByRole("button", { name: app.t("common.retry") }).click();
  await page.getByText(app.t("pairing.wipe.keyMissing.title")).waitFor();
  await app.captureScreen("restored-backup");
});

scene("crash", async ({ app, page }) => {
  await app.openApp({ stage: "approved" });
  // Metro's error overlay would cover the crash screen.
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none !important; }" });
  // Settings formats the pairing time while it renders.
  await page.evaluate(() => delete Intl.DateTimeFormat.prototype.format);
  await app.openRoute("/settings");
  await page.getByText(app.t("common.crash.title")).waitFor();
  await app.captureScreen("crash");
});
