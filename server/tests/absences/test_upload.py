import pytest

from tests.support.builders import create_absence
from tests.support.changes import build_change, build_new_absence_change
from tests.support.payloads import build_absence_payload


def test_uploaded_absence_is_downloaded_unchanged(device_client, course, student):
    change = build_new_absence_change(course, student, excused=True, note='<b>"Zahnarzt"</b>, {NULL} \\ \n')

    device_client.upload_change(change)

    details = {"id": change["recordId"], "courseName": "Maths 9b", "version": 1, "author": "Anna Berg"}
    assert device_client.download_term()["absences"] == [change["payload"] | details]


def test_absence_can_be_edited(device_client, session, course, student):
    absence = create_absence(session, course, student, hours=2)
    payload = build_absence_payload(course, student, hours=4)

    device_client.upload_change(build_change("absence", absence.id, payload, absence.version))

    assert [absence["hours"] for absence in device_client.download_term()["absences"]] == [4]


def test_absence_can_be_deleted(device_client, session, course, student):
    absence = create_absence(session, course, student)

    device_client.upload_change(build_change("absence", absence.id, None, absence.version))

    assert device_client.download_term()["absences"] == []


@pytest.mark.parametrize("fields", [{"hours": 0}, {"hours": 13}, {"date": "2026-02-30"}, {"note": "x" * 201}])
def test_absence_outside_the_limits_is_rejected(device_client, course, student, fields):
    assert device_client.upload_change(build_new_absence_change(course, student, **fields))["code"] == "invalid_value"


def test_note_length_is_counted_in_code_points(device_client, course, student):
    result = device_client.upload_change(build_new_absence_change(course, student, note="🤒" * 200))

    assert result["status"] == "applied"
