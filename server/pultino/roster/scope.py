"""What a teacher may read and write. Every query of the device API starts from one of these statements."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, Select, exists, func, select

from pultino.bulk import get_table, match_any
from pultino.database import Base
from pultino.roster.models import Course, CourseAssignment, Enrollment, Term

HAS_ACCESS = func.coalesce(CourseAssignment.access_override, CourseAssignment.is_imported)
IS_CLASS_TEACHER_COURSE = Course.subject.is_(None)


def select_assigned_courses(teacher_id: str) -> Select[Course]:
    """Select the active courses of the offered terms that the teacher may read and write."""
    return (
        select(Course)
        .join(CourseAssignment, CourseAssignment.course_id == Course.id)
        .join(Term, Term.id == Course.term_id)
        .where(CourseAssignment.teacher_id == teacher_id, HAS_ACCESS, Course.is_active, Term.is_offered)
        .correlate(None)
    )


def select_visible_student_ids(teacher_id: str) -> Select[str]:
    """Select the student ID of each active enrollment in the teacher's courses. Callers may filter by Course."""
    return (
        select_assigned_courses(teacher_id)
        .join(Enrollment, Enrollment.course_id == Course.id)
        .where(Enrollment.is_active)
        .with_only_columns(Enrollment.student_id)
    )


def match_enrollments(model: type[Base], course_ids: Collection[str]) -> ColumnElement[bool]:
    """Match the model's rows that belong to one of course_ids and to a student who is still enrolled in it."""
    columns = get_table(model).c
    is_enrolled = exists().where(
        Enrollment.course_id == columns.course_id, Enrollment.student_id == columns.student_id, Enrollment.is_active
    )
    return match_any(columns.course_id, course_ids) & is_enrolled.where(match_any(Enrollment.course_id, course_ids))
