const path = require("node:path");
const { defineConfig } = require("@playwright/test");
const { sharedConfig } = require("../playwright/sharedConfig");
const { ROOT_DIRECTORY } = require("../scripts/environment");

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
const LANGUAGES = ["en", "de"];

const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);
const screenshotDirectory = path.resolve(ROOT_DIRECTORY, process.env.SCREENSHOT_DIRECTORY ?? "screenshots");

const projects = Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
  LANGUAGES.map((locale) => ({
    name: `${sizeName}-${locale}`,
    use: { viewport, deviceScaleFactor, locale, screenshotDirectory, contextOptions: { reducedMotion: "reduce" } },
  })),
);

module.exports = defineConfig({
  ...sharedConfig,
  testDir: "scenes",
  testMatch: "*.js",
  timeout: 300_000,
  outputDir: path.join(screenshotDirectory, "failures"),
  projects,
});
