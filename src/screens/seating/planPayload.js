/** The fields of a stored plan that savePlan takes, without its ID. */
export function createPlanPayload({ courseId, name, rows, cols, seats, sharedFrom }) {
  return { courseId, name, rows, cols, seats, sharedFrom };
}
