import { buildSchool } from "../../dev/fake-server/buildSchool";
import { createFakeServer, FAKE_SERVER_URL } from "../../dev/fake-server/createFakeServer";
import { TEST_PIN } from "../../dev/testPin";
import { describeQueue } from "../../src/domain/view/queueItems";
import { selectGradebook } from "../../src/domain/view/selectors";
import { createStores } from "../../src/store/createStores";
import { createTestAdapters } from "./createTestAdapters";

/**
 * Launches the app without its screens: the real stores and services, on real SQLite, against the fake server.
 * options.school is the argument of buildSchool. Grade functions default to Mia Keller's Test 1 in Maths 9b.
 */
export async function createTestDevice({ school, server = createFakeServer(buildSchool(school)), teacherId } = {}) {
  const adapters = createTestAdapters({ httpAdapter: server.httpAdapter });

  const device = {
    adapters,
    server,
    getLockState: () => device.stores.lockStore.getState(),
    getDeviceState: () => device.stores.deviceStore.getState(),
    getSyncState: () => device.stores.syncStore.getState(),
    getView: () => device.stores.dataStore.getState().view,
    getQueue: () => describeQueue(device.getView()),
    getPendingCount: () => device.getView().overlay.size,
    getGradebook: (courseId = "maths-9b") => selectGradebook(device.getView(), courseId),
    getCell: ({ columnId = "test-1", studentId = "mia" } = {}) =>
      device.getGradebook().partialGrades[studentId]?.[columnId],
    setPartialGrade: (value, cell) =>
      device.actions.setPartialGrade({ columnId: "test-1", studentId: "mia", ...cell, value }),
    pairDevice: () =>
      device
        .getDeviceState()
        .pairDevice({ serverAddress: FAKE_SERVER_URL, pairingCode: server.issuePairingCode(teacherId) }),
    terminateApp: () => adapters.database.closeAllConnections(),

    /** Starts the app on the stored data, with nothing in memory. */
    async launchApp() {
      device.terminateApp();
      device.stores = createStores(adapters);
      device.actions = device.stores.editActions;
      await device.getLockState().startApp();
    },

    async relaunchAndUnlock() {
      await device.launchApp();
      await device.getLockState().unlock(TEST_PIN);
    },

    /** Resolves to the sync store's state afterwards, with its summary or its error. */
    async runSync(credentials = server.getCredentials(teacherId)) {
      await device.getSyncState().startSync(credentials);
      return device.getSyncState();
    },

    /** The changes of each POST /sync/changes so far. */
    listUploads: () => server.requests.filter(({ path }) => path === "/sync/changes").map(({ body }) => body.changes),
  };

  await device.launchApp();
  return device;
}

/** An unlocked and approved device that has not synced yet. */
export async function createApprovedDevice(options) {
  const device = await createTestDevice(options);
  await device.getLockState().setPin(TEST_PIN);
  await device.pairDevice();
  device.server.approveDevice();
  await device.getDeviceState().refreshDeviceStatus();
  return device;
}

export async function createSyncedDevice(options) {
  const device = await createApprovedDevice(options);
  const { error } = await device.runSync();
  if (error) throw error;
  return device;
}
