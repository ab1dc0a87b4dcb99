// Positions in a layout from calculateRoomLayout. The drag calls the worklets on the UI thread for every frame.
import { FRONT_BAR_HEIGHT } from "./roomLayout";

const EDGE_ZONE_SIZE = 44;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

/** The teacher's view is a rotation by 180 degrees, which reverses the row-major order and is its own inverse. */
function applyFlip(layout, index) {
  "worklet";
  return layout.isFlipped ? layout.rows * layout.cols - 1 - index : index;
}

export function getSeatShape({ seatWidth, seatHeight, seatRadius }) {
  return { width: seatWidth, height: seatHeight, borderRadius: seatRadius };
}

/** The top left corner of a seat in content coordinates. */
export function getSeatOrigin(layout, seatIndex) {
  "worklet";
  const displayIndex = applyFlip(layout, seatIndex);
  return {
    x: layout.columnEdges[displayIndex % layout.cols],
    y: layout.gridTop + Math.floor(displayIndex / layout.cols) * (layout.seatHeight + layout.gap),
  };
}

/** The index of the seat at `point` in content coordinates, or null. A gap belongs to the nearer seat. */
export function findSeatIndex(layout, point) {
  "worklet";
  const col = layout.columnEdges.findIndex((edge) => point.x < edge - layout.gap / 2) - 1;
  const row = Math.floor((point.y - layout.gridTop + layout.gap / 2) / (layout.seatHeight + layout.gap));
  if (col < 0 || row < 0 || row >= layout.rows) return null;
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
