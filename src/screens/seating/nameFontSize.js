import { typography } from "../../theme";

const MIN_FONT_SIZE = 9;
// Advance widths in Inter SemiBold, in em.
const LETTER_WIDTHS = { narrow: 0.35, regular: 0.62, wide: 0.9 };

function estimateLetterWidth(letter) {
  if ("fijlrtI .".includes(letter)) return LETTER_WIDTHS.narrow;
  return "mwMW".includes(letter) ? LETTER_WIDTHS.wide : LETTER_WIDTHS.regular;
}

/**
 * The font size, from MIN_FONT_SIZE to the caption's, at which `name` fits `maxWidth`. adjustsFontSizeToFit would lay
 * out each name repeatedly, and would give a given name and its suffix different sizes.
 */
export function calculateNameFontSize(name, maxWidth) {
  const widthInEm = Array.from(name).reduce((sum, letter) => sum + estimateLetterWidth(letter), 0);
  const fittingSize = Math.floor((2 * maxWidth) / widthInEm) / 2;
  return Math.min(Math.max(fittingSize, MIN_FONT_SIZE), typography.caption.fontSize);
}
