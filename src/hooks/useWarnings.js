import { useView } from "./useView";

export function useWarnings(courseId) {
  return useView((view) => view.warnings.filter((warning) => warning.courseId === courseId));
}
