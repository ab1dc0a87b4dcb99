import { cloneJson, writeRecord } from "./records";
import { createShare } from "./routes/shares";
import { findCurrentTerm } from "./scope";

const DEFAULT_TEACHERS = [
  { id: "weber", displayName: "Anna Weber" },
  { id: "okafor", displayName: "David Okafor" },
];

const DEFAULT_STUDENTS = [
  { id: "lena", firstName: "Lena", lastName: "Albrecht" },
  { id: "emre", firstName: "Emre", lastName: "Demir" },
  { id: "mia", firstName: "Mia", lastName: "Keller" },
];

export const DEFAULT_COURSE = {
  id: "maths-9b",
  name: "Maths 9b",
  columns: [
    { id: "test-1", title: "Test 1" },
    { id: "test-2", title: "Test 2" },
  ],
};

/** Builds a plan's payload from rows of seats. A seat is a student ID, null when free, or false when switched off. */
export function buildPlanPayload({ courseId, name, layout, sharedFrom = null }) {
  const seats = layout.flatMap((seatRow, row) =>
    seatRow.map((seat, col) => ({ row, col, active: seat !== false, studentId: seat || null })),
  );
  return { courseId, name, rows: layout.length, cols: layout[0].length, seats, sharedFrom };
}

function buildTeacher({ id, ...fields }) {
  return {
    id,
    shortCode: id.slice(0, 3).toUpperCase(),
    username: id,
    password: `${id}-password`,
    isActive: true,
    ...fields,
  };
}

function addCourse(school, { columns = [], reportGrades = {}, absences = [], warnings = [], plans = [], ...fields }) {
  const course = {
    termId: findCurrentTerm(school).id,
    subject: "Maths",
    kind: "class",
    gradeScale: "grades1to6",
    serverVersion: 0,
    teacherIds: [school.teachers[0].id],
    studentIds: school.students.map(({ id }) => id),
    ...fields,
  };
  school.courses.push(course);
  const courseId = course.id;

  function addRecord(entity, recordId, payload) {
    writeRecord(school, { entity, recordId: recordId ?? crypto.randomUUID(), payload, authorId: course.teacherIds[0] });
  }

  function addGrades(entity, parentId, valueByStudentId) {
    for (const [studentId, value] of Object.entries(valueByStudentId)) {
      addRecord(entity, `${parentId}:${studentId}`, { value });
    }
  }

  columns.forEach(({ grades = {}, ...column }, order) => {
    school.columns.push({ courseId, weightPercent: 50, order, isTransferable: true, isHidden: false, ...column });
    addGrades("partialGrade", column.id, grades);
  });
  addGrades("reportGrade", courseId, reportGrades);
  for (const { id, studentId, date, hours = 1, excused = false, note = "" } of absences) {
    addRecord("absence", id, { courseId, studentId, date, hours, excused, note });
  }
  for (const { id, ...warning } of warnings) {
    addRecord("warning", id, { courseId, grade: "5", reason: "", ...warning });
  }
  for (const { id, ...plan } of plans) {
    addRecord("seatingPlan", id, buildPlanPayload({ courseId, ...plan }));
  }
}

/**
 * Builds the fake server's state. By default a course belongs to the first teacher and the current term, and enrolls
 * every student. A course lists its own columns (each with grades by student ID), reportGrades, absences, warnings and
 * plans. A share is {fromTeacherId, toTeacherId, courseId, name, layout}.
 */
export function buildSchool({
  teachers = DEFAULT_TEACHERS,
  terms = [{ id: "current-term" }],
  students = DEFAULT_STUDENTS,
  courses = [DEFAULT_COURSE],
  shares = [],
  exposure = {},
  externalAbsenceTotals = [],
  untransferableRecordIds = [],
} = {}) {
  const school = cloneJson({
    serverEpoch: crypto.randomUUID(),
    switches: { approveAutomatically: false, forceConflicts: false },
    exposure: { photos: true, dateOfBirth: true, phone: true, email: true, guardian: true, ...exposure },
    teachers: teachers.map(buildTeacher),
    terms: terms.map((term, index) => ({
      schoolYear: "2026/27",
      half: 1,
      gradeEntryOpen: true,
      isCurrent: index === 0,
      ...term,
    })),
    students: students.map((student) => ({ classLabel: "9b", ...student })),
    externalAbsenceTotals,
    untransferableRecordIds,
    courses: [],
    columns: [],
    records: {},
    shares: [],
    lateConflicts: [],
    pairingCodes: {},
    devices: [],
    sessions: {},
    changeResults: {},
  });
  courses.forEach((course) => addCourse(school, course));
  for (const { id, fromTeacherId, toTeacherId, ...plan } of shares) {
    createShare(school, { id, fromTeacherId, toTeacherId, planPayload: buildPlanPayload(plan) });
  }
  return school;
}
