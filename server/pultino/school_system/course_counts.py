"""Counts that each exchange stores, so that an admin page has to count only the courses that changed since."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import and_, any_, delete, exists, func, select
from sqlalchemy.orm import Session, sessionmaker

from pultino.bulk import match_any, upsert_rows
from pultino.grades.models import ReportGrade
from pultino.queries import COURSE_IDS, fetch_rows
from pultino.roster.models import Course, Enrollment
from pultino.school_system.batches import split_into_batches
from pultino.school_system.models import CourseCounts
from pultino.school_system.undelivered_values import select_undelivered_values

COURSES_PER_STATEMENT = 20

IS_VALID_COUNTS = and_(CourseCounts.course_id == Course.id, CourseCounts.counted_version == Course.server_version)
MAY_HAVE_WAITING_VALUES = ~exists().where(IS_VALID_COUNTS, CourseCounts.waiting_count == 0)
MAY_HAVE_UNTRANSFERABLE_VALUES = ~exists().where(IS_VALID_COUNTS, CourseCounts.untransferable_count == 0)
MAY_HAVE_UNDELIVERED_VALUES = ~exists().where(
    IS_VALID_COUNTS, CourseCounts.waiting_count == 0, CourseCounts.untransferable_count == 0
)

HAS_REPORT_GRADE = exists().where(
    ReportGrade.course_id == Enrollment.course_id, ReportGrade.student_id == Enrollment.student_id
)
COUNT_STUDENTS = select(func.count()).where(Enrollment.course_id == Course.id, Enrollment.is_active)
STUDENT_COUNT = COUNT_STUDENTS.scalar_subquery()
MISSING_REPORT_GRADE_COUNT = COUNT_STUDENTS.where(~HAS_REPORT_GRADE).scalar_subquery()

UNDELIVERED_VALUES = select_undelivered_values(lambda course_id: course_id == any_(COURSE_IDS))
WAITING_COUNT = func.count().filter(UNDELIVERED_VALUES.c.reason == "waiting").label("waiting_count")
UNTRANSFERABLE_COUNT = func.count().filter(UNDELIVERED_VALUES.c.reason != "waiting").label("untransferable_count")
# One statement, so that the counts are those of the version.
SELECT_COURSE_COUNTS = (
    select(Course.id.label("course_id"), Course.server_version.label("counted_version"))
    .add_columns(WAITING_COUNT, UNTRANSFERABLE_COUNT, STUDENT_COUNT.label("student_count"))
    .add_columns(MISSING_REPORT_GRADE_COUNT.label("missing_report_grade_count"))
    .outerjoin_from(Course, UNDELIVERED_VALUES, UNDELIVERED_VALUES.c.course_id == Course.id)
    .where(Course.id == any_(COURSE_IDS))
    .group_by(Course.id)
)
SELECT_STORED_TOTALS = select(
    func.coalesce(func.sum(CourseCounts.waiting_count), 0),
    func.coalesce(func.sum(CourseCounts.untransferable_count), 0),
    func.array_agg(Course.id).filter(CourseCounts.course_id.is_(None)),
).outerjoin_from(Course, CourseCounts, IS_VALID_COUNTS)


class ValueCounts(NamedTuple):
    waiting_count: int
    untransferable_count: int


def count_undelivered_values(session: Session) -> ValueCounts:
    waiting_count, untransferable_count, changed_course_ids = session.execute(SELECT_STORED_TOTALS).one()
    for course_ids in split_into_batches(changed_course_ids or [], COURSES_PER_STATEMENT):
        counts = session.execute(select(WAITING_COUNT, UNTRANSFERABLE_COUNT), {"course_ids": course_ids}).one()
        waiting_count += counts.waiting_count
        untransferable_count += counts.untransferable_count
    return ValueCounts(waiting_count, untransferable_count)


def delete_course_counts(session: Session, course_ids: Collection[str]) -> None:
    """A merge can change the counts without advancing the version."""
    session.execute(delete(CourseCounts).where(match_any(CourseCounts.course_id, course_ids)))


def store_course_counts(session_factory: sessionmaker[Session]) -> None:
    """Count the changed courses, and those with undelivered values, which the exchange may have delivered."""
    with session_factory() as session:
        due_course_ids = session.scalars(select(Course.id).where(MAY_HAVE_UNDELIVERED_VALUES)).all()
    for course_ids in split_into_batches(due_course_ids, COURSES_PER_STATEMENT):
        with session_factory.begin() as session:
            upsert_rows(session, CourseCounts, fetch_rows(session, SELECT_COURSE_COUNTS, course_ids=course_ids))
