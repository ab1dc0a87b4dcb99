import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

/** { course, students, columns, partialGrades, reportGrades }, or undefined for a course that is not on the device. */
export function useGradebook(courseId) {
  return useView((view) => selectGradebook(view, courseId));
}
