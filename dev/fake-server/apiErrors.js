export const STATUS_BY_ERROR_CODE = {
  https_required: 400,
  pairing_code_invalid: 400,
  pairing_code_used: 400,
  pairing_code_expired: 400,
  pairing_code_other_teacher: 400,
  invalid_credentials: 401,
  session_expired: 401,
  device_pending: 403,
  device_revoked: 403,
  teacher_inactive: 403,
  account_not_mapped: 403,
  licence_invalid: 403,
  device_unknown: 404,
  not_found: 404,
  colleague_unavailable: 409,
  request_too_large: 413,
  invalid_request: 422,
  too_many_attempts: 429,
  server_error: 500,
  school_system_unavailable: 503,
};

export const THROTTLE_SECONDS = 300;

/** Refuses a whole request. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** Refuses one change of an upload. */
export class RejectionError extends ApiError {}

export function createErrorResponse({ code, message }) {
  const headers = code === "too_many_attempts" ? { "retry-after": String(THROTTLE_SECONDS) } : {};
  return { status: STATUS_BY_ERROR_CODE[code], headers, body: { code, message } };
}
