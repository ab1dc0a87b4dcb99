import pytest
from sqlalchemy import select

from pultino.admin.queries.columns import list_column_titles
from pultino.grades.models import PartialColumn
from tests.support.admin_client import get_field_errors, get_field_value, get_row_titles, get_text
from tests.support.builders import create_column, create_course, create_partial_grade, create_term

EDIT_PATH = "/columns/edit?column=Test+1"


@pytest.fixture
def art_course(session, term, teacher, student):
    return create_course(session, term, [teacher], [student], name="Art 9b", subject="Art")


@pytest.fixture
def own_column(session, art_course):
    return create_column(session, art_course, source="administrator", weight_percent=30)


def list_values(session, field):
    """Return the field of every column, those created by an administrator first."""
    return session.scalars(select(field).order_by(PartialColumn.source, PartialColumn.title)).all()


@pytest.mark.usefixtures("column", "art_course")
def test_courses_are_filtered_by_a_column(admin_client):
    assert get_row_titles(admin_client.open_page("/columns", column="Test 1")) == ["Maths 9b"]


def test_each_title_in_use_in_the_term_is_listed_once(session, term, course, column, own_column):
    create_column(session, course, title="Oral")
    create_column(session, course, title="Archived", is_archived=True)
    create_column(session, create_course(session, create_term(session)), title="Essay")

    assert list_column_titles(session, term.id) == ["Oral", "Test 1"]


@pytest.mark.usefixtures("column", "art_course")
def test_weight_changes_without_adding_the_column_to_other_courses(session, admin_client):
    response = admin_client.submit_form(EDIT_PATH, weight_percent="0 %")

    assert get_text(response, "#flash") == "Column “Test 1” changed in 1 course."
    assert list_values(session, PartialColumn.weight_percent) == [0]


@pytest.mark.usefixtures("column")
def test_course_with_two_columns_of_the_title_counts_once(session, admin_client, course):
    create_column(session, course)

    response = admin_client.submit_form(EDIT_PATH, weight_percent="10")

    assert get_text(response, "#flash") == "Column “Test 1” changed in 1 course."


@pytest.mark.usefixtures("column", "own_column")
def test_course_outside_the_filters_is_unchanged(session, admin_client):
    admin_client.submit_form(f"{EDIT_PATH}&subject=Art", state="hidden")

    assert list_values(session, PartialColumn.is_hidden) == [True, False]


@pytest.mark.usefixtures("column", "own_column")
def test_different_weights_are_not_prefilled(admin_client):
    assert get_field_value(admin_client.open_page(EDIT_PATH), "weight_percent") == ""


@pytest.mark.usefixtures("column", "own_column")
def test_blank_weight_keeps_each_weight(session, admin_client):
    admin_client.submit_form(EDIT_PATH, title="Test 1", weight_percent="", state="")

    assert list_values(session, PartialColumn.weight_percent) == [30, 50]


@pytest.mark.usefixtures("column", "own_column")
def test_imported_column_keeps_its_title(session, admin_client):
    admin_client.submit_form(EDIT_PATH, title="Exam 1")

    assert list_values(session, PartialColumn.title) == ["Exam 1", "Test 1"]


@pytest.mark.usefixtures("own_column")
def test_title_of_another_column_is_refused(session, admin_client, art_course):
    create_column(session, art_course, title="Oral")

    response = admin_client.submit_form(EDIT_PATH, title="ORAL", weight_percent="10")

    assert get_field_errors(response) == {"title": "Another column has this title."}
    assert list_values(session, PartialColumn.weight_percent) == [30, 50]


@pytest.mark.usefixtures("column", "own_column")
def test_removal_keeps_an_imported_column(session, admin_client):
    response = admin_client.submit_form(EDIT_PATH, state="removed")

    assert get_text(response, "#flash") == "Column “Test 1” removed from 1 course."
    assert list_values(session, PartialColumn.source) == ["school_system"]


def test_removal_archives_a_column_with_grades(session, admin_client, own_column, student):
    create_partial_grade(session, own_column, student, "2")

    admin_client.submit_form(EDIT_PATH, state="removed")

    assert list_values(session, PartialColumn.is_archived) == [True]


@pytest.mark.usefixtures("course")
def test_unknown_title_is_not_found(admin_client):
    assert admin_client.submit_form(EDIT_PATH, weight_percent="10").status_code == 404
