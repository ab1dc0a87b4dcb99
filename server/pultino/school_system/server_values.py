"""The server's value of each field that the exchange merges."""

from collections.abc import Callable, Collection
from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, Subquery, Text, cast, exists, literal, select, union_all
from sqlalchemy.orm import Session

from pultino.bulk import match_any
from pultino.grades.models import PartialGrade, ReportGrade
from pultino.school_system.models import REPORT_GRADE_FIELD, WARNING_FIELD, WARNING_SET, WithdrawnNotice
from pultino.sync.models import Entity
from pultino.sync.record_types import KEY_SEPARATOR
from pultino.sync.records import RecordWrite
from pultino.warning_notices.models import WarningNotice

# Builds the condition on a course ID column. Each table of a statement gets its own, so that each uses its index.
CourseFilter = Callable[[SQLColumnExpression[str]], ColumnElement[bool]]

IS_WITHDRAWN_NOTICE = exists().where(WithdrawnNotice.notice_id == WarningNotice.id)


class FieldKey(NamedTuple):
    """The primary key of a FieldExchangeState."""

    course_id: str
    student_id: str
    field_name: str


class ServerValue(NamedTuple):
    value: str | None = None
    author_id: str | None = None


def get_grade_record_key(key: FieldKey) -> tuple[Entity, str]:
    """Return the entity and the record ID of a field that holds a grade."""
    if key.field_name == REPORT_GRADE_FIELD:
        return "reportGrade", key.course_id + KEY_SEPARATOR + key.student_id
    return "partialGrade", key.field_name + KEY_SEPARATOR + key.student_id


def build_grade_write(key: FieldKey, value: str | None) -> RecordWrite:
    """Build the write that stores value as the school's, or deletes the grade when value is None."""
    payload = None if value is None else {"value": value}
    return RecordWrite(*get_grade_record_key(key), key.course_id, payload, author_id=None)


def load_server_values(session: Session, course_ids: Collection[str]) -> dict[FieldKey, ServerValue]:
    values = select_server_values(lambda course_id: match_any(course_id, course_ids))
    rows = session.execute(select(*(values.c[name] for name in FieldKey._fields + ServerValue._fields)))
    return {FieldKey(*key): ServerValue(value, author_id) for *key, value, author_id in rows}


def join_record_id(parent_id: SQLColumnExpression[str], student_id: SQLColumnExpression[str]) -> ColumnElement[str]:
    return parent_id.concat(KEY_SEPARATOR).concat(student_id)


def select_server_values(match_course: CourseFilter) -> Subquery:
    """Select one row for each grade, and one for each notice that sets a warning flag."""

    partial_grades = select(
        PartialGrade.course_id,
        PartialGrade.student_id,
        PartialGrade.column_id.label("field_name"),
        PartialGrade.value,
        PartialGrade.author_id,
        join_record_id(PartialGrade.column_id, PartialGrade.student_id).label("record_id"),
        PartialGrade.value.label("grade"),
    ).where(match_course(PartialGrade.course_id))
    report_grades = select(
        ReportGrade.course_id,
        ReportGrade.student_id,
        literal(REPORT_GRADE_FIELD, Text),
        ReportGrade.value,
        ReportGrade.author_id,
        join_record_id(ReportGrade.course_id, ReportGrade.student_id),
        ReportGrade.value.label("grade"),
    ).where(match_course(ReportGrade.course_id))
    notices = select(
        WarningNotice.course_id,
        WarningNotice.student_id,
        literal(WARNING_FIELD, Text),
        literal(WARNING_SET, Text),
        WarningNotice.author_id,
        cast(WarningNotice.id, Text),
        WarningNotice.grade,
    ).where(match_course(WarningNotice.course_id), ~IS_WITHDRAWN_NOTICE)
    return union_all(partial_grades, report_grades, notices).subquery()
