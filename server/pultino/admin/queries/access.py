from collections.abc import Collection, Sequence
from typing import Literal

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from pultino.admin.queries.teachers import TEACHER_ORDER
from pultino.roster.models import Course, CourseAssignment, Teacher
from pultino.roster.scope import HAS_ACCESS

AccessState = Literal["imported", "added", "removed"]

COURSE_TEACHER_NAMES = (
    select(func.string_agg(Teacher.display_name + " " + Teacher.short_code, " "))
    .join_from(CourseAssignment, Teacher)
    .where(CourseAssignment.course_id == Course.id, CourseAssignment.is_imported | HAS_ACCESS)
    .scalar_subquery()
)


def get_access_states(session: Session, course_ids: Collection[str]) -> dict[tuple[str, str], AccessState]:
    """Return the state by course ID and teacher ID."""
    state = case((~CourseAssignment.is_imported, "added"), (HAS_ACCESS, "imported"), else_="removed")
    rows = session.execute(
        select(CourseAssignment.course_id, CourseAssignment.teacher_id, state).where(
            CourseAssignment.course_id.in_(course_ids), CourseAssignment.is_imported | HAS_ACCESS
        )
    )
    return {(course_id, teacher_id): access_state for course_id, teacher_id, access_state in rows}


def list_teachers(session: Session, teacher_ids: Collection[str]) -> Sequence[Teacher]:
    return session.scalars(select(Teacher).where(Teacher.id.in_(teacher_ids)).order_by(*TEACHER_ORDER)).all()
