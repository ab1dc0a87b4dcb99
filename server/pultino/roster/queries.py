"""Teachers, terms, courses and students as devices receive them."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pultino.bulk import get_table
from pultino.queries import TEACHER_ID, TERM_ID, fetch_rows, fetch_schemas, select_columns
from pultino.roster.models import Course, Enrollment, Student, Teacher, Term
from pultino.roster.schemas import CourseSchema, StudentSchema, TeacherSchema, TermSchema
from pultino.roster.scope import SELECT_ASSIGNED_COURSE_IDS, SELECT_ENROLLED_STUDENT_IDS, SELECT_ENROLLMENTS
from pultino.school.schemas import ExposureSchema

SELECT_TEACHER = select_columns(Teacher, TeacherSchema.model_fields).where(Teacher.id == TEACHER_ID)
SELECT_COLLEAGUES = (
    select_columns(Teacher, TeacherSchema.model_fields)
    .where(Teacher.is_active, Teacher.id != TEACHER_ID)
    .order_by(Teacher.display_name, Teacher.id)
)
SELECT_OFFERED_TERMS = (
    select_columns(Term, TermSchema.model_fields)
    .where(Term.is_offered)
    .order_by(Term.is_current.desc(), Term.school_year.desc(), Term.half.desc(), Term.id)
)
SELECT_COURSES = (
    SELECT_ASSIGNED_COURSE_IDS.with_only_columns(get_table(Course))
    .where(Course.term_id == TERM_ID)
    .order_by(Course.name, Course.id)
)
SELECT_STUDENT_IDS_BY_COURSE = SELECT_ENROLLMENTS.with_only_columns(
    Enrollment.course_id, func.array_agg(Enrollment.student_id)
).group_by(Enrollment.course_id)
SELECT_STUDENTS = (
    select(get_table(Student))
    .where(Student.id.in_(SELECT_ENROLLED_STUDENT_IDS))
    .order_by(Student.last_name, Student.first_name, Student.id)
)


def get_teacher(session: Session, teacher_id: str) -> TeacherSchema:
    return fetch_schemas(session, TeacherSchema, SELECT_TEACHER, teacher_id=teacher_id)[0]


def list_colleagues(session: Session, teacher_id: str) -> list[TeacherSchema]:
    return fetch_schemas(session, TeacherSchema, SELECT_COLLEAGUES, teacher_id=teacher_id)


def list_offered_terms(session: Session) -> list[TermSchema]:
    """List the current term first, then the others from newest to oldest."""
    return fetch_schemas(session, TermSchema, SELECT_OFFERED_TERMS)


def list_courses(session: Session, teacher_id: str, term_id: str | None) -> list[CourseSchema]:
    return fetch_schemas(session, CourseSchema, SELECT_COURSES, teacher_id=teacher_id, term_id=term_id)


def get_student_ids_by_course(session: Session, course_ids: Collection[str]) -> dict[str, set[str]]:
    """Return the enrolled students of each of course_ids, also of a course without students."""
    student_ids_by_course = dict(session.execute(SELECT_STUDENT_IDS_BY_COURSE, {"course_ids": course_ids}).all())
    return {course_id: set(student_ids_by_course.get(course_id, ())) for course_id in course_ids}


def list_students(session: Session, course_ids: Collection[str], exposure: ExposureSchema) -> list[StudentSchema]:
    students = fetch_rows(session, SELECT_STUDENTS, course_ids=course_ids)
    return [build_exposed_student(student, exposure) for student in students]


def build_exposed_student(student: dict[str, Any], exposure: ExposureSchema) -> StudentSchema:
    is_kind_exposed = {"phone": exposure.phone, "email": exposure.email, "guardian": exposure.guardian}
    exposed_student = StudentSchema(
        id=student["id"],
        first_name=student["first_name"],
        last_name=student["last_name"],
        class_label=student["class_label"],
    )
    if exposure.date_of_birth and student["date_of_birth"]:
        exposed_student["date_of_birth"] = student["date_of_birth"]
    if exposure.photos and student["photo_version"] and not student["is_photo_withheld"]:
        exposed_student["photo_version"] = student["photo_version"]
    if contacts := [contact for contact in student["contacts"] if is_kind_exposed[contact["kind"]]]:
        exposed_student["contacts"] = contacts
    return exposed_student
