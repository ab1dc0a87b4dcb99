import { RejectionError } from "../apiErrors";
import { checkGradeScale, parsePayload } from "../payloads";
import { findRecord, listRecords, locateRecord, writeRecord } from "../records";
import { canEditAbsence, findById, getTeacherName, listAssignedCourses } from "../scope";

const MAX_PLANS_PER_TEACHER = 200;
const LOCKABLE_ENTITIES = ["reportGrade", "warning"];

function isInScope(school, teacher, { entity, recordId }, location) {
  const assignedCourses = listAssignedCourses(school, teacher.id);
  if (entity === "absence") {
    return canEditAbsence(school, assignedCourses, location);
  }
  const course = findById(assignedCourses, location.courseId);
  if (!course) {
    return false;
  }
  if (entity === "seatingPlan") {
    const plan = findRecord(school, entity, recordId);
    return !plan || plan.authorId === teacher.id;
  }
  return course.studentIds.includes(location.studentId) && !findById(school.columns, location.columnId)?.isHidden;
}

function checkEntityRules(school, teacher, { entity, recordId, payload }, course) {
  if (LOCKABLE_ENTITIES.includes(entity) && !findById(school.terms, course.termId).gradeEntryOpen) {
    throw new RejectionError("term_locked", `grade entry is locked for term ${course.termId}`);
  }
  checkGradeScale(payload, course.gradeScale);
  const isStored = Boolean(findRecord(school, entity, recordId)?.payload);
  if (entity === "warning" && isStored) {
    throw new RejectionError("warning_read_only", `warning ${recordId} is already on the server`);
  }
  if (entity === "seatingPlan" && payload && !isStored) {
    const planCount = listRecords(school, entity).filter((plan) => plan.authorId === teacher.id).length;
    if (planCount >= MAX_PLANS_PER_TEACHER) {
      throw new RejectionError("plan_limit_reached", `a teacher has at most ${MAX_PLANS_PER_TEACHER} plans`);
    }
  }
}

function checkLocationUnchanged({ recordId, payload }, location) {
  if (payload?.courseId && (payload.courseId !== location.courseId || payload.studentId !== location.studentId)) {
    throw new RejectionError("invalid_value", `courseId and studentId of record ${recordId} cannot change`);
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

export function applyRecordChange(school, teacher, uploadedChange) {
  const change = { ...uploadedChange, payload: parsePayload(uploadedChange) };
  const location = locateRecord(school, change);
  if (!isInScope(school, teacher, change, location)) {
    throw new RejectionError("out_of_scope", `${change.entity} ${change.recordId} is outside the teacher's scope`);
  }
  checkLocationUnchanged(change, location);
  checkEntityRules(school, teacher, change, findById(school.courses, location.courseId));
  if (school.switches.forceConflicts && change.entity.endsWith("Grade")) {
    writeCompetingGrade(school, teacher, change);
  }

  const record = findRecord(school, change.entity, change.recordId);
  if (record && JSON.stringify(record.payload) === JSON.stringify(change.payload)) {
    return { status: "applied", version: record.version };
  }
  if (record && record.version > change.baseVersion) {
    const author = getTeacherName(school, record.authorId);
    return { status: "conflict", version: record.version, serverPayload: record.payload, author };
  }
  return { status: "applied", version: writeRecord(school, { ...change, authorId: teacher.id }).version };
}
