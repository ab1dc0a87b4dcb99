import { expect } from "@playwright/test";
import { createTranslator } from "../../src/i18n/translator";
import { TEST_PIN } from "../testPin";

const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

/** Runs in the page. With the real server, the administrator's part goes back to Node through callRealServer. */
function openHeadlessDeviceInPage({ stage, teacherId }) {
  const { adapters, server, openHeadlessDevice } = window.preview;
  const bindMethod = (name) => [name, (argument) => window.callRealServer(name, argument)];
  const realServer = Object.fromEntries(["issuePairingCode", "approveDevice", "getCredentials"].map(bindMethod));
  const serverUrl = window.previewOptions.apiUrl;
  return openHeadlessDevice({ adapters, server: server ?? realServer, serverUrl, stage, teacherId });
}

/** Drives the preview in page as one device. Without realServer, the page runs the fake server on the demo school. */
export async function createPreviewDevice(page, { realServer, language = "en" } = {}) {
  const { t } = createTranslator(language);
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
  // A connection without a handler stays silent, so that a saved file does not reload the page.
  await page.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  await page.exposeFunction("callRealServer", (name, argument) => realServer[name](argument));
  await page.addInitScript((options) => (window.previewOptions = options), {
    apiUrl: realServer?.apiUrl,
    proxyUrl: realServer?.proxyUrl,
  });

  async function loadPreview(route) {
    await page.goto(route);
    expect(pageErrors, "errors while loading the preview").toEqual([]);
  }

  async function evaluateInPreview(callback, argument) {
    const preview = await page.evaluateHandle(() => window.preview);
    return preview.evaluate(callback, argument);
  }

  async function enterPin(pin = TEST_PIN) {
    for (const digit of pin) {
      await page.getByRole("button", { name: digit, exact: true }).click();
    }
  }

  async function unlockApp() {
    await enterPin();
    await expect(page.getByRole("heading", { name: t("lock.unlock.title") })).toBeHidden();
  }

  async function launchApp(shouldUnlock) {
    await evaluateInPreview((preview) => preview.launchApp());
    if (shouldUnlock) {
      await unlockApp();
    }
  }

  return {
    page,
    pageErrors,
    t,
    enterPin,
    unlockApp,
    /** Runs callback({server, adapters, router}, argument) in the page. */
    evaluateInPreview,
    openRoute: (route) => evaluateInPreview(({ router }, href) => router.navigate(href), route),
    setOffline: (isOffline) =>
      evaluateInPreview(({ adapters }, isConnected) => adapters.network.setConnected(isConnected), !isOffline),

    /** prepare(headlessDevice, argument) runs in the page before the app launches, and can close over nothing. */
    async openApp({ stage = "synced", route = "/", teacherId, isLocked = false, prepare = () => {}, argument } = {}) {
      await loadPreview(route);
      const headlessDevice = await page.evaluateHandle(openHeadlessDeviceInPage, { stage, teacherId });
      await headlessDevice.evaluate(prepare, argument);
      await headlessDevice.evaluate((device) => device.close());
      await launchApp(stage !== "fresh" && !isLocked);
    },

    async relaunchApp({ route = "/", isLocked = false } = {}) {
      await loadPreview(route);
      await launchApp(!isLocked);
    },
  };
}
