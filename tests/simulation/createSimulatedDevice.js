import { setImmediate as drainMicrotasks } from "node:timers/promises";
import { describeQueue } from "../../src/domain/view/queueItems";
import { selectGradebook } from "../../src/domain/view/selectors";
import { createStores } from "../../src/store/createStores";
import { createTestAdapters } from "../support/createTestAdapters";
import { formatKey, formatValue } from "./values";

function blockStatements(database, waitForScheduler) {
  const blockMethod =
    (method) =>
    async (...parameters) => {
      await waitForScheduler();
      return method(...parameters);
    };
  return {
    ...database,
    async open(keyHex) {
      const connection = await database.open(keyHex);
      return Object.fromEntries(Object.entries(connection).map(([name, method]) => [name, blockMethod(method)]));
    },
  };
}

// The server orders the late conflicts of one exchange by their random IDs, on which no step may depend.
function getSortKey({ key, isLate, createdAt }) {
  return `${key} ${isLate ? createdAt : ""}`;
}

/**
 * The app's stores, services and SQLite. Each SQL statement, request and response is an operation that blocks until
 * runNextOperation, so the seed alone decides the interleaving.
 */
export function createSimulatedDevice({ name, teacher, createUuid, sendRequest }) {
  const testAdapters = createTestAdapters({ httpAdapter: (config) => sendRequest(device, config) });
  const adapters = {
    ...testAdapters,
    database: blockStatements(testAdapters.database, () => device.scheduleOperation(() => {})),
    random: { ...testAdapters.random, createUuid },
  };
  const operations = [];
  const taskErrors = [];

  const device = {
    name,
    teacher,
    /** Null while the app is terminated. */
    stores: null,
    token: null,
    serverResponseCount: 0,
    absenceForm: null,
    isIdle: () => operations.length === 0,
    getView: () => device.stores.dataStore.getState().view,

    getCell({ courseId, studentId, columnId }) {
      const gradebook = selectGradebook(device.getView(), courseId);
      return columnId ? gradebook?.partialGrades[studentId]?.[columnId] : gradebook?.reportGrades[studentId];
    },

    /** The items of the Sync tab. */
    listQueueItems() {
      const { openChanges, refusedChanges } = describeQueue(device.getView());
      return [...openChanges, ...refusedChanges]
        .map((item) => ({ ...item, key: formatKey(item.change), value: formatValue(item.payload) }))
        .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
    },

    /** Resolves to the result of runOperation. Its error fails the simulation, and never reaches the app. */
    scheduleOperation: (runOperation) => new Promise((resolve) => operations.push({ runOperation, resolve })),

    /** Runs the app until all of its tasks are blocked or finished. */
    async waitUntilBlocked() {
      await drainMicrotasks();
      if (taskErrors.length > 0) throw taskErrors[0];
    },

    startTask(runTask) {
      runTask().catch((error) => taskErrors.push(error));
      return device.waitUntilBlocked();
    },

    async runNextOperation() {
      const { runOperation, resolve } = operations.shift();
      resolve(await runOperation());
      await device.waitUntilBlocked();
    },

    async completeTask(runTask) {
      await device.startTask(runTask);
      while (!device.isIdle()) await device.runNextOperation();
    },

    async launchApp() {
      device.stores = createStores(adapters);
      await device.completeTask(device.stores.lockStore.getState().startApp);
    },

    /** The blocked tasks never resume, so none of their catch or finally blocks runs. */
    terminateApp() {
      operations.length = 0;
      testAdapters.database.closeAllConnections();
      device.stores = null;
      device.absenceForm = null;
    },
  };
  return device;
}
