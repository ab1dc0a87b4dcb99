/** The values of ErrorBody.code in src/api/schema.d.ts. */
export const SERVER_ERROR_CODES = [
  "https_required",
  "pairing_code_invalid",
  "pairing_code_used",
  "pairing_code_expired",
  "pairing_code_other_teacher",
  "invalid_credentials",
  "session_expired",
  "device_pending",
  "device_revoked",
  "teacher_inactive",
  "account_not_mapped",
  "licence_invalid",
  "device_unknown",
  "not_found",
  "colleague_unavailable",
  "request_too_large",
  "invalid_request",
  "too_many_attempts",
  "server_error",
  "school_system_unavailable",
];

/** A failure that screens translate by its code. */
export class AppError extends Error {
  constructor(code, details = {}, cause = undefined) {
    super(`${code} ${JSON.stringify(details)}`, { cause });
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}

export function convertToAppError(error) {
  return error instanceof AppError ? error : new AppError("internal_error", { message: error.message }, error);
}

/** Runs an operation on the database, a file or the secure store, and reports its failure as an AppError. */
export async function runStorageOperation(operation) {
  try {
    return await operation();
  } catch (error) {
    const isFull = /disk is full|SQLITE_FULL|ENOSPC|no space left/i.test(error.message);
    throw new AppError(isFull ? "storage_full" : "storage_failed", { message: error.message }, error);
  }
}

/** Whether the error means that no response arrived, for which the Sync button shows its offline text. */
export function isConnectionError(error) {
  return ["offline", "timeout", "server_unreachable"].includes(error?.code);
}
