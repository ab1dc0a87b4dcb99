import { AppError, SERVER_ERROR_CODES } from "../domain/errors";

const DEFAULT_RETRY_AFTER_SECONDS = 60;
const CERTIFICATE_PATTERN =
  /certificate|Zertifikat|CertPath|trust anchor|SSLHandshake|SSLPeerUnverified|not verified|CERT_/i;
const TIMEOUT_PATTERN = /ETIMEDOUT|ECONNABORTED|timeout|timed out/i;

/**
 * Classifies a request that got no response. Native errors differ only by their message, which iOS translates, so an
 * unknown message becomes server_unreachable.
 */
export function classifyTransportError(error, isOnline) {
  const description = `${error.code} ${error.message}`;
  const createError = (code) => new AppError(code, { message: error.message });
  // The axios error is not kept as the cause, because its request holds the password or the token.
  if (!isOnline) return createError("offline");
  if (CERTIFICATE_PATTERN.test(description)) return createError("certificate_invalid");
  return createError(TIMEOUT_PATTERN.test(description) ? "timeout" : "server_unreachable");
}

function getErrorCode({ status, data }) {
  const isErrorBody = status >= 400 && SERVER_ERROR_CODES.includes(data?.code) && typeof data.message === "string";
  // device_revoked wipes the device, so its status must match too.
  if (isErrorBody && (data.code !== "device_revoked" || status === 403)) return data.code;
  if (status === 413) return "request_too_large";
  if (status === 429) return "too_many_attempts";
  return status >= 500 ? "server_error" : "unexpected_response";
}

/** Classifies a refusal by the server, or a response from something else, such as a proxy or a captive portal. */
export function classifyResponse(response) {
  const code = getErrorCode(response);
  const details = { status: response.status };
  if (code === "too_many_attempts") {
    details.retryAfterSeconds = Number(response.headers.get("retry-after")) || DEFAULT_RETRY_AFTER_SECONDS;
  }
  return new AppError(code, details);
}

/** Whether the server certainly applied nothing of the request. A 423 applies a part of an upload. */
export function isDefiniteRefusal(error) {
  const status = error.details?.status;
  return status >= 400 && status < 500 && status !== 423;
}
