"""Test controls that save the fault simulation several requests each."""

from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Query
from sqlalchemy import text

from pultino.auth.tokens import Caller, create_token
from pultino.database import JsonObject
from pultino.devices.models import Device
from pultino.sync.events import record_sync_event
from pultino_dev.controls.dependencies import ControlSession, Environment
from pultino_dev.controls.office import read_student_record

TABLE_NAMES = ("partial_grades", "report_grades", "absences", "late_conflicts", "unknown_outcomes")
SELECT_TABLES = text(
    "SELECT " + ", ".join(f"to_json(ARRAY(SELECT {name} FROM {name})) AS {name}" for name in TABLE_NAMES)
)

router = APIRouter(prefix="/simulation")


@router.post("/teachers/{teacher_id}/devices")
def create_signed_in_device(teacher_id: str, session: ControlSession, environment: Environment) -> JsonObject:
    caller = Caller(teacher_id, device_id=uuid4(), sync_event_id=uuid4())
    description = dict.fromkeys(("name", "app_version", "platform_identifier", "secret_hash"), "simulation")
    session.add(Device(id=caller.device_id, teacher_id=teacher_id, status="approved", **description))
    session.flush()
    record_sync_event(session, caller)
    return {"deviceId": caller.device_id, "token": create_token(environment.settings, caller)}


@router.get("/state")
def read_state(course_id: Annotated[str, Query(alias="courseId")], environment: Environment) -> JsonObject:
    """Read PostgreSQL and the SVWS stand-in. Every student of the school must be enrolled in course_id."""
    with environment.session_factory() as session:
        tables = dict(session.execute(SELECT_TABLES).mappings().one())
    student_ids = [student["id"] for student in environment.stand_in.backend.store.school.export["schueler"]]
    office_records = {student_id: read_student_record(course_id, student_id, environment) for student_id in student_ids}
    return {"tables": tables, "officeRecords": office_records}
