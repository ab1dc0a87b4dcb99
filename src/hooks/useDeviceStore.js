import { useStore } from "zustand";

import { useStores } from "./useStores";

export function useDeviceStore(selector) {
  return useStore(useStores().deviceStore, selector);
}
