"""How many report grades are expected and how many are entered."""

from collections import Counter, defaultdict

from sqlalchemy import CTE, Integer, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from pultino.admin.listing import AnyRow
from pultino.admin.queries.teachers import TEACHER_ORDER, select_active_teachers
from pultino.devices.models import Device
from pultino.grades.models import ReportGrade
from pultino.queries import AnySelect
from pultino.roster.models import Course, CourseAssignment, Enrollment, Teacher
from pultino.roster.scope import HAS_ACCESS, IS_CLASS_TEACHER_COURSE


def build_course_progress(term_id: str) -> CTE:
    """One row per subject course with students: id, name, expected_count, missing_count."""
    is_students_grade = (ReportGrade.course_id == Course.id) & (ReportGrade.student_id == Enrollment.student_id)
    return (
        select(
            Course.id,
            Course.name,
            func.count().label("expected_count"),
            (func.count() - func.count(ReportGrade.student_id)).label("missing_count"),
        )
        .join(Enrollment, Enrollment.course_id == Course.id)
        .outerjoin(ReportGrade, is_students_grade)
        .where(Course.term_id == term_id, Course.is_active, ~IS_CLASS_TEACHER_COURSE, Enrollment.is_active)
        .group_by(Course.id)
        .cte()
    )


def get_term_progress(session: Session, term_id: str) -> AnyRow:
    courses = build_course_progress(term_id)
    return session.execute(
        select(
            func.coalesce(func.sum(courses.c.expected_count), 0).cast(Integer).label("expected_count"),
            func.coalesce(func.sum(courses.c.missing_count), 0).cast(Integer).label("missing_count"),
        )
    ).one()


def select_teachers_with_gaps(term_id: str, search: str) -> AnySelect:
    """Select the teachers who lack report grades, those with most missing first."""
    courses = build_course_progress(term_id)
    missing_count = func.sum(courses.c.missing_count).cast(Integer)
    course_names = func.array_agg(aggregate_order_by(courses.c.name, courses.c.name))
    last_sync_at = select(func.max(Device.last_sync_at)).where(Device.teacher_id == Teacher.id).scalar_subquery()
    return (
        select_active_teachers(search)
        .add_columns(
            course_names.filter(courses.c.missing_count > 0).label("course_names"),
            func.sum(courses.c.expected_count).cast(Integer).label("expected_count"),
            missing_count.label("missing_count"),
            last_sync_at.label("last_sync_at"),
        )
        .join(CourseAssignment, (CourseAssignment.teacher_id == Teacher.id) & HAS_ACCESS)
        .join(courses, courses.c.id == CourseAssignment.course_id)
        .group_by(Teacher.id)
        .having(missing_count > 0)
        .order_by(None)
        .order_by(missing_count.desc(), *TEACHER_ORDER)
    )


def count_missing_grades(session: Session, term_id: str) -> dict[str, Counter[str]]:
    """Return the number of missing report grades by teacher ID and course name."""
    courses = build_course_progress(term_id)
    rows = session.execute(
        select(CourseAssignment.teacher_id, courses.c.name, courses.c.missing_count)
        .join(courses, courses.c.id == CourseAssignment.course_id)
        .where(HAS_ACCESS, courses.c.missing_count > 0)
        .order_by(courses.c.name)
    )
    counts_by_teacher_id: dict[str, Counter[str]] = defaultdict(Counter)
    for teacher_id, course_name, missing_count in rows:
        counts_by_teacher_id[teacher_id][course_name] += missing_count
    return counts_by_teacher_id
