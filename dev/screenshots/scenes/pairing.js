import { scene } from "../scene";

scene("pairing form", async ({ app, page }) => {
  await app.openApp({ stage: "unpaired" });
  await app.captureScreen("form");
  await app.openRoute("/pair?server=http%3A%2F%2Fpultino.school.example&code=7KQ2-M9XD-41TB");
  await page.getByRole("button", { name: app.t("pairing.submit") }).click();
  await app.captureScreen("http-refused");
  await app.openRoute("/unknown");
  await app.captureScreen("unknown-link");
});

scene("waiting for approval", async ({ app, page }) => {
  await app.openApp({ stage: "pending" });
  await page.getByRole("button", { name: app.t("pairing.approval.check") }).click();
  await app.captureScreen("waiting");
  await app.setOffline(true);
  await page.getByRole("button", { name: app.t("pairing.approval.check") }).click();
  await page.getByRole("alert").waitFor();
  await app.captureScreen("waiting-offline");
  await page.getByRole("button", { name: app.t("pairing.cancel.action") }).click();
  await app.captureScreen("cancel");
});

scene("revocation", async ({ app, page }) => {
  await app.openApp({
    prepare: async ({ actions, server }) => {
      await actions.setPartialGrade({ columnId: "maths-9b-5", studentId: "mia", value: "2-" });
      server.revokeDevice();
    },
  });
  await page.getByText(app.t("pairing.wipe.revoked.title")).waitFor();
  await app.captureScreen("revoked");
});

scene("pairing again after a server restore", async ({ app, page }) => {
  async function submitCode(teacherId) {
    const pairingCode = await app.evaluateInPreview(({ server }, id) => server.issuePairingCode(id), teacherId);
    await page.getByLabel(app.t("pairing.code")).fill(pairingCode);
    await page.getByRole("button", { name: app.t("pairing.submit") }).click();
  }

  await app.openApp({
    route: "/sync",
    prepare: async ({ actions, server }) => {
      await actions.setPartialGrade({ columnId: "maths-9b-5", studentId: "mia", value: "2-" });
      server.school.devices = [];
    },
  });
  const pairAgainButton = page.getByRole("button", { name: app.t("pairing.again.title") });
  await pairAgainButton.waitFor();
  await app.captureScreen("unknown-device");
  await pairAgainButton.click();
  await submitCode("okafor");
  await app.captureScreen("again-refused");
  await submitCode("weber");
  await app.captureScreen("again-waiting");
});
