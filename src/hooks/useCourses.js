import { selectSelectedTerm } from "../domain/view/selectors";
import { useView } from "./useView";

/** The courses of termId, by default of the selected term. */
export function useCourses(termId) {
  return useView((view) => {
    const shownTermId = termId ?? selectSelectedTerm(view)?.id;
    return view.gradebooks.map(({ course }) => course).filter((course) => course.termId === shownTermId);
  });
}
