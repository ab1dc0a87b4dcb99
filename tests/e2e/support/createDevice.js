import { expect } from "@playwright/test";
import { createPreviewDevice } from "../../../dev/playwright/createPreviewDevice";

/** A preview device on the real server, with the steps that a teacher takes on its screens. */
export async function createDevice(page, server, teacherId) {
  const previewDevice = await createPreviewDevice(page, { realServer: server });
  const getHeading = (name) => page.getByRole("heading", { name, exact: true });
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();
  const fillField = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  const openTab = (name) => page.getByRole("tab", { name }).click();

  async function submitPairingForm(pairingCode) {
    await fillField("Server address", server.apiUrl);
    await fillField("Pairing code", pairingCode);
    await pressButton("Request approval");
  }

  async function submitCredentials({ username, password } = server.getCredentials(teacherId)) {
    await fillField("Username", username);
    await fillField("Password", password);
    await pressButton("Sign in and sync");
  }

  async function startSync(credentials) {
    await previewDevice.evaluateInPreview(({ router }) => router.canDismiss() && router.dismissAll());
    await openTab("Sync");
    await pressButton("Sync now");
    await submitCredentials(credentials);
  }

  /** Ends on the Sync tab. */
  async function runSync() {
    await startSync();
    await expect(getHeading(/^(Sync complete|Not everything arrived)$/)).toBeVisible();
    await pressButton("Done");
  }

  return {
    ...previewDevice,
    getHeading,
    pressButton,
    openTab,
    submitPairingForm,
    submitCredentials,
    startSync,
    runSync,
  };
}
