import { RejectionError } from "../apiErrors";
import { checkGradeScale, parsePayload } from "../payloads";
import { findRecord, listRecords, locateRecord, writeRecord } from "../records";
import { canEditAbsence, findById, getTeacherName, listAssignedCourses, unseatOtherStudents } from "../scope";

const MAX_PLANS_PER_TEACHER = 200;
const LOCKABLE_ENTITIES = ["reportGrade", "warning"];

function isInScope(school, teacher, { entity }, record, location) {
  const assignedCourses = listAssignedCourses(school, teacher.id);
  if (entity === "absence" && record) {
    return canEditAbsence(school, assignedCourses, location);
  }
  const course = findById(assignedCourses, location.courseId);
  if (!course) {
    return false;
  }
  if (entity === "seatingPlan") {
    return !record || record.authorId === teacher.id;
  }
  return (
    (entity === "absence" || course.subject !== null) &&
    course.studentIds.includes(location.studentId) &&
    !findById(school.columns, location.columnId)?.isHidden
  );
}

function checkCourseRules(school, { entity, recordId, payload, gradeScale }, course, studentId) {
  if (payload?.courseId && (payload.courseId !== course.id || payload.studentId !== studentId)) {
    throw new RejectionError("invalid_value", `courseId and studentId of record ${recordId} cannot change`);
  }
  if (LOCKABLE_ENTITIES.includes(entity) && !findById(school.terms, course.termId).gradeEntryOpen) {
    throw new RejectionError("term_locked", `grade entry is locked for term ${course.termId}`);
  }
  if (gradeScale && gradeScale !== course.gradeScale) {
    throw new RejectionError("invalid_grade", `gradeScale ${gradeScale} is not the scale of course ${course.id}`);
  }
  checkGradeScale(payload, course.gradeScale);
}

function checkPlanLimit(school, teacher) {
  const plans = listRecords(school, "seatingPlan").filter((plan) => plan.authorId === teacher.id);
  if (plans.length >= MAX_PLANS_PER_TEACHER) {
    throw new RejectionError("plan_limit_reached", `a teacher has at most ${MAX_PLANS_PER_TEACHER} plans`);
  }
}

/** Implements the forceConflicts switch: a colleague stores another grade just before the change arrives. */
function writeCompetingGrade(school, teacher, { entity, recordId, payload }) {
  const colleague = school.teachers.find(({ id }) => id !== teacher.id);
  writeRecord(school, {
    entity,
    recordId,
    payload: { value: payload?.value === "4" ? "3" : "4" },
    authorId: colleague?.id,
  });
}

function mergeChange(school, teacher, { entity, recordId, payload, baseVersion }) {
  const record = findRecord(school, entity, recordId) ?? { payload: null, version: baseVersion };
  if (JSON.stringify(record.payload) === JSON.stringify(payload)) {
    return { status: "applied", version: record.version };
  }
  if (entity === "warning" && record.payload) {
    throw new RejectionError("warning_read_only", `warning ${recordId} is already on the server`);
  }
  if (record.version > baseVersion) {
    const author = getTeacherName(school, record.authorId);
    return { status: "conflict", version: record.version, serverPayload: record.payload, author };
  }
  if (entity === "seatingPlan" && !record.payload) {
    checkPlanLimit(school, teacher);
  }
  return {
    status: "applied",
    version: writeRecord(school, { entity, recordId, payload, authorId: teacher.id }).version,
  };
}

export function applyRecordChange(school, teacher, uploadedChange) {
  const change = { ...uploadedChange, payload: parsePayload(uploadedChange) };
  const record = findRecord(school, change.entity, change.recordId);
  const isGrade = change.entity.endsWith("Grade");
  if (!isGrade && !change.payload && !record?.payload) {
    return mergeChange(school, teacher, change);
  }
  const location = locateRecord(school, change);
  if (!isInScope(school, teacher, change, record, location)) {
    throw new RejectionError("out_of_scope", `${change.entity} ${change.recordId} is outside the teacher's scope`);
  }
  const course = findById(school.courses, location.courseId);
  checkCourseRules(school, change, course, location.studentId);
  if (isGrade && school.switches.forceConflicts) {
    writeCompetingGrade(school, teacher, change);
  }
  const payload = change.payload?.seats ? unseatOtherStudents(change.payload, [course]) : change.payload;
  return mergeChange(school, teacher, { ...change, payload });
}
