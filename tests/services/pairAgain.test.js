import { buildSchool } from "../../dev/fake-server/buildSchool";
import { createFakeServer } from "../../dev/fake-server/createFakeServer";
import { createSyncedDevice } from "../support/createTestDevice";
import { readServerGrade } from "../support/syncScenarios";

/** A device with a synced 2 for Mia Keller, whose server was restored from a backup made before the pairing. */
async function createUnknownDevice() {
  const server = createFakeServer(buildSchool());
  const backup = server.createBackup();
  const device = await createSyncedDevice({ server });
  await device.setPartialGrade("2");
  await device.runSync();
  server.restoreBackup(backup);
  return device;
}

async function pairAgainAndSync(device) {
  await device.getDeviceState().pairAgain(device.server.issuePairingCode());
  device.server.approveDevice();
  await device.runSync();
}

test("a device that pairs again uploads its pending changes", async () => {
  const device = await createUnknownDevice();
  await device.setPartialGrade("1");

  await pairAgainAndSync(device);

  expect(readServerGrade(device)).toBe("1");
});

test("a device that pairs again offers the values that the backup missed", async () => {
  const device = await createUnknownDevice();

  await pairAgainAndSync(device);

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" }, serverPayload: null }]);
});

test("a colleague's code is refused", async () => {
  const device = await createUnknownDevice();

  const pairing = device.getDeviceState().pairAgain(device.server.issuePairingCode("okafor"));

  await expect(pairing).rejects.toThrow("pairing_code_other_teacher");
  expect(device.server.school.devices).toEqual([]);
});

test("pairing again succeeds when it is repeated after a lost response", async () => {
  const device = await createUnknownDevice();
  const pairingCode = device.server.issuePairingCode();
  device.server.setFault("lostResponse", { count: 1 });
  await expect(device.getDeviceState().pairAgain(pairingCode)).rejects.toThrow();

  await device.getDeviceState().pairAgain(pairingCode);

  expect(device.server.school.devices).toMatchObject([{ status: "pending" }]);
});

test("a device whose approval the backup missed does not return to the first pairing with its data", async () => {
  const device = await createSyncedDevice();
  device.server.school.devices[0].status = "pending";

  await device.getDeviceState().checkDeviceStatus();

  expect(device.getDeviceState().device.status).toBe("approved");
  expect(device.getDeviceState().statusCheckError.code).toBe("device_pending");
});
