"""Teachers, terms, courses and students as devices receive them."""

from collections.abc import Collection, Iterable
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.bulk import get_table, match_any
from pultino.queries import fetch_rows, fetch_schemas, select_columns
from pultino.roster.models import Course, Student, Teacher, Term
from pultino.roster.schemas import CourseSchema, StudentSchema, TeacherSchema, TermSchema
from pultino.roster.scope import select_assigned_courses, select_enrollments
from pultino.school.schemas import ExposureSchema


def get_teacher(session: Session, teacher_id: str) -> TeacherSchema:
    statement = select_columns(Teacher, TeacherSchema.model_fields).where(Teacher.id == teacher_id)
    return fetch_schemas(session, TeacherSchema, statement)[0]


def list_colleagues(session: Session, teacher_id: str) -> list[TeacherSchema]:
    statement = select_columns(Teacher, TeacherSchema.model_fields).where(Teacher.is_active, Teacher.id != teacher_id)
    return fetch_schemas(session, TeacherSchema, statement.order_by(Teacher.display_name, Teacher.id))


def list_offered_terms(session: Session) -> list[TermSchema]:
    """List the current term first, then the others from newest to oldest."""
    statement = (
        select_columns(Term, TermSchema.model_fields)
        .where(Term.is_offered)
        .order_by(Term.is_current.desc(), Term.school_year.desc(), Term.half.desc(), Term.id)
    )
    return fetch_schemas(session, TermSchema, statement)


def list_courses(session: Session, teacher_id: str, term_id: str | None) -> list[CourseSchema]:
    statement = select_assigned_courses(teacher_id).with_only_columns(get_table(Course))
    return fetch_schemas(
        session, CourseSchema, statement.where(Course.term_id == term_id).order_by(Course.name, Course.id)
    )


def get_student_ids_by_course(session: Session, course_ids: Collection[str]) -> dict[str, set[str]]:
    """Return the enrolled students of each of course_ids, also of a course without students."""
    student_ids_by_course: dict[str, set[str]] = {course_id: set() for course_id in course_ids}
    for course_id, student_id in session.execute(select_enrollments(course_ids)):
        student_ids_by_course[course_id].add(student_id)
    return student_ids_by_course


def list_students(session: Session, student_ids: Iterable[str], exposure: ExposureSchema) -> list[StudentSchema]:
    statement = (
        select(get_table(Student))
        .where(match_any(Student.id, student_ids))
        .order_by(Student.last_name, Student.first_name, Student.id)
    )
    return [build_exposed_student(student, exposure) for student in fetch_rows(session, statement)]


def build_exposed_student(student: dict[str, Any], exposure: ExposureSchema) -> StudentSchema:
    is_kind_exposed = {"phone": exposure.phone, "email": exposure.email, "guardian": exposure.guardian}
    return StudentSchema(
        id=student["id"],
        first_name=student["first_name"],
        last_name=student["last_name"],
        class_label=student["class_label"],
        date_of_birth=student["date_of_birth"] if exposure.date_of_birth else None,
        photo_version=student["photo_version"] if exposure.photos and not student["is_photo_withheld"] else None,
        contacts=[contact for contact in student["contacts"] if is_kind_exposed[contact["kind"]]] or None,
    )
