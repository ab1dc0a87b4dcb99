// Steps that run, sync and terminate the app on one device.
import assert from "node:assert/strict";
import { TEST_PIN } from "../../../dev/testPin";
import { createSecureItems } from "../../../src/db/secureItems";

// A sync with an upload has about 90 operations.
const OPERATION_COUNTS = [1, 2, 3, 5, 8, 13, 21, 34, 55, 89];
const EXPECTED_SYNC_ERROR_CODES = ["timeout", "session_expired"];

export async function runOperations({ oracle }, device, maxOperationCount = Infinity) {
  for (let index = 0; index < maxOperationCount && !device.isIdle(); index += 1) {
    await device.runNextOperation();
    oracle.edits.checkDevice(device);
  }
}

async function startSync({ oracle, trace }, device) {
  const { syncStore } = device.stores;
  if (syncStore.getState().step) return;
  trace.addLine(`${device.name} starts a sync`);
  await device.startTask(async () => {
    const recordSuccess = oracle.edits.startSync(device);
    await syncStore.getState().startSync(device.teacher);
    const { error } = syncStore.getState();
    trace.addLine(`  ${device.name} ends its sync with ${error?.code ?? "success"}`);
    if (error) assert(EXPECTED_SYNC_ERROR_CODES.includes(error.code), `Sync failed with ${error.message}`);
    else recordSuccess();
  });
}

export async function completeSync(simulation, device) {
  await runOperations(simulation, device);
  await startSync(simulation, device);
  await runOperations(simulation, device);
}

export async function advanceApp(simulation, device) {
  const operationCount = simulation.random.drawItem(OPERATION_COUNTS);
  await startSync(simulation, device);
  simulation.trace.addLine(`${device.name} runs up to ${operationCount} operations`);
  await runOperations(simulation, device, operationCount);
}

/** Stops when the app has received a response but not stored it, so that its screens are outdated. */
export async function advanceAppToNextResponse(simulation, device) {
  const { serverResponseCount } = device;
  await startSync(simulation, device);
  while (!device.isIdle() && device.serverResponseCount === serverResponseCount) {
    await runOperations(simulation, device, 1);
  }
}

/** The relaunch loads the data as an unlock does, without the cost of hashing the PIN. */
export async function terminateAndRelaunchApp({ oracle, trace }, device) {
  trace.addLine(`${device.name} is terminated and relaunched`);
  trace.countEvent(device.isIdle() ? "termination while idle" : "termination during a sync or save");
  device.terminateApp();
  oracle.edits.recordTermination(device);
  await device.launchApp();
  await device.completeTask(device.stores.dataStore.getState().reloadSnapshot);
  oracle.edits.checkDevice(device);
}

export async function setUpDevice(simulation, device) {
  const { server } = simulation;
  const { deviceId, token } = await server.postControl(`/simulation/teachers/${device.teacher.id}/devices`);
  device.token = token;
  await device.launchApp();
  const { adapters, lockStore } = device.stores;
  await device.completeTask(() => lockStore.getState().setPin(TEST_PIN));
  const pairedDevice = { id: deviceId, serverUrl: server.apiUrl, status: "approved" };
  await createSecureItems(adapters.secureStore).device.writeValue(pairedDevice);
  await completeSync(simulation, device);
}
