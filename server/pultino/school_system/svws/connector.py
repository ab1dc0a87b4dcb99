"""The SchoolSystem implementation for SVWS-Server."""

import re
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager

from pultino.database import JsonObject
from pultino.school.schemas import ExposureSchema
from pultino.school_system.batches import split_into_batches
from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.errors import SchoolSystemError, SchoolSystemErrorCode
from pultino.school_system.protocol import Account, ConnectionReport, FieldWrite, StudentDetails
from pultino.school_system.snapshot import Snapshot
from pultino.school_system.svws.client import ErrorCodes, SvwsClient, open_client
from pultino.school_system.svws.export_models import Export
from pultino.school_system.svws.export_reader import fetch_export
from pultino.school_system.svws.fields import build_import_body, build_import_students
from pultino.school_system.svws.response_models import GENERAL_ACCOUNT_TYPE, TEACHER_ACCOUNT_TYPE, SvwsAccount
from pultino.school_system.svws.snapshots import (
    complete_snapshot,
    fetch_school_profile,
    find_exported_term,
)
from pultino.school_system.svws.student_details import StudentDetailsReader, fetch_guardians

MIN_VERSION = (1, 4, 1)
TERMS_PER_YEAR = 2
SIGN_IN_TIMEOUT_SECONDS = 10
CONNECTION_TEST_TIMEOUT_SECONDS = 45
EXCHANGE_TIMEOUT_SECONDS = 300
STUDENTS_PER_IMPORT = 200
IMPORT_ERROR_CODES: ErrorCodes = {403: "write_permission_missing", 404: "record_missing"}


class SvwsConnector:
    def __init__(self, connection_settings: ConnectionSettings) -> None:
        self.connection_settings = connection_settings
        self.last_export: Export | None = None

    def check_connection(self) -> ConnectionReport:
        with self.open_technical_client(CONNECTION_TEST_TIMEOUT_SECONDS) as client:
            version = fetch_supported_version(client)
            profile = fetch_school_profile(client)
            export = fetch_export(client, max_student_count=0)
            send_import(client, import_students=[])
            return ConnectionReport(
                version=version,
                school_name=profile.name,
                term=find_exported_term(profile, export),
                warning_codes=list(find_warning_codes(client, export)),
            )

    def verify_credentials(self, username: str, password: str) -> Account | None:
        username = username.strip()
        # SVWS accepts an empty password for an account without one, and a colon would end the username early.
        if not username or not password or ":" in username:
            return None
        with open_client(self.connection_settings, username, password, SIGN_IN_TIMEOUT_SECONDS) as client:
            try:
                account = client.fetch_json("benutzer/angemeldet/daten", SvwsAccount)
            except SchoolSystemError as error:
                if error.code == "technical_user_refused":
                    return None
                raise
        if account.account_type == TEACHER_ACCOUNT_TYPE:
            return Account(account.username, str(account.person_id))
        return Account(account.username, None) if account.account_type == GENERAL_ACCOUNT_TYPE else None

    def fetch_snapshot(self) -> Snapshot:
        self.last_export = None
        with self.open_technical_client(EXCHANGE_TIMEOUT_SECONDS) as client:
            profile = fetch_school_profile(client)
            self.last_export = fetch_export(client)
            return complete_snapshot(client, profile, self.last_export)

    def fetch_student_details(self, student_ids: Sequence[str], exposure: ExposureSchema) -> Iterator[StudentDetails]:
        with self.open_technical_client(EXCHANGE_TIMEOUT_SECONDS) as client:
            yield from StudentDetailsReader(client, exposure).fetch_details(student_ids)

    def write_results(self, writes: Sequence[FieldWrite]) -> None:
        if self.last_export is None:
            raise RuntimeError("write_results requires a successful fetch_snapshot")
        import_students = build_import_students(self.last_export, writes)
        with self.open_technical_client(EXCHANGE_TIMEOUT_SECONDS) as client:
            for batch in split_into_batches(import_students, STUDENTS_PER_IMPORT):
                send_import(client, batch)

    def open_technical_client(self, timeout_seconds: float) -> AbstractContextManager[SvwsClient]:
        password = self.connection_settings.password.get_secret_value()
        return open_client(self.connection_settings, self.connection_settings.username, password, timeout_seconds)


def fetch_supported_version(client: SvwsClient) -> str:
    # SVWS-Server serves this route to anyone, so a 403 comes from a proxy.
    version = client.fetch_json("/status/version", str, error_codes={403: "unexpected_response"})
    match = re.match(r"(\d+)\.(\d+)\.(\d+)", version)
    if match is None:
        raise SchoolSystemError("unexpected_response", "/status/version returned no version number")
    if tuple(map(int, match.groups())) < MIN_VERSION:
        raise SchoolSystemError("unsupported_version", f"version {match[0]} is older than {MIN_VERSION}")
    return version


def send_import(client: SvwsClient, import_students: list[JsonObject]) -> None:
    client.send_request("enm/v2/import", build_import_body(import_students), IMPORT_ERROR_CODES, expected_status=204)


def find_warning_codes(client: SvwsClient, export: Export) -> Iterator[SchoolSystemErrorCode]:
    if export.term_count != TERMS_PER_YEAR:
        yield "unsupported_term_count"
    try:
        fetch_guardians(client)
    except SchoolSystemError as error:
        yield error.code
