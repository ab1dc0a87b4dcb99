from uuid import uuid4

import pytest

from tests.support.builders import create_course, create_plan, create_student, update_row
from tests.support.changes import build_change, build_new_plan_change
from tests.support.device_client import get_error
from tests.support.payloads import build_plan_payload


@pytest.fixture
def plan(session, course, teacher, student):
    return create_plan(session, course, teacher, [student], name="Room 104")


@pytest.fixture
def share_id(device_client, plan, colleague):
    return device_client.share_plan(plan, colleague).json()["id"]


def test_only_the_receiver_downloads_the_offer(device_client, colleague_client, share_id):
    [share] = colleague_client.download_term()["offeredShares"]

    assert (share["id"], share["fromTeacherName"], share["courseName"]) == (share_id, "Anna Berg", "Maths 9b")
    assert device_client.download_term()["offeredShares"] == []


def test_offer_has_only_students_in_the_receivers_scope(
    device_client, colleague_client, session, term, teacher, colleague
):
    students = [create_student(session), create_student(session)]
    create_course(session, term, [colleague], students[:1])
    plan = create_plan(session, create_course(session, term, [teacher], students), teacher, students)

    device_client.share_plan(plan, colleague)

    [share] = colleague_client.download_term()["offeredShares"]
    assert [seat["studentId"] for seat in share["seats"]] == [students[0].id, None, None]


def test_offer_is_a_snapshot(device_client, colleague_client, course, plan, share_id):
    payload = build_plan_payload(course, name="Lab")

    device_client.upload_change(build_change("seatingPlan", plan.id, payload, plan.version))

    assert colleague_client.download_term()["offeredShares"][0]["name"] == "Room 104"


def test_repeated_request_creates_one_offer(device_client, colleague_client, plan, colleague, share_id):
    response = device_client.share_plan(plan, colleague, share_id)

    assert response.json() == {"id": share_id, "status": "offered"}
    assert len(colleague_client.download_term()["offeredShares"]) == 1


def test_repeated_request_succeeds_after_the_plan_was_deleted(device_client, plan, colleague, share_id):
    device_client.upload_change(build_change("seatingPlan", plan.id, None, plan.version))

    assert device_client.share_plan(plan, colleague, share_id).status_code == 200


def test_share_id_of_another_teacher_is_refused(colleague_client, plan, colleague, share_id):
    assert get_error(colleague_client.share_plan(plan, colleague, share_id)) == (422, "invalid_request")


def test_plan_cannot_be_shared_with_an_inactive_colleague(device_client, session, plan, colleague):
    update_row(session, colleague, is_active=False)

    assert get_error(device_client.share_plan(plan, colleague)) == (409, "colleague_unavailable")


def test_plan_cannot_be_shared_with_its_owner(device_client, plan, teacher):
    assert get_error(device_client.share_plan(plan, teacher)) == (409, "colleague_unavailable")


@pytest.mark.parametrize("status", ["accepted", "declined"])
def test_answered_offer_is_no_longer_downloaded(colleague_client, share_id, status):
    colleague_client.upload_change(build_change("planShare", share_id, {"status": status}))

    assert colleague_client.download_term()["offeredShares"] == []


def test_sender_cannot_answer_the_offer(device_client, share_id):
    result = device_client.upload_change(build_change("planShare", share_id, {"status": "accepted"}))

    assert result["code"] == "out_of_scope"


def test_answer_to_an_unknown_offer_is_rejected(colleague_client):
    result = colleague_client.upload_change(build_change("planShare", uuid4(), {"status": "accepted"}))

    assert result["code"] == "out_of_scope"


def test_accepted_copy_is_independent_of_the_original(
    device_client, colleague_client, session, term, colleague, student, share_id
):
    target_course = create_course(session, term, [colleague], [student])

    colleague_client.upload_changes(
        build_change("planShare", share_id, {"status": "accepted"}),
        build_new_plan_change(target_course, [student], name="My copy", sharedFrom="Anna Berg"),
    )

    assert [plan["name"] for plan in colleague_client.download_term()["plans"]] == ["My copy"]
    assert [plan["name"] for plan in device_client.download_term()["plans"]] == ["Room 104"]
