"""Teachers, terms, courses and students as devices receive them."""

from collections.abc import Collection
from typing import get_args

from sqlalchemy import case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlalchemy.orm import Session

from pultino.bulk import get_table
from pultino.queries import TEACHER_ID, TERM_ID, AnySelect, fetch_schemas, select_columns
from pultino.roster.models import Course, Enrollment, Student, Teacher, Term
from pultino.roster.schemas import ContactKind, CourseSchema, TeacherSchema, TermSchema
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
    select(Student.id, Student.first_name, Student.last_name, Student.class_label)
    .where(Student.id.in_(SELECT_ENROLLED_STUDENT_IDS))
    .order_by(Student.last_name, Student.first_name, Student.id)
)
CONTACTS_OF_KINDS = cast("$[*] ? (@.kind == $kinds[*])", JSONPATH)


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


def select_exposed_students(exposure: ExposureSchema) -> AnySelect:
    """A field that the school does not expose is not selected, and one without a value is null."""
    statement: AnySelect = SELECT_STUDENTS
    if exposure.date_of_birth:
        statement = statement.add_columns(Student.date_of_birth)
    if exposure.photos:
        photo_version = case((~Student.is_photo_withheld, Student.photo_version))
        statement = statement.add_columns(photo_version.label("photo_version"))
    if kinds := [kind for kind in get_args(ContactKind) if getattr(exposure, kind)]:
        contacts = func.jsonb_path_query_array(Student.contacts, CONTACTS_OF_KINDS, literal({"kinds": kinds}, JSONB))
        statement = statement.add_columns(func.nullif(contacts, literal([], JSONB)).label("contacts"))
    return statement
