const fs = require("node:fs");
const path = require("node:path");
const { ROOT_DIRECTORY } = require("../scripts/environment");

// The headless shell comes first, because it needs less CPU time.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

const exportServer = {
  command: "node dev/scripts/servePreviewExport.js",
  cwd: ROOT_DIRECTORY,
  // Playwright stores the named group in the environment variable PREVIEW_URL.
  wait: { stdout: /Serving the preview at (?<preview_url>\S+)/ },
  timeout: 600_000,
};

/** Without PREVIEW_URL, the address of a running preview, Playwright exports the dev entry and serves it. */
const sharedConfig = {
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  webServer: process.env.PREVIEW_URL ? undefined : exportServer,
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    locale: "en-GB",
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
};

module.exports = { sharedConfig };
