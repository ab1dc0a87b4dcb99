import { useView } from "./useView";

export function useExposure() {
  return useView((view) => view.serverState.metadata.exposure);
}
