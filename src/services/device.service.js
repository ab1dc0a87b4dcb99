import { AppError } from "../domain/errors";
import { normalizePairingCode, normalizeServerAddress } from "../domain/pairing";
import { generateRandomHex } from "./randomHex";

export function createDeviceService({ api, secureItems, random, deviceInfo, snapshotService, wipeService }) {
  const readDevice = () => secureItems.device.readValue();

  // The identity is stored before the request and reused for the same input, so that a repetition after a lost
  // response succeeds although the code is used by then.
  async function prepareIdentity(serverUrl, pairingCode) {
    const storedDevice = await readDevice();
    if (storedDevice?.serverUrl === serverUrl && storedDevice.pairingCode === pairingCode) return storedDevice;
    const secret = await generateRandomHex(random);
    const device = { id: random.createUuid(), secret, serverUrl, pairingCode, status: "unpaired" };
    await secureItems.device.writeValue(device);
    return device;
  }

  async function applyDeviceState(device, { status, teacherName }) {
    // A restored server can report an approved device as pending. Storing that would hide the teacher's data, and offer
    // cancelPairing, after which another teacher or server could be paired with it.
    const storedStatus = device.status === "approved" ? "approved" : status;
    if (status === "revoked") await wipeService.wipeDevice("revoked");
    else await secureItems.device.writeValue({ ...device, status: storedStatus, teacherName });
  }

  /** Resolves to the device's status on the server. */
  async function applyIfStillPaired(device, deviceState) {
    if ((await readDevice())?.id === device.id) await applyDeviceState(device, deviceState);
    return deviceState.status;
  }

  async function requestPairing({ id, secret, serverUrl }, fields) {
    const description = await deviceInfo.describeDevice();
    return api.pairDevice(serverUrl, { ...fields, deviceId: id, deviceSecret: secret, ...description });
  }

  async function pairDevice(input) {
    const serverUrl = normalizeServerAddress(input.serverAddress);
    const pairingCode = normalizePairingCode(input.pairingCode);
    const { id, secret } = await prepareIdentity(serverUrl, pairingCode);
    const device = { id, secret, serverUrl, pairedAt: new Date().toISOString() };
    await applyDeviceState(device, await requestPairing(device, { pairingCode }));
  }

  /** Registers the stored identity with a restored server that lacks it. The device keeps its data. */
  async function pairAgain(typedCode) {
    const pairingCode = normalizePairingCode(typedCode);
    const { teacher } = await snapshotService.loadMetadata();
    const device = await readDevice();
    return applyIfStillPaired(device, await requestPairing(device, { pairingCode, teacherId: teacher?.id }));
  }

  async function readPairedDevice() {
    const device = await readDevice();
    return device?.status === "unpaired" ? null : device;
  }

  async function refreshDeviceStatus() {
    const device = await readPairedDevice();
    return device ? applyIfStillPaired(device, await api.fetchDeviceState(device)) : "unpaired";
  }

  /** Resolves to whether the server was told. Unpairing also works offline; the administrator can revoke later. */
  async function revokeOnServer(device) {
    if (!device) return false;
    try {
      await api.unpairDevice(device);
      return true;
    } catch (error) {
      if (error instanceof AppError) return false;
      throw error;
    }
  }

  /** Abandons a pairing that waits for approval. The PIN stays, and no data was downloaded yet. */
  async function cancelPairing() {
    const device = await readPairedDevice();
    await secureItems.device.deleteValue();
    return revokeOnServer(device);
  }

  async function unpairAndWipe() {
    // An unreadable secure store must not prevent the wipe, which is the only way out of that state.
    const device = await readPairedDevice().finally(() => wipeService.wipeDevice(null));
    return revokeOnServer(device);
  }

  return { readPairedDevice, pairDevice, pairAgain, refreshDeviceStatus, cancelPairing, unpairAndWipe };
}
