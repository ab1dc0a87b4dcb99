import { useCallback, useState } from "react";

const DEFAULT_SEGMENT = {};

/**
 * The course that a tablet shows inside the Courses tab, so that a rotation keeps it with its segment and selection.
 * The split view always has one. The segment carries over to the next course, without its filter.
 */
export function useOpenCourse(courses, isSplitView) {
  const [courseId, setCourseId] = useState(null);
  const [segment, selectSegment] = useState(DEFAULT_SEGMENT);
  const course = courses.find(({ id }) => id === courseId) ?? (isSplitView ? courses[0] : undefined);
  const shownCourseId = course?.id ?? null;
  if (shownCourseId !== courseId) setCourseId(shownCourseId);

  const showCourse = useCallback((nextCourseId, nextSegment) => {
    setCourseId(nextCourseId);
    selectSegment(({ name }) => nextSegment ?? { name });
  }, []);

  const closeCourse = useCallback(() => setCourseId(null), []);

  return { course, segment, selectSegment, showCourse, closeCourse };
}
