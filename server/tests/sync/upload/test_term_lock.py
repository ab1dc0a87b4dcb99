import pytest

from pultino_dev.downloads import list_partial_grades
from tests.support.builders import create_report_grade, create_term, update_row
from tests.support.changes import (
    build_grade_change,
    build_new_absence_change,
    build_new_plan_change,
    build_new_warning_change,
    build_report_grade_change,
)


@pytest.fixture
def term(session):
    return create_term(session, grade_entry_open=False)


def test_locked_term_rejects_only_report_grades_and_warnings(device_client, course, column, student):
    response = device_client.post_changes(
        build_report_grade_change(course, student, "2"),
        build_new_warning_change(course, student),
        build_grade_change(column, student, "2"),
        build_new_absence_change(course, student),
        build_new_plan_change(course),
    )

    assert response.status_code == 423
    assert [result["code"] for result in response.json()["results"]] == ["term_locked"] * 2 + [None] * 3


def test_applied_changes_of_a_423_response_are_committed(device_client, course, column, student):
    device_client.post_changes(
        build_report_grade_change(course, student, "2"), build_grade_change(column, student, "3")
    )

    download = device_client.download_term()

    assert [grade["value"] for grade in list_partial_grades(download) + download["reportGrades"]] == ["3"]


def test_locked_term_rejects_clearing_a_report_grade(device_client, session, course, student):
    grade = create_report_grade(session, course, student, "2")

    result = device_client.upload_change(build_report_grade_change(course, student, None, grade.version))

    assert result["code"] == "term_locked"


def test_grade_reapplied_after_the_term_reopens_is_applied(device_client, session, term, course, student):
    device_client.upload_change(build_report_grade_change(course, student, "2"))
    update_row(session, term, grade_entry_open=True)

    assert device_client.upload_change(build_report_grade_change(course, student, "2"))["status"] == "applied"
