import { darkTheme, lightTheme } from "../../src/theme/colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ["page", "surface", "surfaceMuted", "primaryTint"],
  textSecondary: ["page", "surface", "surfaceMuted", "primaryTint"],
  textSubtle: ["page", "surface"],
  primary: ["page", "surface", "primaryTint"],
  primaryStrong: ["primaryTint"],
  onPrimary: ["primary"],
  pending: ["pendingTint", "surface"],
  error: ["errorTint", "surface"],
  success: ["successTint", "surface"],
  failing: ["page", "surface", "surfaceMuted", "primaryTint"],
  onSolid: ["brand", "pendingSolid", "successSolid", "errorSolid"],
};

// The formulas of WCAG 2.2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ light: lightTheme, dark: darkTheme }))("%s theme", (_name, { colors, accents }) => {
  const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  );

  test.each(pairs)("%s on %s meets WCAG AA", (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(accents))(
    "text on the %s accent meets WCAG AA",
    (_accentName, { solid, text, tint, border }) => {
      expect(calculateContrast(colors.onSolid, solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      expect(calculateContrast(colors.textSecondary, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      expect(calculateContrast(text, border)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(["borderStrong", "pendingDot"])("%s stands out from the surface", (colorName) => {
    expect(calculateContrast(colors[colorName], colors.surface)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
