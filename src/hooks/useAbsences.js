import { selectCourseAbsences } from "../domain/view/selectors";
import { useView } from "./useView";

export function useAbsences(courseId) {
  return useView((view) => selectCourseAbsences(view, courseId));
}
