"""Error codes of the HTTP API. The app translates the code; the message is technical English."""

from typing import Literal

from pultino.schemas import ApiModel

ErrorCode = Literal[
    "https_required",
    "pairing_code_invalid",
    "pairing_code_used",
    "pairing_code_expired",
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
]

STATUS_BY_ERROR_CODE: dict[ErrorCode, int] = {
    "https_required": 400,
    "pairing_code_invalid": 400,
    "pairing_code_used": 400,
    "pairing_code_expired": 400,
    "invalid_credentials": 401,
    "session_expired": 401,
    "device_pending": 403,
    "device_revoked": 403,
    "teacher_inactive": 403,
    "account_not_mapped": 403,
    "licence_invalid": 403,
    "device_unknown": 404,
    "not_found": 404,
    "colleague_unavailable": 409,
    "request_too_large": 413,
    "invalid_request": 422,
    "too_many_attempts": 429,
    "server_error": 500,
    "school_system_unavailable": 503,
}


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers
