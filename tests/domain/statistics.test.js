import * as fc from "fast-check";

import { listGradeValues } from "../../src/domain/grades";
import {
  AVERAGE_SOURCE,
  excludeFlaggedRecords,
  findDefaultSource,
  listBandLabels,
  listColumnMeans,
  listResults,
  listTermMeans,
  REPORT_GRADE_SOURCE,
  summarizeResults,
  summarizeValues,
} from "../../src/domain/statistics";

fc.configureGlobal({ seed: 12, numRuns: 200 });

/** `rows` maps a student ID to that student's values in the columns c0, c1, ... */
function createGradebook({ rows, reportValues = {}, weights = [], course = {} }) {
  const mapValues = (object, transform) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
  return {
    course: { termId: "current", subject: "Maths", gradeScale: "grades1to6", ...course },
    students: Object.keys(rows).map((id) => ({ id })),
    columns: Object.values(rows)[0].map((_, index) => ({ id: `c${index}`, weightPercent: weights[index] ?? 50 })),
    partialGrades: mapValues(rows, (values) =>
      Object.fromEntries(values.map((value, index) => [`c${index}`, { value }])),
    ),
    reportGrades: mapValues(reportValues, (value) => ({ value })),
  };
}

function summarizeSource(gradebook, source) {
  return summarizeResults(listResults(gradebook, source), gradebook.course.gradeScale);
}

describe("summarizeValues", () => {
  test("counts 1, 1, 2 and a blank as 2:1 with one missing value", () => {
    expect(summarizeValues(["1", "1", "2", null], "grades1to6")).toEqual({
      bandCounts: [2, 1, 0, 0, 0, 0],
      gradeCount: 3,
      codeCount: 0,
      missingCount: 1,
      failingCount: 0,
      mean: 133,
    });
  });

  test.each(["grades1to6", "points0to15"])("groups the 16 values of %s in six bands", (gradeScale) => {
    expect(summarizeValues(listGradeValues(gradeScale), gradeScale)).toMatchObject({
      bandCounts: [3, 3, 3, 3, 3, 1],
      failingCount: 4,
    });
  });

  test("takes zero points as a value", () => {
    expect(summarizeValues(["12", "0"], "points0to15")).toMatchObject({ mean: 600, bandCounts: [0, 1, 0, 0, 0, 1] });
  });

  test("neither averages a special code nor counts it as missing", () => {
    expect(summarizeValues(["2", "NT", "AT"], "grades1to6")).toMatchObject({
      mean: 200,
      codeCount: 2,
      missingCount: 0,
    });
  });

  test("has no mean without a grade", () => {
    expect(summarizeValues([null, null], "grades1to6")).toMatchObject({ mean: null, missingCount: 2 });
  });
});

test("the points bands are labelled with their ranges", () => {
  expect(listBandLabels("points0to15")).toEqual(["15–13", "12–10", "9–7", "6–4", "3–1", "0"]);
});

describe("the average source", () => {
  test("puts a weighted average of 4.50 in the band of grade 5", () => {
    const gradebook = createGradebook({ rows: { ada: ["2", "5-"] }, weights: [25, 75] });

    expect(summarizeSource(gradebook, AVERAGE_SOURCE)).toMatchObject({ mean: 450, bandCounts: [0, 0, 0, 0, 1, 0] });
  });

  test("does not count a student with only special codes as missing", () => {
    const gradebook = createGradebook({ rows: { ada: [null, "AT"], ben: [null, null] } });

    expect(summarizeSource(gradebook, AVERAGE_SOURCE)).toMatchObject({ codeCount: 1, missingCount: 1 });
  });
});

test("a flagged student is left out", () => {
  const gradebook = createGradebook({ rows: { ada: ["1"], ben: ["6"] } });
  gradebook.students[1].isFlagged = true;

  expect(summarizeSource(excludeFlaggedRecords(gradebook), "c0")).toMatchObject({ mean: 100, missingCount: 0 });
});

test("an empty column has no mean", () => {
  const gradebook = createGradebook({ rows: { ada: ["1", null, "3"], ben: ["2", null, null] } });

  expect(listColumnMeans(gradebook).map((point) => point.hundredths)).toEqual([150, null, 300]);
});

test.each([
  ["the last column with a grade", { rows: { ada: ["1", "2", null] }, reportValues: { ada: "2" } }, "c1"],
  [
    "the report grade when only it is filled",
    { rows: { ada: [null] }, reportValues: { ada: "2" } },
    REPORT_GRADE_SOURCE,
  ],
  ["the first column when nothing is filled", { rows: { ada: [null, null] } }, "c0"],
  ["the report grade without columns", { rows: { ada: [] } }, REPORT_GRADE_SOURCE],
])("the default source is %s", (_, options, expectedSource) => {
  expect(findDefaultSource(createGradebook(options))).toBe(expectedSource);
});

describe("listTermMeans", () => {
  const terms = [
    { id: "current", schoolYear: "2026/27", half: 1 },
    { id: "previous", schoolYear: "2025/26", half: 2 },
  ];
  const rows = { ada: ["2"], ben: ["2"], cem: ["2"] };

  function listMeansWithPreviousCourse(options) {
    const current = createGradebook({ rows });
    const previous = createGradebook({ rows, ...options, course: { termId: "previous", ...options.course } });
    return listTermMeans(current, [current, previous], terms).map((point) => point.hundredths);
  }

  test("lists an earlier course with mostly the same students first", () => {
    expect(listMeansWithPreviousCourse({ rows: { ada: ["3"], ben: ["3"], dora: ["3"] } })).toEqual([300, 200]);
  });

  test("uses the report grades of a term without partial grades", () => {
    expect(listMeansWithPreviousCourse({ rows: { ada: [], ben: [] }, reportValues: { ada: "4" } })).toEqual([400, 200]);
  });

  test.each([
    ["another subject", { course: { subject: "Physics" } }],
    ["another scale", { course: { gradeScale: "points0to15" } }],
    ["only half of its students in common", { rows: { ada: ["3"], ben: ["3"], dora: ["3"], emil: ["3"] } }],
  ])("leaves out a course with %s", (_, options) => {
    expect(listMeansWithPreviousCourse(options)).toEqual([200]);
  });
});

describe.each(["grades1to6", "points0to15"])("for any gradebook on %s", (gradeScale) => {
  const valueArbitrary = fc.option(fc.constantFrom(...listGradeValues(gradeScale), "NB", "AT"), { freq: 2 });
  const gradebookArbitrary = fc
    .array(fc.tuple(valueArbitrary, valueArbitrary), { minLength: 1, maxLength: 35 })
    .map((rows) => createGradebook({ rows: { ...rows }, course: { gradeScale } }));
  const sourceArbitrary = fc.constantFrom("c0", AVERAGE_SOURCE, REPORT_GRADE_SOURCE);

  test("slices, special codes and missing values add up to the class size", () => {
    fc.assert(
      fc.property(gradebookArbitrary, sourceArbitrary, (gradebook, source) => {
        const { bandCounts, codeCount, missingCount } = summarizeSource(gradebook, source);

        expect(bandCounts.reduce((sum, count) => sum + count, codeCount + missingCount)).toBe(
          gradebook.students.length,
        );
      }),
    );
  });

  test("the mean lies between the lowest and the highest result", () => {
    fc.assert(
      fc.property(gradebookArbitrary, sourceArbitrary, (gradebook, source) => {
        const numbers = listResults(gradebook, source).flatMap((result) => result.hundredths ?? []);
        fc.pre(numbers.length > 0);

        const { mean } = summarizeSource(gradebook, source);

        expect(mean).toBeGreaterThanOrEqual(Math.min(...numbers));
        expect(mean).toBeLessThanOrEqual(Math.max(...numbers));
      }),
    );
  });
});
