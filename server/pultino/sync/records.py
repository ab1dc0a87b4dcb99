"""The one write path for versioned records, used by uploads, the exchange and the admin pages."""

from collections.abc import Iterable, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session

from pultino.bulk import delete_rows, match_any, upsert_rows
from pultino.database import JsonObject
from pultino.grades.scale import get_numeric_value
from pultino.roster.models import Course, GradeScale
from pultino.sync.models import Entity, Tombstone
from pultino.sync.record_types import GRADE_ENTITIES, RECORD_TYPES


class RecordWrite(NamedTuple):
    """payload has the JSON form of the HTTP API, and is None for a delete. author_id is None for the school."""

    entity: Entity
    record_id: str
    course_id: str
    payload: JsonObject | None
    author_id: str | None


class LockedCourse(NamedTuple):
    id: str
    term_id: str
    subject: str | None
    grade_scale: GradeScale
    server_version: int


def lock_courses(session: Session, course_ids: Iterable[str]) -> dict[str, LockedCourse]:
    """Lock the courses until the transaction ends. Call it before reading the records that decide a write."""
    statement = select_courses_for_update(course_ids).add_columns(
        Course.term_id, Course.subject, Course.grade_scale, Course.server_version
    )
    return {row.id: LockedCourse(*row) for row in session.execute(statement)}


def write_records(session: Session, writes: Sequence[RecordWrite]) -> dict[str, int]:
    """Store the writes, and return the new version by course ID.

    Each course's counter advances by one, and all of its writes get that version. The last write of a record wins.
    """
    if not writes:
        return {}
    advance_versions = (
        update(Course)
        .where(Course.id.in_(select_courses_for_update({write.course_id for write in writes})))
        .values(server_version=Course.server_version + 1)
        .returning(Course.id, Course.server_version, Course.grade_scale, func.now().label("updated_at"))
    )
    courses = {course.id: course for course in session.execute(advance_versions)}
    last_writes = {(write.entity, write.record_id): write for write in writes}.values()
    upserts = [write for write in last_writes if write.payload is not None]
    deletes = [write for write in last_writes if write.payload is None]

    def build_version_columns(write: RecordWrite) -> dict[str, Any]:
        course_id, version, _, updated_at = courses[write.course_id]
        return {"course_id": course_id, "version": version, "author_id": write.author_id, "updated_at": updated_at}

    for entity, record_type in RECORD_TYPES.items():
        rows = [
            build_record_columns(write, courses[write.course_id].grade_scale) | build_version_columns(write)
            for write in upserts
            if write.entity == entity
        ]
        upsert_rows(session, record_type.model, rows)
        keys = [record_type.parse_record_id(write.record_id) for write in deletes if write.entity == entity]
        delete_rows(session, record_type.model, keys)
    upsert_rows(session, Tombstone, [build_tombstone_key(write) | build_version_columns(write) for write in deletes])
    delete_rows(session, Tombstone, [build_tombstone_key(write) for write in upserts])
    return {course.id: course.server_version for course in courses.values()}


def select_courses_for_update(course_ids: Iterable[str]) -> Select[str]:
    # The order prevents deadlocks. key_share gives FOR NO KEY UPDATE, which does not block foreign key checks.
    return select(Course.id).where(match_any(Course.id, course_ids)).order_by(Course.id).with_for_update(key_share=True)


def build_record_columns(write: RecordWrite, grade_scale: GradeScale) -> dict[str, Any]:
    assert write.payload is not None
    record_type = RECORD_TYPES[write.entity]
    columns = {column: write.payload.get(field) for field, column in record_type.column_by_field.items()}
    if write.entity in GRADE_ENTITIES:
        columns["numeric_value"] = get_numeric_value(write.payload["value"], grade_scale)
    if write.entity == "seatingPlan":
        columns["owner_id"] = write.author_id
    return record_type.parse_record_id(write.record_id) | columns


def build_tombstone_key(write: RecordWrite) -> dict[str, Any]:
    return {"entity": write.entity, "record_id": write.record_id}
