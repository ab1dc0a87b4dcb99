import { router } from "expo-router";

// navigate, unlike push, opens a screen only once on a double tap.

/** segment is { name, filter }. Without it the course opens on its default segment. */
export function openCourse(courseId, segment) {
  const segmentParams = segment && { segment: segment.name, filter: segment.filter };
  router.navigate({ pathname: "/courses/[courseId]", params: { courseId, ...segmentParams } });
}

export function openCourseSegment(courseId, segmentName) {
  openCourse(courseId, { name: segmentName });
}

export function openStudent(courseId, studentId) {
  router.navigate({ pathname: "/courses/[courseId]/students/[studentId]", params: { courseId, studentId } });
}

export function openNewAbsence(courseId, studentIds) {
  router.navigate({ pathname: "/courses/[courseId]/absence", params: { courseId, studentIds: studentIds.join(",") } });
}

export function openAbsence(courseId, absenceId) {
  router.navigate({ pathname: "/courses/[courseId]/absence", params: { courseId, absenceId } });
}

export function openNewWarning(courseId, studentId) {
  router.navigate({ pathname: "/courses/[courseId]/warning", params: { courseId, studentId } });
}

export function openWarning(courseId, warningId) {
  router.navigate({ pathname: "/courses/[courseId]/warning", params: { courseId, warningId } });
}

export function openSignIn() {
  router.navigate("/sign-in");
}

export function openSyncTab() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/sync");
}
