from collections import defaultdict
from collections.abc import Sequence
from typing import Literal

from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.orm import Session

from pultino.absences.models import Absence
from pultino.admin.listing import AnyRow, FilterValue, ListFilters, match_folded_text, sort_naturally
from pultino.admin.queries.terms import NEWEST_FIRST
from pultino.grades.models import PartialColumn, PartialGrade, ReportGrade
from pultino.roster.models import Course, Enrollment, Student, Term
from pultino.warning_notices.models import WarningNotice

StudentState = Literal["", "without_photo", "photo_withheld", "inactive"]

CONDITION_BY_STATE: dict[StudentState, ColumnElement[bool]] = {
    "": true(),
    "without_photo": Student.is_active & Student.photo_version.is_(None),
    "photo_withheld": Student.is_photo_withheld.is_(True),
    "inactive": ~Student.is_active,
}


class StudentFilters(ListFilters):
    class_label: FilterValue = ""
    state: StudentState = ""


def select_students(filters: StudentFilters) -> Select[Student]:
    statement = (
        select(Student)
        .where(CONDITION_BY_STATE[filters.state], match_folded_text(filters.search, Student.search_text))
        .order_by(Student.last_name, Student.first_name, Student.id)
    )
    return statement.where(Student.class_label == filters.class_label) if filters.class_label else statement


def list_class_labels(session: Session) -> list[str]:
    return sort_naturally(session.scalars(select(Student.class_label).where(Student.is_active).distinct()))


def get_course_results_by_term(session: Session, student_id: str) -> dict[Term, list[AnyRow]]:
    """Return rows of Course, is_enrolled, report_grade, absence_hours and warning_count, newest term first."""
    report_grade = select(ReportGrade.value).filter_by(course_id=Course.id, student_id=student_id)
    absence_hours = select(func.sum(Absence.hours)).filter_by(course_id=Course.id, student_id=student_id)
    warning_count = select(func.count(WarningNotice.id)).filter_by(course_id=Course.id, student_id=student_id)
    rows = session.execute(
        select(
            Term,
            Course,
            Enrollment.is_active.label("is_enrolled"),
            report_grade.label("report_grade"),
            absence_hours.label("absence_hours"),
            warning_count.label("warning_count"),
        )
        .join_from(Term, Course)
        .join(Enrollment, Enrollment.course_id == Course.id)
        .where(Enrollment.student_id == student_id)
        .order_by(*NEWEST_FIRST, Course.subject.nulls_last(), Course.name)
    )
    rows_by_term: dict[Term, list[AnyRow]] = defaultdict(list)
    for row in rows:
        rows_by_term[row.Term].append(row)
    return rows_by_term


def list_partial_grades(session: Session, student_id: str) -> Sequence[AnyRow]:
    return session.execute(
        select(PartialGrade.course_id, PartialColumn.title, PartialGrade.value)
        .join_from(PartialGrade, PartialColumn)
        .join(Enrollment, Enrollment.course_id == PartialColumn.course_id)
        # No index of the grades starts with the student, so the search goes through the enrollments.
        .where(Enrollment.student_id == student_id, PartialGrade.student_id == student_id)
        .order_by(PartialColumn.order)
    ).all()
