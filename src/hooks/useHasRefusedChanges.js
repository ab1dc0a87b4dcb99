import { listRefusedChanges } from "../domain/view/queueItems";
import { useView } from "./useView";

export function useHasRefusedChanges() {
  return useView((view) => listRefusedChanges(view).length > 0);
}
