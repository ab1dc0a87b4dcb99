import { createStore } from "zustand/vanilla";

import { DEFAULT_SETTINGS } from "../services/settings.service";

export function createSettingsStore({ settingsService }) {
  return createStore((set) => ({
    ...DEFAULT_SETTINGS,
    loadSettings: async () => set(await settingsService.readSettings()),
    updateSettings: async (patch) => set(await settingsService.updateSettings(patch)),
  }));
}
