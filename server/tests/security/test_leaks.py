"""Searches everything that a sync returns for data that the teacher must not get."""

from datetime import date

import pytest
from sqlalchemy import select

from pultino.database import Base
from tests.support import builders
from tests.support.changes import build_grade_change
from tests.support.device_client import DeviceClient, build_session_request, build_token_headers
from tests.support.images import JPEG_PHOTO
from tests.support.school_system import PASSWORD, create_fake_integrations

CONTACTS = [
    {"kind": "phone", "label": "Mobile", "value": "0171 5550123"},
    {"kind": "email", "label": "", "value": "mia@family.example"},
    {"kind": "guardian", "label": "Mother", "value": "Sabine Roth"},
]
VALUE_BY_SWITCH = {
    "exposes_photos": JPEG_PHOTO,
    "exposes_date_of_birth": b"2011-04-17",
    "exposes_phone": b"0171 5550123",
    "exposes_email": b"mia@family.example",
    "exposes_guardian": b"Sabine Roth",
}


@pytest.fixture
def integrations(job_queue):
    return create_fake_integrations(job_queue)


@pytest.fixture
def student(session, settings):
    student = builders.create_student(session, date_of_birth=date(2011, 4, 17), contacts=CONTACTS)
    return builders.create_photo(session, settings, student)


@pytest.fixture
def read_all_responses(device_client, session, course, column, student, teacher):
    builders.create_student_records(session, course, column, student, teacher)

    def read_bodies():
        responses = [
            device_client.post_changes(build_grade_change(column, student, "2")),
            device_client.request_download(),
            device_client.request_photo(student),
            device_client.send_request("GET", "/teachers"),
        ]
        return b"".join(response.content for response in responses)

    return read_bodies


def list_exposed_switches(content):
    return {switch for switch, value in VALUE_BY_SWITCH.items() if value in content}


def enable_switches(session, switches):
    builders.update_school(session, **dict.fromkeys(switches, True))


def test_new_installation_exposes_nothing(read_all_responses):
    assert list_exposed_switches(read_all_responses()) == set()


def test_hidden_fields_are_absent_and_not_null(device_client, course):
    assert set(device_client.download_term()["students"][0]) == {"id", "firstName", "lastName", "classLabel"}


@pytest.mark.parametrize("disabled_switch", VALUE_BY_SWITCH)
def test_disabled_switch_removes_exactly_its_field(read_all_responses, session, disabled_switch):
    enabled_switches = VALUE_BY_SWITCH.keys() - {disabled_switch}
    enable_switches(session, enabled_switches)

    assert list_exposed_switches(read_all_responses()) == enabled_switches


@pytest.mark.parametrize("cause", ["student left", "access removed", "term not offered"])
def test_student_outside_the_scope_is_in_no_response(
    read_all_responses, session, term, course, student, teacher, cause
):
    enable_switches(session, VALUE_BY_SWITCH)
    match cause:
        case "student left":
            builders.deactivate_enrollment(session, course, student)
        case "access removed":
            builders.override_access(session, course, teacher, has_access=False)
        case "term not offered":
            builders.update_row(session, term, is_offered=False)

    content = read_all_responses()

    assert list_exposed_switches(content) == set()
    assert student.id.encode() not in content


def test_database_holds_no_password_token_or_device_secret_after_a_sync(client, session, device, column, student):
    client.post("/sync/session", json=build_session_request(device, username=PASSWORD))
    token = client.post("/sync/session", json=build_session_request(device)).json()["token"]
    DeviceClient(client, build_token_headers(device, token)).upload_change(build_grade_change(column, student, "2"))

    database_text = str([list(map(tuple, session.execute(select(table)))) for table in Base.metadata.sorted_tables])

    assert [secret for secret in (PASSWORD.strip(), token, builders.DEVICE_SECRET) if secret in database_text] == []
