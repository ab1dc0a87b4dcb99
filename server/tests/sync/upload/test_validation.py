from uuid import uuid4

import pytest

from tests.support.changes import build_change, build_grade_change, build_new_absence_change
from tests.support.device_client import get_error


def test_invalid_change_blocks_no_other(device_client, course, column, student):
    changes = [
        build_new_absence_change(course, student),
        build_new_absence_change(course, student, hours=13),
        build_grade_change(column, student, "2"),
    ]

    results = device_client.upload_changes(*changes)

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert [result["changeId"] for result in results] == [change["id"] for change in changes]


def test_rejection_names_the_field_and_its_limit(device_client, course, student):
    result = device_client.upload_change(build_new_absence_change(course, student, hours=13))

    assert result["message"] == "hours: Input should be less than or equal to 12"


@pytest.mark.parametrize("note", ["a\x00b", "a\ud83db"], ids=["U+0000", "lone surrogate"])
def test_text_that_postgresql_cannot_store_rejects_only_its_change(device_client, course, student, note):
    changes = [build_new_absence_change(course, student, note=note), build_new_absence_change(course, student)]

    response = device_client.post_changes(*changes)

    assert [result["code"] for result in response.json()["results"]] == ["invalid_value", None]


@pytest.mark.parametrize(
    ("entity", "record_id"),
    [("partialGrade", "column"), ("partialGrade", "a:b:c"), ("reportGrade", ":"), ("absence", "not-a-uuid")],
)
def test_malformed_record_id_is_rejected(device_client, entity, record_id):
    assert device_client.upload_change(build_change(entity, record_id, None))["code"] == "invalid_value"


def test_upsert_without_a_payload_is_not_treated_as_a_delete(device_client, column, student):
    change = build_grade_change(column, student, "2") | {"payload": None}

    assert device_client.upload_change(change)["code"] == "invalid_value"


@pytest.mark.parametrize(("entity", "payload"), [("planShare", None), ("lateConflict", {"value": "2"})])
def test_operation_that_the_entity_lacks_is_rejected(device_client, entity, payload):
    assert device_client.upload_change(build_change(entity, uuid4(), payload))["code"] == "invalid_value"


def test_upper_case_uuid_names_the_same_record(device_client, course, student):
    change = build_new_absence_change(course, student, hours=1)
    device_client.upload_change(change)

    stale_change = build_new_absence_change(course, student, hours=2) | {"recordId": change["recordId"].upper()}

    assert device_client.upload_change(stale_change)["status"] == "conflict"


def test_empty_upload_has_no_results(device_client):
    assert device_client.upload_changes() == []


def test_500_changes_are_applied(device_client, course, student):
    results = device_client.upload_changes(*(build_new_absence_change(course, student) for _ in range(500)))

    assert [result["status"] for result in results] == ["applied"] * 500


def test_501_changes_are_refused_with_the_limit(device_client, course, student):
    response = device_client.post_changes(*(build_new_absence_change(course, student) for _ in range(501)))

    assert get_error(response) == (422, "invalid_request")
    assert "at most 500" in response.json()["message"]
