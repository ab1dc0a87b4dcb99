import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

export function useCourse(courseId) {
  return useView((view) => selectGradebook(view, courseId)?.course);
}
