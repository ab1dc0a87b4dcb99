// The geometry of a room on screen. The drag calls the worklets on the UI thread for every frame.

export const MAX_SEAT_FONT_SCALE = 1.5;
export const FRONT_BAR_HEIGHT = 48;

const ROOM_PADDING = { x: 16, y: 8 };
const MIN_SEAT_WIDTH = 48;
const SCROLLING_SEAT_WIDTH = 56;
const MAX_SEAT_WIDTH = 124;
const MIN_SEAT_HEIGHT = 62;
const MAX_SEAT_HEIGHT = 124;
const MAX_SEAT_RADIUS = 16;
const SEAT_ASPECT_RATIO = 1.2;
const EDGE_ZONE_SIZE = 44;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

function calculateFittingSize({ rows, cols }, viewport, gap) {
  return {
    width: Math.floor((viewport.width - 2 * ROOM_PADDING.x + gap) / cols - gap),
    height: Math.floor((viewport.height - 2 * ROOM_PADDING.y + gap) / rows - gap),
  };
}

/** Seats fill the viewport while their names stay readable. Below that size the room scrolls. */
function calculateReadableSeats(room, viewport, seatScale) {
  const gap = viewport.width / room.cols >= 72 ? 8 : 4;
  const fittingSize = calculateFittingSize(room, viewport, gap);
  const fitsWidth = fittingSize.width >= MIN_SEAT_WIDTH * seatScale;
  const seatWidth = fitsWidth ? Math.min(fittingSize.width, MAX_SEAT_WIDTH) : SCROLLING_SEAT_WIDTH * seatScale;
  const preferredHeight = Math.min(seatWidth * SEAT_ASPECT_RATIO, fittingSize.height, MAX_SEAT_HEIGHT);
  return { gap, seatWidth, seatHeight: Math.round(Math.max(preferredHeight, MIN_SEAT_HEIGHT * seatScale)) };
}

function calculateOverviewSeats(room, viewport) {
  const gap = 2;
  const { width, height } = calculateFittingSize(room, viewport, gap);
  const seatWidth = Math.min(width, MAX_SEAT_WIDTH);
  return { gap, seatWidth, seatHeight: Math.round(Math.min(height, seatWidth * 1.5)) };
}

/** Lengths are in points. `gridLeft` and `gridTop` are relative to the scrolled content. */
export function calculateRoomLayout(room, { viewport, fontScale = 1, isFlipped = false, isOverview = false }) {
  const { rows, cols } = room;
  const seatScale = Math.min(Math.max(fontScale, 1), MAX_SEAT_FONT_SCALE);
  const seats = isOverview ? calculateOverviewSeats(room, viewport) : calculateReadableSeats(room, viewport, seatScale);
  const gridWidth = cols * (seats.seatWidth + seats.gap) - seats.gap;
  const gridHeight = rows * (seats.seatHeight + seats.gap) - seats.gap;
  const contentWidth = Math.max(viewport.width, gridWidth + 2 * ROOM_PADDING.x);
  const contentHeight = Math.max(viewport.height, gridHeight + 2 * ROOM_PADDING.y);
  return {
    ...seats,
    seatRadius: Math.min(Math.round(Math.min(seats.seatWidth, seats.seatHeight) / 5), MAX_SEAT_RADIUS),
    rows,
    cols,
    viewport,
    isFlipped,
    isOverview,
    contentWidth,
    contentHeight,
    gridLeft: (contentWidth - gridWidth) / 2,
    gridTop: isFlipped ? contentHeight - gridHeight - ROOM_PADDING.y : ROOM_PADDING.y,
    maxScrollX: contentWidth - viewport.width,
    maxScrollY: contentHeight - viewport.height,
  };
}

/** The teacher's view is a rotation by 180 degrees, which reverses the row-major order and is its own inverse. */
function applyFlip(layout, index) {
  "worklet";
  return layout.isFlipped ? layout.rows * layout.cols - 1 - index : index;
}

/** The top left corner of a seat in content coordinates. */
export function getSeatOrigin(layout, seatIndex) {
  "worklet";
  const displayIndex = applyFlip(layout, seatIndex);
  return {
    x: layout.gridLeft + (displayIndex % layout.cols) * (layout.seatWidth + layout.gap),
    y: layout.gridTop + Math.floor(displayIndex / layout.cols) * (layout.seatHeight + layout.gap),
  };
}

/** The index of the seat at `point` in content coordinates, or null. A gap belongs to the nearer seat. */
export function findSeatIndex(layout, point) {
  "worklet";
  const col = Math.floor((point.x - layout.gridLeft + layout.gap / 2) / (layout.seatWidth + layout.gap));
  const row = Math.floor((point.y - layout.gridTop + layout.gap / 2) / (layout.seatHeight + layout.gap));
  if (col < 0 || col >= layout.cols || row < 0 || row >= layout.rows) return null;
  return applyFlip(layout, row * layout.cols + col);
}

export function isInViewport({ viewport }, point) {
  "worklet";
  return point.x >= 0 && point.x <= viewport.width && point.y >= 0 && point.y <= viewport.height;
}

/** The panel is below the room in portrait and at its right in landscape. */
export function isOverPanel({ viewport, isFlipped }, point) {
  return point.x > viewport.width || point.y > viewport.height + (isFlipped ? FRONT_BAR_HEIGHT : 0);
}

/** Points per millisecond by which to scroll one axis while a drag is at `position`; negative towards the start. */
export function calculateEdgeScrollSpeed(position, viewportLength) {
  "worklet";
  const startDepth = Math.max(EDGE_ZONE_SIZE - position, 0);
  const endDepth = Math.max(position - (viewportLength - EDGE_ZONE_SIZE), 0);
  return ((endDepth - startDepth) / EDGE_ZONE_SIZE) * MAX_SCROLL_POINTS_PER_MS;
}
