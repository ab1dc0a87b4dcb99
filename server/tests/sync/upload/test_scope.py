import pytest

from tests.support import builders
from tests.support.changes import (
    build_change,
    build_grade_change,
    build_new_absence_change,
    build_new_plan_change,
    build_new_warning_change,
    build_report_grade_change,
)
from tests.support.payloads import build_absence_payload, build_plan_payload, build_warning_payload

SCOPE_REJECTION = {"status": "rejected", "code": "out_of_scope", "version": None, "serverPayload": None, "author": None}


@pytest.fixture
def other_student(session):
    return builders.create_student(session)


@pytest.fixture
def other_course(session, term, colleague, student, other_student):
    return builders.create_course(session, term, [colleague], [student, other_student])


def assert_rejected_without_data(results):
    assert [{name: result[name] for name in SCOPE_REJECTION} for result in results] == [SCOPE_REJECTION] * len(results)


def test_new_records_in_a_colleagues_course_are_rejected(device_client, course, other_course, student):
    results = device_client.upload_changes(
        build_report_grade_change(other_course, student, "2"),
        build_new_absence_change(other_course, student),
        build_new_warning_change(other_course, student),
        build_new_plan_change(other_course),
    )

    assert_rejected_without_data(results)


def test_colleagues_student_is_rejected_in_an_own_course(device_client, course, column, other_course, other_student):
    results = device_client.upload_changes(
        build_grade_change(column, other_student, "2"),
        build_report_grade_change(course, other_student, "2"),
        build_new_absence_change(course, other_student),
        build_new_warning_change(course, other_student),
    )

    assert_rejected_without_data(results)


@pytest.mark.parametrize("value", ["4", "2", "invalid", None])
def test_response_does_not_depend_on_a_colleagues_grade(device_client, session, course, other_course, student, value):
    other_column = builders.create_column(session, other_course)
    builders.create_partial_grade(session, other_column, student, "4")

    assert_rejected_without_data(device_client.upload_changes(build_grade_change(other_column, student, value)))


@pytest.mark.parametrize("operation", ["upsert", "delete"])
def test_colleagues_records_are_rejected_under_an_own_course_id(
    device_client, session, course, other_course, student, colleague, operation
):
    absence = builders.create_absence(session, other_course, student, colleague, note="Migraine")
    warning = builders.create_warning(session, other_course, student, colleague)
    plan = builders.create_plan(session, other_course, colleague)
    changes = [
        build_change("absence", absence.id, build_absence_payload(course, student)),
        build_change("warning", warning.id, build_warning_payload(course, student)),
        build_change("seatingPlan", plan.id, build_plan_payload(course)),
    ]

    assert_rejected_without_data(device_client.upload_changes(*(change | {"op": operation} for change in changes)))


def test_co_teachers_plan_is_rejected(device_client, session, course, colleague):
    builders.override_access(session, course, colleague, has_access=True)
    plan = builders.create_plan(session, course, colleague)

    assert_rejected_without_data(device_client.upload_changes(build_change("seatingPlan", plan.id, None, plan.version)))


def test_grade_of_a_student_who_left_the_course_is_rejected(device_client, session, course, column, student):
    builders.deactivate_enrollment(session, course, student)

    assert_rejected_without_data(device_client.upload_changes(build_grade_change(column, student, "2")))


def test_grade_is_rejected_after_access_was_removed(device_client, session, course, column, student, teacher):
    builders.override_access(session, course, teacher, has_access=False)

    assert_rejected_without_data(device_client.upload_changes(build_grade_change(column, student, "2")))


@pytest.mark.parametrize("field", ["courseId", "studentId"])
def test_record_cannot_move_inside_the_scope(
    device_client, session, course, other_course, student, other_student, teacher, field
):
    builders.override_access(session, other_course, teacher, has_access=True)
    absence = builders.create_absence(session, other_course, student)
    new_value = {"courseId": course.id, "studentId": other_student.id}[field]
    payload = build_absence_payload(other_course, student) | {field: new_value}

    result = device_client.upload_change(build_change("absence", absence.id, payload, absence.version))

    assert result["code"] == "invalid_value"
