"""Changes to the columns of one course. After a FormError, the caller rolls back."""

from collections import Counter
from collections.abc import Mapping, Sequence
from uuid import uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pultino.admin.action_log import record_action
from pultino.admin.column_forms import NEW_ROW_PREFIX, ColumnRow
from pultino.admin.errors import FormError
from pultino.admin.i18n import translate_message as _
from pultino.admin.models import ActionKind, Administrator
from pultino.admin.queries.columns import get_columns_by_course_id
from pultino.bulk import match_any
from pultino.grades.models import PartialColumn, PartialGrade
from pultino.roster.models import Course
from pultino.sync.records import lock_courses

MAX_COLUMN_COUNT = 50


def check_column_count(course: Course, column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        message = _("Nothing was saved, because %(course)s would have more than %(limit)s columns.")
        raise FormError({"form": message % {"course": course.name, "limit": MAX_COLUMN_COUNT}})


def check_unique_titles(title_by_key: Mapping[str, str], all_titles: list[str]) -> None:
    title_counts = Counter(title.casefold() for title in all_titles)
    duplicate_keys = [key for key, title in title_by_key.items() if title_counts[title.casefold()] > 1]
    if duplicate_keys:
        raise FormError({f"title-{key}": _("Another column has this title.") for key in duplicate_keys})


def remove_columns(session: Session, columns: Sequence[PartialColumn]) -> None:
    """Archive the columns that have grades, and delete the others."""
    is_graded = exists().where(PartialGrade.column_id == PartialColumn.id)
    is_listed = match_any(PartialColumn.id, [column.id for column in columns])
    graded_ids = set(session.scalars(select(PartialColumn.id).where(is_listed, is_graded)))
    for column in columns:
        if column.id in graded_ids:
            column.is_archived = True
        else:
            session.delete(column)


def remove_column(session: Session, author: Administrator, course: Course, column: PartialColumn) -> None:
    remove_columns(session, [column])
    kind: ActionKind = "column_archived" if column.is_archived else "column_deleted"
    record_action(session, author, kind, column=column.title, course=course.name)


def save_columns(session: Session, author: Administrator, course: Course, rows_by_key: Mapping[str, ColumnRow]) -> None:
    """The school system owns the title and the existence of its columns, so rows change only their other fields."""
    lock_courses(session, [course.id])
    columns_by_key = {column.id: column for column in get_columns_by_course_id(session, [course.id])[course.id]}
    typed_title_by_key = {}
    for order, (key, row) in enumerate(rows_by_key.items()):
        if key.startswith(NEW_ROW_PREFIX) and row.state != "removed":
            columns_by_key[key] = PartialColumn(id=uuid4().hex, course_id=course.id, source="administrator")
        column = columns_by_key.get(key)
        if column is None:
            raise FormError({"form": _("Nothing was saved, because a column was removed meanwhile. Save again.")})
        if column.source == "administrator":
            if row.state == "removed":
                remove_column(session, author, course, columns_by_key.pop(key))
                continue
            column.title = typed_title_by_key[key] = row.title
        column.weight_percent, column.order, column.is_hidden = row.weight_percent, order, row.state != "shown"
        session.add(column)
    check_unique_titles(typed_title_by_key, [column.title for column in columns_by_key.values()])
    check_column_count(course, len(columns_by_key))


def restore_column(session: Session, course: Course, column: PartialColumn) -> None:
    lock_courses(session, [course.id])
    check_column_count(course, len(get_columns_by_course_id(session, [course.id])[course.id]) + 1)
    column.is_archived = False
