from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base, CreationTime, JsonObject, Version
from pultino.roster.models import CourseId, TeacherId
from pultino.school.models import SCHOOL_ID
from pultino.school_system.errors import SchoolSystemErrorCode
from pultino.school_system.snapshot import Stage

CertificateTrust = Literal["system", "ca", "pinned"]
AbsenceMode = Literal["per_subject", "per_term"]
AbsenceMeasure = Literal["hours", "unexcused_hours"]

TermId = Annotated[str, mapped_column(ForeignKey("terms.id", ondelete="CASCADE"))]
CascadingStudentId = Annotated[str, mapped_column(ForeignKey("students.id", ondelete="CASCADE"))]

REPORT_GRADE_FIELD = "reportGrade"
WARNING_FIELD = "warning"
# The value of a warning field whose flag is set. A flag that is not set is null, like a blank grade.
WARNING_SET = "set"


class SchoolSystemConnection(Base):
    __tablename__ = "school_system_connection"
    __table_args__ = (CheckConstraint(f"id = {SCHOOL_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    base_url: Mapped[str]
    schema_name: Mapped[str]
    username: Mapped[str]
    encrypted_password: Mapped[str]
    certificate_trust: Mapped[CertificateTrust]
    certificate_pem: Mapped[str | None]


class AccountMapping(Base):
    """Ties a general account of the school system to a teacher. username is in lower case."""

    __tablename__ = "account_mappings"

    username: Mapped[str] = mapped_column(primary_key=True)
    teacher_id: Mapped[TeacherId]


class AbsenceModeSetting(Base):
    __tablename__ = "absence_mode_settings"

    stage: Mapped[Stage] = mapped_column(primary_key=True)
    mode: Mapped[AbsenceMode]


class LastExchange(Base):
    """server_epoch is that of the last merge of the absence totals. It differs from the school's after a restore."""

    __tablename__ = "last_exchange"
    __table_args__ = (CheckConstraint(f"id = {SCHOOL_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    school_number: Mapped[str | None]
    attempted_at: Mapped[datetime | None]
    succeeded_at: Mapped[datetime | None]
    error_code: Mapped[SchoolSystemErrorCode | None]
    server_epoch: Mapped[UUID | None]


class CourseExchangeState(Base):
    """The inputs of a course's last merge. settled_version is null while the course has a pending write."""

    __tablename__ = "course_exchange_states"

    course_id: Mapped[CourseId] = mapped_column(primary_key=True)
    results_digest: Mapped[str]
    settled_version: Mapped[Version | None]
    has_missing_cells: Mapped[bool]


class CourseCounts(Base):
    """What the admin pages would have to count in a course. A row is valid while the course has counted_version."""

    __tablename__ = "course_counts"

    course_id: Mapped[CourseId] = mapped_column(primary_key=True)
    counted_version: Mapped[Version]
    waiting_count: Mapped[int]
    untransferable_count: Mapped[int]
    student_count: Mapped[int]
    missing_report_grade_count: Mapped[int]


class FieldExchangeState(Base):
    """A grade or warning flag of the school system. Grades are on the course's scale.

    field_name is a column ID, REPORT_GRADE_FIELD or WARNING_FIELD. is_present is false once the school system no
    longer has the field. While is_pending is true, a write of pending_value over base_revision is unsettled.
    """

    __tablename__ = "field_exchange_states"

    course_id: Mapped[CourseId] = mapped_column(primary_key=True)
    student_id: Mapped[str] = mapped_column(primary_key=True)
    field_name: Mapped[str] = mapped_column(primary_key=True)
    field_id: Mapped[str]
    is_present: Mapped[bool]
    base_value: Mapped[str | None]
    base_revision: Mapped[Version]
    is_pending: Mapped[bool]
    pending_value: Mapped[str | None]


class WithdrawnNotice(Base):
    """A teacher's notice whose flag the school office cleared. It is kept, but no longer sets the flag."""

    __tablename__ = "withdrawn_notices"

    notice_id: Mapped[UUID] = mapped_column(ForeignKey("warning_notices.id", ondelete="CASCADE"), primary_key=True)


class AbsenceTotalState(Base):
    """One absence total of the school system. A total that has always been 0 has no row.

    scope_id is a course ID for a subject's total and the term ID for the term's total. transferred_hours is the
    part of total_hours that came from this server. The pending columns hold both as they are after the pending write.
    unattributed_hours and has_lost_office_edit are those of TotalState.
    """

    __tablename__ = "absence_total_states"

    scope_id: Mapped[str] = mapped_column(primary_key=True)
    student_id: Mapped[CascadingStudentId] = mapped_column(primary_key=True)
    measure: Mapped[AbsenceMeasure] = mapped_column(primary_key=True)
    term_id: Mapped[TermId] = mapped_column(index=True)
    field_id: Mapped[str]
    total_hours: Mapped[int]
    transferred_hours: Mapped[int]
    pending_total_hours: Mapped[int | None]
    pending_transferred_hours: Mapped[int | None]
    pending_revision: Mapped[Version | None]
    unattributed_hours: Mapped[int] = mapped_column(server_default="0")
    has_lost_office_edit: Mapped[bool] = mapped_column(server_default=false())


class AbsenceRevisions(Base):
    """The revisions of a student's absence totals at the last merge, by field ID. They reveal what a restore lost."""

    __tablename__ = "absence_revisions"

    student_id: Mapped[CascadingStudentId] = mapped_column(primary_key=True)
    revisions: Mapped[JsonObject]


class TransferredAbsence(Base):
    """An absence as the school system's totals include it."""

    __tablename__ = "transferred_absences"

    # Not a foreign key: an upload may delete the absence while the exchange stores this row.
    absence_id: Mapped[UUID] = mapped_column(primary_key=True)
    term_id: Mapped[TermId] = mapped_column(index=True)
    hours: Mapped[int]
    excused: Mapped[bool]


class UnknownOutcome(Base):
    """A change of a total from previous_hours to submitted_hours that found_hours may or may not include.

    course_id is null for the term's total. The next exchange repeats the change when is_resend_requested is true.
    is_withheld marks a change that was not sent, because it may have reached the total before a restore.
    """

    __tablename__ = "unknown_outcomes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    term_id: Mapped[TermId]
    course_id: Mapped[CourseId | None]
    student_id: Mapped[CascadingStudentId]
    measure: Mapped[AbsenceMeasure]
    field_id: Mapped[str]
    previous_hours: Mapped[int]
    submitted_hours: Mapped[int]
    found_hours: Mapped[int]
    is_withheld: Mapped[bool] = mapped_column(server_default=false())
    is_resend_requested: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]


class StudentDetailsState(Base):
    """When a student's photo, date of birth and contacts were last read, and under which exposure settings."""

    __tablename__ = "student_details_states"

    student_id: Mapped[CascadingStudentId] = mapped_column(primary_key=True)
    fetched_at: Mapped[datetime]
    exposure: Mapped[JsonObject]
