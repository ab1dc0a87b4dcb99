// What teachers' devices do while an administrator has the pages open.

import { expect } from "@playwright/test";
import { buildChange, createApiDevice, selectCourse, signInApiDevice } from "../../support/createApiDevice";

export async function pairDevice(server, teacher) {
  const device = createApiDevice(server);
  await device.pairDevice(await server.issuePairingCode(teacher.id));
  return device;
}

export async function failSignIn(server, teacher) {
  const device = await pairDevice(server, teacher);
  await server.approveDevice(device.identity.id);
  await expect(device.createSession({ username: teacher.username, password: "wrong" })).rejects.toThrow();
}

/** The first teacher uploads to Maths 9b: three changes are applied, one conflicts and one is rejected. */
export async function uploadChanges(server) {
  const device = await signInApiDevice(server);
  const { course, columns, students } = selectCourse(device.download, "Maths 9b");
  const ids = { courseId: course.id, studentId: students[0].id };
  const { date } = device.download.absences[0];
  const changes = [
    { entity: "partialGrade", recordId: `${columns[0].id}:${students[0].id}`, payload: { value: "6" } },
    { entity: "reportGrade", recordId: `${course.id}:${students[0].id}`, payload: { value: "5-" } },
    { entity: "absence", payload: { ...ids, date, hours: 2, excused: true, note: "Dentist" } },
    { entity: "partialGrade", recordId: `${columns[0].id}:${students[1].id}`, payload: { value: "6" }, baseVersion: 0 },
    { entity: "partialGrade", recordId: `${columns[0].id}:${students[2].id}`, payload: { value: "12" } },
  ];
  await device.uploadChanges(changes.map((change) => buildChange({ baseVersion: course.serverVersion, ...change })));
  return ids;
}

/** Fills Devices and Sync log with one entry of each kind. */
export async function simulateSchoolDay(server) {
  await signInApiDevice(server, server.teachers[1].id);
  await failSignIn(server, server.teachers[2]);
  await pairDevice(server, server.teachers[3]);
  return uploadChanges(server);
}

/** The office changes an absence total while the import of a teacher's hours is delayed. */
export async function createUnknownOutcome(server) {
  const { courseId, studentId } = await uploadChanges(server);
  await server.postJson("/office/faults", { delayedImportCount: 1 });
  await server.reconcile();
  await server.postJson(`/office/courses/${courseId}/students/${studentId}/term-hours`, {
    hours: 5,
    unexcusedHours: 0,
  });
  await server.reconcile();
}
