import { createStores } from "../src/store/createStores";
import { FAKE_SERVER_URL } from "./fake-server/createFakeServer";
import { TEST_PIN } from "./testPin";

const STAGES = ["fresh", "unpaired", "pending", "approved", "synced"];

/**
 * Runs the app's stores without screens, to bring a device's storage to one of STAGES in a few milliseconds. From
 * "unpaired" on, its PIN is TEST_PIN. Call close() before launching the app on the same adapters.
 */
export async function openHeadlessDevice({ adapters, server, serverUrl = FAKE_SERVER_URL, stage, teacherId }) {
  if (!STAGES.includes(stage)) {
    throw new Error(`stage ${stage} is not one of ${STAGES.join(", ")}`);
  }
  let connection;
  const openDatabase = async (keyHex) => (connection = await adapters.database.open(keyHex));
  const stores = createStores({ ...adapters, database: { ...adapters.database, open: openDatabase } });
  const { deviceStore, lockStore, syncStore } = stores;

  async function setPin() {
    await lockStore.getState().startApp();
    await lockStore.getState().setPin(TEST_PIN);
  }

  async function pairDevice() {
    await deviceStore
      .getState()
      .pairDevice({ serverAddress: serverUrl, pairingCode: await server.issuePairingCode(teacherId) });
  }

  async function approveDevice() {
    await server.approveDevice(deviceStore.getState().device.id);
    await deviceStore.getState().refreshDeviceStatus();
  }

  async function runSync() {
    await syncStore.getState().startSync(await server.getCredentials(teacherId));
    const { error } = syncStore.getState();
    if (error) {
      throw error;
    }
  }

  for (const runStep of [setPin, pairDevice, approveDevice, runSync].slice(0, STAGES.indexOf(stage))) {
    await runStep();
  }
  return { adapters, server, stores, actions: stores.editActions, runSync, close: () => connection?.closeAsync() };
}
