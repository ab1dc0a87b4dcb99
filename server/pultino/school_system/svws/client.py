"""HTTP calls to SVWS-Server. Every failure becomes a SchoolSystemError whose code names the cause."""

import socket
import ssl
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from io import BytesIO
from typing import TypeVar
from urllib.parse import quote

import httpx2
from pydantic import TypeAdapter, ValidationError

from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.errors import SchoolSystemError, SchoolSystemErrorCode
from pultino.school_system.svws.tls import CertificateNotPinnedError, create_ssl_context

MAX_RESPONSE_BYTES = 256 * 1024 * 1024
CONNECT_TIMEOUT_SECONDS = 5

ResponseT = TypeVar("ResponseT")
ErrorCodes = Mapping[int, SchoolSystemErrorCode]

# On a route that needs no permission, 403 can only mean an unknown schema.
ERROR_CODE_BY_STATUS: ErrorCodes = {401: "technical_user_refused", 403: "schema_unknown", 503: "unavailable"}
# The keys are OpenSSL's X509_V_ERR_CERT_HAS_EXPIRED, _HOSTNAME_MISMATCH and _IP_ADDRESS_MISMATCH.
ERROR_CODE_BY_VERIFY_CODE: ErrorCodes = {
    10: "certificate_expired",
    62: "certificate_name_mismatch",
    64: "certificate_name_mismatch",
}


class SvwsClient:
    """A path that starts with "/" is relative to the server, and any other path to the school's schema."""

    def __init__(self, http_client: httpx2.Client, schema_name: str) -> None:
        self.http_client = http_client
        self.schema_path = f"/db/{quote(schema_name, safe='')}/"

    def fetch_json(
        self, path: str, response_type: type[ResponseT], body: object = None, error_codes: ErrorCodes | None = None
    ) -> ResponseT:
        content = self.send_request(path, body, error_codes)
        with convert_validation_error(path):
            return TypeAdapter(response_type).validate_json(content)

    def send_request(
        self, path: str, body: object = None, error_codes: ErrorCodes | None = None, expected_status: int = 200
    ) -> bytes:
        # Pydantic would copy a bytearray, which doubles the peak memory. getvalue makes no copy.
        content = BytesIO()
        with self.open_response(path, body, error_codes, expected_status) as response:
            content.writelines(iterate_limited_chunks(response, MAX_RESPONSE_BYTES))
        return content.getvalue()

    @contextmanager
    def open_response(
        self, path: str, body: object = None, error_codes: ErrorCodes | None = None, expected_status: int = 200
    ) -> Iterator[httpx2.Response]:
        """Send a POST when there is a body, and a GET otherwise. error_codes overrides ERROR_CODE_BY_STATUS."""
        method = "GET" if body is None else "POST"
        url = path if path.startswith("/") else self.schema_path + path
        try:
            with self.http_client.stream(method, url, json=body) as response:
                if response.status_code != expected_status:
                    code = classify_status(response, {**ERROR_CODE_BY_STATUS, **(error_codes or {})})
                    raise SchoolSystemError(code, f"{method} {path} returned status {response.status_code}")
                yield response
        except httpx2.RequestError as error:
            raise SchoolSystemError(classify_request_error(error), f"{method} {path} failed: {error!r}") from error


@contextmanager
def open_client(
    connection_settings: ConnectionSettings, username: str, password: str, timeout_seconds: float
) -> Iterator[SvwsClient]:
    with httpx2.Client(
        base_url=connection_settings.base_url,
        auth=(username, password),
        verify=create_ssl_context(connection_settings),
        timeout=httpx2.Timeout(timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
        # SVWS-Server is inside the school's network, which a proxy for the internet cannot reach.
        trust_env=False,
    ) as http_client:
        yield SvwsClient(http_client, connection_settings.schema_name)


def iterate_limited_chunks(response: httpx2.Response, max_byte_count: int) -> Iterator[bytes]:
    byte_count = 0
    for chunk in response.iter_bytes():
        byte_count += len(chunk)
        if byte_count > max_byte_count:
            raise SchoolSystemError("response_too_large", f"the decoded response exceeds {max_byte_count} bytes")
        yield chunk


@contextmanager
def convert_validation_error(path: str) -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        location = f"{first_error['loc']} of {error.title}"
        message = f"the response of {path} has the error {first_error['type']} at {location}"
        # The ValidationError quotes student data, so it must not become the cause.
        raise SchoolSystemError("unexpected_response", message) from None


def classify_status(response: httpx2.Response, error_codes: ErrorCodes) -> SchoolSystemErrorCode:
    return error_codes.get(response.status_code, "server_error" if response.is_server_error else "unexpected_response")


def classify_request_error(error: httpx2.RequestError) -> SchoolSystemErrorCode:
    if isinstance(error, httpx2.TimeoutException):
        return "timeout"
    if isinstance(error, httpx2.DecodingError):
        return "unexpected_response"
    match find_os_error(error):
        case socket.gaierror():
            return "host_not_found"
        case CertificateNotPinnedError():
            return "certificate_untrusted"
        case ssl.SSLCertVerificationError(verify_code=verify_code):
            return ERROR_CODE_BY_VERIFY_CODE.get(verify_code, "certificate_untrusted")
        case ssl.SSLError():
            return "tls_failed"
    return "unreachable"


def find_os_error(error: BaseException | None) -> OSError | None:
    while error is not None and not isinstance(error, OSError):
        error = error.__cause__ or error.__context__
    return error
