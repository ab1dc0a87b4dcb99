import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

/** { studentId: cell } */
export function useReportGrades(courseId) {
  return useView((view) => selectGradebook(view, courseId)?.reportGrades ?? {});
}
