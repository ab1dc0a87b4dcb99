import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

/** { studentId: { columnId: cell } }. An edit replaces only its student's object. */
export function usePartialGrades(courseId) {
  return useView((view) => selectGradebook(view, courseId)?.partialGrades ?? {});
}
