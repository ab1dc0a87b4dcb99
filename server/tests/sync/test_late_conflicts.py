import pytest

from tests.support.builders import create_late_conflict, override_access, update_row
from tests.support.changes import build_change


@pytest.fixture
def late_conflict(session, column, student, teacher):
    return create_late_conflict(session, column, student, teacher, value="2")


def test_late_conflict_is_in_the_download_after_a_lost_one(device_client, late_conflict):
    device_client.download_term()

    conflicts = device_client.download_term()["lateConflicts"]

    assert [(conflict["id"], conflict["value"]) for conflict in conflicts] == [(str(late_conflict.id), "2")]


def test_resolved_late_conflict_is_no_longer_downloaded(device_client, late_conflict):
    device_client.upload_change(build_change("lateConflict", late_conflict.id, None))

    assert device_client.download_term()["lateConflicts"] == []


def test_late_conflict_can_be_resolved_twice(device_client, late_conflict):
    device_client.upload_change(build_change("lateConflict", late_conflict.id, None))

    assert device_client.upload_change(build_change("lateConflict", late_conflict.id, None))["status"] == "applied"


def test_late_conflict_can_be_resolved_in_a_locked_term(device_client, session, term, late_conflict):
    update_row(session, term, grade_entry_open=False)

    assert device_client.upload_change(build_change("lateConflict", late_conflict.id, None))["status"] == "applied"


def test_co_teacher_neither_receives_nor_resolves_it(colleague_client, session, course, colleague, late_conflict):
    override_access(session, course, colleague, has_access=True)

    result = colleague_client.upload_change(build_change("lateConflict", late_conflict.id, None))

    assert result["code"] == "out_of_scope"
    assert colleague_client.download_term()["lateConflicts"] == []
