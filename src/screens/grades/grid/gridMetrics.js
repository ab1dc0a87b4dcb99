const ROW_HEIGHT = 48;
const AVERAGE_WIDTH = 82;
const NAME_WIDTH = { min: 112, max: 240, withAvatar: 160 };
const COLUMN_WIDTH = { min: 52, max: 120 };
const NAME_WIDTH_RATIO = 0.3;

function calculateColumnWidth(viewportWidth, columnCount, minWidth) {
  if (columnCount * minWidth <= viewportWidth) return Math.min(viewportWidth / columnCount, COLUMN_WIDTH.max);
  // A partly visible column shows that the grid scrolls sideways.
  const visibleCount = Math.max(Math.floor(viewportWidth / minWidth - 0.75), 1) + 0.5;
  return Math.max(viewportWidth / visibleCount, minWidth);
}

/** The sizes of the grid's parts in points. `scale` is the factor of the system's text size. */
export function calculateGridMetrics({ width, columnCount, scale }) {
  const averageWidth = Math.round(AVERAGE_WIDTH * scale);
  const minColumnWidth = Math.round(COLUMN_WIDTH.min * scale);
  const preferredNameWidth = Math.max(Math.round(width * NAME_WIDTH_RATIO), Math.round(NAME_WIDTH.min * scale));
  const nameWidth = Math.min(preferredNameWidth, NAME_WIDTH.max, width - averageWidth - minColumnWidth);
  const viewportWidth = width - nameWidth - averageWidth;
  const columnWidth = Math.floor(calculateColumnWidth(viewportWidth, columnCount, minColumnWidth));
  return {
    rowHeight: Math.round(ROW_HEIGHT * scale),
    nameWidth,
    averageWidth,
    columnWidth,
    visibleColumnCount: Math.ceil(viewportWidth / columnWidth),
    hasAvatars: nameWidth >= NAME_WIDTH.withAvatar * scale,
  };
}
