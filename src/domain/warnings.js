import { isCalendarDate } from "./dates";
import { getGradeHundredths, isFailingAverage, isFailingGrade, suggestReportGrade } from "./grades";
import { MAX_WARNING_REASON_LENGTH } from "./limits";
import { isInScope } from "./scope";
import { countCodePoints } from "./text";

/** Returns an error code for each invalid field of a warning's payload. `grade` is a canonical value. */
export function validateWarning({ grade, date, reason }, gradeScale) {
  const errors = {};
  if (!grade) errors.grade = "grade_required";
  else if (getGradeHundredths(grade, gradeScale) === null) errors.grade = "grade_off_scale";
  if (!isCalendarDate(date)) errors.date = "date_invalid";
  if (countCodePoints(reason) > MAX_WARNING_REASON_LENGTH) errors.reason = "reason_too_long";
  return errors;
}

export function isAtRisk({ average, reportGrade }, gradeScale) {
  return isFailingAverage(average, gradeScale) || isFailingGrade(reportGrade, gradeScale);
}

/** The grade that a new warning starts with: the numeric report grade, unless only the average is failing. */
export function suggestWarningGrade({ average, reportGrade }, gradeScale) {
  if (isFailingGrade(reportGrade, gradeScale)) return reportGrade;
  const usesSuggestion = isFailingAverage(average, gradeScale) || getGradeHundredths(reportGrade, gradeScale) === null;
  return usesSuggestion ? suggestReportGrade(average, gradeScale) : reportGrade;
}

export function canCreateWarning(course, student) {
  return course.subject !== null && course.gradeEntryOpen && isInScope(course, student);
}

/** The gradebooks of the term `termId` in which the student can get a warning. */
export function listWarningTargets(gradebooks, termId, studentId) {
  return gradebooks.filter(
    ({ course, students }) =>
      course.termId === termId &&
      students.some((student) => student.id === studentId && canCreateWarning(course, student)),
  );
}
