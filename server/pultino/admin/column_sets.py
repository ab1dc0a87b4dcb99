"""Applies sets of columns to many courses, in a fixed number of statements."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple
from uuid import uuid4

from sqlalchemy.orm import Session

from pultino.admin.course_columns import check_column_count
from pultino.admin.queries.columns import find_source_courses, get_columns_by_course_id
from pultino.bulk import upsert_rows
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Source, Term
from pultino.sync.records import lock_courses


class ColumnDefinition(NamedTuple):
    title: str
    weight_percent: int
    is_hidden: bool
    source: Source


def build_column_rows(
    course: Course, columns: Sequence[PartialColumn], definitions: Sequence[ColumnDefinition]
) -> list[dict[str, Any]]:
    """A definition updates the column with its title. Otherwise it adds one, unless that is the import's job."""
    id_by_title = {column.title.casefold(): column.id for column in columns}
    definition_by_title = {definition.title.casefold(): definition for definition in definitions}
    first_free_order = max((column.order for column in columns), default=-1) + 1
    rows = [
        {**definition._asdict(), "id": id_by_title.get(title) or uuid4().hex, "course_id": course.id, "order": order}
        for order, (title, definition) in enumerate(definition_by_title.items(), first_free_order)
        if title in id_by_title or definition.source == "administrator"
    ]
    check_column_count(course, len({column.id for column in columns} | {row["id"] for row in rows}))
    return rows


def apply_column_sets(session: Session, definitions_by_course: Mapping[Course, Sequence[ColumnDefinition]]) -> None:
    """Raises FormError, before any write, if a course would have too many columns."""
    course_ids = [course.id for course in definitions_by_course]
    lock_courses(session, course_ids)
    columns_by_course_id = get_columns_by_course_id(session, course_ids)
    rows = [
        row
        for course, definitions in definitions_by_course.items()
        for row in build_column_rows(course, columns_by_course_id[course.id], definitions)
    ]
    upsert_rows(session, PartialColumn, rows, update_columns=["weight_percent", "is_hidden"])


def copy_previous_columns(session: Session, courses: Sequence[Course], previous_term: Term) -> int:
    """Return the number of courses that have a counterpart in previous_term."""
    source_by_course_id = find_source_courses(session, courses, previous_term)
    columns_by_source_id = get_columns_by_course_id(session, {source.id for source in source_by_course_id.values()})
    definitions_by_course = {
        course: [
            ColumnDefinition(column.title, column.weight_percent, column.is_hidden, column.source)
            for column in columns_by_source_id[source_by_course_id[course.id].id]
        ]
        for course in courses
        if course.id in source_by_course_id
    }
    apply_column_sets(session, definitions_by_course)
    return len(definitions_by_course)
