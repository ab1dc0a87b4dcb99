import { listRefusedChanges } from "../../domain/view/queueItems";
import { useView } from "../../hooks/useView";

/** The number of conflicts and rejections in the courses. */
export function useRefusedCount(courses) {
  const isInCourses = (change) => courses.some((course) => course.id === change.courseId);
  return useView((view) => listRefusedChanges(view).filter(isInCourses).length);
}
