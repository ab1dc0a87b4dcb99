import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createRoom } from "../../src/domain/seating";
import { selectCourseAbsences } from "../../src/domain/view/selectors";
import { createSyncedDevice } from "../support/createTestDevice";
import { ABSENCE, buildStudents, createDeviceWithGrade, syncWithFault, WARNING } from "../support/syncScenarios";

test("an edit shows before it is stored", async () => {
  const device = await createSyncedDevice();

  const storedEdit = device.setPartialGrade("2\u2212");

  expect(device.getCell()).toMatchObject({ value: "2-", dirty: true });
  await storedEdit;
});

test("a stored edit publishes one view", async () => {
  const device = await createSyncedDevice();
  const listener = jest.fn();
  device.stores.dataStore.subscribe(listener);

  await device.setPartialGrade("2");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("30 edits that do not wait for each other are all stored", async () => {
  const students = buildStudents(30);
  const device = await createSyncedDevice({ school: { students } });

  await Promise.all(students.map(({ id }) => device.setPartialGrade("2", { studentId: id })));
  await device.relaunchAndUnlock();

  expect(device.getPendingCount()).toBe(30);
});

test("the last of several rapid edits of one cell is stored", async () => {
  const device = await createSyncedDevice();

  await Promise.all(["1", null, "3", "2"].map((value) => device.setPartialGrade(value)));
  await device.relaunchAndUnlock();

  expect(device.getView().changes).toMatchObject([{ payload: { value: "2" } }]);
});

test("full storage rejects the edit and shows the previous value again", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("3");
  device.adapters.database.setStorageFull(true);

  await expect(device.setPartialGrade("1")).rejects.toMatchObject({ code: "storage_full" });

  expect(device.getCell()).toMatchObject({ value: "3", dirty: true });
});

test("one invalid report grade refuses the whole action", async () => {
  const device = await createSyncedDevice();
  const grades = [
    { studentId: "lena", value: "2" },
    { studentId: "mia", value: "6+" },
  ];

  await expect(device.actions.setReportGrades("maths-9b", grades)).rejects.toThrow("invalid_grade");

  expect(device.getPendingCount()).toBe(0);
});

test("an overwritten special code can be put back but not entered elsewhere", async () => {
  const device = await createDeviceWithGrade("NB");
  await device.setPartialGrade("2");

  await device.setPartialGrade("NB");

  expect(device.getCell()).toMatchObject({ value: "NB", dirty: false });
  await expect(device.setPartialGrade("NB", { studentId: "lena" })).rejects.toThrow("invalid_grade");
});

test("an invalid absence is refused with its field", async () => {
  const device = await createSyncedDevice();

  await expect(device.actions.saveAbsences([{ ...ABSENCE, hours: 13 }])).rejects.toMatchObject({
    code: "invalid_value",
    details: { fieldErrors: { hours: "hours_out_of_range" } },
  });
});

test("a note is stored exactly as typed", async () => {
  const device = await createSyncedDevice();
  const note = 'Zahnarzt 🦷 "spät"; O\'Neill\\\n100%';

  await device.actions.saveAbsences([{ ...ABSENCE, note }]);
  await device.relaunchAndUnlock();

  expect(device.getView().absences[0].note).toBe(note);
});

test("a locked term refuses report grades and warnings but not absences", async () => {
  const { actions } = await createSyncedDevice({ school: { terms: [{ id: "current-term", gradeEntryOpen: false }] } });

  await expect(actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "2" }])).rejects.toThrow("term_locked");
  await expect(actions.saveWarning(WARNING)).rejects.toThrow("term_locked");
  await expect(actions.saveAbsences([ABSENCE])).resolves.toHaveLength(1);
});

test("a warning is an editable draft until it is synced", async () => {
  const device = await createSyncedDevice();
  await device.actions.saveWarning(WARNING);
  expect(device.getView().warnings).toMatchObject([{ status: "draft", isEditable: true }]);

  await device.runSync();

  expect(device.getView().warnings).toMatchObject([{ status: "synced", isEditable: false }]);
});

test("a warning that may have reached the server cannot be deleted", async () => {
  const device = await createSyncedDevice();
  const id = await device.actions.saveWarning(WARNING);
  await syncWithFault(device, "lostResponse");

  await expect(device.actions.deleteWarning(id)).rejects.toThrow("warning_read_only");
});

test("the 201st plan is refused", async () => {
  const plans = Array.from({ length: 200 }, () => ({ name: "Room", layout: [[null]] }));
  const { actions } = await createSyncedDevice({ school: { courses: [{ ...DEFAULT_COURSE, plans }] } });

  await expect(actions.savePlan({ courseId: "maths-9b", name: "Hall", ...createRoom(1, 1) })).rejects.toThrow(
    "plan_limit_reached",
  );
});

describe("a class teacher and an absence in a colleague's course", () => {
  const courses = [
    { id: "class-9b", name: "9b", subject: null },
    { ...DEFAULT_COURSE, teacherIds: ["okafor"], absences: [ABSENCE] },
  ];

  test("an edit counts for the class and reaches the server", async () => {
    const device = await createSyncedDevice({ school: { courses } });
    const [absence] = selectCourseAbsences(device.getView(), "class-9b");

    await device.actions.saveAbsences([{ ...absence, excused: true }]);

    expect(device.getGradebook("class-9b").course.pendingCount).toBe(1);
    await device.runSync();
    expect(device.server.readPayload("absence", absence.id)).toEqual({ ...ABSENCE, excused: true });
  });

  test("a delete can be undone", async () => {
    const device = await createSyncedDevice({ school: { courses } });
    const [absence] = device.getView().absences;
    await device.actions.deleteAbsences([absence.id]);

    await device.actions.saveAbsences([absence]);

    expect(device.getView().absences).toEqual([absence]);
  });
});
