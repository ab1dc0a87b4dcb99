import { isAtRisk, suggestWarningGrade, validateWarning } from "../../src/domain/warnings";

const WARNING = { grade: "5", date: "2027-01-08", reason: "" };

test("a warning needs a grade", () => {
  expect(validateWarning({ ...WARNING, grade: null }, "grades1to6")).toEqual({ grade: "grade_required" });
});

test("a grade off the course's scale is refused", () => {
  expect(validateWarning({ ...WARNING, grade: "5-" }, "points0to15")).toEqual({ grade: "grade_off_scale" });
});

test("zero points is a valid grade", () => {
  expect(validateWarning({ ...WARNING, grade: "0" }, "points0to15")).toEqual({});
});

test("a reason has at most 500 code points", () => {
  expect(validateWarning({ ...WARNING, reason: "📚".repeat(500) }, "grades1to6")).toEqual({});
  expect(validateWarning({ ...WARNING, reason: "a".repeat(501) }, "grades1to6")).toEqual({ reason: "reason_too_long" });
});

test.each([
  { average: 449, reportGrade: "4-", gradeScale: "grades1to6", expected: false },
  { average: 450, reportGrade: null, gradeScale: "grades1to6", expected: true },
  { average: 400, reportGrade: "5+", gradeScale: "grades1to6", expected: true },
  { average: 400, reportGrade: null, gradeScale: "points0to15", expected: false },
  { average: 399, reportGrade: null, gradeScale: "points0to15", expected: true },
  { average: null, reportGrade: "NB", gradeScale: "points0to15", expected: false },
])("average $average with report grade $reportGrade on $gradeScale: at risk is $expected", (example) => {
  expect(isAtRisk(example, example.gradeScale)).toBe(example.expected);
});

test("a new warning starts with the report grade", () => {
  expect(suggestWarningGrade({ average: 420, reportGrade: "5+" }, "grades1to6")).toBe("5+");
});

test("a new warning starts with the suggestion when the report grade is a special code", () => {
  expect(suggestWarningGrade({ average: 468, reportGrade: "NB" }, "grades1to6")).toBe("5");
});

test.each([
  { average: 467, reportGrade: "2", gradeScale: "grades1to6", expected: "5" },
  { average: 467, reportGrade: "6", gradeScale: "grades1to6", expected: "6" },
  { average: 300, reportGrade: "4-", gradeScale: "grades1to6", expected: "4-" },
  { average: 220, reportGrade: "9", gradeScale: "points0to15", expected: "2" },
])("a new warning for average $average and report grade $reportGrade starts with $expected", (example) => {
  expect(suggestWarningGrade(example, example.gradeScale)).toBe(example.expected);
});
