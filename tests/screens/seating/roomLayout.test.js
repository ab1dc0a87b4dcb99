import * as fc from "fast-check";

import { calculateEdgeScrollSpeed, findSeatIndex, getSeatOrigin } from "../../../src/screens/seating/roomCoordinates";
import { calculateRoomLayout } from "../../../src/screens/seating/roomLayout";

fc.configureGlobal({ seed: 144 });

const sizeArbitrary = fc.integer({ min: 1, max: 12 });
const roomArbitrary = fc.record({ rows: sizeArbitrary, cols: sizeArbitrary });
const optionsArbitrary = fc.record({
  viewport: fc.record({ width: fc.integer({ min: 320, max: 1366 }), height: fc.integer({ min: 200, max: 1200 }) }),
  aisleCols: fc.subarray([0]),
  fontScale: fc.constantFrom(0.8, 1, 2),
  isFlipped: fc.boolean(),
});

test("a seat is at least 44 points wide and high in every room", () => {
  fc.assert(
    fc.property(roomArbitrary, optionsArbitrary, (room, options) => {
      const { seatWidth, seatHeight } = calculateRoomLayout(room, options);

      expect(Math.min(seatWidth, seatHeight)).toBeGreaterThanOrEqual(44);
    }),
  );
});

test("the overview shows every room without scrolling", () => {
  fc.assert(
    fc.property(roomArbitrary, optionsArbitrary, (room, options) => {
      expect(calculateRoomLayout(room, { ...options, isOverview: true })).toMatchObject({
        maxScrollX: 0,
        maxScrollY: 0,
      });
    }),
  );
});

test("a drop finds the seat that is drawn at its position", () => {
  fc.assert(
    fc.property(roomArbitrary, optionsArbitrary, fc.nat(), (room, options, index) => {
      const layout = calculateRoomLayout(room, options);
      const seatIndex = index % (room.rows * room.cols);

      expect(findSeatIndex(layout, getSeatOrigin(layout, seatIndex))).toBe(seatIndex);
    }),
  );
});

test("narrow aisles let three pairs of seats fit a small phone", () => {
  const options = { viewport: { width: 360, height: 400 }, aisleCols: [2, 5] };

  expect(calculateRoomLayout({ rows: 4, cols: 8 }, options).maxScrollX).toBe(0);
});

test("five rows shrink to fit above the roll call's panel on a small phone", () => {
  expect(calculateRoomLayout({ rows: 5, cols: 6 }, { viewport: { width: 360, height: 305 } }).maxScrollY).toBe(0);
});

test("the teacher's view has the first seat at the bottom right", () => {
  const layout = calculateRoomLayout({ rows: 2, cols: 2 }, { viewport: { width: 390, height: 500 }, isFlipped: true });
  const [firstSeat, lastSeat] = [getSeatOrigin(layout, 0), getSeatOrigin(layout, 3)];

  expect(firstSeat.x).toBeGreaterThan(lastSeat.x);
  expect(firstSeat.y).toBeGreaterThan(lastSeat.y);
});

test.each([
  [10, -1],
  [195, 0],
  [380, 1],
])("a drag at %i of 390 points scrolls in direction %i", (position, expectedDirection) => {
  expect(Math.sign(calculateEdgeScrollSpeed(position, 390))).toBe(expectedDirection);
});
