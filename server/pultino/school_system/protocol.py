"""The one interface through which the server reaches the school system."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol

from pultino.roster.schemas import ContactSchema
from pultino.school.schemas import ExposureSchema
from pultino.school_system.errors import SchoolSystemErrorCode
from pultino.school_system.snapshot import Snapshot, SnapshotTerm


@dataclass(frozen=True)
class ConnectionReport:
    """warning_codes name problems that do not prevent the exchange of grades."""

    version: str
    school_name: str
    term: SnapshotTerm
    warning_codes: list[SchoolSystemErrorCode]


@dataclass(frozen=True)
class Account:
    """teacher_id is None for a general account, which only an administrator's mapping ties to a teacher."""

    username: str
    teacher_id: str | None


@dataclass(frozen=True)
class StudentDetails:
    student_id: str
    date_of_birth: date | None
    contacts: list[ContactSchema]
    photo: bytes | None


@dataclass(frozen=True)
class FieldWrite:
    field_id: str
    value: str | int | bool | None
    expected_revision: int


class SchoolSystem(Protocol):
    """Every method raises SchoolSystemError when the school system fails or refuses the technical user."""

    def check_connection(self) -> ConnectionReport:
        """Try every kind of call that the exchange makes, without changing a value."""

    def verify_credentials(self, username: str, password: str) -> Account | None:
        """Return the staff account that the credentials belong to, or None when there is none."""

    def fetch_snapshot(self) -> Snapshot:
        """Read the whole current term."""

    def fetch_student_details(self, student_ids: Sequence[str], exposure: ExposureSchema) -> Iterator[StudentDetails]:
        """Read the details that exposure allows, a few students at a time. Unknown students are omitted."""

    def write_results(self, writes: Sequence[FieldWrite]) -> None:
        """Compare and set fields of the snapshot that this instance fetched last.

        A field that still has expected_revision gets the value and the revision expected_revision + 1.
        Any other field is skipped without an error, so only the next snapshot shows the outcome.
        """
