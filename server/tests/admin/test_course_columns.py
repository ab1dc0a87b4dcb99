import pytest
from sqlalchemy import select

from pultino.admin.course_columns import MAX_COLUMN_COUNT
from pultino.grades.models import PartialColumn, PartialGrade
from tests.support.admin_client import get_field_errors, get_field_value, get_text
from tests.support.builders import create_column, create_partial_grade


@pytest.fixture
def course_path(course):
    return f"/columns/courses/{course.id}"


@pytest.fixture
def own_column(session, course):
    return create_column(session, course, title="Project", order=1, source="administrator")


def download_columns(device_client):
    columns = sorted(device_client.download_term()["columns"], key=lambda column: column["order"])
    return [(column["title"], column["weightPercent"]) for column in columns]


def test_new_column_reaches_the_device_and_blank_rows_are_ignored(admin_client, device_client, course_path):
    rows = {"new-0": {"title": " Oral ", "weight_percent": " 30 % "}, "new-1": {"title": "", "weight_percent": ""}}

    response = admin_client.submit_columns(course_path, rows)

    assert download_columns(device_client) == [("Oral", 30)]
    assert "Stays on this server" in get_text(response, "tbody")


def test_positions_reorder_the_columns(admin_client, device_client, course_path, column, own_column):
    admin_client.submit_columns(course_path, {column.id: {"position": 3}, own_column.id: {"title": "Project"}})

    assert download_columns(device_client) == [("Project", 50), ("Test 1", 50)]


def test_imported_column_takes_a_weight_but_keeps_its_title(admin_client, device_client, course_path, column):
    admin_client.submit_columns(course_path, {column.id: {"title": "Renamed", "weight_percent": 0}})

    assert download_columns(device_client) == [("Test 1", 0)]


def test_imported_column_is_never_deleted(session, admin_client, course_path, column):
    admin_client.submit_columns(course_path, {column.id: {"state": "removed"}})

    assert session.scalars(select(PartialColumn.id)).all() == [column.id]


def test_hidden_column_is_not_downloaded(admin_client, device_client, course_path, column):
    admin_client.submit_columns(course_path, {column.id: {"state": "hidden"}})

    assert download_columns(device_client) == []


def test_column_without_grades_is_deleted(session, admin_client, course_path, own_column):
    admin_client.submit_columns(course_path, {own_column.id: {"state": "removed"}})

    assert session.scalars(select(PartialColumn.id)).all() == []


def test_column_with_grades_is_archived(session, admin_client, device_client, course_path, own_column, student):
    create_partial_grade(session, own_column, student, "2")

    admin_client.submit_columns(course_path, {own_column.id: {"state": "removed"}})

    assert download_columns(device_client) == []
    assert session.scalars(select(PartialGrade.value)).all() == ["2"]


def test_archived_column_can_be_restored(session, admin_client, device_client, course, course_path):
    column = create_column(session, course, source="administrator", is_archived=True)

    admin_client.submit_form(f"{course_path}/restore/{column.id}")

    assert download_columns(device_client) == [("Test 1", 50)]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("weight_percent", "101", "Enter 100 or less."),
        ("weight_percent", "-1", "Enter 0 or more."),
        ("weight_percent", "33,3", "Enter a whole number."),
        ("weight_percent", "", "Fill in this field."),
        ("title", "test 1", "Another column has this title."),
    ],
)
def test_invalid_row_saves_no_row(
    admin_client, device_client, course_path, column, field_name, value, expected_message
):
    rows = {column.id: {"weight_percent": 20}, "new-0": {"title": "Oral", field_name: value}}

    response = admin_client.submit_columns(course_path, rows)

    assert get_field_errors(response) == {f"{field_name}-new-0": expected_message}
    assert get_field_value(response, f"weight_percent-{column.id}") == "20"
    assert download_columns(device_client) == [("Test 1", 50)]


def test_form_with_a_column_that_was_deleted_meanwhile_says_so(admin_client, course_path):
    response = admin_client.submit_columns(course_path, {"deleted-column": {}})

    assert "a column was removed meanwhile" in get_text(response)


@pytest.mark.parametrize(
    ("row_count", "expected_count"), [(MAX_COLUMN_COUNT, MAX_COLUMN_COUNT), (MAX_COLUMN_COUNT + 1, 0)]
)
def test_column_count_is_limited(admin_client, device_client, course_path, row_count, expected_count):
    admin_client.submit_columns(course_path, {f"new-{index}": {"title": f"Test {index}"} for index in range(row_count)})

    assert len(download_columns(device_client)) == expected_count


def test_scale_of_a_course_without_grades_changes(admin_client, device_client, course_path):
    admin_client.submit_form(f"{course_path}/scale", grade_scale="points0to15")

    assert device_client.download_term()["courses"][0]["gradeScale"] == "points0to15"


def test_scale_is_fixed_once_a_teacher_entered_a_grade(session, admin_client, course_path, column, student, teacher):
    create_partial_grade(session, column, student, "2", teacher)

    response = admin_client.submit_form(f"{course_path}/scale", grade_scale="points0to15")

    assert "its scale is fixed" in get_field_errors(response)["grade_scale"]
