"""What the admin pages show about the exchange."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, any_, exists, func, select, update
from sqlalchemy.orm import Session

from pultino.bulk import get_table
from pultino.roster.models import Course, Student, Teacher
from pultino.school.models import SCHOOL_ID
from pultino.school_system.changed_courses import IS_SETTLED_COURSE_STATE
from pultino.school_system.errors import SchoolSystemErrorCode
from pultino.school_system.models import CourseExchangeState, LastExchange
from pultino.school_system.undelivered_values import select_undelivered_values
from pultino.school_system.unknown_outcomes import select_unknown_outcomes


@dataclass(frozen=True)
class ExchangeStatus:
    """succeeded_at is the last complete exchange of grades. error_code is that of the last attempt."""

    attempted_at: datetime | None
    succeeded_at: datetime | None
    error_code: SchoolSystemErrorCode | None
    waiting_count: int
    untransferable_count: int
    unknown_outcome_count: int


def get_exchange_status(session: Session) -> ExchangeStatus:
    last_exchange = session.get(LastExchange, SCHOOL_ID, populate_existing=True) or LastExchange()
    is_waiting = select_undelivered_values(match_unchecked_course).c.reason == "waiting"
    value_counts = select(func.count().filter(is_waiting), func.count().filter(~is_waiting))
    waiting_count, untransferable_count = session.execute(value_counts).one()
    outcome_count = select(func.count()).select_from(select_unknown_outcomes().subquery())
    return ExchangeStatus(
        attempted_at=last_exchange.attempted_at,
        succeeded_at=last_exchange.succeeded_at,
        error_code=last_exchange.error_code,
        waiting_count=waiting_count,
        untransferable_count=untransferable_count,
        unknown_outcome_count=session.execute(outcome_count).scalar_one(),
    )


def select_waiting_values() -> Select[*tuple[Any, ...]]:
    statement = select_described_values()
    return statement.where(statement.selected_columns.reason == "waiting")


def select_untransferable_values(term_id: str | None = None) -> Select[*tuple[Any, ...]]:
    statement = select_described_values()
    statement = statement.where(statement.selected_columns.reason != "waiting")
    return statement if term_id is None else statement.where(Course.term_id == term_id)


def select_described_values() -> Select[*tuple[Any, ...]]:
    """Select the columns of select_undelivered_values, with the term ID and the names of course, student and author."""
    values = select_undelivered_values(match_unchecked_course)
    return (
        select(
            values,
            Course.term_id,
            Course.name.label("course_name"),
            Student.first_name,
            Student.last_name,
            Teacher.display_name.label("author_name"),
        )
        .join_from(values, Course, Course.id == values.c.course_id)
        .join(Student, Student.id == values.c.student_id)
        .outerjoin(Teacher, Teacher.id == values.c.author_id)
        .order_by(Course.name, Course.id, Student.last_name, Student.first_name, values.c.entity, values.c.record_id)
    )


def mark_delivered_courses(session: Session) -> None:
    """Record the courses without undelivered values, so that the statements above skip them until they change."""
    values = select_undelivered_values(match_unchecked_course)
    undelivered_course_ids = select(values.c.course_id).distinct()
    session.execute(
        update(get_table(CourseExchangeState))
        .where(~CourseExchangeState.is_fully_delivered, CourseExchangeState.course_id.not_in(undelivered_course_ids))
        .values(is_fully_delivered=True)
    )


def match_unchecked_course(course_id: SQLColumnExpression[str]) -> ColumnElement[bool]:
    is_delivered = exists().where(IS_SETTLED_COURSE_STATE, CourseExchangeState.is_fully_delivered).correlate(Course)
    unchecked_course_ids = select(Course.id).where(~is_delivered).correlate(None).scalar_subquery()
    # Unlike IN, an array lets PostgreSQL use the index on course_id whatever it estimates for the subquery.
    return course_id == any_(func.array(unchecked_course_ids))
