import { useStore } from "zustand";

import { useStores } from "./useStores";

export function useSettingsStore(selector) {
  return useStore(useStores().settingsStore, selector);
}
