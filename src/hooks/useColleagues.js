import { useView } from "./useView";

export function useColleagues() {
  return useView((view) => view.serverState.metadata.colleagues);
}
