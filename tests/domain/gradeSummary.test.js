import { listApplicableSuggestions, summarizeGrades } from "../../src/domain/gradeSummary";

const COLUMNS = [
  { id: "test", weightPercent: 50 },
  { id: "oral", weightPercent: 50 },
  { id: "homework", weightPercent: 0 },
];

function listSuggestions({ cells, reportGrade = { value: null }, isFlagged = false }) {
  return listApplicableSuggestions({
    course: { gradeScale: "grades1to6" },
    students: [{ id: "mia", isFlagged }],
    columns: COLUMNS,
    partialGrades: { mia: cells },
    reportGrades: { mia: reportGrade },
  });
}

test("a student without grades has no average and no suggestion", () => {
  expect(summarizeGrades(COLUMNS, undefined, "grades1to6")).toEqual({
    average: null,
    suggestion: null,
    isFailing: false,
    caveats: [],
  });
});

test("a flagged column is left out of the average", () => {
  const columns = [COLUMNS[0], { ...COLUMNS[1], isFlagged: true }];

  expect(summarizeGrades(columns, { test: { value: "2" }, oral: { value: "6" } }, "grades1to6").average).toBe(200);
});

test("a suggestion applies to an empty report grade", () => {
  expect(listSuggestions({ cells: { test: { value: "2-" } } })).toEqual([{ studentId: "mia", value: "2" }]);
});

test.each([
  ["a borderline average", { cells: { test: { value: "2" }, oral: { value: "3" } } }],
  ["an unweighted average", { cells: { homework: { value: "2" } } }],
  ["a student without grades", { cells: undefined }],
  ["a report grade that holds a special code", { cells: { test: { value: "2" } }, reportGrade: { value: "NB" } }],
  ["a report grade with a conflict", { cells: { test: { value: "2" } }, reportGrade: { hasConflict: true } }],
  ["a rejected report grade", { cells: { test: { value: "2" } }, reportGrade: { hasRejection: true } }],
  ["a student who left the course", { cells: { test: { value: "2" } }, isFlagged: true }],
])("no suggestion applies to %s", (_description, options) => {
  expect(listSuggestions(options)).toEqual([]);
});
