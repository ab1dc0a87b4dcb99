const os = require("node:os");
const { defineConfig } = require("@playwright/test");
const { sharedConfig } = require("./dev/playwright/sharedConfig");

const { webServer } = sharedConfig;

module.exports = defineConfig({
  ...sharedConfig,
  testDir: "tests/e2e",
  // Each worker runs a server and a browser. Playwright's default ignores the process's CPU affinity.
  workers: Math.ceil(os.availableParallelism() / 2),
  // Minification would double the time of the export.
  webServer: webServer && { ...webServer, command: `${webServer.command} --no-minify` },
});
