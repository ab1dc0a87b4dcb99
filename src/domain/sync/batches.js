import { MAX_UPLOAD_BYTE_COUNT, MAX_UPLOAD_CHANGE_COUNT } from "../limits";
import { getOperation, indexChangesInState, isOpenChange } from "./changeQueue";
import { getRecordKey } from "./records";

// Half of the server's limit leaves room for the envelope, and passes a proxy with nginx's default limit of 1 MiB.
const MAX_BATCH_BYTE_COUNT = MAX_UPLOAD_BYTE_COUNT / 2;

export function serializeChange(change) {
  const { id, entity, recordId, payload, baseVersion, gradeScale } = change;
  return { id, entity, recordId, op: getOperation(change), payload, baseVersion, gradeScale };
}

/** The changes of the next POST /sync/changes: the oldest open change of each record, within the limits. */
export function selectUploadBatch(changes) {
  const sentChanges = indexChangesInState(changes, "sent");
  const isSuccessor = (change) => change.state === "pending" && sentChanges.has(getRecordKey(change));
  const candidates = changes.filter(
    (change) => isOpenChange(change) && change.entity !== "planOffer" && !isSuccessor(change),
  );
  const encoder = new TextEncoder();
  const batch = [];
  let byteCount = 0;
  for (const change of candidates.slice(0, MAX_UPLOAD_CHANGE_COUNT)) {
    byteCount += encoder.encode(JSON.stringify(serializeChange(change))).length;
    if (byteCount > MAX_BATCH_BYTE_COUNT && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

/** The next plan offer, as a batch of one. A share is a snapshot, so it waits until its plan has no change left. */
export function selectOfferBatch(changes) {
  const isPlanSettled = (planId) => !changes.some((change) => change.recordId === planId);
  return changes
    .filter((change) => isOpenChange(change) && change.entity === "planOffer")
    .filter((offer) => offer.state === "sent" || isPlanSettled(offer.payload.planId))
    .slice(0, 1);
}
