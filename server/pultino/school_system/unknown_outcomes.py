"""Changes of absence totals that only a person can confirm: after a concurrent edit by the office, or a restore."""

from collections import Counter
from collections.abc import Collection, Iterable
from uuid import UUID, uuid4

from sqlalchemy import Nullable, Select, delete, select, update
from sqlalchemy.orm import Session

from pultino.database import JsonObject
from pultino.roster.models import Course, Student
from pultino.school_system.models import AbsenceTotalState, UnknownOutcome
from pultino.school_system.student_totals import TotalKey
from pultino.school_system.total_merge import UnconfirmedChange

CHANGED_HOURS = UnknownOutcome.submitted_hours - UnknownOutcome.previous_hours


def select_unknown_outcomes() -> Select[UnknownOutcome, Student, str | None]:
    """Select the unresolved outcomes. course_name is null for a term's total."""
    return (
        select(UnknownOutcome, Student, Nullable(Course.name.label("course_name")))
        .join(Student, Student.id == UnknownOutcome.student_id)
        .outerjoin(Course, Course.id == UnknownOutcome.course_id)
        .where(~UnknownOutcome.is_resend_requested)
        .order_by(Student.last_name, Student.id, UnknownOutcome.created_at, UnknownOutcome.measure, UnknownOutcome.id)
    )


def resolve_unknown_outcome(session: Session, outcome_id: UUID, is_included: bool) -> None:
    """Record whether the total includes the change. If it does not, the next exchange repeats the change."""
    is_unresolved = (UnknownOutcome.id == outcome_id) & ~UnknownOutcome.is_resend_requested
    if not is_included:
        session.execute(update(UnknownOutcome).where(is_unresolved).values(is_resend_requested=True))
        return
    columns = UnknownOutcome.field_id, UnknownOutcome.is_withheld, CHANGED_HOURS.label("hours")
    outcome = session.execute(delete(UnknownOutcome).where(is_unresolved).returning(*columns)).one_or_none()
    if outcome and outcome.is_withheld:
        session.execute(
            update(AbsenceTotalState)
            .where(AbsenceTotalState.field_id == outcome.field_id, AbsenceTotalState.unattributed_hours != 0)
            .values(unattributed_hours=AbsenceTotalState.unattributed_hours - outcome.hours)
        )


def load_unresolved_student_ids(session: Session, term_id: str) -> set[str]:
    is_unresolved = (UnknownOutcome.term_id == term_id) & ~UnknownOutcome.is_resend_requested
    return set(session.scalars(select(UnknownOutcome.student_id).where(is_unresolved)))


def pop_lost_hours(session: Session, term_id: str, unresolved_student_ids: Collection[str]) -> Counter[str]:
    """Delete the outcomes that were resolved as not included, and return their hours by field ID.

    A student's changes are repeated together, because the total limits the unexcused hours.
    """
    statement = (
        delete(UnknownOutcome)
        .where(UnknownOutcome.term_id == term_id, UnknownOutcome.is_resend_requested)
        .where(UnknownOutcome.student_id.not_in(unresolved_student_ids))
        .returning(UnknownOutcome.field_id, CHANGED_HOURS)
    )
    lost_hours: Counter[str] = Counter()
    for field_id, hours in session.execute(statement):
        lost_hours[field_id] += hours
    return lost_hours


def build_unknown_outcome_rows(
    term_id: str, student_id: str, changes: Iterable[tuple[TotalKey, UnconfirmedChange]]
) -> list[JsonObject]:
    return [
        {
            "id": uuid4(),
            "term_id": term_id,
            "course_id": None if key.scope_id == term_id else key.scope_id,
            "student_id": student_id,
            "measure": key.measure,
            **change._asdict(),
        }
        for key, change in changes
    ]
