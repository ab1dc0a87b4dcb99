from datetime import UTC, datetime
from uuid import uuid4

import pytest

from pultino.sync.models import SyncEvent
from tests.support import changes
from tests.support.admin_client import get_rows, select_elements
from tests.support.builders import create_partial_grade, save_row


def create_event(session, device, **columns):
    return save_row(session, SyncEvent(id=uuid4(), device_id=device.id, teacher_id=device.teacher_id, **columns))


def get_change_rows(admin_client):
    (link,) = select_elements(admin_client.open_page("/sync-log"), "#results tbody a")
    return get_rows(admin_client.client.get(link["href"]))


@pytest.mark.parametrize(
    ("outcome", "expected_result"),
    [("applied", "3 applied"), ("conflict", "1 conflict"), ("rejected", "2 rejected"), ("refused", "Device revoked")],
)
def test_events_are_filtered_by_outcome(session, admin_client, device, outcome, expected_result):
    for columns in [
        {"applied_count": 3},
        {"conflict_count": 1},
        {"rejected_count": 2},
        {"error_code": "device_revoked"},
    ]:
        create_event(session, device, **columns)

    assert [cells[3] for cells in get_rows(admin_client.open_page("/sync-log", outcome=outcome))] == [expected_result]


def test_days_are_those_of_the_school_time_zone(session, admin_client, device):
    for day in (1, 2, 3):
        create_event(session, device, at=datetime(2026, 11, day, 23, 30, tzinfo=UTC))

    response = admin_client.open_page("/sync-log", first_day="2026-11-03", last_day="2026-11-03")

    assert [cells[1] for cells in get_rows(response)] == ["3 Nov 2026, 00:30"]


def test_event_opens_to_old_and_new_values(session, admin_client, device_client, column, student):
    grade = create_partial_grade(session, column, student, "3")
    device_client.upload_change(changes.build_grade_change(column, student, "2-", grade.version))

    assert get_change_rows(admin_client) == [["Keller, Mia", "Maths 9b", "Test 1", "3", "2−", "Applied"]]


def test_absences_plans_and_warnings_are_readable(admin_client, device_client, course, student):
    device_client.upload_changes(
        changes.build_new_absence_change(course, student, note="Dentist"),
        changes.build_new_plan_change(course, [student]),
        changes.build_new_warning_change(course, student),
    )

    assert [cells[4] for cells in get_change_rows(admin_client)] == [
        "2 hours · 3 Nov 2026 unexcused · Dentist",
        "Room 104 · 1 × 2",
        "5 · 3 Nov 2026 Two failed tests",
    ]


def test_malformed_change_is_listed_with_its_reason(admin_client, device_client):
    device_client.upload_change(changes.build_change("absence", uuid4(), {"date": "never"}))

    assert get_change_rows(admin_client) == [["–", "–", "Absence", "–", "–", "Rejected Invalid entry"]]
