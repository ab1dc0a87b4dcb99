import { isDeepEqual } from "../collections";
import { createGradePayload, getRecordKey, indexRecords } from "./records";

const RECOVERABLE_ENTITIES = ["partialGrade", "reportGrade", "absence", "warning", "seatingPlan"];

/** The terms that the download replaces or removes, and that were stored before the server's backup was restored. */
export function selectRestoredTerms(storedTerms, download) {
  const isOffered = (term) => download.terms.some(({ id }) => id === term.id);
  return storedTerms
    .filter((term) => term.serverEpoch !== null && term.serverEpoch !== download.serverEpoch)
    .filter((term) => term.id === download.termId || !isOffered(term));
}

/** The teacher's grade of each unresolved late conflict that the restored server lacks. */
function listLostLateConflicts(storedRecords, downloadedByKey) {
  return storedRecords
    .filter(
      (record) => record.entity === "lateConflict" && record.payload && !downloadedByKey.has(getRecordKey(record)),
    )
    .map(({ payload: { entity, recordId, value }, ...record }) => ({
      ...record,
      entity,
      recordId,
      payload: createGradePayload(value),
    }));
}

/**
 * The stored records whose value the restored server lacks, each with the serverPayload that it has instead. Of several
 * storedRecords with one key, the last counts.
 */
export function selectLostRecords(storedRecords, downloadedRecords) {
  const downloadedByKey = indexRecords(downloadedRecords);
  // A late conflict replaces the school system's value, which the next exchange imports again.
  const storedByKey = indexRecords([...storedRecords, ...listLostLateConflicts(storedRecords, downloadedByKey)]);
  return [...storedByKey.values()]
    .filter((record) => RECOVERABLE_ENTITIES.includes(record.entity))
    .map((record) => ({ ...record, serverPayload: downloadedByKey.get(getRecordKey(record))?.payload ?? null }))
    .filter((record) => !isDeepEqual(record.payload, record.serverPayload));
}
