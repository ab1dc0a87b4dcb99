"""How far the administrator has come with the first steps."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pultino.admin.labels import get_half_label
from pultino.admin.listing import count_rows
from pultino.admin.models import AdminAction
from pultino.admin.queries.teachers import select_active_teachers
from pultino.devices.models import PairingCode
from pultino.roster.models import Student, Term


def was_term_opened(session: Session, term: Term) -> bool:
    """Return True for an open term, and for one that an administrator has locked."""
    was_locked = exists().where(
        AdminAction.kind == "term_locked",
        AdminAction.parameters.contains({"school_year": term.school_year, "label": get_half_label(term)}),
    )
    return term.grade_entry_open or session.execute(select(was_locked)).scalar_one()


def count_first_import(session: Session) -> dict[str, int] | None:
    """Return the numbers of teachers and students, or None once the set-up has reached the pairing codes."""
    if session.scalar(select(exists(PairingCode))):
        return None
    return {
        "teachers": count_rows(session, select_active_teachers()),
        "students": count_rows(session, select(Student).where(Student.is_active)),
    }
