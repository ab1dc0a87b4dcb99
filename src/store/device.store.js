import { createStore } from "zustand/vanilla";

import { AppError, convertToAppError } from "../domain/errors";

const UNPAIRED_DEVICE = { id: null, serverUrl: null, status: "unpaired", pairedAt: null, teacherName: null };
const STATUS_ERROR_CODES = ["device_unknown", "device_pending"];

export function createDeviceStore({ deviceService, wipeService }) {
  return createStore((set, get) => {
    // The device secret stays out of the store.
    async function loadDevice() {
      const { id, serverUrl, status, pairedAt, teacherName } =
        (await deviceService.readPairedDevice()) ?? UNPAIRED_DEVICE;
      set({ device: { id, serverUrl, status, pairedAt, teacherName } });
    }

    async function applyServerStatus(serverStatus) {
      set({ statusCheckError: serverStatus === "pending" ? new AppError("device_pending") : null });
      await loadDevice();
      return serverStatus;
    }

    return {
      device: UNPAIRED_DEVICE,
      wipeNotice: null,
      statusCheckError: null,

      loadDevice,
      pairDevice: (input) => deviceService.pairDevice(input).then(loadDevice),
      pairAgain: (pairingCode) => deviceService.pairAgain(pairingCode).then(applyServerStatus),
      refreshDeviceStatus: () => deviceService.refreshDeviceStatus().then(applyServerStatus),
      unpairAndWipe: deviceService.unpairAndWipe,
      resumeWipe: async () => set({ wipeNotice: await wipeService.resumeWipe() }),
      handleWipe: (wipeNotice) => set({ device: UNPAIRED_DEVICE, wipeNotice, statusCheckError: null }),

      /** The check after an unlock. Its failure is recorded and not raised, since the app works without a server. */
      async checkDeviceStatus() {
        await get()
          .refreshDeviceStatus()
          .catch((error) => set({ statusCheckError: convertToAppError(error) }));
      },

      /** A sync's sign-in checks the status too, and its outcome replaces that of the last check. */
      handleSyncEnd(error) {
        set({ statusCheckError: STATUS_ERROR_CODES.includes(error?.code) ? error : null });
      },

      async cancelPairing() {
        // The form returns at once, although telling an unreachable server takes until its timeout.
        set({ device: UNPAIRED_DEVICE });
        await deviceService.cancelPairing().finally(loadDevice);
      },

      async dismissWipeNotice() {
        await wipeService.finishWipe();
        set({ wipeNotice: null });
      },
    };
  });
}
