// The state transitions of the change queue, for every entity. Each takes the changes, oldest first, and returns new
// ones. A record has at most one sent change, and at most one pending change after it.
import { isDeepEqual } from "../collections";
import { getRecordKey, indexRecords } from "./records";

export function isOpenChange(change) {
  return change.state === "pending" || change.state === "sent";
}

export function getOperation(change) {
  return change.payload === null ? "delete" : "upsert";
}

/** The newest open change of each record, which screens show in place of the server's value. */
export function indexOverlay(changes) {
  return indexRecords(changes.filter(isOpenChange));
}

export function indexChangesInState(changes, state) {
  return indexRecords(changes.filter((change) => change.state === state));
}

function hasPayload(recordOrChange, payload) {
  return isDeepEqual(recordOrChange?.payload ?? null, payload);
}

/** Adds edits. Each supersedes its record's changes, except a sent one, whose outcome is unknown. */
export function queueEdits(changes, edits, recordsByKey) {
  const editsByKey = indexRecords(edits);
  // Comparing the IDs first avoids building a key for each change of a long queue.
  const recordIds = new Set(edits.map((edit) => edit.recordId));
  const isEdited = (change) => recordIds.has(change.recordId) && editsByKey.has(getRecordKey(change));
  const editedChanges = changes.filter(isEdited);
  const pendingChanges = indexChangesInState(editedChanges, "pending");
  const sentChanges = indexChangesInState(editedChanges, "sent");
  const nextChanges = changes.filter((change) => change.state === "sent" || !isEdited(change));

  for (const [key, { seenPayload, seenVersion, ...edit }] of editsByKey) {
    const record = recordsByKey.get(key);
    if (hasPayload(sentChanges.get(key) ?? record, edit.payload)) continue;
    // A sync can store a newer version between the tap and this call. It counts as seen only with the value shown.
    const knownVersion = record && hasPayload(record, seenPayload) ? record.version : seenVersion;
    const baseVersion = (pendingChanges.get(key) ?? sentChanges.get(key))?.baseVersion ?? knownVersion;
    nextChanges.push({ ...edit, baseVersion, state: "pending", code: null });
  }
  return nextChanges;
}

/** replacements maps a change ID to the updated change, or to null for its removal. */
function replaceChanges(changes, replacements) {
  return changes.map((change) => (replacements.has(change.id) ? replacements.get(change.id) : change)).filter(Boolean);
}

export function markChangesSent(changes, batch) {
  return replaceChanges(changes, new Map(batch.map((change) => [change.id, { ...change, state: "sent" }])));
}

/** A change that was not applied gives way to its successor, which in turn is needless if the server has its value. */
function listUnappliedReplacements(change, successor, record) {
  if (!successor) return [[change.id, change]];
  return [
    [change.id, null],
    [successor.id, hasPayload(record, successor.payload) ? null : successor],
  ];
}

/** Undoes markChangesSent after a 4xx. A change of batch that was already sent before stays sent. */
export function releaseBatch(changes, batch, recordsByKey) {
  const successors = indexChangesInState(changes, "pending");
  const replacements = [...indexChangesInState(batch, "pending")].flatMap(([key, change]) =>
    listUnappliedReplacements(change, successors.get(key), recordsByKey.get(key)),
  );
  return replaceChanges(changes, new Map(replacements));
}

function createSettledRecord({ entity, recordId, termId, payload }, result, teacherName) {
  const isApplied = result.status === "applied";
  return {
    entity,
    recordId,
    termId,
    payload: isApplied ? payload : result.serverPayload,
    version: result.version ?? 0,
    author: isApplied ? teacherName : result.author,
  };
}

/** Applies the server's results, one for each change of batch. Returns the next changes and the records to store. */
export function settleBatch(changes, { batch, results, recordsByKey, teacherName }) {
  const successors = indexChangesInState(changes, "pending");
  const replacements = [];
  const records = [];

  batch.forEach((change, index) => {
    const result = results[index];
    const successor = successors.get(getRecordKey(change));
    let record = recordsByKey.get(getRecordKey(change));
    if (result.status !== "rejected") {
      record = { details: {}, ...record, ...createSettledRecord(change, result, teacherName) };
      records.push(record);
    }
    if (result.status === "applied") {
      replacements.push([change.id, null]);
      if (successor) replacements.push([successor.id, { ...successor, baseVersion: record.version }]);
    } else {
      const baseVersion = result.version ?? change.baseVersion;
      const refusedChange = { ...change, state: result.status, code: result.code, baseVersion };
      replacements.push(...listUnappliedReplacements(refusedChange, successor, record));
    }
  });

  return { changes: replaceChanges(changes, new Map(replacements)), records };
}
