import { TEST_PIN } from "../../dev/testPin";
import { createSyncedDevice } from "../support/createTestDevice";
import { buildStudents, syncWithFault, syncWithPause } from "../support/syncScenarios";

const NOTHING_STORED = { hasDatabase: false, secureKeys: [], photoCount: 0, gradebooks: [], changes: [] };

async function createDeviceWithUnsentGrade() {
  const device = await createSyncedDevice({ school: { students: buildStudents(2, { photoVersion: "1" }) } });
  await device.setPartialGrade("2", { studentId: "student-0" });
  return device;
}

async function listStoredData(device) {
  const { database, secureStore, photoFiles } = device.adapters;
  const { gradebooks, changes } = device.getView();
  return {
    hasDatabase: await database.checkExists(),
    secureKeys: [...secureStore.entries.keys()],
    photoCount: photoFiles.entries.size,
    gradebooks,
    changes,
  };
}

function waitForDeviceField(device, field) {
  return new Promise((resolve) =>
    device.stores.deviceStore.subscribe((state) => state[field] && resolve(state[field])),
  );
}

test("unpairing leaves nothing and revokes the device on the server", async () => {
  const device = await createDeviceWithUnsentGrade();

  await device.getDeviceState().unpairAndWipe();

  expect(await listStoredData(device)).toEqual(NOTHING_STORED);
  expect(device.server.school.devices[0].status).toBe("revoked");
});

test("a wipe works while locked, offline and out of storage", async () => {
  const device = await createDeviceWithUnsentGrade();
  await device.launchApp();
  device.adapters.network.setConnected(false);
  device.adapters.database.setStorageFull(true);

  await device.getDeviceState().unpairAndWipe();

  expect(await listStoredData(device)).toEqual(NOTHING_STORED);
});

test.each(["/sync/session", "/sync/changes", "/sync/download", "/teachers", "/photo"])(
  "a revocation reported by %s wipes the device",
  async (path) => {
    const device = await createDeviceWithUnsentGrade();
    device.server.school.students[0].photoVersion = "2";

    await syncWithFault(device, "device_revoked", path);

    expect(await listStoredData(device)).toEqual({ ...NOTHING_STORED, secureKeys: ["wipeMarker"] });
  },
);

test("the revocation notice states the unsent changes until it is dismissed", async () => {
  const device = await createDeviceWithUnsentGrade();
  device.server.revokeDevice();
  await device.runSync();

  await device.launchApp();

  expect(device.getDeviceState().wipeNotice).toEqual({ reason: "revoked", unsentChangeCount: 1 });
  await device.getDeviceState().dismissWipeNotice();
  expect(await listStoredData(device)).toEqual(NOTHING_STORED);
});

test("an unlock finds a revocation without a sync", async () => {
  const device = await createDeviceWithUnsentGrade();
  device.server.revokeDevice();

  await device.relaunchAndUnlock();

  expect(await waitForDeviceField(device, "wipeNotice")).toMatchObject({ reason: "revoked" });
  expect(device.getView().gradebooks).toEqual([]);
});

test("a server that does not know the device causes no wipe", async () => {
  const device = await createDeviceWithUnsentGrade();
  device.server.school.devices.length = 0;

  await device.relaunchAndUnlock();

  expect(await waitForDeviceField(device, "statusCheckError")).toMatchObject({ code: "device_unknown" });
  expect(device.getPendingCount()).toBe(1);
});

test("an interrupted wipe resumes at the next launch", async () => {
  const device = await createDeviceWithUnsentGrade();
  jest.spyOn(device.adapters.secureStore, "deleteItem").mockRejectedValueOnce(new Error("terminated"));
  await expect(device.getDeviceState().unpairAndWipe()).rejects.toThrow("terminated");

  await device.launchApp();

  expect(await listStoredData(device)).toEqual(NOTHING_STORED);
});

test("a download that arrives after a wipe and a new PIN is not stored", async () => {
  const device = await createDeviceWithUnsentGrade();

  await syncWithPause(device, "/sync/download", async () => {
    await device.getDeviceState().unpairAndWipe();
    await device.getLockState().setPin(TEST_PIN);
  });
  await device.relaunchAndUnlock();

  expect(device.getView().gradebooks).toEqual([]);
});

test("a wiped device can be paired and synced again without a relaunch", async () => {
  const device = await createDeviceWithUnsentGrade();
  await device.getDeviceState().unpairAndWipe();
  await device.getLockState().setPin(TEST_PIN);
  await device.pairDevice();
  device.server.approveDevice();

  const { summary } = await device.runSync();

  expect(summary).toMatchObject({ appliedCount: 0, courseCount: 1, photoCount: 2 });
});

test("a reinstall that finds keys without a database starts afresh without a notice", async () => {
  const device = await createDeviceWithUnsentGrade();
  device.terminateApp();
  await device.adapters.database.remove();

  await device.launchApp();

  expect(device.getLockState().status).toBe("unset");
  expect(await listStoredData(device)).toEqual(NOTHING_STORED);
});

test.each(["encryptionKeys", "appLock"])(
  "a database without the secure item %s is wiped with a notice",
  async (key) => {
    const device = await createDeviceWithUnsentGrade();
    device.adapters.secureStore.entries.delete(key);

    await device.launchApp();

    expect(device.getDeviceState().wipeNotice).toEqual({ reason: "keyMissing", unsentChangeCount: null });
    expect(await device.adapters.database.checkExists()).toBe(false);
  },
);

test("a secure store that fails once causes no wipe", async () => {
  const device = await createDeviceWithUnsentGrade();
  jest.spyOn(device.adapters.secureStore, "getItem").mockRejectedValueOnce(new Error("keychain unavailable"));
  await device.launchApp();
  expect(device.getLockState()).toMatchObject({ status: "failed", startupError: { code: "storage_failed" } });

  await device.getLockState().retryStartup();
  await device.getLockState().unlock(TEST_PIN);

  expect(device.getPendingCount()).toBe(1);
});

test("the notice counts a rejected change as unsent", async () => {
  const device = await createSyncedDevice();
  await device.actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "2" }]);
  device.server.setTermLocked(true);
  await device.runSync();
  device.server.revokeDevice();

  await device.runSync();

  expect(device.getDeviceState().wipeNotice.unsentChangeCount).toBe(1);
});
