import { Text } from "../../components";

export const MAX_TABLE_FONT_SCALE = 1.5;

/** The factor by which a table's rows and columns grow with the system's text size. */
export function getTableScale(fontScale) {
  return Math.min(Math.max(fontScale, 1), MAX_TABLE_FONT_SCALE);
}

/** One line in a cell or key of fixed size. Its growth is limited, so that names, grades and keypad fit together. */
export function TableText(textProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} {...textProps} />;
}
