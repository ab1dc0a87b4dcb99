import * as fc from "fast-check";

import {
  calculateAverage,
  formatAverage,
  formatGrade,
  getGradeHundredths,
  isBorderline,
  isFailingGrade,
  isUnweighted,
  listGradeValues,
  parseGrade,
  suggestReportGrade,
} from "../../src/domain/grades";

const createCells = (pairs) => pairs.map(([value, weightPercent]) => ({ value, weightPercent }));

test.each`
  values                | weights         | gradeScale       | average    | suggestion | remark
  ${["2", "3"]}         | ${[50, 50]}     | ${"grades1to6"}  | ${"2.50"}  | ${"3"}     | ${"borderline"}
  ${["1", "2-"]}        | ${[40, 40]}     | ${"grades1to6"}  | ${"1.67"}  | ${"2"}     | ${null}
  ${["2+", "2"]}        | ${[50, 50]}     | ${"grades1to6"}  | ${"1.84"}  | ${"2"}     | ${null}
  ${["2", "5-"]}        | ${[25, 75]}     | ${"grades1to6"}  | ${"4.50"}  | ${"5"}     | ${"borderline"}
  ${["2", null]}        | ${[0, 100]}     | ${"grades1to6"}  | ${"2.00"}  | ${"2"}     | ${"unweighted"}
  ${["2", "NT", "AT"]}  | ${[30, 30, 30]} | ${"grades1to6"}  | ${"2.00"}  | ${"2"}     | ${null}
  ${["12", null, null]} | ${[30, 30, 30]} | ${"points0to15"} | ${"12.00"} | ${"12"}    | ${null}
  ${["12", "0", null]}  | ${[30, 30, 30]} | ${"points0to15"} | ${"6.00"}  | ${"6"}     | ${null}
`("$values at $weights average $average", ({ values, weights, gradeScale, average, suggestion, remark }) => {
  const cells = createCells(values.map((value, index) => [value, weights[index]]));

  const hundredths = calculateAverage(cells, gradeScale);

  expect(formatAverage(hundredths, "en")).toBe(average);
  expect(suggestReportGrade(hundredths, gradeScale)).toBe(suggestion);
  expect(isBorderline(hundredths)).toBe(remark === "borderline");
  expect(isUnweighted(cells, gradeScale)).toBe(remark === "unweighted");
});

test("blank cells have no average and no suggestion", () => {
  expect(calculateAverage(createCells([[null, 50]]), "grades1to6")).toBeNull();
  expect(suggestReportGrade(null, "grades1to6")).toBeNull();
});

test.each([
  [244, false],
  [245, true],
  [255, true],
  [256, false],
])("isBorderline(%i) is %s", (average, expected) => {
  expect(isBorderline(average)).toBe(expected);
});

test.each([
  ["4-", "grades1to6", false],
  ["5+", "grades1to6", true],
  ["4", "points0to15", false],
  ["3", "points0to15", true],
  ["NB", "points0to15", false],
])("isFailingGrade(%s, %s) is %s", (value, gradeScale, expected) => {
  expect(isFailingGrade(value, gradeScale)).toBe(expected);
});

test.each(["2-", " 2\u2212 ", "2\u2013"])("%j parses as 2-", (text) => {
  expect(parseGrade(text, "grades1to6")).toBe("2-");
});

test("blank text parses as null", () => {
  expect(parseGrade("  ", "points0to15")).toBeNull();
});

test.each([
  ["6+", "grades1to6"],
  ["0", "grades1to6"],
  ["NB", "grades1to6"],
  ["16", "points0to15"],
  ["2-", "points0to15"],
])("%s is invalid on %s", (text, gradeScale) => {
  expect(() => parseGrade(text, gradeScale)).toThrow("invalid_grade");
});

test("a German average has a decimal comma", () => {
  expect(formatAverage(250, "de")).toBe("2,50");
});

describe.each(["grades1to6", "points0to15"])("properties on %s", (gradeScale) => {
  const cellArbitrary = fc.record({
    value: fc.constantFrom(...listGradeValues(gradeScale)),
    weightPercent: fc.integer({ min: 1, max: 100 }),
  });
  const getHundredths = (cell) => getGradeHundredths(cell.value, gradeScale);

  function assertForAllCells(checkCells) {
    fc.assert(fc.property(fc.array(cellArbitrary, { minLength: 1, maxLength: 50 }), checkCells), { seed: 1 });
  }

  test("each of the 16 values parses from its display form", () => {
    const values = listGradeValues(gradeScale);

    expect(values).toHaveLength(16);
    expect(values.map((value) => parseGrade(formatGrade(value), gradeScale))).toEqual(values);
  });

  test("the average is the exact quotient rounded half-up", () => {
    assertForAllCells((cells) => {
      const weightSum = cells.reduce((sum, cell) => sum + cell.weightPercent, 0);
      const weightedSum = cells.reduce((sum, cell) => sum + getHundredths(cell) * cell.weightPercent, 0);

      const doubledError = 2 * (calculateAverage(cells, gradeScale) * weightSum - weightedSum);

      expect(doubledError).toBeGreaterThan(-weightSum);
      expect(doubledError).toBeLessThanOrEqual(weightSum);
    });
  });

  test("order, blanks, special codes and cells of weight 0 do not change the average", () => {
    const ignoredCells = createCells([
      [null, 80],
      ["NB", 80],
      ["1", 0],
    ]);

    assertForAllCells((cells) => {
      expect(calculateAverage([...cells, ...ignoredCells].reverse(), gradeScale)).toBe(
        calculateAverage(cells, gradeScale),
      );
    });
  });

  test("the suggestion is at most half a step from the average", () => {
    assertForAllCells((cells) => {
      const average = calculateAverage(cells, gradeScale);

      const suggestion = getHundredths({ value: suggestReportGrade(average, gradeScale) });

      expect(Math.abs(suggestion - average)).toBeLessThanOrEqual(50);
    });
  });
});
