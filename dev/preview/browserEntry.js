import { registerRootComponent } from "expo";
import { router } from "expo-router";
import { createRoot } from "react-dom/client";
import { Root } from "../../src/Root";
import { createBrowserAdapters } from "../adapters/createBrowserAdapters";
import { createProxyHttpAdapter } from "../adapters/createProxyHttpAdapter";
import { openHeadlessDevice } from "../openHeadlessDevice";
import { createPersistentFakeServer } from "./createPersistentFakeServer";
import { SwitchPanel } from "./SwitchPanel";

// Playwright sets previewOptions before this file runs, and then drives the page through window.preview.
const { apiUrl, proxyUrl } = window.previewOptions ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  proxyUrl: process.env.EXPO_PUBLIC_PROXY_URL,
};
const fakeServer = proxyUrl ? null : createPersistentFakeServer();
const adapters = createBrowserAdapters(fakeServer?.httpAdapter ?? createProxyHttpAdapter({ apiUrl, proxyUrl }));

function launchApp() {
  registerRootComponent(() => <Root adapters={adapters} />);
}

function renderSwitchPanel() {
  const container = document.body.appendChild(document.createElement("aside"));
  createRoot(container).render(<SwitchPanel server={fakeServer} adapters={adapters} />);
}

if (window.previewOptions) {
  window.preview = { adapters, server: fakeServer, router, launchApp, openHeadlessDevice };
} else {
  launchApp();
  if (fakeServer) {
    renderSwitchPanel();
  }
}
