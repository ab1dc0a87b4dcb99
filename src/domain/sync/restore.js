import { isDeepEqual } from "../collections";
import { getRecordKey, indexRecords } from "./records";

const RECOVERABLE_ENTITIES = ["partialGrade", "reportGrade", "absence", "warning", "seatingPlan"];

/** The terms that the download replaces or removes, and that were stored before the server's backup was restored. */
export function selectRestoredTerms(storedTerms, download) {
  const isOffered = (term) => download.terms.some(({ id }) => id === term.id);
  return storedTerms
    .filter((term) => term.serverEpoch !== null && term.serverEpoch !== download.serverEpoch)
    .filter((term) => term.id === download.termId || !isOffered(term));
}

/** The stored records whose value the restored server lacks, each with the serverPayload that it has instead. */
export function selectLostRecords(storedRecords, downloadedRecords) {
  const downloadedByKey = indexRecords(downloadedRecords);
  return storedRecords
    .filter((record) => RECOVERABLE_ENTITIES.includes(record.entity))
    .map((record) => ({ ...record, serverPayload: downloadedByKey.get(getRecordKey(record))?.payload ?? null }))
    .filter((record) => !isDeepEqual(record.payload, record.serverPayload));
}
