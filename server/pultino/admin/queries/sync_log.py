from datetime import date, datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, func, select, true

from pultino.admin.listing import ListFilters, match_search
from pultino.devices.models import Device
from pultino.grades.models import PartialColumn
from pultino.queries import AnySelect
from pultino.roster.models import Course, Student, Teacher
from pultino.sync.models import ChangeResult, ChangeStatus, SyncEvent
from pultino.sync.record_types import GRADE_ENTITIES, KEY_SEPARATOR

Outcome = Literal["", "applied", "conflict", "rejected", "refused"]

CONDITION_BY_OUTCOME: dict[Outcome, ColumnElement[bool]] = {
    "": true(),
    "applied": SyncEvent.applied_count > 0,
    "conflict": SyncEvent.conflict_count > 0,
    "rejected": SyncEvent.rejected_count > 0,
    "refused": SyncEvent.error_code.is_not(None),
}


class SyncLogFilters(ListFilters):
    outcome: Outcome = ""
    first_day: date | Literal[""] = ""
    last_day: date | Literal[""] = ""


class ChangeFilters(ListFilters):
    status: Literal["", ChangeStatus] = ""


def select_sync_events() -> Select[SyncEvent, Teacher, Device]:
    # Every event has both rows. The joins are outer ones because PostgreSQL omits those when it only counts.
    return (
        select(SyncEvent, Teacher, Device)
        .outerjoin_from(SyncEvent, Teacher, Teacher.id == SyncEvent.teacher_id)
        .outerjoin(Device, Device.id == SyncEvent.device_id)
        .order_by(SyncEvent.at.desc(), SyncEvent.id)
    )


def select_filtered_sync_events(filters: SyncLogFilters, time_zone: ZoneInfo) -> Select[SyncEvent, Teacher, Device]:
    statement = select_sync_events().where(CONDITION_BY_OUTCOME[filters.outcome])
    if filters.search:
        # The subquery folds the text once per device, not once per event.
        is_match = match_search(filters.search, Teacher.display_name, Teacher.short_code, Device.name)
        device_ids = select(Device.id).join_from(Device, Teacher).where(is_match).correlate(None)
        statement = statement.where(SyncEvent.device_id.in_(device_ids))
    if filters.first_day:
        statement = statement.where(SyncEvent.at >= datetime.combine(filters.first_day, time.min, time_zone))
    if filters.last_day:
        statement = statement.where(SyncEvent.at <= datetime.combine(filters.last_day, time.max, time_zone))
    return statement


def select_changes() -> AnySelect:
    """Select each change with its teacher and, where it has them, its course, student and column_title."""
    column_id = func.split_part(ChangeResult.record_id, KEY_SEPARATOR, 1)
    return (
        select(ChangeResult, Teacher, Course, Student, PartialColumn.title.label("column_title"))
        .join_from(ChangeResult, Teacher, Teacher.id == ChangeResult.teacher_id)
        .outerjoin(Course, Course.id == ChangeResult.course_id)
        .outerjoin(Student, Student.id == ChangeResult.student_id)
        .outerjoin(PartialColumn, (ChangeResult.entity == "partialGrade") & (PartialColumn.id == column_id))
    )


def select_event_changes(event: SyncEvent, filters: ChangeFilters) -> AnySelect:
    statement = (
        select_changes()
        .where(ChangeResult.sync_event_id == event.id)
        .where(match_search(filters.search, Student.first_name, Student.last_name, Course.name, PartialColumn.title))
        .order_by(Course.name, ChangeResult.entity, PartialColumn.order, Student.last_name)
        .order_by(ChangeResult.created_at, ChangeResult.change_id)
    )
    return statement.where(ChangeResult.status == filters.status) if filters.status else statement


def select_grade_history(student_id: str) -> AnySelect:
    return (
        select_changes()
        .where(ChangeResult.student_id == student_id, ChangeResult.entity.in_(GRADE_ENTITIES))
        .where(ChangeResult.status == "applied")
        .order_by(ChangeResult.created_at.desc(), ChangeResult.change_id)
    )
