from datetime import UTC, datetime

import pytest

from pultino.roster.models import Enrollment
from pultino_dev.downloads import list_partial_grades
from tests.support.builders import (
    create_column,
    create_partial_grade,
    create_report_grade,
    create_student,
    save_row,
    update_row,
)
from tests.support.changes import build_grade_change


@pytest.fixture
def classmate(session, course):
    student = create_student(session)
    save_row(session, Enrollment(course_id=course.id, student_id=student.id))
    return student


def test_grade_has_its_version_and_author(device_client, session, course, student, colleague):
    grade = create_report_grade(session, course, student, "2-", colleague)

    assert device_client.download_term()["reportGrades"] == [
        {"courseId": course.id, "studentId": student.id, "value": "2-", "version": grade.version, "author": "Jan Vogel"}
    ]


def test_grade_from_the_school_has_no_author(device_client, session, column, student):
    create_partial_grade(session, column, student, "3")

    assert device_client.download_term()["partialGradeGroups"][0]["author"] is None


def test_partial_grades_of_one_author_and_column_form_one_group(device_client, column, student, classmate):
    device_client.upload_change(build_grade_change(column, student, "2"))
    device_client.upload_change(build_grade_change(column, classmate, "5"))

    assert len(device_client.download_term()["partialGradeGroups"]) == 1


@pytest.mark.parametrize(("has_author", "expected_author"), [(True, "Jan Vogel"), (False, None)])
def test_each_partial_grade_keeps_its_value_version_and_author(
    device_client, session, column, student, classmate, colleague, has_author, expected_author
):
    first_grade = create_partial_grade(session, column, student, "2", colleague)
    second_grade = create_partial_grade(session, column, classmate, "5", colleague if has_author else None)

    grades = list_partial_grades(device_client.download_term())

    assert {grade["studentId"]: (grade["value"], grade["version"], grade["author"]) for grade in grades} == {
        student.id: ("2", first_grade.version, "Jan Vogel"),
        classmate.id: ("5", second_grade.version, expected_author),
    }


def test_partial_grade_has_its_time_in_unix_seconds(device_client, session, column, student):
    grade = create_partial_grade(session, column, student, "2")
    update_row(session, grade, updated_at=datetime.fromtimestamp(2_200_000_000.25, UTC))

    assert device_client.download_term()["partialGradeGroups"][0]["updatedAtSeconds"] == [2_200_000_000]


@pytest.mark.parametrize("flag", ["is_hidden", "is_archived"])
def test_unavailable_column_is_left_out_with_its_grades(device_client, session, column, student, teacher, flag):
    create_partial_grade(session, column, student, "3", teacher)
    update_row(session, column, **{flag: True})

    assert column.id not in str(device_client.download_term())


def test_columns_are_in_the_administrators_order(device_client, session, course):
    create_column(session, course, title="Oral", order=2)
    create_column(session, course, title="Test", order=1)

    assert [column["title"] for column in device_client.download_term()["columns"]] == ["Test", "Oral"]


@pytest.mark.parametrize(("source", "is_transferable"), [("school_system", True), ("administrator", False)])
def test_only_an_imported_column_is_transferable(device_client, session, course, source, is_transferable):
    create_column(session, course, source=source)

    assert device_client.download_term()["columns"][0]["isTransferable"] is is_transferable
