import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createApprovedDevice, createSyncedDevice } from "../support/createTestDevice";
import { buildStudents, syncWithFailingSecondTerm, syncWithFault, TWO_TERMS } from "../support/syncScenarios";

const PHONE = { kind: "phone", label: "Mother", value: "0221 555" };
const EMAIL = { kind: "email", label: "", value: "keller@family.example" };
const MIA = {
  id: "mia",
  firstName: "Mia",
  lastName: "Keller",
  dateOfBirth: "2012-03-04",
  photoVersion: "1",
  contacts: [PHONE, EMAIL],
};
const PREVIOUS_TERM_SCHOOL = {
  terms: TWO_TERMS,
  students: [MIA],
  courses: [{ ...DEFAULT_COURSE, termId: "previous-term" }],
};

const getRoster = (device) => device.getView().serverState.roster;

async function countSyncStatements(device) {
  const { executedStatements } = device.adapters.database;
  executedStatements.length = 0;
  await device.runSync();
  return executedStatements.length;
}

function buildGradedSchool({ courseCount, studentCount, columnCount }) {
  const students = buildStudents(studentCount);
  const grades = Object.fromEntries(students.map(({ id }) => [id, "2"]));
  const courses = Array.from({ length: courseCount }, (_, courseIndex) => ({
    id: `course-${courseIndex}`,
    name: `Course ${courseIndex}`,
    columns: Array.from({ length: columnCount }, (_, index) => ({
      id: `${courseIndex}-${index}`,
      title: "Test",
      grades,
    })),
  }));
  return { students, courses };
}

test("storing 3,600 grades takes as many statements as storing one", async () => {
  const smallDevice = await createApprovedDevice({
    school: buildGradedSchool({ courseCount: 1, studentCount: 1, columnCount: 1 }),
  });
  const largeDevice = await createApprovedDevice({
    school: buildGradedSchool({ courseCount: 10, studentCount: 30, columnCount: 12 }),
  });

  expect(await countSyncStatements(largeDevice)).toBe(await countSyncStatements(smallDevice));
  expect(largeDevice.getView().serverState.recordsByKey.size).toBe(3600);
});

test("a sync downloads every offered term", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });

  expect(getRoster(device).terms.map(({ id }) => id)).toEqual(["current-term", "previous-term"]);
  expect(device.getGradebook().course.termId).toBe("previous-term");
});

test("unchanged terms are not stored again", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
  device.adapters.database.executedStatements.length = 0;

  const { error } = await device.runSync();

  expect(error).toBeNull();
  expect(device.adapters.database.executedStatements.join()).not.toContain("INTO records");
});

test("a term that is no longer offered is removed with its students", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
  device.server.school.terms.pop();

  await device.runSync();

  expect(getRoster(device)).toMatchObject({ terms: [{ id: "current-term" }], courses: [] });
  expect(getRoster(device).studentsById).toEqual({});
});

describe.each([
  [
    "course",
    (server) => server.setCourseAccess({ courseId: "maths-9b", hasAccess: false }),
    (roster) => roster.coursesById["maths-9b"],
  ],
  [
    "student",
    (server) => server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false }),
    (roster) => roster.studentsByCourse["maths-9b"][0],
  ],
  ["column", (server) => server.setColumnHidden("test-1", true), (roster) => roster.columnsById["test-1"]],
  ["term", (server) => server.school.terms.pop(), (roster) => roster.termsById["previous-term"]],
])("a %s that disappears while it has a change", (_, removeFromScope, findRow) => {
  async function createDeviceWithFlaggedRow() {
    const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
    await device.setPartialGrade("2");
    removeFromScope(device.server);
    await device.runSync();
    return device;
  }

  test("is kept, flagged and read-only", async () => {
    const device = await createDeviceWithFlaggedRow();

    expect(findRow(getRoster(device)).isFlagged).toBe(true);
    await expect(device.setPartialGrade("3")).rejects.toThrow("out_of_scope");
  });

  test("is deleted when the change is discarded", async () => {
    const device = await createDeviceWithFlaggedRow();

    await device.actions.discardChange(device.getQueue().refusedChanges[0].id);

    expect(findRow(getRoster(device))).toBeUndefined();
  });
});

test("a student who is kept only for a change keeps only the name", async () => {
  const device = await createSyncedDevice({ school: { students: [MIA] } });
  await device.setPartialGrade("2");
  device.server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });

  await device.runSync();

  expect(getRoster(device).studentsById.mia).toEqual({
    id: "mia",
    firstName: "Mia",
    lastName: "Keller",
    classLabel: "9b",
  });
  expect(device.adapters.photoFiles.entries.size).toBe(0);
});

test("switched-off fields are deleted in a term whose own download fails", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
  device.server.setExposure({ phone: false, photos: false, dateOfBirth: false });

  await syncWithFailingSecondTerm(device);

  const { contacts, dateOfBirth } = getRoster(device).studentsById.mia;
  expect({ contacts, dateOfBirth }).toEqual({ contacts: [EMAIL], dateOfBirth: undefined });
  expect(device.adapters.photoFiles.entries.size).toBe(0);
});

test("fields that are switched on again return to a term that missed the download in between", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
  device.server.setExposure({ phone: false });
  await syncWithFailingSecondTerm(device);
  device.server.setExposure({ phone: true });

  await device.runSync();

  expect(getRoster(device).studentsById.mia.contacts).toEqual([PHONE, EMAIL]);
});

test("a captive portal's page in place of the download removes nothing", async () => {
  const device = await createSyncedDevice();

  const { error } = await syncWithFault(device, "foreignBody", "/sync/download");

  expect(error.code).toBe("unexpected_response");
  expect(device.getGradebook().students).toHaveLength(3);
});

test("a value that cannot reach the school system is marked", async () => {
  const device = await createSyncedDevice({ school: { untransferableRecordIds: ["test-1:mia"] } });

  await device.setPartialGrade("2");
  await device.setPartialGrade("2", { columnId: "test-2" });

  expect(device.getGradebook().partialGrades.mia).toMatchObject({
    "test-1": { isTransferable: false },
    "test-2": { isTransferable: true },
  });
});
