import { TEST_PIN } from "../../dev/testPin";
import { MINUTE_MS } from "../../src/domain/dates";
import { createSyncedDevice } from "../support/createTestDevice";

const WRONG_PIN = "000000";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createLockedDevice() {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await device.launchApp();
  return device;
}

/** Waits out any lockout before each attempt. Resolves to the lockout in minutes after each one. */
async function enterWrongPins(device, attemptCount) {
  const lockoutMinutes = [];
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    jest.setSystemTime(device.getLockState().lockedUntil ?? Date.now());
    await device.getLockState().unlock(WRONG_PIN);
    lockoutMinutes.push(((device.getLockState().lockedUntil ?? Date.now()) - Date.now()) / MINUTE_MS);
  }
  return lockoutMinutes;
}

test("a launch loads no school data before the unlock", async () => {
  const device = await createLockedDevice();

  expect(device.getLockState().status).toBe("locked");
  expect(device.getView().gradebooks).toEqual([]);
});

test("wrong PINs 5 to 9 lock entry for 5, 10, 20, 40 and 80 minutes", async () => {
  const device = await createLockedDevice();

  expect(await enterWrongPins(device, 9)).toEqual([0, 0, 0, 0, 5, 10, 20, 40, 80]);
});

test("a lockout survives a relaunch, and refuses the correct PIN without counting it", async () => {
  const device = await createLockedDevice();
  await enterWrongPins(device, 5);

  await device.relaunchAndUnlock();

  expect(device.getLockState()).toMatchObject({ status: "locked", failedAttempts: 5 });
});

test("the correct PIN resets the counter, also as the tenth attempt", async () => {
  const device = await createLockedDevice();
  await enterWrongPins(device, 9);
  jest.setSystemTime(device.getLockState().lockedUntil);

  await device.getLockState().unlock(TEST_PIN);

  expect(device.getLockState()).toMatchObject({ status: "unlocked", failedAttempts: 0, lockedUntil: null });
});

test("the tenth wrong PIN wipes the device", async () => {
  const device = await createLockedDevice();

  await enterWrongPins(device, 10);

  expect(device.getDeviceState().wipeNotice).toEqual({ reason: "tooManyPinAttempts", unsentChangeCount: 1 });
  expect(await device.adapters.database.checkExists()).toBe(false);
});

test("simultaneous attempts are all counted", async () => {
  const device = await createLockedDevice();

  await Promise.all([1, 2, 3].map(() => device.getLockState().unlock(WRONG_PIN)));

  expect(device.getLockState().failedAttempts).toBe(3);
});

test("no PIN is accepted while the counter cannot be stored", async () => {
  const device = await createLockedDevice();
  device.adapters.secureStore.setStorageFull(true);

  await expect(device.getLockState().unlock(TEST_PIN)).rejects.toThrow("storage_full");

  expect(device.getLockState().status).toBe("locked");
});

test("setPin cannot replace an existing PIN", async () => {
  const device = await createLockedDevice();

  await expect(device.getLockState().setPin(WRONG_PIN)).rejects.toThrow('status is "locked"');
});

test("after changePin only the new PIN unlocks the same data", async () => {
  const device = await createSyncedDevice();

  await device.getLockState().changePin(TEST_PIN, "135790");
  await device.launchApp();

  expect(await device.getLockState().unlock(TEST_PIN)).toBe(false);
  expect(await device.getLockState().unlock("135790")).toBe(true);
  expect(device.getView().gradebooks).toHaveLength(1);
});

test("a wrong current PIN in changePin counts as a failed attempt", async () => {
  const device = await createSyncedDevice();

  expect(await device.getLockState().changePin(WRONG_PIN, "135790")).toBe(false);

  expect(device.getLockState().failedAttempts).toBe(1);
});

test.each([
  ["background", 4.9, 5, "unlocked"],
  ["background", 5, 5, "locked"],
  ["background", -1, 5, "locked"],
  ["background", 0, 0, "locked"],
  ["inactive", 0, 0, "unlocked"],
])(
  "%s for %d minutes with autoLockMinutes %d leaves the app %s",
  async (appState, minutes, autoLockMinutes, status) => {
    const device = await createSyncedDevice();
    await device.stores.settingsStore.getState().updateSettings({ autoLockMinutes });

    device.getLockState().handleAppState(appState);
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    device.getLockState().handleAppState("active");

    expect(device.getLockState().status).toBe(status);
  },
);
