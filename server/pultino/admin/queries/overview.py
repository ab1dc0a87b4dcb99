from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pultino.admin.listing import count_rows
from pultino.admin.queries.columns import ColumnFilters, select_subject_courses
from pultino.admin.queries.teachers import select_active_teachers
from pultino.devices.models import Device, PairingCode
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Teacher


def get_set_up_counts(session: Session, term_id: str) -> dict[str, int]:
    has_approved_device = exists().where(Device.teacher_id == Teacher.id, Device.status == "approved")
    own_columns = select(PartialColumn).filter_by(source="administrator").join(Course).where(Course.term_id == term_id)
    return {
        "teachers": count_rows(session, select_active_teachers()),
        "teachers_with_device": count_rows(session, select_active_teachers().where(has_approved_device)),
        "pairing_codes": count_rows(session, select(PairingCode)),
        "own_columns": count_rows(session, own_columns),
        "courses": count_rows(session, select_subject_courses(ColumnFilters(term=term_id))),
        "courses_without_columns": count_rows(
            session, select_subject_courses(ColumnFilters(term=term_id, state="without_columns"))
        ),
    }
