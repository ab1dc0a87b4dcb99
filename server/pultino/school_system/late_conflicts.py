"""Tells a teacher that the school system's value replaced a grade that the server had already accepted."""

from collections.abc import Mapping
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.bulk import insert_rows, match_any
from pultino.school_system.server_values import FieldKey, ServerValue, get_grade_record_key
from pultino.sync.models import LateConflict, Tombstone


def store_late_conflicts(session: Session, replaced_values: Mapping[FieldKey, ServerValue]) -> None:
    course_ids = {key.course_id for key in replaced_values}
    tombstones = session.scalars(select(Tombstone).where(match_any(Tombstone.course_id, course_ids)))
    clearing_author_ids = {(tombstone.entity, tombstone.record_id): tombstone.author_id for tombstone in tombstones}
    rows = []
    for key, replaced_value in replaced_values.items():
        entity, record_id = get_grade_record_key(key)
        if author_id := replaced_value.author_id or clearing_author_ids.get((entity, record_id)):
            rows.append(
                {
                    "id": uuid4(),
                    "teacher_id": author_id,
                    "entity": entity,
                    "record_id": record_id,
                    "course_id": key.course_id,
                    "student_id": key.student_id,
                    "value": replaced_value.value,
                }
            )
    insert_rows(session, LateConflict, rows)
