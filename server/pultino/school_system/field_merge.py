"""The three-way merge of one grade or warning flag. It does no I/O."""

from typing import NamedTuple

from pultino.school_system.snapshot import Field


class FieldState(NamedTuple):
    """The columns of a FieldExchangeState outside its key."""

    field_id: str
    base_value: str | None
    base_revision: int
    is_pending: bool = False
    pending_value: str | None = None
    is_present: bool = True


class MergeResult(NamedTuple):
    """is_conflict means that server_value replaces a value which the school office has not seen."""

    state: FieldState
    server_value: str | None
    is_conflict: bool = False


def merge_field(state: FieldState, server_value: str | None, school_system_field: Field[str | None]) -> MergeResult:
    field_id, school_system_value, revision = school_system_field
    if state.is_pending and (school_system_value, revision) == (state.base_value, state.base_revision):
        # The pending write may still arrive. Another value with the same revision would race with it.
        return MergeResult(state._replace(is_present=True), server_value)

    settled_state = FieldState(field_id, school_system_value, revision)
    if server_value == school_system_value:
        return MergeResult(settled_state, server_value)

    expected_value = state.pending_value if state.is_pending else state.base_value
    if school_system_value == expected_value:
        return MergeResult(settled_state._replace(is_pending=True, pending_value=server_value), server_value)

    # An earlier revision means that the school system was restored from a backup and lost the server's value.
    is_conflict = state.is_pending or server_value != state.base_value or revision < state.base_revision
    return MergeResult(settled_state, school_system_value, is_conflict)
