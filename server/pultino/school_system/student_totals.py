"""Distributes one student's absence hours over the school system's totals. It does no I/O."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple, get_args

from pultino.school_system.models import AbsenceMeasure, AbsenceMode
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import AbsenceFields, Field
from pultino.school_system.total_merge import (
    MAX_TOTAL_HOURS,
    TotalState,
    UnconfirmedChange,
    add_unattributed_hours,
    plan_total,
    settle_reverted_total,
    settle_total,
    subtract_transferred_hours,
    withhold_repeated_hours,
)

MEASURES: tuple[AbsenceMeasure, ...] = get_args(AbsenceMeasure)


class TotalKey(NamedTuple):
    """scope_id is a course ID, or the term ID for the term's total."""

    scope_id: str
    measure: AbsenceMeasure


TotalStates = dict[TotalKey, TotalState]


@dataclass(frozen=True)
class StudentTotals:
    """entered_hours sums the student's absences on this server by course.

    last_revisions has the revisions of the last merge by field ID. is_restored: they and states are from a backup.
    """

    term_id: str
    mode: AbsenceMode
    fields_by_scope_id: Mapping[str, AbsenceFields]
    entered_hours: Mapping[TotalKey, int]
    states: TotalStates
    last_revisions: Mapping[str, int]
    has_unknown_outcome: bool = False
    is_restored: bool = False


class MergedTotals(NamedTuple):
    """is_complete means that the totals include all entered hours."""

    states: TotalStates
    unconfirmed_changes: list[tuple[TotalKey, UnconfirmedChange]]
    writes: list[FieldWrite]
    is_complete: bool


def merge_student_totals(totals: StudentTotals, lost_hours_by_field_id: Mapping[str, int]) -> MergedTotals:
    """lost_hours_by_field_id holds the unconfirmed changes that an administrator found missing."""
    fields = {
        TotalKey(scope_id, measure): field
        for scope_id, scope_fields in totals.fields_by_scope_id.items()
        for measure, field in zip(MEASURES, scope_fields, strict=True)
    }
    moved_keys = find_moved_totals(totals.states, fields)
    states = move_states(totals.states, moved_keys)
    server_hours = distribute_hours(totals, moved_keys)
    unconfirmed_changes = []
    for key, field in fields.items():
        stored_state = states.get(key) or TotalState(field.id)
        revision_increase = field.revision - totals.last_revisions.get(field.id, field.revision)
        settle_field = settle_reverted_total if revision_increase < 0 else settle_total
        state, sent_change = settle_field(stored_state, field)
        if totals.is_restored:
            state = add_unattributed_hours(state, stored_state, revision_increase)
        state, withheld_change = withhold_repeated_hours(state, server_hours[key])
        # This comes last, so that a change which the administrator sends again is not withheld again.
        if field.id in lost_hours_by_field_id:
            state = subtract_transferred_hours(state, lost_hours_by_field_id[field.id])
        states[key] = state
        unconfirmed_changes += [(key, change) for change in (sent_change, withheld_change) if change]

    is_uncertain = totals.has_unknown_outcome or bool(unconfirmed_changes)
    for scope_id, scope_fields in totals.fields_by_scope_id.items():
        planned_states = plan_scope(scope_id, scope_fields, states, server_hours)
        # A limit may apply only because an unconfirmed change is missing. Sending that again would then miscount.
        is_clamped = any(state.external_hours != states[key].external_hours for key, state in planned_states.items())
        if not (is_uncertain and is_clamped):
            states |= planned_states
    writes = [
        FieldWrite(field.id, pending.total_hours, pending.expected_revision)
        for key, field in fields.items()
        if (pending := states[key].pending)
    ]
    is_complete = not writes and all(states[key].transferred_hours == server_hours[key] for key in fields)
    return MergedTotals(states, unconfirmed_changes, writes, is_complete)


def find_moved_totals(states: TotalStates, fields: Mapping[TotalKey, Field[int]]) -> dict[TotalKey, TotalKey]:
    """Map old keys to new ones. A student who changes course can take the subject's record along, with our hours."""
    keys_by_field_id = {field.id: key for key, field in fields.items()}
    return {
        key: keys_by_field_id[state.field_id]
        for key, state in states.items()
        if key not in fields and state.field_id in keys_by_field_id
    }


def move_states(states: TotalStates, moved_keys: Mapping[TotalKey, TotalKey]) -> TotalStates:
    """The old key keeps only the field ID, through which the old course's absences still find their total."""
    moved_states = dict(states)
    for old_key, new_key in moved_keys.items():
        empty_state = TotalState(states[old_key].field_id)
        if states[old_key] != empty_state:
            moved_states |= {old_key: empty_state, new_key: states[old_key]}
    return moved_states


def distribute_hours(totals: StudentTotals, moved_keys: Mapping[TotalKey, TotalKey]) -> Counter[TotalKey]:
    """Assign each entered hour to exactly one total. Hours without a subject's total go to the term's."""
    server_hours: Counter[TotalKey] = Counter()
    for course_key, hours in totals.entered_hours.items():
        subject_key = moved_keys.get(course_key, course_key)
        term_key = TotalKey(totals.term_id, course_key.measure)
        if subject_key.scope_id in totals.fields_by_scope_id:
            server_hours[subject_key if totals.mode == "per_subject" else term_key] += hours
        else:
            deleted_total = totals.states.get(course_key)
            server_hours[term_key] += max(hours - deleted_total.sent_hours, 0) if deleted_total else hours
    return server_hours


def plan_scope(
    scope_id: str, fields: AbsenceFields, states: TotalStates, server_hours: Counter[TotalKey]
) -> TotalStates:
    """Plan the two measures together, since the unexcused hours must not exceed the total."""
    hours_key, unexcused_key = keys = TotalKey(scope_id, "hours"), TotalKey(scope_id, "unexcused_hours")
    is_current = all(states[key].transferred_hours == server_hours[key] for key in keys)
    if is_current or any(states[key].pending for key in keys):
        return {}
    hours = plan_total(states[hours_key], fields.hours.revision, server_hours[hours_key], MAX_TOTAL_HOURS)
    planned_total_hours = (hours.pending or hours).total_hours
    unexcused_hours = plan_total(
        states[unexcused_key], fields.unexcused_hours.revision, server_hours[unexcused_key], planned_total_hours
    )
    return {hours_key: hours, unexcused_key: unexcused_hours}
