import { useView } from "./useView";

/** { course, students, columns, partialGrades, reportGrades } for every course of every term. */
export function useGradebooks() {
  return useView((view) => view.gradebooks);
}
