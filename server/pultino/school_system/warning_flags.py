"""Brings warning notices in line with the merged flags. The school system has one flag per student and course."""

from collections.abc import Collection
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.bulk import get_table, insert_rows, match_any
from pultino.database import JsonObject
from pultino.school_system.models import WARNING_FIELD, WithdrawnNotice
from pultino.school_system.server_values import IS_WITHDRAWN_NOTICE, FieldKey
from pultino.sync.record_types import RECORD_TYPES
from pultino.sync.records import RecordWrite, write_records
from pultino.warning_notices.models import WarningNotice

# Whether the flag is set, and the date on which the school issued the warning.
WarningFlags = dict[FieldKey, tuple[bool, date | None]]


def apply_warning_flags(session: Session, course_ids: Collection[str], flags: WarningFlags) -> None:
    writes = []
    withdrawn_notice_ids: list[UUID] = []
    keys_with_notice = set()
    for notice in load_notices(session, course_ids):
        key = FieldKey(notice["course_id"], notice["student_id"], WARNING_FIELD)
        if key not in flags:
            continue
        keys_with_notice.add(key)
        is_set, flag_issued_on = flags[key]
        issued_on = get_issue_date(notice, flag_issued_on)
        if not is_set and notice["author_id"] is None:
            writes.append(build_notice_write(notice)._replace(payload=None))
            continue
        if not is_set:
            withdrawn_notice_ids.append(notice["id"])
        if notice["issued_on"] != issued_on:
            writes.append(build_notice_write(notice | {"issued_on": issued_on}))
    writes += [
        build_notice_write(create_school_notice(key, issued_on))
        for key, (is_set, issued_on) in flags.items()
        if is_set and key not in keys_with_notice
    ]
    write_records(session, writes)
    insert_rows(session, WithdrawnNotice, [{"notice_id": notice_id} for notice_id in withdrawn_notice_ids])


def load_notices(session: Session, course_ids: Collection[str]) -> list[JsonObject]:
    statement = select(get_table(WarningNotice)).where(match_any(WarningNotice.course_id, course_ids))
    return [dict(row) for row in session.execute(statement.where(~IS_WITHDRAWN_NOTICE)).mappings()]


def get_issue_date(notice: JsonObject, flag_issued_on: date | None) -> date | None:
    """A notice dated after the school's letter was not part of that letter."""
    is_after_issue = flag_issued_on is not None and notice["date"] is not None and notice["date"] > flag_issued_on
    return None if is_after_issue else flag_issued_on


def create_school_notice(key: FieldKey, issued_on: date | None) -> JsonObject:
    return {
        "id": uuid4(),
        "course_id": key.course_id,
        "student_id": key.student_id,
        "author_id": None,
        "grade": None,
        "date": None,
        "reason": "",
        "issued_on": issued_on,
    }


def build_notice_write(notice: JsonObject) -> RecordWrite:
    payload = RECORD_TYPES["warning"].build_payload(notice)
    return RecordWrite("warning", str(notice["id"]), notice["course_id"], payload, notice["author_id"])
