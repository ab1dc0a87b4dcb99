"""The state of the set-up steps on the Overview and School system pages."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pultino.admin.labels import get_half_label
from pultino.admin.listing import count_rows
from pultino.admin.models import AdminAction
from pultino.admin.queries.columns import ColumnFilters, select_subject_courses
from pultino.admin.queries.teachers import select_active_teachers
from pultino.devices.models import Device, PairingCode
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Student, Teacher, Term


def count_teachers(session: Session) -> tuple[int, int]:
    """Return the number of active teachers with an approved device, and the number of all active teachers."""
    has_approved_device = exists().where(Device.teacher_id == Teacher.id, Device.status == "approved")
    teachers = select_active_teachers()
    return count_rows(session, teachers.where(has_approved_device)), count_rows(session, teachers)


def count_courses_without_columns(session: Session, term_id: str) -> int:
    return count_rows(session, select_subject_courses(ColumnFilters(term=term_id, state="without_columns")))


def are_columns_set_up(session: Session, term_id: str, has_course_without_columns: bool) -> bool:
    """An administrator who has created a column in the term may leave other courses without any."""
    if has_course_without_columns:
        rows = select(PartialColumn).filter_by(source="administrator").join(Course).filter_by(term_id=term_id).exists()
    else:
        rows = select_subject_courses(ColumnFilters(term=term_id)).exists()
    return session.execute(select(rows)).scalar_one()


def was_code_issued(session: Session) -> bool:
    return session.execute(select(exists(PairingCode))).scalar_one()


def was_term_opened(session: Session, term: Term) -> bool:
    """Return True for an open term, and for one that an administrator has locked."""
    was_locked = exists().where(
        AdminAction.kind == "term_locked",
        AdminAction.parameters.contains({"school_year": term.school_year, "label": get_half_label(term)}),
    )
    return term.grade_entry_open or session.execute(select(was_locked)).scalar_one()


def count_first_import(session: Session) -> dict[str, int] | None:
    """Return the numbers of teachers and students, or None once the set-up has reached the pairing codes."""
    if was_code_issued(session):
        return None
    return {
        "teachers": count_rows(session, select_active_teachers()),
        "students": count_rows(session, select(Student).where(Student.is_active)),
    }
