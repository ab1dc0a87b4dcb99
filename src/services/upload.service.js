import { isDefiniteRefusal } from "../api/errorClassification";
import { listChanges, updateChanges } from "../db/change.repository";
import { readMetadata } from "../db/metadata.repository";
import { listRecordsByIds, writeRecords } from "../db/record.repository";
import { pruneFlaggedRows } from "../db/roster.repository";
import { selectOfferBatch, selectUploadBatch, serializeChange } from "../domain/sync/batches";
import { markChangesSent, releaseBatch, settleBatch } from "../domain/sync/changeQueue";
import { indexRecords } from "../domain/sync/records";

const OFFER_REJECTION_CODES = ["not_found", "colleague_unavailable", "invalid_request"];

async function readBatchRecords(transaction, batch) {
  return indexRecords(
    await listRecordsByIds(
      transaction,
      batch.map((change) => change.recordId),
    ),
  );
}

export function createUploadService({ api, database }) {
  /** Marks the next batch as sent, and returns its changes as they were before. Offers follow all other changes. */
  function claimBatch() {
    return database.runTransaction(async (transaction) => {
      const changes = await listChanges(transaction);
      const uploadBatch = selectUploadBatch(changes);
      const batch = uploadBatch.length > 0 ? uploadBatch : selectOfferBatch(changes);
      await updateChanges(transaction, changes, markChangesSent(changes, batch));
      return batch;
    });
  }

  function storeRefusal(batch) {
    return database.runTransaction(async (transaction) => {
      const changes = await listChanges(transaction);
      const recordsByKey = await readBatchRecords(transaction, batch);
      await updateChanges(transaction, changes, releaseBatch(changes, batch, recordsByKey));
    });
  }

  function storeResults(batch, results) {
    return database.runTransaction(async (transaction) => {
      const changes = await listChanges(transaction);
      const recordsByKey = await readBatchRecords(transaction, batch);
      const teacherName = (await readMetadata(transaction)).teacher.displayName;
      const settlement = settleBatch(changes, { batch, results, recordsByKey, teacherName });
      await writeRecords(transaction, settlement.records);
      await updateChanges(transaction, changes, settlement.changes);
      await pruneFlaggedRows(transaction);
    });
  }

  async function sendOffer(session, { recordId, payload }) {
    try {
      await api.sharePlan(session, payload.planId, { shareId: recordId, toTeacherId: payload.toTeacherId });
      return { status: "applied" };
    } catch (error) {
      if (OFFER_REJECTION_CODES.includes(error.code)) return { status: "rejected", code: error.code };
      throw error;
    }
  }

  async function sendBatch(session, batch, observer) {
    try {
      if (batch[0].entity === "planOffer") return [await sendOffer(session, batch[0])];
      return await api.uploadChanges(session, batch.map(serializeChange));
    } catch (error) {
      // The wipe of a revoked device must not depend on one more write succeeding.
      if (isDefiniteRefusal(error) && error.code !== "device_revoked") {
        await storeRefusal(batch);
        await observer.reloadChanges();
      }
      throw error;
    }
  }

  /** Sends batches until no change is left to send, which includes the successors of applied changes. */
  async function uploadChanges(session, observer) {
    let completedCount = 0;
    for (let batch = await claimBatch(); batch.length > 0; batch = await claimBatch()) {
      observer.reportProgress("upload", completedCount, completedCount + batch.length);
      await observer.reloadChanges();
      const results = await sendBatch(session, batch, observer);
      await storeResults(batch, results);
      observer.reportApplied(results.filter((result) => result.status === "applied").length);
      await observer.reloadSnapshot();
      completedCount += batch.length;
    }
  }

  return { uploadChanges };
}
