import { useMemo } from "react";

import { selectGradebook } from "../domain/view/selectors";
import { useView } from "./useView";

const clearFlag = (record) => ({ ...record, isFlagged: false });

/**
 * { course, students, columns, partialGrades, reportGrades }, or undefined for a course that is not on the device.
 * In a flagged course only the course has the flag, because its students have not left it.
 */
export function useGradebook(courseId) {
  const gradebook = useView((view) => selectGradebook(view, courseId));
  return useMemo(() => {
    if (!gradebook?.course.isFlagged) return gradebook;
    return { ...gradebook, students: gradebook.students.map(clearFlag), columns: gradebook.columns.map(clearFlag) };
  }, [gradebook]);
}
