import path from "node:path";
import { expect, test } from "@playwright/test";
import { createPreviewDevice } from "../playwright/createPreviewDevice";
import { findAccessibilityViolations } from "../playwright/findAccessibilityViolations";

const COLOR_SCHEMES = ["light", "dark"];
// Animations driven by JavaScript give no signal when they end.
const ANIMATION_DURATION_MS = 400;
// Scrolling with the keyboard is a concern of browsers only.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable"];

export { expect };

/** Runs in the page. Playwright's option to disable animations would also end the one that shows a snackbar. */
function finishTransitions() {
  for (const animation of document.getAnimations()) {
    if (animation instanceof CSSTransition) animation.finish();
  }
}

export const scene = test.extend({
  screenshotDirectory: ["", { option: true }],

  /** captureScreen(name) writes the page as one PNG file per color scheme, and checks each with axe. */
  async captureScreen({ page, screenshotDirectory }, provideFixture, testInfo) {
    const [sizeName, language] = testInfo.project.name.split("-");
    await provideFixture(async (name) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.evaluate(finishTransitions);
        const fileName = `${path.basename(testInfo.file, ".js")}-${name}.${sizeName}-${colorScheme}-${language}.png`;
        await page.screenshot({ path: path.join(screenshotDirectory, fileName) });
        const violations = await findAccessibilityViolations(page, { disabledRules: BROWSER_ONLY_RULES });
        expect.soft(violations, `accessibility violations in ${fileName}`).toEqual([]);
      }
    });
  },

  /** A preview device on the fake server's demo school. */
  async app({ page, locale, captureScreen }, provideFixture) {
    const device = await createPreviewDevice(page, { language: locale });
    await provideFixture({ ...device, captureScreen });
    expect(device.pageErrors).toEqual([]);
  },
});
