import { useStores } from "./useStores";

export function useEditActions() {
  return useStores().editActions;
}
