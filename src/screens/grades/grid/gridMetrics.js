import { StyleSheet } from "react-native";

const ROW_HEIGHT = 48;
const AVERAGE_WIDTH = { narrowGrid: 82, wideGrid: 104 };
const MIN_WIDE_GRID_WIDTH = 600;
const NAME_WIDTH = { min: 112, max: 240, withAvatar: 160 };
const COLUMN_WIDTH = { min: 54, preferred: 68, preferredForLongTitles: 100, max: 140 };
const NAME_WIDTH_RATIO = 0.28;
// Long titles widen the columns only while this many stay visible.
const MIN_WIDENED_COLUMN_COUNT = 2;

/**
 * The sizes of the grid's parts in points. `scale` is the factor of the system's text size. Only whole columns are
 * visible, because a "2+" that is cut off reads as a "2".
 */
export function calculateGridMetrics({ width, columnCount, hasLongTitles, scale }) {
  const averageWidth = Math.round(
    AVERAGE_WIDTH[width >= MIN_WIDE_GRID_WIDTH * scale ? "wideGrid" : "narrowGrid"] * scale,
  );
  const sharedWidth = width - averageWidth;
  const minColumnWidth = Math.round(COLUMN_WIDTH.min * scale);
  const preferredColumnWidth = COLUMN_WIDTH[hasLongTitles ? "preferredForLongTitles" : "preferred"] * scale;

  const spareWidth = sharedWidth - columnCount * preferredColumnWidth;
  const preferredNameWidth = Math.max(NAME_WIDTH.min * scale, width * NAME_WIDTH_RATIO, spareWidth);
  const viewportWidth = Math.max(sharedWidth - Math.min(preferredNameWidth, NAME_WIDTH.max), minColumnWidth);

  const maxColumnCount = hasLongTitles
    ? Math.max(Math.round(viewportWidth / preferredColumnWidth), MIN_WIDENED_COLUMN_COUNT)
    : Infinity;
  const visibleColumnCount = Math.min(Math.floor(viewportWidth / minColumnWidth), maxColumnCount, columnCount);
  const columnWidth = Math.min(Math.floor(viewportWidth / visibleColumnCount), COLUMN_WIDTH.max);
  const nameWidth = sharedWidth - visibleColumnCount * columnWidth;
  const rowHeight = Math.round(ROW_HEIGHT * scale);
  return {
    rowHeight,
    nameWidth,
    averageWidth,
    columnWidth,
    visibleColumnCount,
    sizeStyles: StyleSheet.create({
      row: { height: rowHeight },
      name: { width: nameWidth },
      average: { width: averageWidth },
    }),
    columnStyles: Array.from({ length: columnCount }, (_, index) => [
      styles.column,
      { left: index * columnWidth, width: columnWidth },
    ]),
    hasAvatars: nameWidth >= NAME_WIDTH.withAvatar * scale,
  };
}

const styles = StyleSheet.create({
  column: { position: "absolute", top: 0, bottom: 0 },
});
