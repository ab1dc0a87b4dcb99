"""Error codes of the HTTP API. The app translates the code; the message is technical English."""

from collections.abc import Mapping, Sequence
from typing import Any, Literal

from pultino.schemas import ApiModel

ErrorCode = Literal[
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
]

STATUS_BY_ERROR_CODE: dict[ErrorCode, int] = {
    "https_required": 400,
    "pairing_code_invalid": 400,
    "pairing_code_used": 400,
    "pairing_code_expired": 400,
    "pairing_code_other_teacher": 400,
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


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI responses from its codes and those that every route can return."""
    all_codes: list[ErrorCode] = [*codes, "https_required", "request_too_large", "invalid_request", "server_error"]
    return {
        status: {
            "model": ErrorBody,
            "description": ", ".join(code for code in all_codes if STATUS_BY_ERROR_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_ERROR_CODE[code] for code in all_codes})
    }


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the first invalid field and its rule. The input is left out, because it can be a password."""
    return f"{'.'.join(map(str, errors[0]['loc'])) or 'payload'}: {errors[0]['msg']}"
