"""Adds this server's absence hours to one of the school system's totals. It does no I/O."""

from typing import NamedTuple

from pultino.school_system.snapshot import Field

MAX_TOTAL_HOURS = 999


class PendingTotal(NamedTuple):
    """A write over expected_revision, and the state that it leads to."""

    total_hours: int
    transferred_hours: int
    expected_revision: int


class TotalState(NamedTuple):
    """transferred_hours is the part of total_hours that came from this server.

    unattributed_hours is the part that arrived between a backup and its restore, from this server or from the office.
    """

    field_id: str
    total_hours: int = 0
    transferred_hours: int = 0
    pending: PendingTotal | None = None
    unattributed_hours: int = 0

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
    sent_state = TotalState(field.id, field.value, state.sent_hours, None, state.unattributed_hours)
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


def subtract_transferred_hours(state: TotalState, hours: int) -> TotalState:
    """Record that a change by hours, which counted as stored, never arrived."""
    pending = state.pending and state.pending._replace(transferred_hours=state.pending.transferred_hours - hours)
    return state._replace(transferred_hours=state.transferred_hours - hours, pending=pending)


def add_unattributed_hours(state: TotalState, backup_state: TotalState) -> TotalState:
    """Record how far the total has moved since the backup. The restore lost the writes that could explain it."""
    moved_hours = state.external_hours - backup_state.external_hours
    return state._replace(unattributed_hours=state.unattributed_hours + moved_hours)


def withhold_repeated_hours(state: TotalState, server_hours: int) -> tuple[TotalState, UnconfirmedChange | None]:
    """Count a change as stored as far as unattributed_hours covers it, since it may be a reapplied absence."""
    lower_limit, upper_limit = sorted((0, state.unattributed_hours))
    hours = min(max(server_hours - state.transferred_hours, lower_limit), upper_limit)
    if hours == 0 or state.pending:
        return state, None
    total_hours = state.total_hours
    change = UnconfirmedChange(state.field_id, total_hours - hours, total_hours, total_hours, is_withheld=True)
    return state._replace(transferred_hours=state.transferred_hours + hours), change


def plan_total(state: TotalState, revision: int, server_hours: int, max_total_hours: int) -> TotalState:
    """Make a settled total include server_hours in place of its transferred_hours."""
    total_hours = min(max(state.total_hours + server_hours - state.transferred_hours, 0), max_total_hours)
    if total_hours == state.total_hours:
        return state._replace(transferred_hours=server_hours)
    return state._replace(pending=PendingTotal(total_hours, server_hours, revision))
