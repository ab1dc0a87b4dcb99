"""Failures of the school system. The admin pages translate the code; the message is technical English."""

from typing import Literal

SchoolSystemErrorCode = Literal[
    "not_configured",
    "password_unreadable",
    "host_not_found",
    "unreachable",
    "timeout",
    "certificate_untrusted",
    "certificate_expired",
    "certificate_name_mismatch",
    "tls_failed",
    "unexpected_response",
    "unsupported_version",
    "unsupported_term_count",
    "technical_user_refused",
    "schema_unknown",
    "read_permission_missing",
    "write_permission_missing",
    "contact_permission_missing",
    "unavailable",
    "server_error",
    "response_too_large",
    "record_missing",
    "write_not_confirmed",
    "different_school",
    "internal_error",
]


class SchoolSystemError(Exception):
    """The message holds neither credentials nor student data, so it can be logged and stored."""

    def __init__(self, code: SchoolSystemErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
