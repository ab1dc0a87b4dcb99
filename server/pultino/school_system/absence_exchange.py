"""Loads and stores the state around merge_student_totals. It changes no absence, so it locks no course."""

from collections import Counter, defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.absences.models import Absence
from pultino.bulk import get_table, insert_rows, upsert_rows
from pultino.database import JsonObject
from pultino.roster.models import Course
from pultino.school.models import SCHOOL_ID, School
from pultino.school_system.absence_modes import get_absence_modes
from pultino.school_system.models import (
    AbsenceRevisions,
    AbsenceTotalState,
    LastExchange,
    TransferredAbsence,
    UnknownOutcome,
)
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import AbsenceFields, Snapshot
from pultino.school_system.student_totals import StudentTotals, TotalKey, TotalStates, merge_student_totals
from pultino.school_system.total_merge import PendingTotal, TotalState
from pultino.school_system.undelivered_values import IS_TRANSFERRED_ABSENCE
from pultino.school_system.unknown_outcomes import (
    build_unknown_outcome_rows,
    load_unresolved_student_ids,
    pop_lost_hours,
)


class EnteredAbsence(NamedTuple):
    id: UUID
    course_id: str
    hours: int
    excused: bool
    is_transferred: bool


def merge_absence_totals(session: Session, snapshot: Snapshot) -> list[FieldWrite]:
    """Return the pending writes of all totals, which may be sent only after the commit."""
    term_id = snapshot.term.id
    modes = get_absence_modes(session)
    fields = group_fields_by_student_id(snapshot)
    absences = load_absences_by_student_id(session, term_id)
    states = load_states_by_student_id(session, term_id)
    last_revisions = dict(session.execute(select(AbsenceRevisions.student_id, AbsenceRevisions.revisions)).all())
    unresolved_student_ids = load_unresolved_student_ids(session, term_id)
    lost_hours_by_field_id = pop_lost_hours(session, term_id, unresolved_student_ids)
    is_restored = update_merged_epoch(session)
    writes, state_rows, revision_rows, outcome_rows, transferred_rows = [], [], [], [], []
    for student in snapshot.students:
        totals = StudentTotals(
            term_id,
            modes[student.stage],
            fields[student.id],
            sum_hours(absences[student.id]),
            states[student.id],
            last_revisions.get(student.id, {}),
            has_unknown_outcome=student.id in unresolved_student_ids,
            is_restored=is_restored,
        )
        merged = merge_student_totals(totals, lost_hours_by_field_id)
        writes += merged.writes
        state_rows += build_changed_state_rows(term_id, student.id, totals.states, merged.states)
        revision_rows += build_changed_revision_rows(student.id, totals)
        outcome_rows += build_unknown_outcome_rows(term_id, student.id, merged.unconfirmed_changes)
        if merged.is_complete:
            transferred_rows += build_transferred_rows(term_id, absences[student.id])
    upsert_rows(session, AbsenceTotalState, state_rows)
    upsert_rows(session, AbsenceRevisions, revision_rows)
    insert_rows(session, UnknownOutcome, outcome_rows)
    upsert_rows(session, TransferredAbsence, transferred_rows)
    return writes


def update_merged_epoch(session: Session) -> bool:
    """Return whether a backup was restored since the last merge."""
    merged_epoch = session.scalar(select(LastExchange.server_epoch))
    server_epoch = session.scalar(select(School.server_epoch))
    if merged_epoch != server_epoch:
        upsert_rows(session, LastExchange, [{"id": SCHOOL_ID, "server_epoch": server_epoch}])
    return merged_epoch not in (None, server_epoch)


def group_fields_by_student_id(snapshot: Snapshot) -> dict[str, dict[str, AbsenceFields]]:
    fields = {student.id: {snapshot.term.id: student.term_absences} for student in snapshot.students}
    for course in snapshot.courses:
        for student_id, absences in course.build_absences().items():
            fields[student_id][course.id] = absences
    return fields


def load_absences_by_student_id(session: Session, term_id: str) -> dict[str, list[EnteredAbsence]]:
    statement = (
        select(Absence.student_id, Absence.id, Absence.course_id, Absence.hours, Absence.excused)
        .add_columns(IS_TRANSFERRED_ABSENCE)
        .join(Course, Course.id == Absence.course_id)
        .where(Course.term_id == term_id)
    )
    absences = defaultdict(list)
    for student_id, *columns in session.execute(statement):
        absences[student_id].append(EnteredAbsence._make(columns))
    return absences


def sum_hours(absences: list[EnteredAbsence]) -> Counter[TotalKey]:
    entered_hours: Counter[TotalKey] = Counter()
    for absence in absences:
        entered_hours[TotalKey(absence.course_id, "hours")] += absence.hours
        if not absence.excused:
            entered_hours[TotalKey(absence.course_id, "unexcused_hours")] += absence.hours
    return entered_hours


def load_states_by_student_id(session: Session, term_id: str) -> dict[str, TotalStates]:
    states: dict[str, TotalStates] = defaultdict(dict)
    for row in session.execute(select(get_table(AbsenceTotalState)).where(AbsenceTotalState.term_id == term_id)):
        pending = PendingTotal(row.pending_total_hours, row.pending_transferred_hours, row.pending_revision)
        states[row.student_id][TotalKey(row.scope_id, row.measure)] = TotalState(
            row.field_id,
            row.total_hours,
            row.transferred_hours,
            None if row.pending_revision is None else pending,
            row.unattributed_hours,
            row.has_lost_office_edit,
        )
    return states


def build_changed_state_rows(
    term_id: str, student_id: str, old_states: TotalStates, new_states: TotalStates
) -> list[JsonObject]:
    return [
        {
            **key._asdict(),
            "student_id": student_id,
            "term_id": term_id,
            "field_id": state.field_id,
            "total_hours": state.total_hours,
            "transferred_hours": state.transferred_hours,
            "pending_total_hours": state.pending and state.pending.total_hours,
            "pending_transferred_hours": state.pending and state.pending.transferred_hours,
            "pending_revision": state.pending and state.pending.expected_revision,
            "unattributed_hours": state.unattributed_hours,
            "has_lost_office_edit": state.has_lost_office_edit,
        }
        for key, state in new_states.items()
        if state != (old_states.get(key) or TotalState(state.field_id))
    ]


def build_changed_revision_rows(student_id: str, totals: StudentTotals) -> list[JsonObject]:
    revisions = {field.id: field.revision for fields in totals.fields_by_scope_id.values() for field in fields}
    return [] if revisions == totals.last_revisions else [{"student_id": student_id, "revisions": revisions}]


def build_transferred_rows(term_id: str, absences: list[EnteredAbsence]) -> list[JsonObject]:
    return [
        {"absence_id": absence.id, "term_id": term_id, "hours": absence.hours, "excused": absence.excused}
        for absence in absences
        if not absence.is_transferred
    ]
