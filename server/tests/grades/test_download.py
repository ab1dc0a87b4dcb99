import pytest

from tests.support.builders import create_column, create_partial_grade, create_report_grade, update_row


def test_grade_has_its_version_and_author(device_client, session, course, student, colleague):
    grade = create_report_grade(session, course, student, "2-", colleague)

    assert device_client.download_term()["reportGrades"] == [
        {"courseId": course.id, "studentId": student.id, "value": "2-", "version": grade.version, "author": "Jan Vogel"}
    ]


def test_grade_from_the_school_has_no_author(device_client, session, column, student):
    create_partial_grade(session, column, student, "3")

    assert device_client.download_term()["partialGrades"][0]["author"] is None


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
