// Turns the teacher's input into validated edits. An edit is a target with its new payload, and with the value and
// version that the view showed.
import { validateAbsence } from "../absences";
import { AppError } from "../errors";
import { parseGrade } from "../grades";
import { MAX_PLAN_COUNT } from "../limits";
import { validatePlan } from "../seating";
import { validateWarning } from "../warnings";
import { findEditRefusal } from "./permissions";
import { createGradePayload, formatGradeRecordId, getRecordKey, pickPayload } from "./records";
import { locateRecord } from "./targets";

function findShownRecord(view, entity, recordId) {
  const key = getRecordKey({ entity, recordId });
  return view.overlay.get(key) ?? view.serverState.recordsByKey.get(key);
}

function locateShownRecord(view, entity, recordId, payload = null) {
  const shownRecord = findShownRecord(view, entity, recordId);
  const record = { entity, recordId, termId: shownRecord?.termId, payload: payload ?? shownRecord?.payload };
  return locateRecord(view.serverState.roster, record);
}

function assertEditable(view, target) {
  const code = target.termId ? findEditRefusal(view.serverState, view.changes, target) : "out_of_scope";
  if (code) throw new AppError(code, { entity: target.entity, recordId: target.recordId });
}

function assertValid(fieldErrors) {
  if (Object.keys(fieldErrors).length > 0) throw new AppError("invalid_value", { fieldErrors });
}

function getGradeScale(view, target) {
  assertEditable(view, target);
  return view.serverState.roster.coursesById[target.courseId].gradeScale;
}

/** fallbackVersion applies when the device has neither the record nor the course whose counter versions it. */
function createEdit(view, target, payload, fallbackVersion = 0) {
  assertEditable(view, target);
  const { entity, recordId, termId, courseId, studentId, columnId, gradeScale } = target;
  const record = view.serverState.recordsByKey.get(getRecordKey(target));
  const course = view.serverState.roster.coursesById[payload?.courseId ?? courseId];
  // An open change hides the record, including any newer version of it that a download has stored.
  const openChange = view.overlay.get(getRecordKey(target));
  const seenVersion = openChange?.baseVersion ?? record?.version ?? course?.serverVersion ?? fallbackVersion;
  const seenPayload = findShownRecord(view, entity, recordId)?.payload ?? null;
  return { entity, recordId, termId, courseId, studentId, columnId, gradeScale, payload, seenVersion, seenPayload };
}

export function createGradeEdit(view, entity, { parentId, studentId, value }) {
  const target = locateShownRecord(view, entity, formatGradeRecordId(parentId, studentId));
  return createEdit(view, target, createGradePayload(resolveGradeValue(view, target, value)));
}

// A special code cannot be entered, but Undo must be able to return to the one that the server holds.
function resolveGradeValue(view, target, value) {
  const serverPayload = view.serverState.recordsByKey.get(getRecordKey(target))?.payload;
  return serverPayload && serverPayload.value === value ? value : parseGrade(value, getGradeScale(view, target));
}

/** original is the view's absence from when its form opened. A sync can have changed the record since. */
export function createAbsenceEdit(view, { id, original, ...fields }) {
  const payload = pickPayload("absence", fields);
  assertValid(validateAbsence(payload));
  const edit = createEdit(view, locateShownRecord(view, "absence", id, payload), payload);
  return original ? { ...edit, seenVersion: original.version, seenPayload: pickPayload("absence", original) } : edit;
}

export function createWarningEdit(view, { id, ...fields }) {
  const payload = pickPayload("warning", fields);
  const target = locateShownRecord(view, "warning", id, payload);
  assertValid(validateWarning(payload, getGradeScale(view, target)));
  return createEdit(view, target, payload);
}

export function createPlanEdit(view, { id, ...fields }) {
  const payload = pickPayload("seatingPlan", fields);
  assertValid(validatePlan(payload));
  if (view.plans.filter((plan) => plan.id !== id).length >= MAX_PLAN_COUNT) {
    throw new AppError("plan_limit_reached", { maxCount: MAX_PLAN_COUNT });
  }
  return createEdit(view, locateShownRecord(view, "seatingPlan", id, payload), payload);
}

export function createDeleteEdit(view, entity, recordId) {
  return createEdit(view, locateShownRecord(view, entity, recordId), null);
}

export function createOfferEdit(view, { shareId, planId, toTeacherId }) {
  const target = { ...locateShownRecord(view, "seatingPlan", planId), entity: "planOffer", recordId: shareId };
  return createEdit(view, target, { planId, toTeacherId });
}

export function createShareAnswerEdit(view, shareId, status) {
  return createEdit(view, locateShownRecord(view, "planShare", shareId), { status });
}

/** The edit that enters a refused change again, over the value that the view shows beside it. */
export function createReapplyEdit(view, refusedChange) {
  return createEdit(view, refusedChange, refusedChange.payload, refusedChange.baseVersion);
}
