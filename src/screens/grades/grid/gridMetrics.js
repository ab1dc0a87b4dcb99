const ROW_HEIGHT = 48;
const AVERAGE_WIDTH = 82;
const NAME_WIDTH = { min: 112, max: 240, withAvatar: 160 };
const COLUMN_WIDTH = { min: 54, preferred: 68, max: 140 };
const NAME_WIDTH_RATIO = 0.28;

/**
 * The sizes of the grid's parts in points. `scale` is the factor of the system's text size. Only whole columns are
 * visible, because a "2+" that is cut off reads as a "2".
 */
export function calculateGridMetrics({ width, columnCount, scale }) {
  const averageWidth = Math.round(AVERAGE_WIDTH * scale);
  const sharedWidth = width - averageWidth;
  const minColumnWidth = Math.round(COLUMN_WIDTH.min * scale);

  const spareWidth = sharedWidth - columnCount * COLUMN_WIDTH.preferred * scale;
  const preferredNameWidth = Math.max(NAME_WIDTH.min * scale, width * NAME_WIDTH_RATIO, spareWidth);
  const viewportWidth = Math.max(sharedWidth - Math.min(preferredNameWidth, NAME_WIDTH.max), minColumnWidth);

  const visibleColumnCount = Math.min(Math.floor(viewportWidth / minColumnWidth), columnCount);
  const columnWidth = Math.min(Math.floor(viewportWidth / visibleColumnCount), COLUMN_WIDTH.max);
  const nameWidth = sharedWidth - visibleColumnCount * columnWidth;
  return {
    rowHeight: Math.round(ROW_HEIGHT * scale),
    nameWidth,
    averageWidth,
    columnWidth,
    visibleColumnCount,
    hasAvatars: nameWidth >= NAME_WIDTH.withAvatar * scale,
  };
}
