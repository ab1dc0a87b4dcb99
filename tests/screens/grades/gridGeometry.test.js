import * as fc from "fast-check";

import { isLongTitle, splitColumnTitle } from "../../../src/screens/grades/grid/columnTitles";
import { calculateGridMetrics } from "../../../src/screens/grades/grid/gridMetrics";
import { calculateRenderRange } from "../../../src/screens/grades/grid/useGridAxis";
import { calculateRevealOffset } from "../../../src/screens/grades/useScrollIntoView";

const PROPERTY_OPTIONS = { seed: 1 };

test("a revealed row lies fully inside the viewport", () => {
  const scrollStates = fc.record({
    index: fc.nat(40),
    offset: fc.nat(2000),
    viewportSize: fc.integer({ min: 48, max: 1200 }),
  });
  const property = fc.property(scrollStates, (state) => {
    const offset = calculateRevealOffset({ ...state, itemSize: 48, lookaheadSize: 48 });

    expect(state.index * 48).toBeGreaterThanOrEqual(offset);
    expect(state.index * 48 + 48).toBeLessThanOrEqual(offset + state.viewportSize);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("selecting a visible row does not scroll", () => {
  expect(calculateRevealOffset({ index: 3, itemSize: 48, lookaheadSize: 48, offset: 20, viewportSize: 400 })).toBe(20);
});

test("at every width and text size, whole columns of at least 44 points fill the space between the pinned parts", () => {
  const grids = fc.record({
    width: fc.integer({ min: 276, max: 1400 }),
    columnCount: fc.integer({ min: 1, max: 50 }),
    hasLongTitles: fc.boolean(),
    scale: fc.constantFrom(1, 1.25, 1.5),
  });
  const property = fc.property(grids, (grid) => {
    const { nameWidth, columnWidth, visibleColumnCount, averageWidth } = calculateGridMetrics(grid);

    expect(columnWidth).toBeGreaterThanOrEqual(44);
    expect(visibleColumnCount).toBeGreaterThanOrEqual(1);
    expect(nameWidth + visibleColumnCount * columnWidth + averageWidth).toBe(grid.width);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { offset: 0, expectedRange: { start: 0, end: 12 } },
  { offset: 480, expectedRange: { start: 8, end: 22 } },
  { offset: -200, expectedRange: { start: 0, end: 12 } },
  { offset: 5000, expectedRange: { start: 23, end: 35 } },
])("at offset $offset, the rendered rows are $expectedRange", ({ offset, expectedRange }) => {
  expect(calculateRenderRange({ offset, itemSize: 48, itemCount: 35, visibleCount: 10, overscanCount: 2 })).toEqual(
    expectedRange,
  );
});

test.each([
  ["Test 2", { lines: ["Test 2"] }],
  ["Klassenarbeit 2", { lines: ["Klassenarbeit"], number: "2" }],
  ["Sonstige Mitarbeit 12", { lines: ["Sonstige", "Mitarbeit"], number: "12" }],
  ["Vokabel-Test", { lines: ["Vokabel-", "Test"] }],
  ["Presentation of the research portfolio", { lines: ["Presentation of the", "research portfolio"] }],
])("the column title %j is split into %j", (title, expectedParts) => {
  expect(splitColumnTitle(title)).toEqual(expectedParts);
});

test.each([
  ["Klausur 1", 3],
  ["Klassenarbeit 1", 2],
])("with titles like %j, a phone shows %i columns", (title, expectedCount) => {
  const metrics = calculateGridMetrics({ width: 390, columnCount: 6, hasLongTitles: isLongTitle(title), scale: 1 });

  expect(metrics.visibleColumnCount).toBe(expectedCount);
});
