import { deleteChanges, listChanges, listChangesOfRecords, updateChanges, writeChanges } from "../db/change.repository";
import { listRecordsByIds } from "../db/record.repository";
import { findRemovedRecordId, pruneFlaggedRows } from "../db/roster.repository";
import { AppError } from "../domain/errors";
import { queueEdits } from "../domain/sync/changeQueue";
import { indexRecords } from "../domain/sync/records";

export function createChangeService({ database }) {
  function saveEdits(edits) {
    return database.runTransaction(async (transaction) => {
      // A download can remove a course, student or column between the tap and this transaction.
      const removedRecordId = await findRemovedRecordId(transaction, edits);
      if (removedRecordId) throw new AppError("out_of_scope", { recordId: removedRecordId });
      const recordIds = edits.map((edit) => edit.recordId);
      const changes = await listChangesOfRecords(transaction, recordIds);
      const recordsByKey = indexRecords(await listRecordsByIds(transaction, recordIds));
      await updateChanges(transaction, changes, queueEdits(changes, edits, recordsByKey));
    });
  }

  function discardChanges(changeIds) {
    return database.runTransaction(async (transaction) => {
      const changes = await listChanges(transaction);
      const sentChange = changes.find((change) => changeIds.includes(change.id) && change.state === "sent");
      if (sentChange) throw new AppError("change_in_flight", { changeId: sentChange.id });
      await deleteChanges(transaction, changeIds);
      await pruneFlaggedRows(transaction);
    });
  }

  /** Undoes a discard, with the change's own state and baseVersion. An edit made since then takes precedence. */
  function restoreChange(change) {
    return database.runTransaction(async (transaction) => {
      const changes = await listChangesOfRecords(transaction, [change.recordId]);
      const isSuperseded = changes.some(
        (other) => other.entity === change.entity && (other.state === "pending" || other.id === change.id),
      );
      if (!isSuperseded) await writeChanges(transaction, [change]);
    });
  }

  return { saveEdits, discardChanges, restoreChange };
}
