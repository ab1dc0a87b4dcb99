import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { formatKey, formatValue, getValue, listChangedKeys } from "../values";

function describeChange(change) {
  // The server draws the ID of a late conflict at random, so it would make the traces of one seed differ.
  const subject = change.entity === "lateConflict" ? change.entity : formatKey(change);
  return `${change.id} ${subject} = ${formatValue(change.payload)} over ${change.baseVersion}: ${change.result.status}`;
}

/** Checks that each write to PostgreSQL is an edit, applied once, over a value that its author has seen or entered. */
export function createUploadOracle(trace) {
  const editsByChangeId = new Map();
  const lastSeenValues = new Map();
  const firstResults = new Map();
  const discardedChangeIds = new Set();
  const lastWrittenEdits = new Map();

  function checkReplay({ id, result }) {
    trace.countEvent("replay");
    const firstResult = firstResults.get(id);
    assert(
      isDeepStrictEqual(result, firstResult),
      `Replay of change ${id} returned ${JSON.stringify(result)}, expected ${JSON.stringify(firstResult)}`,
    );
  }

  function findEdit(change) {
    const edit = editsByChangeId.get(change.id);
    const isEntered = edit?.key === formatKey(change) && edit.value === formatValue(change.payload);
    assert(isEntered, `Change ${change.id} matches no edit of a teacher`);
    return edit;
  }

  /** Returns the edit if the change wrote its record, and null if the record already had that value. */
  function checkAppliedChange(change, previousState, nextState) {
    const edit = findEdit(change);
    const { key, value, seenValues } = edit;
    const previousValue = getValue(previousState.serverValues, key);
    assert(!discardedChangeIds.has(change.id), `Change ${change.id} was applied after its discard`);
    assert(getValue(nextState.serverValues, key) === value, `Lost edit: ${value} for ${key} is not in PostgreSQL`);
    if (previousValue === value) return null;
    const lastEdit = lastWrittenEdits.get(key);
    const isOwnValue =
      lastEdit?.device === edit.device && lastEdit.index < edit.index && lastEdit.value === previousValue;
    lastWrittenEdits.set(key, edit);
    assert(
      seenValues.includes(previousValue) || isOwnValue,
      `Unseen overwrite: ${value} replaced ${previousValue} in ${key}, but its author saw only [${seenValues}]`,
    );
    return edit;
  }

  return {
    /** A record that shows an unsent edit hides the server's value, so the author has seen what that edit replaced. */
    listSeenValues(device, { key, shownValue, isDirty }) {
      return [...(isDirty ? lastSeenValues.get(`${device.name} ${key}`) : []), shownValue];
    },

    recordEdit(device, changeIds, { key, value, seenValues }) {
      lastSeenValues.set(`${device.name} ${key}`, [...seenValues, value]);
      const edit = { key, value, seenValues, device, index: editsByChangeId.size, teacherId: device.teacher.id };
      changeIds.forEach((id) => editsByChangeId.set(id, edit));
    },

    recordDiscard: (changeId) => discardedChangeIds.add(changeId),

    /** changes are those of one request and its concurrent duplicates. Returns the edits that it wrote. */
    checkUpload(changes, previousState, nextState) {
      const newChanges = [];
      for (const change of changes) {
        const isReplay = firstResults.has(change.id);
        trace.addLine(`    ${describeChange(change)}${isReplay ? " (replay)" : ""}`);
        if (isReplay) {
          checkReplay(change);
        } else {
          firstResults.set(change.id, change.result);
          if (change.entity !== "lateConflict") newChanges.push(change);
        }
      }
      newChanges.forEach((change) => trace.countEvent(`result ${change.result.status}`));
      const writtenEdits = newChanges
        .filter((change) => change.result.status === "applied")
        .flatMap((change) => checkAppliedChange(change, previousState, nextState) ?? []);

      for (const key of listChangedKeys(previousState.serverVersions, nextState.serverVersions)) {
        const isExpected = writtenEdits.some((edit) => edit.key === key);
        assert(isExpected, `Applied twice or although refused: the upload wrote ${key} without a newly applied change`);
      }
      return writtenEdits;
    },
  };
}
