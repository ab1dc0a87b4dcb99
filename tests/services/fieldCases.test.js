import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createSyncedDevice } from "../support/createTestDevice";
import {
  ABSENCE,
  createDeviceWithGrade,
  readServerGrade,
  syncWithFault,
  syncWithPause,
  writeColleagueGrade,
} from "../support/syncScenarios";

test("editing a cell again after a sync does not conflict with the own write", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await device.runSync();
  await device.setPartialGrade("3");

  const { summary } = await device.runSync();

  expect(summary.appliedCount).toBe(1);
  expect(device.getQueue().refusedChanges).toEqual([]);
  expect(readServerGrade(device)).toBe("3");
});

test("a correction after a lost response reaches the server once", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");
  await device.setPartialGrade("2-");

  await device.runSync();

  expect(readServerGrade(device)).toBe("2-");
  expect(device.server.school.courses[0].serverVersion).toBe(2);
  expect(device.getView().changes).toEqual([]);
});

test("returning to the server's old value after a lost response restores it on the server", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");
  await device.setPartialGrade("3");

  await device.runSync();

  expect(readServerGrade(device)).toBe("3");
});

test("a colleague's unseen grade conflicts with the correction made after a lost response", async () => {
  const device = await createSyncedDevice();
  writeColleagueGrade(device, "4");
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");
  await device.setPartialGrade("3");

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([
    { state: "conflict", payload: { value: "3" }, serverPayload: { value: "4" }, author: "David Okafor" },
  ]);
});

test("a late conflict whose download is lost arrives with the next one", async () => {
  const device = await createDeviceWithGrade("2");
  device.server.createLateConflict({ entity: "partialGrade", recordId: "test-1:mia", value: "4" });
  await syncWithFault(device, "lostResponse", "/sync/download");

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([
    { isLate: true, payload: { value: "2" }, serverPayload: { value: "4" } },
  ]);
});

test("an edit made while the download is in flight stays visible and pending", async () => {
  const device = await createSyncedDevice();
  writeColleagueGrade(device, "4");

  await syncWithPause(device, "/sync/download", () => device.setPartialGrade("1"));

  expect(device.getCell()).toMatchObject({ value: "1", dirty: true });
});

test("a delete made while the download is in flight stays visible and pending", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade("1", { studentId: "lena" });

  await syncWithPause(device, "/sync/download", () => device.setPartialGrade(null));

  expect(device.getCell()).toMatchObject({ value: null, dirty: true });
});

test("discarding a pending change restores the server's value and sends nothing later", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade("2-");

  await device.actions.discardChange(device.getQueue().openChanges[0].id);

  expect(device.getCell()).toMatchObject({ value: "3", dirty: false });
  await device.runSync();
  expect(device.listUploads()).toEqual([]);
});

test("a rejected change is applied when it is sent again after the term was reopened", async () => {
  const device = await createSyncedDevice();
  await device.actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "2" }]);
  device.server.setTermLocked(true);
  await device.runSync();
  device.server.setTermLocked(false);
  await device.runSync();

  await device.actions.reapplyChange(device.getQueue().refusedChanges[0].id);
  await device.runSync();

  expect(device.server.readGrade("reportGrade", "maths-9b:mia").value).toBe("2");
  expect(device.getView().changes).toEqual([]);
});

test("an absence that is created, edited and deleted offline causes no request", async () => {
  const device = await createSyncedDevice();
  const [id] = await device.actions.saveAbsences([ABSENCE]);
  await device.actions.saveAbsences([{ ...ABSENCE, id, hours: 4 }]);
  await device.actions.deleteAbsences([id]);

  const { error } = await device.runSync();

  expect(error).toBeNull();
  expect(device.listUploads()).toEqual([]);
});

test("one invalid change is rejected with a reason while the others are applied", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2-");
  await device.setPartialGrade("3", { columnId: "test-2" });
  device.server.setColumnHidden("test-1", true);

  const { summary } = await device.runSync();

  expect(summary.appliedCount).toBe(1);
  expect(device.getQueue().refusedChanges).toMatchObject([{ code: "out_of_scope", payload: { value: "2-" } }]);
});

test("a colleague's sign-in on this device uploads and downloads nothing", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  device.server.requests.length = 0;

  const { error } = await device.runSync(device.server.getCredentials("okafor"));

  expect(error.code).toBe("invalid_credentials");
  expect(device.server.requests.map(({ path }) => path)).toEqual(["/sync/session"]);
});

test("a token that expires during an upload loses nothing and applies nothing twice", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  const { error } = await syncWithPause(device, "/sync/changes", async () => {
    await device.setPartialGrade("3");
    device.server.expireSessions();
  });

  const { summary } = await device.runSync();

  expect(error.code).toBe("session_expired");
  expect(summary.appliedCount).toBe(2);
  expect(readServerGrade(device)).toBe("3");
  expect(device.server.school.courses[0].serverVersion).toBe(2);
});

test("an edit survives the app locking while it is being stored", async () => {
  const device = await createSyncedDevice();

  const storedEdit = device.setPartialGrade("2");
  device.getLockState().lockApp();
  await storedEdit;
  await device.relaunchAndUnlock();

  expect(device.getCell()).toMatchObject({ value: "2", dirty: true });
});

test("a locked term rejects the report grade with its value and applies the partial grade beside it", async () => {
  const device = await createSyncedDevice();
  await device.actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "3" }]);
  await device.setPartialGrade("2");
  device.server.setTermLocked(true);

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([
    { entity: "reportGrade", state: "rejected", code: "term_locked", payload: { value: "3" }, canReapply: false },
  ]);
  expect(readServerGrade(device)).toBe("2");
});

test("0 points is uploaded as a value, and a cleared cell as a delete", async () => {
  const device = await createSyncedDevice({ school: { courses: [{ ...DEFAULT_COURSE, gradeScale: "points0to15" }] } });
  const serverValues = [];

  for (const value of ["0", "7", null]) {
    await device.setPartialGrade(value);
    await device.runSync();
    serverValues.push(readServerGrade(device));
  }

  expect(serverValues).toEqual(["0", "7", null]);
  expect(device.listUploads().at(-1)).toMatchObject([{ op: "delete", payload: null }]);
});

test("a special code of the school system is shown and unchanged after a sync", async () => {
  const device = await createDeviceWithGrade("NT");
  await device.setPartialGrade("2", { columnId: "test-2" });

  await device.runSync();

  expect(device.getCell().value).toBe("NT");
  expect(readServerGrade(device)).toBe("NT");
});

test("a seated student with a pending grade who moves away is flagged, unseated and not counted", async () => {
  const plans = [{ name: "Room 12", layout: [["mia", "lena"]] }];
  const device = await createSyncedDevice({ school: { courses: [{ ...DEFAULT_COURSE, plans }] } });
  await device.setPartialGrade("2");
  device.server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false });

  await device.runSync();

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" }, student: { firstName: "Mia" } }]);
  expect(device.getGradebook().students.at(-1)).toMatchObject({ id: "mia", isFlagged: true });
  expect(device.getGradebook().course.studentCount).toBe(2);
  expect(device.getView().plans[0].seats.map((seat) => seat.studentId)).toEqual([null, "lena"]);
});

test("the class teacher sees a student who has no subject yet", async () => {
  const courses = [
    { ...DEFAULT_COURSE, studentIds: ["lena"] },
    { id: "class-9b", name: "9b", subject: null },
  ];

  const device = await createSyncedDevice({ school: { courses } });

  expect(device.getGradebook("class-9b").students.map(({ id }) => id)).toEqual(["lena", "emre", "mia"]);
  expect(device.getView().gradebooks).toHaveLength(2);
});

test("the stored directory has the active colleagues, sorted as displayed", async () => {
  const teachers = [
    { id: "weber", displayName: "Anna Weber" },
    { id: "zeller", displayName: "Zoe Zeller" },
    { id: "yilmaz", displayName: "Özlem Yılmaz" },
    { id: "brandt", displayName: "Bernd Brandt", isActive: false },
  ];

  const device = await createSyncedDevice({ school: { teachers } });

  expect(device.getView().serverState.metadata.colleagues.map(({ id }) => id)).toEqual(["yilmaz", "zeller"]);
});

test("after a launch without a connection the data is there and editable", async () => {
  const device = await createDeviceWithGrade("3");
  device.adapters.network.setConnected(false);

  await device.relaunchAndUnlock();
  await device.setPartialGrade("1", { columnId: "test-2" });

  expect(device.getGradebook().partialGrades.mia).toMatchObject({ "test-1": { value: "3" }, "test-2": { value: "1" } });
});
