import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createSyncedDevice } from "../support/createTestDevice";
import { ABSENCE, createDeviceWithGrade, readServerGrade, writeColleagueGrade } from "../support/syncScenarios";

async function createDeviceWithConflict() {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  writeColleagueGrade(device, "4");
  await device.runSync();
  return device;
}

async function createDeviceWithLateConflict() {
  const device = await createDeviceWithGrade("2");
  device.server.createLateConflict({ entity: "partialGrade", recordId: "test-1:mia", value: "4" });
  await device.runSync();
  return device;
}

describe.each([
  ["a conflict", createDeviceWithConflict],
  ["a late conflict", createDeviceWithLateConflict],
])("%s of the teacher's 2 with the server's 4", (_, createDevice) => {
  test("shows the server's value, is not pending and survives a relaunch", async () => {
    const device = await createDevice();

    await device.relaunchAndUnlock();

    expect(device.getCell()).toMatchObject({ value: "4", dirty: false, hasConflict: true });
    expect(device.getQueue()).toMatchObject({
      openChanges: [],
      refusedChanges: [{ course: { name: "Maths 9b" }, student: { id: "mia" }, column: { title: "Test 1" } }],
    });
  });

  test("puts the teacher's value on the server when it is reapplied", async () => {
    const device = await createDevice();

    await device.actions.reapplyChange(device.getQueue().refusedChanges[0].id);
    await device.runSync();

    expect(readServerGrade(device)).toBe("2");
    expect(device.getQueue()).toMatchObject({ openChanges: [], refusedChanges: [] });
  });

  test("does not return after it is discarded", async () => {
    const device = await createDevice();

    await device.actions.discardChange(device.getQueue().refusedChanges[0].id);
    await device.runSync();

    expect(device.getCell()).toMatchObject({ value: "4", hasConflict: false });
    expect(device.getQueue()).toMatchObject({ openChanges: [], refusedChanges: [] });
  });

  test("is back when its discard is undone", async () => {
    const device = await createDevice();
    const queue = device.getQueue();
    await device.actions.discardChange(queue.refusedChanges[0].id);

    await device.actions.restoreChange(queue.refusedChanges[0]);

    expect(device.getQueue()).toEqual(queue);
  });

  test("conflicts again when it is reapplied over a value that changed since", async () => {
    const device = await createDevice();
    await device.actions.reapplyChange(device.getQueue().refusedChanges[0].id);
    writeColleagueGrade(device, "5");

    await device.runSync();

    expect(device.getQueue().refusedChanges).toMatchObject([
      { payload: { value: "2" }, serverPayload: { value: "5" } },
    ]);
  });
});

test("a conflict with a colleague's delete can be reapplied", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade("2");
  writeColleagueGrade(device, null);
  await device.runSync();

  await device.actions.reapplyChange(device.getQueue().refusedChanges[0].id);
  await device.runSync();

  expect(readServerGrade(device)).toBe("2");
});

test("a form that opened before a colleague's edit was downloaded conflicts with it", async () => {
  const device = await createSyncedDevice({ school: { courses: [{ ...DEFAULT_COURSE, absences: [ABSENCE] }] } });
  const [original] = device.getView().absences;
  device.server.writeRecord({ entity: "absence", recordId: original.id, payload: { ...ABSENCE, excused: true } });
  await device.runSync();

  await device.actions.saveAbsences([{ ...original, hours: 5, original }]);
  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { hours: 5 }, serverPayload: { excused: true } }]);
});

test("a form that opened before its absence was uploaded does not conflict with that upload", async () => {
  const device = await createSyncedDevice();
  await device.actions.saveAbsences([ABSENCE]);
  const [original] = device.getView().absences;
  await device.runSync();

  await device.actions.saveAbsences([{ ...original, hours: 5, original }]);
  await device.runSync();

  expect(device.server.readPayload("absence", original.id)).toMatchObject({ hours: 5 });
});

test("a grade entered before the course's scale changed is rejected and cannot be reapplied", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  device.server.school.courses[0].gradeScale = "points0to15";

  await device.runSync();

  expect(readServerGrade(device)).toBeNull();
  expect(device.getQueue().refusedChanges).toMatchObject([{ code: "invalid_grade", canReapply: false }]);
});
