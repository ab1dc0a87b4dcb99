import { useStore } from "zustand";

import { useStores } from "./useStores";

export function useSyncStore(selector) {
  return useStore(useStores().syncStore, selector);
}
