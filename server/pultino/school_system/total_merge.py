"""Adds this server's absence hours to one of the school system's totals. It does no I/O."""

from typing import NamedTuple

from pultino.school_system.snapshot import Field

MAX_TOTAL_HOURS = 999
# A write advances a revision by 1. An edit in the school system advances it by far more than this.
MAX_LOST_WRITE_COUNT = 100


class PendingTotal(NamedTuple):
    """A write over expected_revision, and the state that it leads to."""

    total_hours: int
    transferred_hours: int
    expected_revision: int


class TotalState(NamedTuple):
    """transferred_hours is the part of total_hours that came from this server.

    unattributed_hours is the part that arrived between a backup and its restore, from this server or from the office.
    has_lost_office_edit means that the office edited the total in that time, so that any hours may have arrived.
    """

    field_id: str
    total_hours: int = 0
    transferred_hours: int = 0
    pending: PendingTotal | None = None
    unattributed_hours: int = 0
    has_lost_office_edit: bool = False

    @property
    def external_hours(self) -> int:
        """The hours that did not come from this server, once the pending write, if any, has arrived."""
        return (self.pending or self).total_hours - self.sent_hours

    @property
    def sent_hours(self) -> int:
        """The hours that the total includes if the pending write, if any, has arrived."""
        return self.pending.transferred_hours if self.pending else self.transferred_hours


class UnconfirmedChange(NamedTuple):
    """A change from previous_hours to submitted_hours that found_hours may or may not include."""

    field_id: str
    previous_hours: int
    submitted_hours: int
    found_hours: int
    is_withheld: bool = False


def settle_total(state: TotalState, field: Field[int]) -> tuple[TotalState, UnconfirmedChange | None]:
    """Update state from the field just read. An unconfirmed change counts as stored, so it is never added twice."""
    sent_state = build_sent_state(state, field)
    if state.field_id != field.id:
        # The office replaced the record, and may have copied the hours of the old one.
        if field.value == 0 or state.sent_hours <= 0:
            return TotalState(field.id, field.value), None
        external_hours = max(state.total_hours - state.transferred_hours, 0)
        return sent_state, UnconfirmedChange(field.id, external_hours, external_hours + state.sent_hours, field.value)
    if state.pending is None:
        return sent_state, None
    if (field.value, field.revision) == (state.total_hours, state.pending.expected_revision):
        return state, None
    if (field.value, field.revision) == (state.pending.total_hours, state.pending.expected_revision + 1):
        return sent_state, None
    return sent_state, UnconfirmedChange(field.id, state.total_hours, state.pending.total_hours, field.value)


def settle_reverted_total(state: TotalState, field: Field[int]) -> tuple[TotalState, UnconfirmedChange | None]:
    """Like settle_total, after a restore of the school system. The change leads back to the last known total."""
    known_hours = (state.pending or state).total_hours
    has_lost_only_office_hours = state.sent_hours == 0 and field.value < known_hours
    if field.value == known_hours or has_lost_only_office_hours:
        return build_sent_state(state, field), None
    return build_sent_state(state, field), UnconfirmedChange(field.id, field.value, known_hours, field.value)


def build_sent_state(state: TotalState, field: Field[int]) -> TotalState:
    return state._replace(field_id=field.id, total_hours=field.value, transferred_hours=state.sent_hours, pending=None)


def subtract_transferred_hours(state: TotalState, hours: int) -> TotalState:
    """Record that a change by hours, which counted as stored, never arrived."""
    pending = state.pending and state.pending._replace(transferred_hours=state.pending.transferred_hours - hours)
    return state._replace(transferred_hours=state.transferred_hours - hours, pending=pending)


def add_unattributed_hours(state: TotalState, backup_state: TotalState, revision_increase: int) -> TotalState:
    """Record how far the total has moved since the backup. The restore lost the writes that could explain it."""
    moved_hours = state.external_hours - backup_state.external_hours
    return state._replace(
        unattributed_hours=state.unattributed_hours + moved_hours,
        has_lost_office_edit=state.has_lost_office_edit or revision_increase > MAX_LOST_WRITE_COUNT,
    )


def withhold_repeated_hours(state: TotalState, server_hours: int) -> tuple[TotalState, UnconfirmedChange | None]:
    """Count a change as stored as far as it may be a reapplied absence that the total already includes."""
    hours = server_hours - state.transferred_hours
    if not state.has_lost_office_edit:
        lower_limit, upper_limit = sorted((0, state.unattributed_hours))
        hours = min(max(hours, lower_limit), upper_limit)
    if hours == 0 or state.pending:
        return state, None
    total_hours = state.total_hours
    previous_hours = max(total_hours - hours, 0)
    change = UnconfirmedChange(state.field_id, previous_hours, previous_hours + hours, total_hours, is_withheld=True)
    return state._replace(transferred_hours=state.transferred_hours + hours), change


def plan_total(state: TotalState, revision: int, server_hours: int, max_total_hours: int) -> TotalState:
    """Make a settled total include server_hours in place of its transferred_hours."""
    total_hours = min(max(state.total_hours + server_hours - state.transferred_hours, 0), max_total_hours)
    if total_hours == state.total_hours:
        return state._replace(transferred_hours=server_hours)
    return state._replace(pending=PendingTotal(total_hours, server_hours, revision))
