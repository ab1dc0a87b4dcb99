"""The stored result of each change: the answer to a replay, and the audit record."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, fields
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from pultino.auth.tokens import Caller
from pultino.bulk import bind_columns, get_table, insert_rows, select_given_rows
from pultino.database import JsonObject
from pultino.queries import fetch_rows, match_subquery, select_columns
from pultino.sync.models import ChangeResult, ChangeStatus, Entity, RejectionCode
from pultino.sync.schemas import ChangeResultSchema
from pultino.sync.upload.changes import ChangeRejectedError


@dataclass
class Outcome:
    """The columns of ChangeResult that differ between the changes of one upload."""

    change_id: UUID
    entity: Entity
    record_id: str
    status: ChangeStatus = "rejected"
    code: RejectionCode | None = None
    message: str | None = None
    version: int | None = None
    course_id: str | None = None
    student_id: str | None = None
    old_payload: JsonObject | None = None
    old_author: str | None = None
    new_payload: JsonObject | None = None

    def record_rejection(self, error: ChangeRejectedError) -> None:
        self.status, self.code, self.message = "rejected", error.code, str(error)

    def build_result(self) -> ChangeResultSchema:
        is_conflict = self.status == "conflict"
        return ChangeResultSchema(
            change_id=self.change_id,
            status=self.status,
            version=self.version,
            server_payload=self.old_payload if is_conflict else None,
            author=self.old_author if is_conflict else None,
            code=self.code,
            message=self.message,
        )


GIVEN_CHANGE_IDS = select_given_rows(get_table(ChangeResult), ["change_id"])
# For a device that the statistics lack, a join would parse the given IDs again for each of its stored results.
SELECT_OUTCOMES = select_columns(ChangeResult, [field.name for field in fields(Outcome)]).where(
    ChangeResult.device_id == bindparam("device_id"), match_subquery(ChangeResult.change_id, GIVEN_CHANGE_IDS)
)


def load_outcomes(session: Session, device_id: UUID, change_ids: Sequence[UUID]) -> dict[UUID, Outcome]:
    rows = fetch_rows(session, SELECT_OUTCOMES, device_id=device_id, **bind_columns(change_id=change_ids))
    return {row["change_id"]: Outcome(**row) for row in rows}


def save_outcomes(session: Session, caller: Caller, outcomes: Iterable[Outcome]) -> None:
    insert_rows(session, ChangeResult, [vars(outcome) for outcome in outcomes], **caller._asdict())
