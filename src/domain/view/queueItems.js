import { isOpenChange } from "../sync/changeQueue";
import { findEditRefusal } from "../sync/permissions";
import { getRecordKey } from "../sync/records";

function findPlan(view, change, record) {
  if (change.entity === "seatingPlan") return change.payload ?? record?.payload;
  if (change.entity === "planShare") return record?.details;
  return view.plans.find((plan) => plan.id === change.payload?.planId);
}

/** The change with the names and values that describe it. A reference that is not on the device is null. */
function describeChange(view, change) {
  const { roster, metadata, recordsByKey } = view.serverState;
  const record = recordsByKey.get(getRecordKey(change));
  const colleagueId = change.payload?.toTeacherId ?? record?.details.fromTeacherId;
  const refusalCode = findEditRefusal(view.serverState, view.changes, change);
  return {
    change,
    id: change.id,
    entity: change.entity,
    state: change.state,
    code: change.code,
    createdAt: change.createdAt,
    isLate: change.isLate ?? false,
    refusalCode,
    canDiscard: change.state !== "sent",
    canReapply: !isOpenChange(change) && !refusalCode,
    isTermReopened: change.code === "term_locked" && !refusalCode,
    hasNewerServerValue: record !== undefined && record.version > change.baseVersion,
    // The discard also deletes the flagged course, student or column that was kept for this change.
    canUndoDiscard: refusalCode !== "out_of_scope",
    payload: change.payload,
    serverPayload: record?.payload ?? null,
    author: record?.author ?? null,
    course: roster.coursesById[change.courseId] ?? null,
    student: roster.studentsById[change.studentId] ?? null,
    column: roster.columnsById[change.columnId] ?? null,
    plan: findPlan(view, change, record) ?? null,
    colleague: metadata.colleagues.find((colleague) => colleague.id === colleagueId) ?? null,
  };
}

/** The conflicts and rejections that need the teacher's decision. */
export function listRefusedChanges(view) {
  return [...view.changes.filter((change) => !isOpenChange(change)), ...view.lateConflicts];
}

/** openChanges has one item for each record, so that its length is the pending count. */
export function describeQueue(view) {
  return {
    openChanges: [...view.overlay.values()].map((change) => describeChange(view, change)),
    refusedChanges: listRefusedChanges(view).map((change) => describeChange(view, change)),
    oldestOpenAt:
      view.changes
        .filter(isOpenChange)
        .map((change) => change.createdAt)
        .sort()[0] ?? null,
  };
}

export function describePlanOffers(view, planId) {
  const offers = view.changes.filter(({ entity, payload }) => entity === "planOffer" && payload.planId === planId);
  return offers.map((offer) => describeChange(view, offer));
}
