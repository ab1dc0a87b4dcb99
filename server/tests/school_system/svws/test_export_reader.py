import gzip
import traceback
import tracemalloc

import pytest
from fastapi import Response
from pydantic_core import to_json

from pultino.school_system.errors import SchoolSystemError

MEGABYTE = 1024 * 1024


@pytest.fixture
def serve_export(interceptor):
    def set_response(content):
        response = Response(gzip.compress(content, compresslevel=1), headers={"Content-Encoding": "gzip"})
        interceptor.responses["enm/v2/alle"] = response

    return set_response


def list_results(snapshot):
    return [course.build_results() for course in snapshot.courses]


def test_export_is_not_held_in_memory(connector, office, serve_export):
    for _ in range(400):
        office.add_classmate(column_types=[])["fachbezogeneBemerkungen"] = "x" * 100_000
    serve_export(to_json(office.school.export))

    tracemalloc.start()
    try:
        snapshot = connector.fetch_snapshot()
        _, peak_byte_count = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert len(snapshot.students) == 401
    assert peak_byte_count < 15 * MEGABYTE


def test_order_of_the_properties_does_not_matter(connector, office, serve_export):
    expected_snapshot = connector.fetch_snapshot()
    serve_export(to_json(dict(reversed(office.school.export.items()))))

    snapshot = connector.fetch_snapshot()

    assert snapshot == expected_snapshot
    assert list_results(snapshot) == list_results(expected_snapshot)


@pytest.mark.parametrize("content", [b"", b"[]", b"<h1>Portal</h1>", b'{"schueler": {"item": 1}}', b'"\\udc00"'])
def test_response_that_is_not_an_export_is_refused(connector, serve_export, content):
    serve_export(content)

    with pytest.raises(SchoolSystemError, match="unexpected_response"):
        connector.fetch_snapshot()


def test_export_without_its_student_list_is_refused(connector, office, serve_export):
    serve_export(to_json(office.school.export, exclude={"schueler"}))

    with pytest.raises(SchoolSystemError, match="unexpected_response"):
        connector.fetch_snapshot()


def test_export_that_ends_after_a_student_is_refused(connector, office, serve_export):
    serve_export(to_json(office.school.export).removesuffix(b"]}"))

    with pytest.raises(SchoolSystemError, match="unexpected_response"):
        connector.fetch_snapshot()


def test_deeply_nested_export_is_refused(connector, office, serve_export):
    office.student["unknown"] = "placeholder"
    serve_export(to_json(office.school.export).replace(b'"placeholder"', b"[" * 1000 + b"]" * 1000))

    with pytest.raises(SchoolSystemError, match="nesting depth exceeds"):
        connector.fetch_snapshot()


def test_syntax_error_holds_no_student_data(connector, office, serve_export):
    last_name = office.student["nachname"]
    serve_export(to_json(office.school.export).replace(to_json(last_name), last_name.encode()))

    with pytest.raises(SchoolSystemError, match="unexpected_response") as error:
        connector.fetch_snapshot()

    assert last_name not in "".join(traceback.format_exception(error.value))


def test_connection_check_validates_the_last_student(connector, office):
    office.add_classmate(column_types=[])["lerngruppenID"] = "none"

    with pytest.raises(SchoolSystemError, match="unexpected_response"):
        connector.check_connection()
