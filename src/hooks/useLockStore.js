import { useStore } from "zustand";

import { useStores } from "./useStores";

export function useLockStore(selector) {
  return useStore(useStores().lockStore, selector);
}
