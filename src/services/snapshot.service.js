import { listChanges } from "../db/change.repository";
import { readMetadata, writeMetadata } from "../db/metadata.repository";
import { listRecords } from "../db/record.repository";
import { readRosterRows } from "../db/roster.repository";

export function createSnapshotService({ database }) {
  /** Everything that the database holds, from one transaction. */
  function loadSnapshot() {
    return database.runTransaction(async (transaction) => ({
      metadata: await readMetadata(transaction),
      rosterRows: await readRosterRows(transaction),
      records: await listRecords(transaction),
      changes: await listChanges(transaction),
    }));
  }

  return {
    loadSnapshot,
    loadChanges: () => database.runTransaction(listChanges),
    loadMetadata: () => database.runTransaction(readMetadata),
    saveMetadata: (values) => database.runTransaction((transaction) => writeMetadata(transaction, values)),
  };
}
