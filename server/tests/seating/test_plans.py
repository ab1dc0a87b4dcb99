import pytest

from tests.support.builders import create_plan, deactivate_enrollment, override_access
from tests.support.changes import build_change, build_new_plan_change
from tests.support.payloads import build_plan_payload


def test_uploaded_plan_is_downloaded_with_its_owner(device_client, course, student, teacher):
    change = build_new_plan_change(course, [student])

    device_client.upload_change(change)

    [plan] = device_client.download_term()["plans"]
    assert plan.items() >= (change["payload"] | {"id": change["recordId"], "ownerId": teacher.id}).items()


def test_co_teachers_plan_is_not_downloaded(device_client, session, course, colleague):
    override_access(session, course, colleague, has_access=True)
    create_plan(session, course, colleague)

    assert device_client.download_term()["plans"] == []


@pytest.mark.parametrize("fields", [{"name": " "}, {"name": "x" * 81}, {"rows": 13}, {"rows": 2}, {"seats": []}])
def test_malformed_room_is_rejected(device_client, course, fields):
    assert device_client.upload_change(build_new_plan_change(course, **fields))["code"] == "invalid_value"


def test_student_on_two_seats_is_rejected(device_client, course, student):
    assert device_client.upload_change(build_new_plan_change(course, [student, student]))["code"] == "invalid_value"


def test_student_on_an_inactive_seat_is_rejected(device_client, course, student):
    change = build_new_plan_change(course, [student])
    change["payload"]["seats"][0]["active"] = False

    assert device_client.upload_change(change)["code"] == "invalid_value"


def test_plan_with_a_student_who_left_is_stored_with_a_free_seat(device_client, session, course, student):
    deactivate_enrollment(session, course, student)

    device_client.upload_change(build_new_plan_change(course, [student]))

    assert [seat["studentId"] for seat in device_client.download_term()["plans"][0]["seats"]] == [None, None]


def test_plan_201_is_rejected(device_client, session, course, teacher):
    create_plan(session, course, teacher)

    results = device_client.upload_changes(*(build_new_plan_change(course) for _ in range(200)))

    assert [result["code"] for result in results] == [None] * 199 + ["plan_limit_reached"]


def test_plans_can_be_edited_and_replaced_at_the_limit(device_client, course):
    changes = [build_new_plan_change(course) for _ in range(200)]
    device_client.upload_changes(*changes)

    results = device_client.upload_changes(
        build_change("seatingPlan", changes[0]["recordId"], build_plan_payload(course, name="Lab"), base_version=1),
        build_change("seatingPlan", changes[1]["recordId"], None, base_version=1),
        build_new_plan_change(course),
    )

    assert [result["status"] for result in results] == ["applied"] * 3
