import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createSyncedDevice } from "./createTestDevice";

const GRADE_RECORD = { entity: "partialGrade", recordId: "test-1:mia" };

export const ABSENCE = {
  courseId: "maths-9b",
  studentId: "mia",
  date: "2027-01-08",
  hours: 2,
  excused: false,
  note: "",
};
export const WARNING = {
  courseId: "maths-9b",
  studentId: "mia",
  grade: "5",
  date: "2027-01-08",
  reason: "Tests missed",
};
export const TWO_TERMS = [
  { id: "current-term", half: 2 },
  { id: "previous-term", half: 1 },
];

/** A synced device whose server holds value as Mia Keller's Test 1. */
export function createDeviceWithGrade(value) {
  const [firstColumn, secondColumn] = DEFAULT_COURSE.columns;
  const columns = [{ ...firstColumn, grades: { mia: value } }, secondColumn];
  return createSyncedDevice({ school: { courses: [{ ...DEFAULT_COURSE, columns }] } });
}

export function readServerGrade({ server }) {
  return server.readGrade(GRADE_RECORD.entity, GRADE_RECORD.recordId)?.value ?? null;
}

export function writeColleagueGrade({ server }, value) {
  server.writeRecord({ ...GRADE_RECORD, payload: value === null ? null : { value }, authorId: "okafor" });
}

export function syncWithFault(device, fault, path = "/sync/changes") {
  device.server.setFault(fault, { path, count: 1 });
  return device.runSync();
}

/** Runs action while the server's response for path is in flight, and resolves when the sync has ended. */
export async function syncWithPause(device, path, action) {
  const pausedResponse = device.server.pauseNextResponse(path);
  const runningSync = device.runSync();
  const resumeResponse = await pausedResponse;
  await action();
  resumeResponse();
  return runningSync;
}

export function buildStudents(studentCount, fields) {
  return Array.from({ length: studentCount }, (_, index) => ({
    id: `student-${index}`,
    firstName: "Alex",
    lastName: `Student ${index}`,
    ...fields,
  }));
}

export function syncWithFailingSecondTerm(device) {
  return syncWithPause(device, "/sync/download", () => device.server.setFault("timeout", { count: 1 }));
}
