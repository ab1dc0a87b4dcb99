from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base, CreationTime, JsonObject, Version
from pultino.errors import ErrorCode
from pultino.roster.models import CourseId, StudentId, TeacherId

Entity = Literal["partialGrade", "reportGrade", "absence", "warning", "seatingPlan", "planShare", "lateConflict"]
ChangeStatus = Literal["applied", "conflict", "rejected"]
RejectionCode = Literal[
    "term_locked", "out_of_scope", "invalid_grade", "invalid_value", "warning_read_only", "plan_limit_reached"
]


class VersionColumns:
    """The columns of every record that devices edit. author_id is null for a value from the school."""

    version: Mapped[Version]
    author_id: Mapped[TeacherId | None]
    updated_at: Mapped[CreationTime]


class Tombstone(VersionColumns, Base):
    __tablename__ = "tombstones"

    entity: Mapped[Entity] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    course_id: Mapped[CourseId] = mapped_column(index=True)


class SyncEvent(Base):
    """One sign-in and the uploads made with its token. error_code is set when the server refused it."""

    __tablename__ = "sync_events"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    teacher_id: Mapped[TeacherId] = mapped_column(index=True)
    at: Mapped[CreationTime] = mapped_column(index=True)
    error_code: Mapped[ErrorCode | None]
    applied_count: Mapped[int] = mapped_column(server_default="0")
    conflict_count: Mapped[int] = mapped_column(server_default="0")
    rejected_count: Mapped[int] = mapped_column(server_default="0")


class ChangeResult(Base):
    """The stored answer to one change. A replay returns it, and it is the audit record."""

    __tablename__ = "change_results"

    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Not a foreign key: results last as long as their term, and sync events only for the retention period.
    sync_event_id: Mapped[UUID] = mapped_column(index=True)
    teacher_id: Mapped[str]
    entity: Mapped[Entity]
    record_id: Mapped[str]
    course_id: Mapped[CourseId | None] = mapped_column(index=True)
    student_id: Mapped[str | None] = mapped_column(index=True)
    status: Mapped[ChangeStatus]
    code: Mapped[RejectionCode | None]
    message: Mapped[str | None]
    version: Mapped[Version | None]
    old_payload: Mapped[JsonObject | None]
    old_author: Mapped[str | None]
    new_payload: Mapped[JsonObject | None]
    created_at: Mapped[CreationTime]


class LateConflict(Base):
    """An applied grade that the school system's value replaced. It is deleted when its author resolves it."""

    __tablename__ = "late_conflicts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    teacher_id: Mapped[TeacherId] = mapped_column(index=True)
    entity: Mapped[Literal["partialGrade", "reportGrade"]]
    record_id: Mapped[str]
    course_id: Mapped[CourseId] = mapped_column(index=True)
    student_id: Mapped[StudentId]
    value: Mapped[str | None]
    created_at: Mapped[CreationTime]
