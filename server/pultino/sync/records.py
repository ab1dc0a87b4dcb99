"""The one write path for versioned records, used by uploads, the exchange and the admin pages."""

from collections.abc import Iterable, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Text, any_, cast, func, select, update
from sqlalchemy.orm import Session

from pultino.bulk import delete_rows, get_table, upsert_rows
from pultino.database import JsonObject
from pultino.grades.scale import get_numeric_value
from pultino.queries import COURSE_IDS
from pultino.roster.models import Course, GradeScale
from pultino.sync.models import Entity, Tombstone
from pultino.sync.record_types import GRADE_ENTITIES, RECORD_TYPES

# The order prevents deadlocks. key_share gives FOR NO KEY UPDATE, which does not block foreign key checks.
LOCK_COURSES = (
    select(Course.id, Course.term_id, Course.subject, Course.grade_scale, Course.server_version)
    .where(Course.id == any_(COURSE_IDS))
    .order_by(Course.id)
    .with_for_update(key_share=True)
)
ADVANCE_VERSIONS = (
    update(get_table(Course))
    .where(Course.id.in_(LOCK_COURSES.with_only_columns(Course.id)))
    .values(server_version=Course.server_version + 1)
    .returning(Course.id, Course.server_version, Course.grade_scale, cast(func.now(), Text))
)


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
    return {row.id: LockedCourse(*row) for row in session.execute(LOCK_COURSES, {"course_ids": course_ids})}


def write_records(session: Session, writes: Sequence[RecordWrite]) -> dict[str, int]:
    """Store the writes, and return the new version by course ID.

    Each course's counter advances by one, and all of its writes get that version. The last write of a record wins.
    """
    if not writes:
        return {}
    courses = session.execute(ADVANCE_VERSIONS, {"course_ids": {write.course_id for write in writes}}).all()
    grade_scales = {course.id: course.grade_scale for course in courses}
    version_columns = {
        course_id: {"course_id": course_id, "version": version, "updated_at": updated_at}
        for course_id, version, _, updated_at in courses
    }
    last_writes = {(write.entity, write.record_id): write for write in writes}.values()
    upserts = [write for write in last_writes if write.payload is not None]
    deletes = [write for write in last_writes if write.payload is None]
    for entity, record_type in RECORD_TYPES.items():
        rows = [
            build_record_columns(write, grade_scales[write.course_id]) | version_columns[write.course_id]
            for write in upserts
            if write.entity == entity
        ]
        upsert_rows(session, record_type.model, rows)
        keys = [record_type.parse_record_id(write.record_id) for write in deletes if write.entity == entity]
        delete_rows(session, record_type.model, keys)
    tombstones = [
        {**build_tombstone_key(write), **version_columns[write.course_id], "author_id": write.author_id}
        for write in deletes
    ]
    upsert_rows(session, Tombstone, tombstones)
    delete_rows(session, Tombstone, [build_tombstone_key(write) for write in upserts])
    return {course.id: course.server_version for course in courses}


def build_record_columns(write: RecordWrite, grade_scale: GradeScale) -> dict[str, Any]:
    assert write.payload is not None
    record_type = RECORD_TYPES[write.entity]
    columns: dict[str, Any] = {"author_id": write.author_id, **record_type.parse_record_id(write.record_id)}
    for field, column in record_type.column_by_field.items():
        columns[column] = write.payload.get(field)
    if write.entity in GRADE_ENTITIES:
        columns["numeric_value"] = get_numeric_value(write.payload["value"], grade_scale)
    if write.entity == "seatingPlan":
        columns["owner_id"] = write.author_id
    return columns


def build_tombstone_key(write: RecordWrite) -> dict[str, Any]:
    return {"entity": write.entity, "record_id": write.record_id}
