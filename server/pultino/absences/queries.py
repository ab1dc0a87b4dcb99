"""Absences as devices receive them: complete inside the teacher's scope, and as date and hours outside it."""

from collections.abc import Iterable, Sequence

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from pultino.absences.models import Absence
from pultino.absences.schemas import AbsenceSchema, ColleagueAbsenceSchema
from pultino.bulk import match_any
from pultino.queries import AnySelect, fetch_schemas, select_columns
from pultino.roster.models import Course, Enrollment
from pultino.roster.schemas import CourseSchema
from pultino.roster.scope import match_enrollments, select_enrollments
from pultino.sync.queries import select_versioned_records


def list_absences(session: Session, courses: Sequence[CourseSchema], student_ids: Iterable[str]) -> list[AbsenceSchema]:
    statement = (
        select_versioned_records(Absence, AbsenceSchema.model_fields)
        .add_columns(Course.name.label("course_name"))
        .where(match_own_absences(courses))
    )
    return fetch_schemas(session, AbsenceSchema, limit_to_term(statement, courses, student_ids))


def list_colleague_absences(
    session: Session, courses: Sequence[CourseSchema], student_ids: Iterable[str]
) -> list[ColleagueAbsenceSchema]:
    statement = select_columns(Absence, ColleagueAbsenceSchema.model_fields).where(~match_own_absences(courses))
    return fetch_schemas(session, ColleagueAbsenceSchema, limit_to_term(statement, courses, student_ids))


def match_own_absences(courses: Sequence[CourseSchema]) -> ColumnElement[bool]:
    """Match the absences in courses, and every absence of a student in a class teacher's course among them."""
    class_course_ids = [course.id for course in courses if course.subject is None]
    class_student_ids = select_enrollments(class_course_ids).with_only_columns(Enrollment.student_id)
    return Absence.student_id.in_(class_student_ids) | match_enrollments(Absence, [course.id for course in courses])


def limit_to_term(statement: AnySelect, courses: Sequence[CourseSchema], student_ids: Iterable[str]) -> AnySelect:
    """Keep the absences of student_ids in the term of courses, ordered by date."""
    term_ids = {course.term_id for course in courses}
    return (
        statement.join(Course, Course.id == Absence.course_id)
        .where(match_any(Absence.student_id, student_ids), match_any(Course.term_id, term_ids))
        .order_by(Absence.date, Absence.id)
    )
