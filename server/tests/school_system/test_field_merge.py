import pytest
from hypothesis import given
from hypothesis import strategies as st

from pultino.school_system.field_merge import FieldState, merge_field
from pultino.school_system.snapshot import Field

SETTLED_STATE = FieldState("field", base_value="3", base_revision=10)
PENDING_STATE = SETTLED_STATE._replace(is_pending=True, pending_value="2")

values = st.sampled_from([None, "1", "2", "NB"])
revisions = st.integers(9, 12)
states = st.builds(FieldState, st.just("field"), values, revisions, st.booleans(), values, st.booleans())
fields = st.builds(Field, st.just("field"), values, revisions)


@pytest.mark.parametrize(
    ("server_value", "school_system_value", "expected_value", "is_pending", "is_conflict"),
    [
        ("3", "3", "3", False, False),
        ("3", "4", "4", False, False),
        ("2", "3", "2", True, False),
        ("2", "2", "2", False, False),
        ("2", "4", "4", False, True),
        (None, "3", None, True, False),
        ("2", None, None, False, True),
    ],
)
def test_merge_with_base_value_3(server_value, school_system_value, expected_value, is_pending, is_conflict):
    result = merge_field(SETTLED_STATE, server_value, Field("field", school_system_value, 20))

    assert result.server_value == expected_value
    assert (result.state.is_pending, result.is_conflict) == (is_pending, is_conflict)


def test_pending_write_is_kept_until_the_revision_moves():
    result = merge_field(PENDING_STATE, "1", Field("field", "3", 10))

    assert result == (PENDING_STATE, "1", False)


def test_confirmed_write_releases_the_newer_server_value():
    result = merge_field(PENDING_STATE, "3", Field("field", "2", 11))

    assert result.state == FieldState("field", "2", 11, is_pending=True, pending_value="3")


def test_other_value_after_a_pending_write_is_a_conflict():
    result = merge_field(PENDING_STATE, "2", Field("field", "3", 20))

    assert result == (FieldState("field", "3", 20), "3", True)


def test_earlier_revision_is_a_conflict():
    assert merge_field(SETTLED_STATE, "3", Field("field", None, 9)).is_conflict


@given(states, values, fields)
def test_merging_the_same_read_again_changes_nothing(state, server_value, field):
    result = merge_field(state, server_value, field)

    assert merge_field(result.state, result.server_value, field) == result._replace(is_conflict=False)


@given(states, values, fields)
def test_undelivered_server_value_is_kept_or_reported_as_a_conflict(state, server_value, field):
    result = merge_field(state, server_value, field)

    was_delivered = server_value == state.base_value and not state.is_pending
    assert was_delivered or result.server_value == server_value or result.is_conflict


@given(states, values, fields)
def test_both_sides_agree_unless_a_write_is_pending(state, server_value, field):
    result = merge_field(state, server_value, field)

    assert result.state.is_pending or result.server_value == field.value


@given(states, values, fields)
def test_write_can_replace_only_the_value_just_read(state, server_value, field):
    result = merge_field(state, server_value, field)

    assert (result.state.base_value, result.state.base_revision) == (field.value, field.revision)
