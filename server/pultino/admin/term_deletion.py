"""Deleting a term, and what is lost by it."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from pultino.absences.models import Absence
from pultino.admin.listing import count_rows
from pultino.roster.models import Course, Enrollment, Student, Term
from pultino.school_system.undelivered_values import select_undelivered_values
from pultino.seating.models import SeatingPlan
from pultino.sync.record_types import GRADE_ENTITIES
from pultino.sync.records import lock_courses
from pultino.warning_notices.models import WarningNotice


@dataclass(frozen=True)
class UniqueValueCounts:
    """Values that exist nowhere else. The school system has only totals of absences, and flags for warnings."""

    grade_count: int
    absence_count: int
    warning_count: int
    plan_count: int


def count_unique_values(session: Session, term_id: str) -> UniqueValueCounts:
    course_ids = select(Course.id).where(Course.term_id == term_id).correlate(None)
    undelivered_values = select_undelivered_values(lambda course_id: course_id.in_(course_ids))
    teachers_notices = select(WarningNotice).where(WarningNotice.author_id.is_not(None))
    return UniqueValueCounts(
        count_rows(session, select(undelivered_values).where(undelivered_values.c.entity.in_(GRADE_ENTITIES))),
        count_rows(session, select(Absence).where(Absence.course_id.in_(course_ids))),
        count_rows(session, teachers_notices.where(WarningNotice.course_id.in_(course_ids))),
        count_rows(session, select(SeatingPlan).where(SeatingPlan.course_id.in_(course_ids))),
    )


def delete_term(session: Session, term_id: str) -> Sequence[str]:
    """Delete the term, and the former students who are in no other term. Return those students' IDs."""
    lock_courses(session, session.scalars(select(Course.id).where(Course.term_id == term_id)).all())
    session.execute(delete(Term).where(Term.id == term_id))
    is_enrolled = exists().where(Enrollment.student_id == Student.id)
    return session.scalars(delete(Student).where(~Student.is_active, ~is_enrolled).returning(Student.id)).all()
