const { defineConfig } = require("@playwright/test");
const { sharedConfig } = require("./dev/playwright/sharedConfig");

module.exports = defineConfig({ ...sharedConfig, testDir: "tests/e2e" });
