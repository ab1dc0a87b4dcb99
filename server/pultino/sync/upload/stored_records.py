"""Reads and writes the records that an upload names, with a fixed number of statements per entity."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.bulk import bind_columns, bind_rows, delete_rows, get_table, match_any, match_given_rows
from pultino.database import JsonObject
from pultino.queries import AnySelect, fetch_rows
from pultino.seating.models import PlanShare
from pultino.seating.shares import answer_shares
from pultino.sync.models import Entity, LateConflict, Tombstone
from pultino.sync.queries import select_versioned_records
from pultino.sync.record_types import RECORD_TYPES
from pultino.sync.records import RecordWrite, write_records
from pultino.sync.upload.changes import Change

# Shares and late conflicts have no version, so their changes never conflict.
NO_VERSION = 0

SELECT_TOMBSTONES = select_versioned_records(Tombstone, {"record_id", "course_id"}).where(
    match_given_rows(get_table(Tombstone), ("entity", "record_id"))
)


class StoredRecord(NamedTuple):
    """payload is None for a tombstone, which has neither student_id nor owner_id."""

    course_id: str
    student_id: str | None
    owner_id: str | None
    payload: JsonObject | None
    version: int = NO_VERSION
    author: str | None = None


StoredRecords = dict[tuple[Entity, str], StoredRecord]
RecordsWithIds = Iterator[tuple[str, StoredRecord]]


def load_stored_records(session: Session, changes: Iterable[Change]) -> StoredRecords:
    record_ids_by_entity: dict[Entity, list[str]] = defaultdict(list)
    for change in changes:
        record_ids_by_entity[change.entity].append(change.record_id)
    return {
        (entity, record_id): record
        for entity, record_ids in record_ids_by_entity.items()
        for record_id, record in read_records(session, entity, record_ids)
    }


def save_writes(session: Session, writes: Sequence[RecordWrite]) -> None:
    write_records(session, [write for write in writes if write.entity in RECORD_TYPES])
    answers = {write.record_id: write.payload for write in writes if write.entity == "planShare"}
    answer_shares(session, {share_id: payload["status"] for share_id, payload in answers.items() if payload})
    delete_rows(session, LateConflict, [{"id": write.record_id} for write in writes if write.entity == "lateConflict"])


def read_records(session: Session, entity: Entity, record_ids: list[str]) -> RecordsWithIds:
    if entity == "planShare":
        yield from read_shares(session, record_ids)
    elif entity == "lateConflict":
        yield from read_late_conflicts(session, record_ids)
    else:
        yield from read_tombstones(session, entity, record_ids)
        yield from read_versioned_records(session, entity, record_ids)


@cache
def select_records_by_key(entity: Entity) -> AnySelect:
    record_type = RECORD_TYPES[entity]
    column_names = {*record_type.key_columns, *record_type.payload_columns, "course_id", "owner_id"}
    has_given_key = match_given_rows(get_table(record_type.model), record_type.key_columns)
    return select_versioned_records(record_type.model, column_names).where(has_given_key)


def read_versioned_records(session: Session, entity: Entity, record_ids: list[str]) -> RecordsWithIds:
    record_type = RECORD_TYPES[entity]
    keys = [record_type.parse_record_id(record_id) for record_id in record_ids]
    for row in fetch_rows(session, select_records_by_key(entity), **bind_rows(keys)):
        payload = record_type.build_payload(row)
        yield (
            record_type.format_record_id(row),
            StoredRecord(
                row["course_id"], row.get("student_id"), row.get("owner_id"), payload, row["version"], row["author"]
            ),
        )


def read_tombstones(session: Session, entity: Entity, record_ids: list[str]) -> RecordsWithIds:
    for row in session.execute(
        SELECT_TOMBSTONES, bind_columns(entity=[entity] * len(record_ids), record_id=record_ids)
    ):
        yield row.record_id, StoredRecord(row.course_id, None, None, None, row.version, row.author)


def read_shares(session: Session, share_ids: list[str]) -> RecordsWithIds:
    for share in session.scalars(select(PlanShare).where(match_any(PlanShare.id, share_ids))):
        yield str(share.id), StoredRecord(share.course_id, None, share.to_teacher_id, {"status": share.status})


def read_late_conflicts(session: Session, conflict_ids: list[str]) -> RecordsWithIds:
    for conflict in session.scalars(select(LateConflict).where(match_any(LateConflict.id, conflict_ids))):
        payload = {"value": conflict.value}
        yield str(conflict.id), StoredRecord(conflict.course_id, conflict.student_id, conflict.teacher_id, payload)
