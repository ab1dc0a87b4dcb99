"""What a teacher may read and write. Every query of the device API starts from one of these statements."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, Select, func, select, tuple_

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


def select_enrollments(course_ids: Collection[str]) -> Select[str, str]:
    """Select course ID and student ID of each active enrollment in course_ids."""
    return select(Enrollment.course_id, Enrollment.student_id).where(
        match_any(Enrollment.course_id, course_ids), Enrollment.is_active
    )


def match_enrollments(model: type[Base], course_ids: Collection[str]) -> ColumnElement[bool]:
    """Match the model's rows that belong to one of course_ids and to a student who is still enrolled in it."""
    columns = get_table(model).c
    # IS TRUE makes PostgreSQL hash the enrollments once. As a join, it would probe an index for each row.
    is_enrolled = tuple_(columns.course_id, columns.student_id).in_(select_enrollments(course_ids)).is_(True)
    return match_any(columns.course_id, course_ids) & is_enrolled
