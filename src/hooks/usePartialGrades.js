import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

/** selectCells receives the course's cells by student ID and column ID. Only a change to its result causes a render. */
export function usePartialGrades(courseId, selectCells) {
  return useView((view) => selectCells(selectGradebook(view, courseId)?.partialGrades ?? {}));
}
