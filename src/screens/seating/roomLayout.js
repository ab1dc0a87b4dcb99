export const MAX_SEAT_FONT_SCALE = 1.5;
export const FRONT_BAR_HEIGHT = 48;

const ROOM_PADDING = { x: 16, y: 8 };
const MIN_SEAT_WIDTH = 46;
const PREFERRED_SEAT_WIDTH = 56;
const MAX_SEAT_WIDTH = 124;
const MIN_SEAT_HEIGHT = 54;
const SCROLLING_SEAT_HEIGHT = 62;
const MAX_SEAT_HEIGHT = 156;
const MAX_SEAT_RADIUS = 16;
const SEAT_ASPECT_RATIO = 1.4;
const MIN_AISLE_WEIGHT = 0.15;
const MIN_PITCH_WITH_WIDE_GAP = 72;

const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** The indexes of the columns without an active seat. */
export function listAisleCols({ cols, seats }) {
  const isAisle = (col) => seats.every((seat) => seat.col !== col || !seat.active);
  return Array.from({ length: cols }, (_, col) => col).filter(isAisle);
}

/** Each column's width as a fraction of a seat's. Aisles become narrow before seats do. */
function calculateColumnWeights(cols, aisleCols, fittingSeatCount) {
  const spareSeatCount = fittingSeatCount - (cols - aisleCols.length);
  const aisleWeight = Math.min(Math.max(spareSeatCount / aisleCols.length, MIN_AISLE_WEIGHT), 1);
  return Array.from({ length: cols }, (_, col) => (aisleCols.includes(col) ? aisleWeight : 1));
}

/** Seats fill the viewport while their names stay readable. Below that size the room scrolls. */
function calculateReadableSize({ fittingSize, fittingSeatCount, viewport, gap, seatScale }) {
  // The viewport clips half of a seat, which shows that the room scrolls.
  const scrollingWidth = Math.floor((viewport.width - ROOM_PADDING.x) / (Math.floor(fittingSeatCount) + 0.5) - gap);
  const fitsWidth = fittingSize.width >= MIN_SEAT_WIDTH * seatScale;
  const seatWidth = fitsWidth ? Math.min(fittingSize.width, MAX_SEAT_WIDTH) : scrollingWidth;
  const preferredHeight = Math.min(seatWidth * SEAT_ASPECT_RATIO, fittingSize.height, MAX_SEAT_HEIGHT);
  const fitsHeight = fittingSize.height >= MIN_SEAT_HEIGHT * seatScale;
  const minHeight = (fitsHeight ? MIN_SEAT_HEIGHT : SCROLLING_SEAT_HEIGHT) * seatScale;
  return { seatWidth, seatHeight: Math.round(Math.max(preferredHeight, minHeight)) };
}

function calculateOverviewSize({ width, height }) {
  const seatWidth = Math.min(width, MAX_SEAT_WIDTH);
  return { seatWidth, seatHeight: Math.round(Math.min(height, seatWidth * SEAT_ASPECT_RATIO)) };
}

/** Lengths are in points. `columnEdges`, from left to right, and `gridTop` are relative to the scrolled content. */
export function calculateRoomLayout({ rows, cols }, options) {
  const { viewport, aisleCols = [], fontScale = 1, isFlipped = false, isOverview = false } = options;
  const seatScale = Math.min(Math.max(fontScale, 1), MAX_SEAT_FONT_SCALE);
  const gap = !isOverview && viewport.width / cols >= MIN_PITCH_WITH_WIDE_GAP ? 8 : 4;
  const availableWidth = viewport.width - 2 * ROOM_PADDING.x + gap;
  const fittingSeatCount = availableWidth / (PREFERRED_SEAT_WIDTH * seatScale + gap);
  const weights = calculateColumnWeights(cols, aisleCols, fittingSeatCount);
  const fittingSize = {
    width: Math.floor(availableWidth / sumNumbers(weights) - gap),
    height: Math.floor((viewport.height - 2 * ROOM_PADDING.y + gap) / rows - gap),
  };
  const { seatWidth, seatHeight } = isOverview
    ? calculateOverviewSize(fittingSize)
    : calculateReadableSize({ fittingSize, fittingSeatCount, viewport, gap, seatScale });

  const pitches = (isFlipped ? weights.reverse() : weights).map((weight) => Math.floor(weight * (seatWidth + gap)));
  const gridWidth = sumNumbers(pitches) - gap;
  const gridHeight = rows * (seatHeight + gap) - gap;
  const contentWidth = Math.max(viewport.width, gridWidth + 2 * ROOM_PADDING.x);
  const contentHeight = Math.max(viewport.height, gridHeight + 2 * ROOM_PADDING.y);
  const gridLeft = (contentWidth - gridWidth) / 2;
  return {
    rows,
    cols,
    viewport,
    isFlipped,
    isOverview,
    gap,
    seatWidth,
    seatHeight,
    seatRadius: Math.min(Math.round(Math.min(seatWidth, seatHeight) / 5), MAX_SEAT_RADIUS),
    contentWidth,
    contentHeight,
    columnEdges: Array.from({ length: cols + 1 }, (_, index) => gridLeft + sumNumbers(pitches.slice(0, index))),
    gridTop: isFlipped ? contentHeight - gridHeight - ROOM_PADDING.y : ROOM_PADDING.y,
    maxScrollX: contentWidth - viewport.width,
    maxScrollY: contentHeight - viewport.height,
  };
}
