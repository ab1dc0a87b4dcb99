import { random } from "../../src/adapters/random";
import { version } from "../../package.json";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { database, photoFiles, secureStore } from "./browserStorage";
import { createSwitchableNetwork } from "./createSwitchableNetwork";

const DEVICE_DESCRIPTION = {
  deviceName: "Browser preview",
  appVersion: version,
  platformIdentifier: "browser-preview",
};

export function createBrowserAdapters(sendRequest) {
  const { network, httpAdapter } = createSwitchableNetwork(sendRequest);
  window.addEventListener("online", () => network.setConnected(true));
  window.addEventListener("offline", () => network.setConnected(false));
  return {
    database,
    secureStore,
    photoFiles,
    random,
    network,
    httpAdapter,
    deviceInfo: { describeDevice: async () => DEVICE_DESCRIPTION },
    // The browser has no app switcher.
    screenPrivacy: { hideAppSwitcherPreview: async () => {} },
    DatePicker: BrowserDatePicker,
  };
}
