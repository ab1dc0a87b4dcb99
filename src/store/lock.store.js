import { createStore } from "zustand/vanilla";

import { convertToAppError } from "../domain/errors";
import { shouldAutoLock } from "../domain/lockout";

const INITIAL_STATE = { status: "starting", startupError: null, failedAttempts: 0, lockedUntil: null };

export function createLockStore({ lockService, screenPrivacy, dataStore, deviceStore, settingsStore, syncStore }) {
  let backgroundedAt = null;

  return createStore((set, get) => {
    async function loadAttempts() {
      const { hasPin, ...attempts } = await lockService.readLockState();
      set(attempts);
      return hasPin;
    }

    async function startApp() {
      try {
        await settingsStore.getState().loadSettings();
        await screenPrivacy.hideAppSwitcherPreview();
        await deviceStore.getState().resumeWipe();
        await lockService.openStorage();
        await deviceStore.getState().loadDevice();
        await syncStore.getState().checkConnection();
        set({ status: (await loadAttempts()) ? "locked" : "unset" });
      } catch (error) {
        set({ status: "failed", startupError: convertToAppError(error) });
      }
    }

    return {
      ...INITIAL_STATE,
      startApp,
      verifyPin: (pin) => lockService.verifyPin(pin).finally(loadAttempts),
      changePin: (currentPin, newPin) => lockService.changePin(currentPin, newPin).finally(loadAttempts),
      handleWipe: () => set({ ...INITIAL_STATE, status: "unset" }),

      async retryStartup() {
        set(INITIAL_STATE);
        await startApp();
      },

      async setPin(pin) {
        if (get().status !== "unset") throw new Error(`setPin needs status "unset", but status is "${get().status}"`);
        await lockService.setPin(pin);
        set({ status: "unlocked" });
      },

      async unlock(pin) {
        if (!(await get().verifyPin(pin))) return false;
        await dataStore.getState().reloadSnapshot();
        if (get().status === "unset") return false;
        set({ status: "unlocked" });
        if (syncStore.getState().isOnline) deviceStore.getState().checkDeviceStatus();
        return true;
      },

      lockApp() {
        if (get().status !== "unlocked") return;
        set({ status: "locked" });
        syncStore.getState().clearCredentials();
      },

      /** Takes React Native's AppState. "inactive" is only an interruption, such as the notification centre. */
      handleAppState(appState) {
        if (appState === "background") backgroundedAt ??= Date.now();
        if (appState !== "active" || backgroundedAt === null) return;
        const { autoLockMinutes } = settingsStore.getState();
        if (shouldAutoLock({ backgroundedAt, now: Date.now(), autoLockMinutes })) get().lockApp();
        backgroundedAt = null;
      },
    };
  });
}
