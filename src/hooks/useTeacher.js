import { useView } from "./useView";

/** Null before the first sync. */
export function useTeacher() {
  return useView((view) => view.serverState.metadata.teacher);
}
