// A target names a record and the roster rows that must stay on the device while the record has a change:
// { entity, recordId, termId, courseId, studentId, columnId, gradeScale }. gradeScale is null without a grade.
import { parseGradeRecordId } from "./records";

const GRADED_ENTITIES = ["partialGrade", "reportGrade", "warning"];

export function findEnrolledStudent(roster, courseId, studentId) {
  return roster.studentsByCourse[courseId]?.find((student) => student.id === studentId);
}

function readReferences(roster, { entity, recordId, payload }) {
  if (entity === "partialGrade" || entity === "reportGrade") {
    const { parentId, studentId } = parseGradeRecordId(recordId);
    if (entity === "reportGrade") return { courseId: parentId, studentId };
    return { courseId: roster.columnsById[parentId]?.courseId, columnId: parentId, studentId };
  }
  return { courseId: payload?.courseId, studentId: payload?.studentId };
}

// A class teacher edits absences of courses that are not on the device. They belong to the class there.
function findClassCourse(roster, termId, studentId) {
  return roster.courses.find(
    (course) =>
      course.subject === null && course.termId === termId && findEnrolledStudent(roster, course.id, studentId),
  );
}

/** The target of a record { entity, recordId, payload, termId? }. An ID that the roster lacks becomes null. */
export function locateRecord(roster, record) {
  const { courseId, studentId, columnId } = readReferences(roster, record);
  let course = roster.coursesById[courseId];
  const isEnrolled = findEnrolledStudent(roster, courseId, studentId)?.isFlagged === false;
  if (record.entity === "absence" && !isEnrolled) {
    course = findClassCourse(roster, record.termId, studentId) ?? course;
  }
  return {
    entity: record.entity,
    recordId: record.recordId,
    termId: course?.termId ?? record.termId,
    courseId: course?.id ?? null,
    studentId: roster.studentsById[studentId]?.id ?? null,
    columnId: roster.columnsById[columnId]?.id ?? null,
    gradeScale: course && GRADED_ENTITIES.includes(record.entity) ? course.gradeScale : null,
  };
}
