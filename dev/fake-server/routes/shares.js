import { ApiError } from "../apiErrors";
import { findRecord } from "../records";
import { findById, getTeacherName, listAssignedCourses } from "../scope";

/** Stores a snapshot of planPayload as an offer. */
export function createShare(school, { id = crypto.randomUUID(), fromTeacherId, toTeacherId, planPayload }) {
  const { courseId, name, rows, cols, seats } = planPayload;
  const snapshot = {
    name,
    rows,
    cols,
    seats,
    fromTeacherId,
    fromTeacherName: getTeacherName(school, fromTeacherId),
    courseName: findById(school.courses, courseId).name,
    offeredAt: new Date().toISOString(),
  };
  const share = { id, toTeacherId, status: "offered", snapshot };
  school.shares.push(share);
  return share;
}

function offerPlan(school, teacher, planId, { shareId, toTeacherId }) {
  const plan = findRecord(school, "seatingPlan", planId);
  if (
    !plan?.payload ||
    plan.authorId !== teacher.id ||
    !findById(listAssignedCourses(school, teacher.id), plan.courseId)
  ) {
    throw new ApiError("not_found", `plan ${planId} is not one of the teacher's plans`);
  }
  if (toTeacherId === teacher.id || !findById(school.teachers, toTeacherId)?.isActive) {
    throw new ApiError("colleague_unavailable", `toTeacherId ${toTeacherId} is not an active colleague`);
  }
  return createShare(school, { id: shareId, fromTeacherId: teacher.id, toTeacherId, planPayload: plan.payload });
}

export function sharePlan(school, { teacher, pathId, body }) {
  const { id, status } = findById(school.shares, body.shareId) ?? offerPlan(school, teacher, pathId, body);
  return { body: { id, status } };
}
