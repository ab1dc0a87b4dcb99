const path = require("node:path");
const { defineConfig } = require("@playwright/test");
const { sharedConfig } = require("../playwright/sharedConfig");
const { ROOT_DIRECTORY } = require("../scripts/environment");

const SIZES = {
  small: { viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 },
  phone: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
  tablet: { viewport: { width: 820, height: 1180 } },
  landscape: { viewport: { width: 1180, height: 820 } },
};
const COLOR_SCHEMES = ["light", "dark"];
const LANGUAGES = ["en", "de"];

const screenshotDirectory = path.resolve(ROOT_DIRECTORY, process.env.SCREENSHOT_DIRECTORY ?? "screenshots");

const projects = Object.entries(SIZES).flatMap(([sizeName, size]) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    LANGUAGES.map((locale) => ({
      name: `${sizeName}-${colorScheme}-${locale}`,
      use: { ...size, colorScheme, locale, screenshotDirectory, contextOptions: { reducedMotion: "reduce" } },
    })),
  ),
);

module.exports = defineConfig({
  ...sharedConfig,
  testDir: "scenes",
  testMatch: "*.js",
  outputDir: path.join(screenshotDirectory, "failures"),
  projects,
});
