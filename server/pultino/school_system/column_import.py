"""Imports columns. After the insert, weight, order and the hidden flag belong to the administrator."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from pultino.bulk import get_table, match_any, upsert_rows
from pultino.grades.models import PartialColumn, PartialGrade
from pultino.roster.models import Course, Source
from pultino.school_system.snapshot import Snapshot, SnapshotColumn, SnapshotCourse

MAX_WEIGHT_PERCENT = 100


class ColumnRow(NamedTuple):
    id: str
    course_id: str
    title: str
    weight_percent: int
    order: int
    source: Source = "school_system"
    is_archived: bool = False


def import_columns(session: Session, snapshot: Snapshot) -> None:
    stored_columns = load_columns(session, snapshot.term.id)
    stored_columns_by_course_id: dict[str, dict[str, ColumnRow]] = defaultdict(dict)
    for column in stored_columns:
        stored_columns_by_course_id[column.course_id][column.id] = column
    columns = {
        column
        for course in snapshot.courses
        for column in merge_columns(course, stored_columns_by_course_id[course.id])
    }
    upsert_rows(session, PartialColumn, [row._asdict() for row in columns - stored_columns], ["title", "is_archived"])
    imported_ids = {column.id for column in stored_columns if column.source == "school_system"}
    archive_unused_columns(session, imported_ids - {column.id for column in columns})


def load_columns(session: Session, term_id: str) -> set[ColumnRow]:
    table = get_table(PartialColumn)
    statement = select(*(table.c[name] for name in ColumnRow._fields)).join_from(table, Course)
    return {ColumnRow(*row) for row in session.execute(statement.where(Course.term_id == term_id))}


def merge_columns(course: SnapshotCourse, stored_columns: dict[str, ColumnRow]) -> Iterator[ColumnRow]:
    percent_per_weight = calculate_percent_per_weight(course.columns, stored_columns)
    order = max((column.order for column in stored_columns.values()), default=-1)
    for column in course.columns:
        if column.id in stored_columns:
            yield stored_columns[column.id]._replace(title=column.title, is_archived=False)
        else:
            order += 1
            weight_percent = min(round(column.relative_weight * percent_per_weight), MAX_WEIGHT_PERCENT)
            yield ColumnRow(column.id, course.id, column.title, weight_percent, order)


def calculate_percent_per_weight(columns: list[SnapshotColumn], stored_columns: dict[str, ColumnRow]) -> float:
    """The first columns share 100 percent. A later one gets the school system's proportion to the stored ones."""
    known_columns = [column for column in columns if column.id in stored_columns and column.relative_weight]
    if known_columns:
        stored_percent = sum(stored_columns[column.id].weight_percent for column in known_columns)
        return stored_percent / sum(column.relative_weight for column in known_columns)
    total_weight = sum(column.relative_weight for column in columns)
    return MAX_WEIGHT_PERCENT / total_weight if total_weight else 0


def archive_unused_columns(session: Session, missing_column_ids: set[str]) -> None:
    """Of the columns that the school system no longer has, keep those visible in which a teacher has a grade."""
    is_unused = ~exists().where(PartialGrade.column_id == PartialColumn.id, PartialGrade.author_id.is_not(None))
    session.execute(
        update(get_table(PartialColumn))
        .where(match_any(PartialColumn.id, missing_column_ids), PartialColumn.is_archived != is_unused)
        .values(is_archived=is_unused)
    )
