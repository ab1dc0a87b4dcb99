from uuid import uuid4

import pytest
from sqlalchemy import select

from pultino.grades.models import PartialGrade
from pultino_dev.downloads import list_partial_grades
from tests.support.builders import create_column, create_partial_grade, save_record
from tests.support.changes import build_change, build_grade_change
from tests.support.payloads import build_absence_payload, build_plan_payload


@pytest.fixture(params=["partialGrade", "reportGrade", "absence", "seatingPlan"])
def entity(request):
    return request.param


@pytest.fixture
def record_id(entity, course, column, student):
    grade_ids = {"partialGrade": f"{column.id}:{student.id}", "reportGrade": f"{course.id}:{student.id}"}
    return grade_ids.get(entity, str(uuid4()))


@pytest.fixture
def build_payload(entity, course, student):
    """Return a function from a number to a distinct payload of the entity, and from None to None."""

    def build_numbered_payload(number):
        if number is None:
            return None
        if entity == "absence":
            return build_absence_payload(course, student, hours=number)
        if entity == "seatingPlan":
            return build_plan_payload(course, [student], name=f"Room {number}")
        return {"value": str(number)}

    return build_numbered_payload


@pytest.fixture
def store_value(session, entity, record_id, course, teacher, build_payload):
    return lambda number: save_record(session, entity, record_id, course.id, build_payload(number), teacher)


@pytest.fixture
def upload_value(device_client, entity, record_id, build_payload):
    def upload_numbered_payload(number, base_version):
        return device_client.upload_change(build_change(entity, record_id, build_payload(number), base_version))

    return upload_numbered_payload


def test_second_edit_does_not_conflict_with_the_own_write(upload_value):
    first_result = upload_value(2, base_version=0)

    second_result = upload_value(3, base_version=first_result["version"])

    assert (second_result["status"], second_result["version"]) == ("applied", 2)


def test_conflict_returns_the_servers_value_version_and_author(store_value, upload_value, build_payload):
    store_value(4)

    result = upload_value(2, base_version=0)

    assert (result["status"], result["version"], result["author"]) == ("conflict", 1, "Anna Berg")
    assert result["serverPayload"] == build_payload(4)


def test_delete_of_an_unseen_value_conflicts(store_value, upload_value):
    store_value(4)

    assert upload_value(None, base_version=0)["status"] == "conflict"


def test_edit_of_a_deleted_record_conflicts(store_value, upload_value):
    store_value(4)
    store_value(None)

    result = upload_value(2, base_version=1)

    assert (result["status"], result["version"], result["serverPayload"]) == ("conflict", 2, None)


def test_reapplied_edit_restores_a_deleted_record(store_value, upload_value):
    store_value(4)
    store_value(None)
    conflict = upload_value(2, base_version=1)

    assert upload_value(2, base_version=conflict["version"])["status"] == "applied"


@pytest.mark.parametrize("number", [4, None])
def test_equal_value_is_applied_without_a_new_version(store_value, upload_value, number):
    store_value(number)

    result = upload_value(number, base_version=0)

    assert (result["status"], result["version"]) == ("applied", 1)


def test_delete_of_a_record_that_never_existed_is_applied(upload_value):
    assert upload_value(None, base_version=0)["status"] == "applied"


def test_conflict_keeps_the_servers_value(device_client, session, column, student):
    create_partial_grade(session, column, student, "4")

    device_client.upload_change(build_grade_change(column, student, "2", base_version=0))

    assert session.scalar(select(PartialGrade.value)) == "4"


def test_edits_of_different_cells_do_not_conflict(device_client, session, course, column, student, colleague):
    create_partial_grade(session, create_column(session, course), student, "4", colleague)

    assert device_client.upload_change(build_grade_change(column, student, "2", base_version=0))["status"] == "applied"


def test_second_change_of_a_record_in_one_upload_is_checked_against_the_first(device_client, column, student):
    results = device_client.upload_changes(*(build_grade_change(column, student, value) for value in ("2", "3")))

    assert [(result["status"], result["serverPayload"]) for result in results] == [
        ("applied", None),
        ("conflict", {"value": "2"}),
    ]


def test_applied_version_is_the_downloaded_version(device_client, column, student):
    result = device_client.upload_change(build_grade_change(column, student, "2"))

    download = device_client.download_term()

    assert result["version"] == list_partial_grades(download)[0]["version"] == download["courses"][0]["serverVersion"]
