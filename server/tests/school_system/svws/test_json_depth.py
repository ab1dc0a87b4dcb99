import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from pydantic_core import to_json

from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.svws.json_depth import limit_nesting_depth

STRINGS = st.text('[]{}"\\\nä')
DOCUMENTS = st.recursive(STRINGS, lambda values: st.lists(values) | st.dictionaries(STRINGS, values), max_leaves=10)
CHUNK_SIZES = st.integers(1, 10)
PROPERTY_SETTINGS = settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])


def calculate_depth(value):
    if isinstance(value, str):
        return 0
    return 1 + max(map(calculate_depth, value.values() if isinstance(value, dict) else value), default=0)


def split_into_chunks(document, chunk_size):
    content = to_json(document)
    return [content[start : start + chunk_size] for start in range(0, len(content), chunk_size)]


@PROPERTY_SETTINGS
@given(DOCUMENTS, CHUNK_SIZES)
def test_document_at_the_limit_passes_unchanged(document, chunk_size):
    chunks = split_into_chunks(document, chunk_size)

    assert list(limit_nesting_depth(chunks, calculate_depth(document))) == chunks


@PROPERTY_SETTINGS
@given(DOCUMENTS, CHUNK_SIZES)
def test_document_beyond_the_limit_is_refused(document, chunk_size):
    chunks = split_into_chunks([document], chunk_size)

    with pytest.raises(SchoolSystemError, match="nesting depth exceeds"):
        list(limit_nesting_depth(chunks, calculate_depth(document)))
