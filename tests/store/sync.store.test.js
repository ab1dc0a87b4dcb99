import { TEST_PIN } from "../../dev/testPin";
import { readStoredText } from "../support/createTestAdapters";
import { createSyncedDevice } from "../support/createTestDevice";
import { readServerGrade, syncWithFault } from "../support/syncScenarios";

test("no password, token or PIN is in any storage or store after a sync", async () => {
  const device = await createSyncedDevice();
  const [token] = Object.keys(device.server.school.sessions);

  const text =
    readStoredText(device.adapters) +
    JSON.stringify([device.getSyncState(), device.getDeviceState(), device.getLockState()]);

  expect(text).toContain("Keller");
  expect(text).not.toContain(device.server.getCredentials().password);
  expect(text).not.toContain(token);
  expect(text).not.toMatch(new RegExp(`\\b${TEST_PIN}\\b`));
});

test("a sync reports its steps in order", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  const steps = new Set();
  device.stores.syncStore.subscribe(({ step }) => steps.add(step));

  await device.runSync();

  expect([...steps]).toEqual(["signIn", "upload", "download", "photos", null]);
});

test("lastSyncAt survives a failed sync and a relaunch", async () => {
  const device = await createSyncedDevice();
  const { lastSyncAt } = device.getSyncState();

  await syncWithFault(device, "timeout", "/sync/download");
  await device.relaunchAndUnlock();

  expect(lastSyncAt).toEqual(expect.any(String));
  expect(device.getSyncState().lastSyncAt).toBe(lastSyncAt);
});

test("a 5xx can be retried without the password", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await syncWithFault(device, "server_error");

  await device.getSyncState().retrySync();

  expect(readServerGrade(device)).toBe("2");
});

test("only one retry is offered", async () => {
  const device = await createSyncedDevice();
  device.server.setFault("server_error");
  expect((await device.runSync()).canRetry).toBe(true);

  await device.getSyncState().retrySync();

  expect(device.getSyncState()).toMatchObject({ error: { code: "server_error" }, canRetry: false });
});

test("locking the app withdraws the retry", async () => {
  const device = await createSyncedDevice();
  await syncWithFault(device, "server_error", "/sync/session");

  device.getLockState().lockApp();

  expect(device.getSyncState().canRetry).toBe(false);
});

test("a second start during a sync is ignored", async () => {
  const device = await createSyncedDevice();
  device.server.requests.length = 0;

  await Promise.all([device.runSync(), device.runSync()]);

  expect(device.server.requests.filter(({ path }) => path === "/sync/session")).toHaveLength(1);
});
