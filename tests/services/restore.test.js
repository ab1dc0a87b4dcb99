import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createSyncedDevice } from "../support/createTestDevice";
import {
  ABSENCE,
  createDeviceWithGrade,
  readServerGrade,
  syncWithFailingSecondTerm,
  TWO_TERMS,
  WARNING,
  writeColleagueGrade,
} from "../support/syncScenarios";

const PREVIOUS_TERM_SCHOOL = { terms: TWO_TERMS, courses: [{ ...DEFAULT_COURSE, termId: "previous-term" }] };

/** Syncs the edits of makeEdits, and then restores the backup from before them. */
async function loseEditsInRestore(device, makeEdits) {
  const backup = device.server.createBackup();
  await makeEdits();
  await device.runSync();
  device.server.restoreBackup(backup);
}

test("a grade that the backup missed is offered once as a conflict", async () => {
  const device = await createDeviceWithGrade("3");
  await loseEditsInRestore(device, () => device.setPartialGrade("2"));

  await device.runSync();
  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" }, serverPayload: { value: "3" } }]);
});

test("records that the restore lost can all be reapplied", async () => {
  const device = await createSyncedDevice();
  await loseEditsInRestore(device, async () => {
    await device.setPartialGrade("2");
    await device.actions.saveAbsences([ABSENCE]);
    await device.actions.saveWarning(WARNING);
  });
  await device.runSync();

  for (const { id } of device.getQueue().refusedChanges) await device.actions.reapplyChange(id);
  await device.runSync();

  expect(readServerGrade(device)).toBe("2");
  expect(device.server.listRecords("absence")).toMatchObject([{ payload: ABSENCE }]);
  expect(device.server.listRecords("warning")).toMatchObject([{ payload: WARNING }]);
});

test("values that the backup has cause no conflict", async () => {
  const device = await createDeviceWithGrade("3");
  device.server.restoreBackup(device.server.createBackup());

  await device.runSync();

  expect(device.getQueue().refusedChanges).toEqual([]);
});

test("the second term is compared too when its first download after the restore fails", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
  await loseEditsInRestore(device, () => device.setPartialGrade("2"));
  await syncWithFailingSecondTerm(device);

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" }, serverPayload: null }]);
});

test("the grades of a term that the restored server lacks are kept", async () => {
  const device = await createSyncedDevice({ school: PREVIOUS_TERM_SCHOOL });
  await loseEditsInRestore(device, () => device.setPartialGrade("2"));
  device.server.school.terms.pop();

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" }, course: { isFlagged: true } }]);
});

test("a clear that the backup missed is offered as a conflict, also after later downloads", async () => {
  const device = await createDeviceWithGrade("3");
  await loseEditsInRestore(device, async () => {
    await device.setPartialGrade(null);
    await device.runSync();
    device.server.setTermLocked(true);
  });

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: null, serverPayload: { value: "3" } }]);
});

test("a delete that the backup missed can be reapplied", async () => {
  const device = await createSyncedDevice({ school: { courses: [{ ...DEFAULT_COURSE, absences: [ABSENCE] }] } });
  await loseEditsInRestore(device, () => device.actions.deleteAbsences([device.getView().absences[0].id]));
  await device.runSync();

  await device.actions.reapplyChange(device.getQueue().refusedChanges[0].id);
  await device.runSync();

  expect(device.server.listRecords("absence")).toEqual([]);
});

test("a clear that a downloaded grade has superseded is not offered", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade(null);
  await device.runSync();
  writeColleagueGrade(device, "4");
  await device.runSync();
  device.server.restoreBackup(device.server.createBackup());

  await device.runSync();

  expect(device.getQueue().refusedChanges).toEqual([]);
});

test("an unresolved late conflict that the backup missed stays a conflict", async () => {
  const device = await createDeviceWithGrade("3");
  await loseEditsInRestore(device, async () => {
    await device.setPartialGrade("2");
    await device.runSync();
    device.server.createLateConflict({ entity: "partialGrade", recordId: "test-1:mia", value: "4" });
  });

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" }, canReapply: true }]);
});
