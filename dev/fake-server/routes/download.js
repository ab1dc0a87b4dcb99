import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { groupByKey } from "../../../src/domain/collections";
import { ApiError } from "../apiErrors";
import { listRecords } from "../records";
import {
  canEditAbsence,
  collectStudentIds,
  findById,
  findCurrentTerm,
  getTeacherName,
  listAssignedCourses,
  unseatOtherStudents,
} from "../scope";
import { serializeStudent, serializeTeacher } from "./roster";

function serializeRecords(school, records, getKeyFields) {
  return records.map((record) => ({
    ...getKeyFields(record),
    ...record.payload,
    version: record.version,
    author: getTeacherName(school, record.authorId),
  }));
}

function groupPartialGrades(school, records) {
  const groups = groupByKey(records, ({ columnId, authorId }) => `${columnId}:${authorId}`);
  return Object.values(groups).map((grades) => ({
    columnId: grades[0].columnId,
    author: getTeacherName(school, grades[0].authorId),
    studentIds: grades.map((grade) => grade.studentId),
    values: grades.map((grade) => grade.payload.value),
    versions: grades.map((grade) => grade.version),
    updatedAtSeconds: grades.map((grade) => Math.round(Date.parse(grade.updatedAt) / 1000)),
  }));
}

function selectEnrolled(rows, courses) {
  return rows.filter(({ courseId, studentId }) => findById(courses, courseId)?.studentIds.includes(studentId));
}

function selectRoster(school, courses) {
  const studentIds = collectStudentIds(courses);
  return {
    courses: courses.map(({ teacherIds, studentIds, ...course }) => course),
    students: school.students
      .filter(({ id }) => studentIds.has(id))
      .map((student) => serializeStudent(student, school.exposure)),
    enrollments: courses.flatMap((course) =>
      course.studentIds.map((studentId) => ({ courseId: course.id, studentId })),
    ),
  };
}

function selectGrades(school, courses) {
  const columns = school.columns.filter((column) => !column.isHidden && findById(courses, column.courseId));
  const parentIds = new Set([...courses, ...columns].map(({ id }) => id));
  const hasDownloadedParent = (recordId) => parentIds.has(recordId.split(":")[0]);
  const listGrades = (entity) =>
    selectEnrolled(listRecords(school, entity), courses).filter(({ recordId }) => hasDownloadedParent(recordId));
  return {
    columns: columns.map(({ isHidden, ...column }) => column),
    partialGradeGroups: groupPartialGrades(school, listGrades("partialGrade")),
    reportGrades: serializeRecords(school, listGrades("reportGrade"), ({ courseId, studentId }) => ({
      courseId,
      studentId,
    })),
    untransferableRecordIds: school.untransferableRecordIds.filter(hasDownloadedParent),
  };
}

function selectAbsences(school, courses, termId) {
  const studentIds = collectStudentIds(courses);
  const records = listRecords(school, "absence").filter(
    ({ courseId, studentId }) => studentIds.has(studentId) && findById(school.courses, courseId).termId === termId,
  );
  const isEditable = (record) => canEditAbsence(school, courses, record);
  return {
    absences: serializeRecords(school, records.filter(isEditable), ({ recordId, courseId }) => ({
      id: recordId,
      courseName: findById(school.courses, courseId).name,
    })),
    colleagueAbsences: records
      .filter((record) => !isEditable(record))
      .map(({ payload: { studentId, date, hours } }) => ({ studentId, date, hours })),
    externalAbsenceTotals: selectEnrolled(school.externalAbsenceTotals, courses),
  };
}

function selectSeating(school, courses, teacher) {
  const records = listRecords(school, "seatingPlan").filter(
    (plan) => plan.authorId === teacher.id && findById(courses, plan.courseId),
  );
  const plans = serializeRecords(school, records, ({ recordId, updatedAt }) => ({
    id: recordId,
    ownerId: teacher.id,
    updatedAt,
  }));
  return {
    plans: plans.map((plan) => unseatOtherStudents(plan, [findById(courses, plan.courseId)])),
    offeredShares: school.shares
      .filter((share) => share.toTeacherId === teacher.id && share.status === "offered")
      .map(({ id, snapshot }) => ({ id, ...unseatOtherStudents(snapshot, listAssignedCourses(school, teacher.id)) })),
  };
}

export function downloadTerm(school, { teacher, query, headers }) {
  if (query.term && !findById(school.terms, query.term)) {
    throw new ApiError("not_found", `term ${query.term} is not offered to devices`);
  }
  const termId = query.term ?? findCurrentTerm(school)?.id ?? null;
  const courses = listAssignedCourses(school, teacher.id).filter((course) => course.termId === termId);
  const warnings = selectEnrolled(listRecords(school, "warning"), courses);
  const body = {
    serverEpoch: school.serverEpoch,
    termId,
    teacher: serializeTeacher(teacher),
    terms: school.terms,
    exposure: school.exposure,
    ...selectRoster(school, courses),
    ...selectGrades(school, courses),
    ...selectAbsences(school, courses, termId),
    ...selectSeating(school, courses, teacher),
    warnings: serializeRecords(school, warnings, ({ recordId }) => ({ id: recordId, issuedOn: null })),
    lateConflicts: selectEnrolled(school.lateConflicts, courses)
      .filter(({ teacherId }) => teacherId === teacher.id)
      .map(({ teacherId, ...lateConflict }) => lateConflict),
  };
  const etag = `"${bytesToHex(sha256(utf8ToBytes(JSON.stringify(body))))}"`;
  return headers["if-none-match"] === etag ? { status: 304, headers: { etag } } : { headers: { etag }, body };
}
