"""How many report grades are expected and how many are missing."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pultino.admin.queries.teachers import select_active_teachers
from pultino.bulk import match_any
from pultino.devices.models import Device
from pultino.grades.models import ReportGrade
from pultino.roster.models import Course, CourseAssignment, Enrollment, Teacher
from pultino.roster.scope import HAS_ACCESS, IS_CLASS_TEACHER_COURSE


class CourseProgress(NamedTuple):
    id: str
    name: str
    expected_count: int
    missing_count: int


@dataclass
class TeacherProgress:
    teacher: Teacher
    last_sync_at: datetime | None
    expected_count: int = 0
    missing_count_by_course_name: Counter[str] = field(default_factory=Counter)

    @property
    def missing_count(self) -> int:
        return self.missing_count_by_course_name.total()


def list_course_progress(session: Session, term_id: str) -> list[CourseProgress]:
    """This reads all of the term's enrollments, so a request calls it once and derives its totals from the result."""
    is_students_grade = (ReportGrade.course_id == Course.id) & (ReportGrade.student_id == Enrollment.student_id)
    rows = session.execute(
        select(Course.id, Course.name, func.count(), func.count() - func.count(ReportGrade.student_id))
        .join(Enrollment, Enrollment.course_id == Course.id)
        .outerjoin(ReportGrade, is_students_grade)
        .where(Course.term_id == term_id, Course.is_active, ~IS_CLASS_TEACHER_COURSE, Enrollment.is_active)
        .group_by(Course.id)
    )
    return [CourseProgress(*row) for row in rows]


def list_teacher_progress(session: Session, courses: Sequence[CourseProgress], search: str) -> list[TeacherProgress]:
    """Return the teachers of courses, those with most missing report grades first."""
    last_sync_at = select(func.max(Device.last_sync_at)).where(Device.teacher_id == Teacher.id).scalar_subquery()
    teacher_rows = session.execute(select_active_teachers(search).add_columns(last_sync_at))
    progress_by_teacher_id = {row.Teacher.id: TeacherProgress(*row) for row in teacher_rows}
    course_by_id = {course.id: course for course in courses}
    assignments = select(CourseAssignment.teacher_id, CourseAssignment.course_id).where(
        HAS_ACCESS, match_any(CourseAssignment.course_id, course_by_id)
    )
    for teacher_id, course_id in session.execute(assignments):
        if progress := progress_by_teacher_id.get(teacher_id):
            course = course_by_id[course_id]
            progress.expected_count += course.expected_count
            if course.missing_count:
                progress.missing_count_by_course_name[course.name] += course.missing_count
    teachers = (progress for progress in progress_by_teacher_id.values() if progress.expected_count)
    return sorted(teachers, key=lambda progress: progress.missing_count, reverse=True)
