import pytest

from tests.support.builders import create_warning
from tests.support.changes import build_change, build_new_warning_change
from tests.support.payloads import build_warning_payload


def test_uploaded_warning_is_downloaded_unchanged(device_client, course, student):
    change = build_new_warning_change(course, student)

    device_client.upload_change(change)

    details = {"id": change["recordId"], "issuedOn": None, "version": 1, "author": "Anna Berg"}
    assert device_client.download_term()["warnings"] == [change["payload"] | details]


@pytest.mark.parametrize("operation", ["upsert", "delete"])
def test_stored_warning_is_read_only(device_client, session, course, student, teacher, operation):
    warning = create_warning(session, course, student, teacher)
    change = build_change("warning", warning.id, build_warning_payload(course, student, grade="6"), warning.version)

    assert device_client.upload_change(change | {"op": operation})["code"] == "warning_read_only"


@pytest.mark.parametrize(
    ("fields", "expected_code"), [({"grade": "7"}, "invalid_grade"), ({"reason": "x" * 501}, "invalid_value")]
)
def test_warning_outside_the_limits_is_rejected(device_client, course, student, fields, expected_code):
    assert device_client.upload_change(build_new_warning_change(course, student, **fields))["code"] == expected_code


def test_warning_from_the_school_system_is_downloaded_without_a_grade(device_client, session, course, student):
    create_warning(session, course, student, grade=None, date=None, reason="", issuedOn="2026-11-20")

    [warning] = device_client.download_term()["warnings"]

    assert (warning["grade"], warning["author"], warning["issuedOn"]) == (None, None, "2026-11-20")
