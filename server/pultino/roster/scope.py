"""What a teacher may read and write. Every query of the device API starts from one of these statements."""

from sqlalchemy import ColumnElement, any_, func, select, tuple_

from pultino.bulk import get_table
from pultino.database import Base
from pultino.queries import COURSE_IDS, TEACHER_ID, match_subquery
from pultino.roster.models import Course, CourseAssignment, Enrollment, Term

HAS_ACCESS = func.coalesce(CourseAssignment.access_override, CourseAssignment.is_imported)
IS_CLASS_TEACHER_COURSE = Course.subject.is_(None)

SELECT_ASSIGNED_COURSE_IDS = (
    select(Course.id)
    .join_from(Course, CourseAssignment, CourseAssignment.course_id == Course.id)
    .join(Term, Term.id == Course.term_id)
    .where(CourseAssignment.teacher_id == TEACHER_ID, HAS_ACCESS, Course.is_active, Term.is_offered)
    .correlate(None)
)
SELECT_VISIBLE_STUDENT_IDS = (
    SELECT_ASSIGNED_COURSE_IDS.join(Enrollment, Enrollment.course_id == Course.id)
    .where(Enrollment.is_active)
    .with_only_columns(Enrollment.student_id)
)
SELECT_ENROLLMENTS = select(Enrollment.course_id, Enrollment.student_id).where(
    Enrollment.course_id == any_(COURSE_IDS), Enrollment.is_active
)
SELECT_ENROLLED_STUDENT_IDS = SELECT_ENROLLMENTS.with_only_columns(Enrollment.student_id)


def match_enrollments(model: type[Base]) -> ColumnElement[bool]:
    """Match the model's rows that belong to one of COURSE_IDS and to a student who is still enrolled in it."""
    columns = get_table(model).c
    is_enrolled = match_subquery(tuple_(columns.course_id, columns.student_id), SELECT_ENROLLMENTS)
    return (columns.course_id == any_(COURSE_IDS)) & is_enrolled
