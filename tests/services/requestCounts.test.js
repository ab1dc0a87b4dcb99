import { createApprovedDevice, createSyncedDevice } from "../support/createTestDevice";

const STUDENTS = Array.from({ length: 30 }, (_, index) => ({ id: `s${index}`, firstName: "A", lastName: `${index}` }));
const COURSES = Array.from({ length: 10 }, (_, index) => ({ id: `course-${index}`, name: `Maths ${index}` }));
const SCHOOL = { students: STUDENTS, courses: COURSES };

async function listSyncPaths(device) {
  const previousRequestCount = device.server.requests.length;
  await device.runSync();
  return device.server.requests.slice(previousRequestCount).map(({ path }) => path);
}

test("the first sync of 10 courses takes three requests", async () => {
  const device = await createApprovedDevice({ school: SCHOOL });

  expect(await listSyncPaths(device)).toEqual(["/sync/session", "/sync/download", "/teachers"]);
});

test("300 grades in 10 courses add one request", async () => {
  const device = await createSyncedDevice({ school: SCHOOL });
  const grades = STUDENTS.map(({ id }) => ({ studentId: id, value: "2" }));
  for (const course of COURSES) await device.actions.setReportGrades(course.id, grades);

  expect(await listSyncPaths(device)).toEqual(["/sync/session", "/sync/changes", "/sync/download", "/teachers"]);
});

test("a second term adds one request", async () => {
  const terms = [{ id: "current-term" }, { id: "previous-term", schoolYear: "2025/26" }];
  const device = await createSyncedDevice({ school: { ...SCHOOL, terms } });

  expect(await listSyncPaths(device)).toEqual(["/sync/session", "/sync/download", "/sync/download", "/teachers"]);
});
