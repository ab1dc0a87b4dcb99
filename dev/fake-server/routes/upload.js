import { ApiError, RejectionError } from "../apiErrors";
import { parsePayload } from "../payloads";
import { findById } from "../scope";
import { applyRecordChange } from "./recordChanges";

const MAX_CHANGE_COUNT = 500;
const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const EMPTY_RESULT = { version: null, serverPayload: null, author: null, code: null, message: null };

function answerShare(school, teacher, change) {
  const share = findById(school.shares, change.recordId);
  if (share?.toTeacherId !== teacher.id) {
    throw new RejectionError("out_of_scope", `share ${change.recordId} was not offered to this teacher`);
  }
  share.status = parsePayload({ ...change, op: "upsert" }).status;
  return { status: "applied", version: 0 };
}

function resolveLateConflict(school, teacher, { recordId }) {
  school.lateConflicts = school.lateConflicts.filter(
    ({ id, teacherId }) => id !== recordId || teacherId !== teacher.id,
  );
  return { status: "applied", version: 0 };
}

const CHANGE_HANDLERS = {
  partialGrade: applyRecordChange,
  reportGrade: applyRecordChange,
  absence: applyRecordChange,
  warning: applyRecordChange,
  seatingPlan: applyRecordChange,
  planShare: answerShare,
  lateConflict: resolveLateConflict,
};

function isChangeWellFormed({ id, entity, recordId, op, payload, baseVersion }) {
  return (
    UUID_PATTERN.test(id) &&
    entity in CHANGE_HANDLERS &&
    typeof recordId === "string" &&
    ["upsert", "delete"].includes(op) &&
    typeof payload === "object" &&
    Number.isSafeInteger(baseVersion) &&
    baseVersion >= 0
  );
}

function applyChange(school, teacher, change) {
  try {
    return CHANGE_HANDLERS[change.entity](school, teacher, change);
  } catch (error) {
    if (!(error instanceof RejectionError)) {
      throw error;
    }
    return { status: "rejected", code: error.code, message: error.message };
  }
}

export function uploadChanges(school, { teacher, device, body }) {
  if (new TextEncoder().encode(JSON.stringify(body)).length > MAX_UPLOAD_BYTES) {
    throw new ApiError("request_too_large", `the request body exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
  if (body.changes.length > MAX_CHANGE_COUNT || !body.changes.every(isChangeWellFormed)) {
    throw new ApiError("invalid_request", `changes must hold at most ${MAX_CHANGE_COUNT} well-formed items`);
  }
  const results = body.changes.map((change) => {
    const resultKey = `${device.id}/${change.id}`;
    school.changeResults[resultKey] ??= {
      changeId: change.id,
      ...EMPTY_RESULT,
      ...applyChange(school, teacher, change),
    };
    return school.changeResults[resultKey];
  });
  return { status: results.some((result) => result.code === "term_locked") ? 423 : 200, body: { results } };
}
