import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

export function useColumns(courseId) {
  return useView((view) => selectGradebook(view, courseId)?.columns ?? []);
}
