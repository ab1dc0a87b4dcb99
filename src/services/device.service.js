import { AppError } from "../domain/errors";
import { normalizePairingCode, normalizeServerAddress } from "../domain/pairing";
import { generateRandomHex } from "./randomHex";

export function createDeviceService({ api, secureItems, random, deviceInfo, wipeService }) {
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
    if (status === "revoked") await wipeService.wipeDevice("revoked");
    else await secureItems.device.writeValue({ ...device, status, teacherName });
  }

  async function pairDevice(input) {
    const serverUrl = normalizeServerAddress(input.serverAddress);
    const pairingCode = normalizePairingCode(input.pairingCode);
    const { id, secret } = await prepareIdentity(serverUrl, pairingCode);
    const request = { pairingCode, deviceId: id, deviceSecret: secret, ...(await deviceInfo.describeDevice()) };
    const deviceState = await api.pairDevice(serverUrl, request);
    await applyDeviceState({ id, secret, serverUrl, pairedAt: new Date().toISOString() }, deviceState);
  }

  async function readPairedDevice() {
    const device = await readDevice();
    return device?.status === "unpaired" ? null : device;
  }

  async function refreshDeviceStatus() {
    const device = await readPairedDevice();
    if (!device) return;
    const deviceState = await api.fetchDeviceState(device);
    const isStillPaired = (await readDevice())?.id === device.id;
    if (isStillPaired) await applyDeviceState(device, deviceState);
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

  return { readPairedDevice, pairDevice, refreshDeviceStatus, cancelPairing, unpairAndWipe };
}
