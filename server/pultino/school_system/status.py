"""What the admin pages show about the exchange."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, func, literal_column, select, true
from sqlalchemy.orm import Session

from pultino.roster.models import Course, Student, Teacher
from pultino.school.models import SCHOOL_ID
from pultino.school_system.course_counts import (
    MAY_HAVE_UNTRANSFERABLE_VALUES,
    MAY_HAVE_WAITING_VALUES,
    count_undelivered_values,
)
from pultino.school_system.errors import SchoolSystemErrorCode
from pultino.school_system.models import LastExchange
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
    waiting_count, untransferable_count = count_undelivered_values(session)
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
    statement = select_described_values(MAY_HAVE_WAITING_VALUES)
    return statement.where(statement.selected_columns.reason == "waiting")


def select_untransferable_values() -> Select[*tuple[Any, ...]]:
    statement = select_described_values(MAY_HAVE_UNTRANSFERABLE_VALUES)
    return statement.where(statement.selected_columns.reason != "waiting")


def select_described_values(course_condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select the columns of select_undelivered_values, with the term ID and the names of course, student and author."""
    courses = select(Course).where(course_condition).order_by(Course.name, Course.id).subquery("sorted_courses")
    # With a lateral join to sorted courses, a page reads only the values of the courses up to that page.
    values = select_undelivered_values(lambda course_id: course_id == literal_column("sorted_courses.id")).lateral()
    return (
        select(
            values,
            courses.c.term_id,
            courses.c.name.label("course_name"),
            Student.first_name,
            Student.last_name,
            Teacher.display_name.label("author_name"),
        )
        .join_from(courses, values, true())
        .join(Student, Student.id == values.c.student_id)
        .outerjoin(Teacher, Teacher.id == values.c.author_id)
        .order_by(courses.c.name, courses.c.id, Student.last_name, Student.first_name)
        .order_by(values.c.entity, values.c.record_id)
    )
