import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

/** Sorted by last name. A student with isFlagged has left the course and is read-only. */
export function useCourseStudents(courseId) {
  return useView((view) => selectGradebook(view, courseId)?.students ?? []);
}
