"""The summary of each course's last merge, with which runs and downloads skip most courses."""

from sqlalchemy import ColumnElement, Select, and_, any_, exists, func, select
from sqlalchemy.orm import Session

from pultino.bulk import match_any, upsert_rows
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Enrollment
from pultino.school_system.models import CourseExchangeState, FieldExchangeState
from pultino.school_system.server_values import CourseFilter, join_record_id

IS_SETTLED_STATE = and_(
    CourseExchangeState.course_id == Course.id, CourseExchangeState.settled_version == Course.server_version
)
HAS_MISSING_CELLS = exists().where(CourseExchangeState.course_id == Course.id, CourseExchangeState.has_missing_cells)


def build_course_filter(*conditions: ColumnElement[bool]) -> CourseFilter:
    # Unlike IN, an array lets PostgreSQL use the index on course_id whatever it estimates for the subquery.
    course_ids = func.array(select(Course.id).where(*conditions).correlate(None).scalar_subquery())
    return lambda course_id: course_id == any_(course_ids)


def load_settled_digests(session: Session, term_id: str) -> dict[str, str | None]:
    """Return the digest of each course's last merge, or None for a course that has changed on the server."""
    statement = select(Course.id, CourseExchangeState.results_digest).outerjoin(CourseExchangeState, IS_SETTLED_STATE)
    return {row.id: row.results_digest for row in session.execute(statement.where(Course.term_id == term_id))}


def store_course_states(session: Session, digests: dict[str, str], pending_course_ids: set[str]) -> None:
    """Call it in the transaction of the merge, which still holds the locks of the courses."""
    missing_cells = select_missing_cells(lambda course_id: match_any(course_id, digests))
    incomplete_course_ids = set(session.scalars(missing_cells.with_only_columns(PartialColumn.course_id).distinct()))
    versions = session.execute(select(Course.id, Course.server_version).where(match_any(Course.id, digests)))
    rows = [
        {
            "course_id": course_id,
            "results_digest": digests[course_id],
            "settled_version": None if course_id in pending_course_ids else server_version,
            "has_missing_cells": course_id in incomplete_course_ids,
        }
        for course_id, server_version in versions
    ]
    upsert_rows(session, CourseExchangeState, rows)


def select_missing_cells(match_course: CourseFilter) -> Select[str]:
    """Select the record IDs of the cells in imported columns that the school system lacks for an enrolled student."""
    has_field = exists().where(
        match_course(FieldExchangeState.course_id),
        FieldExchangeState.course_id == Enrollment.course_id,
        FieldExchangeState.student_id == Enrollment.student_id,
        FieldExchangeState.field_name == PartialColumn.id,
        FieldExchangeState.is_present,
    )
    return (
        select(join_record_id(PartialColumn.id, Enrollment.student_id))
        .join_from(PartialColumn, Enrollment, Enrollment.course_id == PartialColumn.course_id)
        .where(match_course(PartialColumn.course_id), match_course(Enrollment.course_id))
        .where(PartialColumn.source == "school_system", ~PartialColumn.is_archived, Enrollment.is_active, ~has_field)
    )
