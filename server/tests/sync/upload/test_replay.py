from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from pultino.grades.models import PartialGrade
from pultino.roster.models import Course
from pultino.sync.models import SyncEvent
from tests.support.builders import create_column, create_partial_grade, override_access
from tests.support.changes import build_grade_change
from tests.support.device_client import DeviceClient, create_session_headers


def get_stored_grade(session):
    return session.execute(select(PartialGrade.value, PartialGrade.version)).one()


def test_replay_returns_the_first_result_and_keeps_a_later_value(device_client, session, column, student, colleague):
    change = build_grade_change(column, student, "2")
    first_result = device_client.upload_change(change)
    create_partial_grade(session, column, student, "4", colleague)

    assert device_client.upload_change(change) == first_result
    assert get_stored_grade(session) == ("4", 2)


def test_correction_after_a_lost_response_is_stored_once(device_client, session, column, student):
    change = build_grade_change(column, student, "2")
    device_client.upload_change(change)

    replay_result = device_client.upload_change(change)
    device_client.upload_change(build_grade_change(column, student, "1", replay_result["version"]))

    assert get_stored_grade(session) == ("1", 2)


def test_original_value_entered_after_a_lost_response_is_stored(device_client, session, column, student):
    grade = create_partial_grade(session, column, student, "3")
    change = build_grade_change(column, student, "2", grade.version)
    device_client.upload_change(change)

    replay_result = device_client.upload_change(change)
    device_client.upload_change(build_grade_change(column, student, "3", replay_result["version"]))

    assert get_stored_grade(session).value == "3"


def test_edit_after_a_lost_conflict_also_conflicts(device_client, session, column, student, colleague):
    create_partial_grade(session, column, student, "4", colleague)
    change = build_grade_change(column, student, "2", base_version=0)
    device_client.upload_change(change)

    results = device_client.upload_changes(change, build_grade_change(column, student, "3", base_version=0))

    assert [(result["status"], result["serverPayload"]) for result in results] == [("conflict", {"value": "4"})] * 2


def test_change_id_repeated_in_one_upload_is_applied_once(device_client, session, column, student):
    change = build_grade_change(column, student, "2")

    first_result, second_result = device_client.upload_changes(change, change | {"payload": {"value": "5"}})

    assert second_result == first_result
    assert get_stored_grade(session) == ("2", 1)


def test_change_id_of_another_device_is_not_a_replay(device_client, colleague_client, column, student):
    change = build_grade_change(column, student, "2")
    device_client.upload_change(change)

    assert colleague_client.upload_change(change)["code"] == "out_of_scope"


def test_concurrent_replays_are_applied_once(device_client, session, column, student):
    change = build_grade_change(column, student, "2")

    with ThreadPoolExecutor(6) as executor:
        results = list(executor.map(device_client.upload_change, [change] * 6))

    assert {(result["status"], result["version"]) for result in results} == {("applied", 1)}
    assert session.scalar(select(Course.server_version)) == session.scalar(select(SyncEvent.applied_count)) == 1


def test_one_of_two_concurrent_edits_of_a_cell_conflicts(
    device_client, colleague_client, session, course, student, colleague
):
    override_access(session, course, colleague, has_access=True)

    for column in [create_column(session, course) for _ in range(5)]:
        with ThreadPoolExecutor() as executor:
            first = executor.submit(device_client.upload_change, build_grade_change(column, student, "2"))
            second = executor.submit(colleague_client.upload_change, build_grade_change(column, student, "4"))

        assert {first.result()["status"], second.result()["status"]} == {"applied", "conflict"}


def test_upload_repeated_with_a_new_token_applies_each_change_once(
    client, device_client, session, settings, device, column, student
):
    changes = [build_grade_change(column, student, "2"), build_grade_change(column, student, "1", base_version=1)]
    device_client.upload_change(changes[0])

    results = DeviceClient(client, create_session_headers(session, settings, device)).upload_changes(*changes)

    assert [result["version"] for result in results] == [1, 2]
    assert get_stored_grade(session) == ("1", 2)
