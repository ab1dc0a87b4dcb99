import { listRefusedChanges } from "../../domain/view/queueItems";
import { useView } from "../../hooks/useView";

/** The number of the course's conflicts and rejections. */
export function useRefusedCount(courseId) {
  return useView((view) => listRefusedChanges(view).filter((change) => change.courseId === courseId).length);
}
