import { divideHalfUp, getGradeHundredths, isFailingAverage, isSpecialCode } from "./grades";
import { summarizeGrades } from "./gradeSummary";

// A gradebook is { course, students, columns, partialGrades, reportGrades }.
// A source is a column ID or one of these constants, which no ID can equal because IDs contain no colon.
export const AVERAGE_SOURCE = ":average";
export const REPORT_GRADE_SOURCE = ":reportGrade";

const BANDS_BY_SCALE = {
  grades1to6: [[1], [2], [3], [4], [5], [6]],
  points0to15: [[15, 14, 13], [12, 11, 10], [9, 8, 7], [6, 5, 4], [3, 2, 1], [0]],
};

/** The labels of the six bands, best first. */
export function listBandLabels(gradeScale) {
  return BANDS_BY_SCALE[gradeScale].map((steps) =>
    steps.length === 1 ? `${steps[0]}` : `${steps[0]}–${steps.at(-1)}`,
  );
}

function getBandIndex(hundredths, gradeScale) {
  const step = divideHalfUp(hundredths, 100);
  return BANDS_BY_SCALE[gradeScale].findIndex((steps) => steps.includes(step));
}

function createValueResult(value, gradeScale) {
  return { value, hundredths: getGradeHundredths(value, gradeScale) };
}

/** A student who has special codes and no numeric grade is not missing, so the first code stands in for the average. */
function createAverageResult(columns, cells, gradeScale) {
  const { average } = summarizeGrades(columns, cells, gradeScale);
  if (average !== null) return { value: null, hundredths: average };
  const code = columns.map(({ id }) => cells?.[id]?.value).find((value) => isSpecialCode(value, gradeScale));
  return createValueResult(code ?? null, gradeScale);
}

function getStudentResult({ course, columns, partialGrades, reportGrades }, studentId, source) {
  if (source === AVERAGE_SOURCE) return createAverageResult(columns, partialGrades[studentId], course.gradeScale);
  const cell = source === REPORT_GRADE_SOURCE ? reportGrades[studentId] : partialGrades[studentId]?.[source];
  return createValueResult(cell?.value ?? null, course.gradeScale);
}

/** Leaves out the students and columns that the device keeps only for their unresolved changes. */
export function excludeFlaggedRecords(gradebook) {
  return {
    ...gradebook,
    students: gradebook.students.filter((student) => !student.isFlagged),
    columns: gradebook.columns.filter((column) => !column.isFlagged),
  };
}

/** One { student, value, hundredths } per student. An average has no value, and a special code has no hundredths. */
export function listResults(gradebook, source) {
  return gradebook.students.map((student) => ({ student, ...getStudentResult(gradebook, student.id, source) }));
}

/** Partitions the results into six bands, special codes and missing values. */
export function groupResults(results, gradeScale) {
  const groups = { bands: BANDS_BY_SCALE[gradeScale].map(() => []), codes: [], missing: [] };
  for (const result of results) {
    if (result.hundredths !== null) groups.bands[getBandIndex(result.hundredths, gradeScale)].push(result);
    else if (isSpecialCode(result.value, gradeScale)) groups.codes.push(result);
    else groups.missing.push(result);
  }
  return groups;
}

export function summarizeResults(results, gradeScale) {
  const { bands, codes, missing } = groupResults(results, gradeScale);
  const numbers = bands.flat().map((result) => result.hundredths);
  const sum = numbers.reduce((partialSum, hundredths) => partialSum + hundredths, 0);
  return {
    bandCounts: bands.map((band) => band.length),
    gradeCount: numbers.length,
    codeCount: codes.length,
    missingCount: missing.length,
    failingCount: numbers.filter((hundredths) => isFailingAverage(hundredths, gradeScale)).length,
    mean: numbers.length === 0 ? null : divideHalfUp(sum, numbers.length),
  };
}

/** `values` holds one grade value, special code or null per student. */
export function summarizeValues(values, gradeScale) {
  const results = values.map((value) => createValueResult(value, gradeScale));
  return summarizeResults(results, gradeScale);
}

function calculateMean(gradebook, source) {
  return summarizeResults(listResults(gradebook, source), gradebook.course.gradeScale).mean;
}

function listFilledSources(gradebook) {
  const sources = [REPORT_GRADE_SOURCE, ...gradebook.columns.map((column) => column.id)];
  return sources.filter((source) => calculateMean(gradebook, source) !== null);
}

export function hasGrades(gradebook) {
  return listFilledSources(gradebook).length > 0;
}

/** The last column with a grade, else the report grades if there are any, else the first column. */
export function findDefaultSource(gradebook) {
  return listFilledSources(gradebook).at(-1) ?? gradebook.columns[0]?.id ?? REPORT_GRADE_SOURCE;
}

export function listColumnMeans(gradebook) {
  return gradebook.columns.map((column) => ({ column, hundredths: calculateMean(gradebook, column.id) }));
}

/** The share of students that both courses have, relative to the larger course. */
function calculateOverlap(first, second) {
  const firstIds = new Set(first.students.map((student) => student.id));
  const commonCount = second.students.filter((student) => firstIds.has(student.id)).length;
  return commonCount / Math.max(first.students.length, second.students.length, 1);
}

function findRelatedGradebook(gradebook, gradebooks, termId) {
  const { termId: ownTermId, subject, gradeScale } = gradebook.course;
  if (termId === ownTermId) return gradebook;
  return gradebooks
    .filter(({ course }) => course.termId === termId && course.subject === subject && course.gradeScale === gradeScale)
    .filter((candidate) => calculateOverlap(gradebook, candidate) > 0.5)
    .sort((first, second) => calculateOverlap(gradebook, second) - calculateOverlap(gradebook, first))[0];
}

/**
 * The course's mean in each term in which it exists, oldest first: the mean of the students' averages, or of their
 * report grades in a term without partial grades.
 */
export function listTermMeans(gradebook, gradebooks, terms) {
  return [...terms]
    .sort((first, second) => first.schoolYear.localeCompare(second.schoolYear) || first.half - second.half)
    .flatMap((term) => {
      const related = findRelatedGradebook(gradebook, gradebooks, term.id);
      if (!related) return [];
      return {
        term,
        hundredths: calculateMean(related, AVERAGE_SOURCE) ?? calculateMean(related, REPORT_GRADE_SOURCE),
      };
    });
}
