// Each function lists one entity's records with that entity's changes overlaid.
import { compareNames } from "../names";
import { indexOverlay } from "../sync/changeQueue";
import { findEditRefusal } from "../sync/permissions";
import { createGradePayload, indexRecords } from "../sync/records";
import { locateRecord } from "../sync/targets";

function listOverlaidRecords(serverState, entity, changes) {
  const records = indexRecords(serverState.recordsByEntity[entity] ?? []);
  const overlay = indexOverlay(changes);
  return [...new Map([...records, ...overlay])]
    .filter(([, { payload }]) => payload !== null)
    .map(([key, { recordId, termId, payload }]) => ({
      ...records.get(key)?.details,
      ...payload,
      ...(overlay.has(key) && { updatedAt: overlay.get(key).createdAt }),
      id: recordId,
      termId,
      version: overlay.get(key)?.baseVersion ?? records.get(key).version,
      author: overlay.has(key) ? serverState.metadata.teacher.displayName : records.get(key).author,
      dirty: overlay.has(key),
      isTransferable: !serverState.untransferableIds.has(recordId),
    }));
}

function sortNewestFirst(items) {
  const getSortKey = (item) => `${item.date ?? ""} ${item.id}`;
  return items.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function listAbsences(serverState, changes) {
  return sortNewestFirst(listOverlaidRecords(serverState, "absence", changes)).map((absence) => ({
    courseName: serverState.roster.coursesById[absence.courseId]?.name ?? "",
    ...absence,
  }));
}

export function listWarnings(serverState, changes) {
  return sortNewestFirst(listOverlaidRecords(serverState, "warning", changes)).map((warning) => ({
    issuedOn: null,
    ...warning,
    status: warning.dirty ? "draft" : "synced",
    isEditable: !findEditRefusal(serverState, changes, { ...warning, entity: "warning", recordId: warning.id }),
  }));
}

function freeSeatsOfFormerStudents(seats, students) {
  const enrolledIds = new Set(students.filter((student) => !student.isFlagged).map((student) => student.id));
  return seats.map((seat) => (enrolledIds.has(seat.studentId) ? seat : { ...seat, studentId: null }));
}

export function listPlans(serverState, changes) {
  const { roster, metadata } = serverState;
  return listOverlaidRecords(serverState, "seatingPlan", changes)
    .filter((plan) => plan.courseId in roster.coursesById)
    .map((plan) => ({
      ...plan,
      ownerId: metadata.teacher.id,
      // An uploaded plan has no updatedAt until the download after it has arrived.
      updatedAt: plan.updatedAt ?? metadata.lastSyncAt,
      seats: freeSeatsOfFormerStudents(plan.seats, roster.studentsByCourse[plan.courseId]),
    }))
    .sort((first, second) => compareNames(first.name, second.name) || compareNames(first.id, second.id));
}

export function listIncomingShares(serverState, changes) {
  return listOverlaidRecords(serverState, "planShare", changes).filter((share) => share.status === "offered");
}

/** The unresolved late conflicts, each in the shape of a change in the state "conflict". */
export function listLateConflicts(serverState, changes) {
  return listOverlaidRecords(serverState, "lateConflict", changes).map((lateConflict) => ({
    ...locateRecord(serverState.roster, lateConflict),
    id: lateConflict.id,
    courseId: lateConflict.courseId,
    payload: createGradePayload(lateConflict.value),
    createdAt: lateConflict.createdAt,
    state: "conflict",
    code: null,
    isLate: true,
  }));
}
