"""How many report grades are expected and how many are missing."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Integer, func, select
from sqlalchemy.orm import Session

from pultino.admin.listing import match_search
from pultino.admin.queries.teachers import TEACHER_ORDER
from pultino.bulk import match_any
from pultino.devices.models import Device
from pultino.queries import AnySelect
from pultino.roster.models import Course, CourseAssignment, Teacher
from pultino.roster.scope import HAS_ACCESS, IS_CLASS_TEACHER_COURSE
from pultino.school_system.course_counts import IS_VALID_COUNTS, MISSING_REPORT_GRADE_COUNT, STUDENT_COUNT
from pultino.school_system.models import CourseCounts

# PostgreSQL evaluates the subqueries only for a course without stored counts.
EXPECTED_COUNT = func.coalesce(CourseCounts.student_count, STUDENT_COUNT)
MISSING_COUNT = func.coalesce(CourseCounts.missing_report_grade_count, MISSING_REPORT_GRADE_COUNT)
EXPECTED_TOTAL = func.coalesce(func.sum(EXPECTED_COUNT), 0).cast(Integer)
MISSING_TOTAL = func.coalesce(func.sum(MISSING_COUNT), 0).cast(Integer)
IS_ASSIGNMENT = (CourseAssignment.course_id == Course.id) & HAS_ACCESS


class TermTotals(NamedTuple):
    expected_count: int
    missing_count: int


class TeacherTotals(NamedTuple):
    teacher_id: str
    email: str | None
    expected_count: int
    missing_count: int


@dataclass
class TeacherProgress:
    teacher: Teacher
    last_sync_at: datetime | None
    expected_count: int
    missing_count: int
    missing_count_by_course_name: Counter[str]


def select_graded_courses(term_id: str) -> AnySelect:
    return (
        select(Course.id)
        .outerjoin(CourseCounts, IS_VALID_COUNTS)
        .where(Course.term_id == term_id, Course.is_active, ~IS_CLASS_TEACHER_COURSE)
    )


def get_term_totals(session: Session, term_id: str) -> TermTotals:
    statement = select_graded_courses(term_id).with_only_columns(EXPECTED_TOTAL, MISSING_TOTAL)
    return TermTotals(*session.execute(statement).one())


def list_teacher_totals(session: Session, term_id: str, search: str) -> list[TeacherTotals]:
    """List the active teachers of the term's subject courses, those with most missing grades first."""
    missing_total = MISSING_TOTAL.label("missing_total")
    rows = session.execute(
        select_graded_courses(term_id)
        .join(CourseAssignment, IS_ASSIGNMENT)
        .join(Teacher, Teacher.id == CourseAssignment.teacher_id)
        .where(Teacher.is_active, match_search(search, Teacher.display_name, Teacher.short_code))
        .with_only_columns(Teacher.id, Teacher.email, EXPECTED_TOTAL, missing_total)
        .group_by(Teacher.id)
        .order_by(missing_total.desc(), *TEACHER_ORDER)
    )
    return [totals for totals in map(TeacherTotals._make, rows) if totals.expected_count]


def list_teacher_progress(session: Session, term_id: str, totals: Sequence[TeacherTotals]) -> list[TeacherProgress]:
    """Add the details to each of totals, in their order."""
    teacher_ids = [teacher_totals.teacher_id for teacher_totals in totals]
    last_sync_at = select(func.max(Device.last_sync_at)).where(Device.teacher_id == Teacher.id).scalar_subquery()
    teacher_rows = session.execute(select(Teacher, last_sync_at).where(match_any(Teacher.id, teacher_ids)))
    teachers = {teacher.id: (teacher, synced_at) for teacher, synced_at in teacher_rows}
    missing_counts = count_missing_grades_by_course_name(session, term_id, teacher_ids)
    return [
        TeacherProgress(*teachers[teacher_id], expected_count, missing_count, missing_counts[teacher_id])
        for teacher_id, _, expected_count, missing_count in totals
    ]


def count_missing_grades_by_course_name(
    session: Session, term_id: str, teacher_ids: Sequence[str]
) -> defaultdict[str, Counter[str]]:
    rows = session.execute(
        select_graded_courses(term_id)
        .join(CourseAssignment, IS_ASSIGNMENT)
        .where(match_any(CourseAssignment.teacher_id, teacher_ids))
        .with_only_columns(CourseAssignment.teacher_id, Course.name, MISSING_COUNT)
        .order_by(Course.name)
    )
    counts_by_teacher_id: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for teacher_id, course_name, missing_count in rows:
        if missing_count:
            counts_by_teacher_id[teacher_id][course_name] += missing_count
    return counts_by_teacher_id
