"""Imports photos, dates of birth and contacts daily. The server keeps only what the school exposes."""

import asyncio
import logging
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, sessionmaker

from pultino.bulk import match_any, upsert_rows
from pultino.photos.images import InvalidPhotoError, normalize_photo
from pultino.photos.storage import delete_photo, store_photo
from pultino.roster.models import Student
from pultino.school.schemas import ExposureSchema
from pultino.school.service import get_exposure, get_school
from pultino.school_system.batches import split_into_batches
from pultino.school_system.models import StudentDetailsState
from pultino.school_system.protocol import SchoolSystem, StudentDetails

REFRESH_INTERVAL = timedelta(days=1)
STUDENTS_PER_TRANSACTION = 25

logger = logging.getLogger(__name__)


def import_student_details(
    session_factory: sessionmaker[Session], school_system: SchoolSystem, photo_directory: Path
) -> None:
    with session_factory() as session:
        exposure = get_exposure(get_school(session))
        due_students = list_due_students(session, exposure)
    for batch in split_into_batches(fetch_details(school_system, due_students, exposure), STUDENTS_PER_TRANSACTION):
        with session_factory.begin() as session:
            store_details(session, {details.student_id: details for details in batch}, photo_directory)
            fetch_state = {"fetched_at": datetime.now(UTC), "exposure": exposure.model_dump()}
            rows = [{"student_id": details.student_id, **fetch_state} for details in batch]
            upsert_rows(session, StudentDetailsState, rows)


def list_due_students(session: Session, exposure: ExposureSchema) -> list[Student]:
    is_current = exists().where(
        StudentDetailsState.student_id == Student.id,
        StudentDetailsState.exposure == exposure.model_dump(),
        StudentDetailsState.fetched_at > datetime.now(UTC) - REFRESH_INTERVAL,
    )
    return list(session.scalars(select(Student).where(~is_current)))


def fetch_details(
    school_system: SchoolSystem, students: list[Student], exposure: ExposureSchema
) -> Iterator[StudentDetails]:
    """Yield details for each of students. They are empty for one who has left, or when nothing is exposed."""
    remaining_ids = {student.id for student in students}
    active_ids = [student.id for student in students if student.is_active]
    if active_ids and any(exposure.model_dump().values()):
        for details in school_system.fetch_student_details(active_ids, exposure):
            remaining_ids.discard(details.student_id)
            yield details
    for student_id in remaining_ids:
        yield StudentDetails(student_id, date_of_birth=None, contacts=[], photo=None)


def store_details(session: Session, details_by_student_id: dict[str, StudentDetails], photo_directory: Path) -> None:
    # The lock keeps an administrator's upload from coming between the check of photo_source and the file's write.
    statement = select(Student).where(match_any(Student.id, details_by_student_id)).with_for_update(key_share=True)
    for student in session.scalars(statement):
        details = details_by_student_id[student.id]
        student.date_of_birth = details.date_of_birth
        student.contacts = [contact.model_dump() for contact in details.contacts]
        if student.photo_source != "administrator":
            replace_photo(student, convert_photo(details), photo_directory)


def convert_photo(details: StudentDetails) -> bytes | None:
    """Return None for an invalid image, which must not stop the import of the other students."""
    if details.photo is None:
        return None
    try:
        return normalize_photo(details.photo)
    except InvalidPhotoError as error:
        logger.warning("Skipped a photo from the school system: %s", error.code)
        return None


def replace_photo(student: Student, jpeg: bytes | None, photo_directory: Path) -> None:
    if jpeg is not None:
        student.photo_version = asyncio.run(store_photo(photo_directory, student.id, jpeg))
        student.photo_source = "school_system"
    elif student.photo_version is not None:
        asyncio.run(delete_photo(photo_directory, student.id))
        student.photo_version = student.photo_source = None
