import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

/** The column's cell of each of `students`, in their order. An edit in another column causes no render. */
export function useColumnCells(column, students) {
  return useView((view) => {
    const partialGrades = selectGradebook(view, column.courseId)?.partialGrades ?? {};
    return students.map((student) => partialGrades[student.id]?.[column.id]);
  });
}
