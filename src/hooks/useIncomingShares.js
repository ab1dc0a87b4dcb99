import { useView } from "./useView";

export function useIncomingShares() {
  return useView((view) => view.incomingShares);
}
