import { useStores } from "./useStores";

export function useAdapters() {
  return useStores().adapters;
}
