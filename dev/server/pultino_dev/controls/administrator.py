"""Test controls that do what an administrator does, and that read PostgreSQL."""

from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy import Text, cast, delete, select, update

from pultino.database import Base, JsonObject
from pultino.devices.service import approve_device, issue_pairing_code, revoke_device
from pultino.roster.models import CourseAssignment, Term
from pultino.schemas import ApiModel
from pultino.school.models import SCHOOL_ID, School
from pultino.school_system.models import SchoolSystemConnection
from pultino.school_system.unknown_outcomes import resolve_unknown_outcome
from pultino.sync.restore import finish_restore
from pultino_dev.controls.dependencies import ControlSession

router = APIRouter()


class GradeEntryChange(ApiModel):
    is_open: bool


class ExposureChange(ApiModel):
    photos: bool | None = None
    date_of_birth: bool | None = None
    phone: bool | None = None
    email: bool | None = None
    guardian: bool | None = None


class AccessChange(ApiModel):
    course_id: str
    teacher_id: str
    has_access: bool


class OutcomeResolution(ApiModel):
    is_included: bool


@router.post("/teachers/{teacher_id}/pairing-code")
def create_pairing_code(teacher_id: str, session: ControlSession) -> JsonObject:
    pairing_code, _ = issue_pairing_code(session, teacher_id)
    return {"pairingCode": pairing_code}


@router.post("/devices/{device_id}/approve")
def approve_paired_device(device_id: UUID, session: ControlSession) -> bool:
    return approve_device(session, device_id)


@router.post("/devices/{device_id}/revoke")
def revoke_paired_device(device_id: UUID, session: ControlSession) -> bool:
    return revoke_device(session, device_id)


@router.post("/grade-entry")
def set_grade_entry(change: GradeEntryChange, session: ControlSession) -> None:
    session.execute(update(Term).where(Term.is_current).values(grade_entry_open=change.is_open))


@router.post("/exposure")
def set_exposure(change: ExposureChange, session: ControlSession) -> None:
    switches = change.model_dump(exclude_none=True, by_alias=False)
    session.execute(update(School).values({f"exposes_{name}": value for name, value in switches.items()}))


@router.post("/access")
def set_access(change: AccessChange, session: ControlSession) -> None:
    session.merge(
        CourseAssignment(course_id=change.course_id, teacher_id=change.teacher_id, access_override=change.has_access)
    )


@router.post("/unknown-outcomes/{outcome_id}")
def resolve_outcome(outcome_id: UUID, resolution: OutcomeResolution, session: ControlSession) -> None:
    resolve_unknown_outcome(session, outcome_id, resolution.is_included)


@router.post("/empty-school")
def empty_school(session: ControlSession) -> None:
    """Leave the database as a new installation has it, with its administrator and its running scheduler."""
    for table in reversed(Base.metadata.sorted_tables):
        if table.name not in ("administrators", "admin_sessions", "job_runs"):
            session.execute(delete(table))
    session.add(School(id=SCHOOL_ID))


@router.post("/corrupt-certificate")
def corrupt_certificate(session: ControlSession) -> None:
    """Store a certificate that cannot be parsed, so that the School system page raises an unhandled error."""
    session.execute(update(SchoolSystemConnection).values(certificate_pem="corrupt"))


@router.post("/finish-restore")
def start_new_epoch(session: ControlSession) -> None:
    finish_restore(session)


@router.get("/tables/{table_name}")
def list_table_rows(table_name: str, request: Request, session: ControlSession) -> list[JsonObject]:
    """Each query parameter filters the column of that name by its text form."""
    table = Base.metadata.tables[table_name]
    filters = [cast(table.c[name], Text) == value for name, value in request.query_params.items()]
    return [dict(row) for row in session.execute(select(table).where(*filters)).mappings()]
