import { useView } from "./useView";

export function usePendingCount() {
  return useView((view) => view.overlay.size);
}
