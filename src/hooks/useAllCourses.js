import { useView } from "./useView";

export function useAllCourses() {
  return useView((view) => view.gradebooks.map(({ course }) => course));
}
