import pytest
from sqlalchemy import select

from pultino.admin.course_columns import MAX_COLUMN_COUNT
from pultino.grades.models import PartialColumn
from tests.support.admin_client import get_rows, get_text
from tests.support.builders import create_class_teacher_course, create_column, create_course, create_term

COLUMN_SET = {"new-0": {"title": "Oral", "weight_percent": 40}, "new-1": {"title": "TEST 1", "weight_percent": 60}}


@pytest.fixture
def previous_term(session):
    return create_term(session, school_year="2025/26", half=2, is_current=False)


def list_columns(session, course):
    statement = select(PartialColumn.title, PartialColumn.weight_percent).filter_by(course_id=course.id)
    return session.execute(statement.order_by(PartialColumn.order)).all()


def test_set_is_applied_only_to_the_filtered_courses(session, admin_client, term, previous_term, course):
    other_courses = [create_course(session, term, subject="Art"), create_course(session, previous_term)]

    response = admin_client.submit_columns("/columns/apply?subject=Maths", COLUMN_SET)

    assert get_text(response, "#flash") == "Columns applied to 1 course."
    assert list_columns(session, course) == [("Oral", 40), ("TEST 1", 60)]
    assert [list_columns(session, other_course) for other_course in other_courses] == [[], []]


def test_class_teacher_course_gets_no_columns(session, admin_client, term):
    course = create_class_teacher_course(session, term)

    admin_client.submit_columns("/columns/apply", COLUMN_SET)

    assert list_columns(session, course) == []


@pytest.mark.usefixtures("column")
def test_column_of_the_same_title_takes_the_weight_and_is_not_duplicated(session, admin_client, course):
    for _ in range(2):
        admin_client.submit_columns("/columns/apply", COLUMN_SET)

    assert list_columns(session, course) == [("Test 1", 60), ("Oral", 40)]


@pytest.mark.usefixtures("course")
def test_empty_set_is_refused(admin_client):
    assert "Enter at least one column." in get_text(admin_client.submit_columns("/columns/apply", {}))


def test_course_at_the_limit_is_named_and_no_course_changes(session, admin_client, term, course):
    full_course = create_course(session, term, name="Maths 9c")
    for index in range(MAX_COLUMN_COUNT):
        create_column(session, full_course, title=f"Quiz {index}")

    response = admin_client.submit_columns("/columns/apply", COLUMN_SET)

    assert "Maths 9c would have more than 50 columns" in get_text(response)
    assert list_columns(session, course) == []


@pytest.mark.usefixtures("column")
def test_copy_adds_own_columns_and_only_updates_imported_ones(session, admin_client, previous_term, course):
    source = create_course(session, previous_term)
    create_column(session, source, title="Test 1", weight_percent=70)
    create_column(session, source, title="Test 2")
    create_column(session, source, title="Project", weight_percent=30, source="administrator")
    create_column(session, source, title="Archived", source="administrator", is_archived=True)

    admin_client.submit_form("/columns/copy")

    assert list_columns(session, course) == [("Test 1", 70), ("Project", 30)]


def test_source_has_the_same_subject_and_year_group_and_preferably_name(session, admin_client, term, previous_term):
    for name in ("Maths 9a", "Maths 9b"):
        create_column(session, create_course(session, previous_term, name=name, year_group="9"))
    for name, year_group in [("Maths 9b", "9"), ("Maths 9c", "9"), ("Maths 10a", "10")]:
        create_course(session, term, name=name, year_group=year_group)

    sources = {cells[0]: cells[1] for cells in get_rows(admin_client.open_page("/columns/copy"))}

    assert sources == {"Maths 9b": "Maths 9b", "Maths 9c": "Maths 9a", "Maths 10a": "No matching course"}


@pytest.mark.usefixtures("course")
def test_copy_in_the_first_term_is_refused(admin_client):
    assert "There is no earlier term to copy from." in get_text(admin_client.submit_form("/columns/copy"))
