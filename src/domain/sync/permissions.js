import { getRecordKey } from "./records";
import { findEnrolledStudent } from "./targets";

const TERM_LOCKED_ENTITIES = ["reportGrade", "warning"];

const SCOPE_BY_ENTITY = {
  partialGrade: ["course", "student", "column"],
  reportGrade: ["course", "student"],
  absence: ["course", "student"],
  warning: ["course", "student"],
  seatingPlan: ["course"],
  planOffer: ["course"],
  planShare: [],
  lateConflict: [],
};

/** The error code that forbids an edit of the target, or null. The server applies the same rules. */
export function findEditRefusal({ roster, recordsByKey }, changes, target) {
  const scope = {
    course: roster.coursesById[target.courseId],
    student: findEnrolledStudent(roster, target.courseId, target.studentId),
    column: roster.columnsById[target.columnId],
  };
  if (SCOPE_BY_ENTITY[target.entity].some((name) => !scope[name] || scope[name].isFlagged)) return "out_of_scope";
  // "2" is valid on both scales: a good grade on one, and a failing one on the other.
  if (target.gradeScale && target.gradeScale !== scope.course.gradeScale) return "invalid_grade";
  if (TERM_LOCKED_ENTITIES.includes(target.entity) && !scope.course.gradeEntryOpen) return "term_locked";
  if (target.entity === "warning") {
    const isSent = changes.some((change) => change.recordId === target.recordId && change.state === "sent");
    if (isSent || recordsByKey.get(getRecordKey(target))?.payload) return "warning_read_only";
  }
  return null;
}
