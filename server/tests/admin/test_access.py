import pytest

from pultino.roster.models import CourseAssignment
from tests.support.admin_client import get_texts, select_elements
from tests.support.builders import create_course


def get_cell_states(response):
    return [button["title"] for button in select_elements(response, "#results td button")]


def test_added_teacher_downloads_the_course(admin_client, colleague_client, course, colleague):
    response = admin_client.submit_form(f"/access/{course.id}/{colleague.id}", is_on="true")

    assert get_cell_states(response) == ["Anna Berg: From the school system", "Jan Vogel: Added here"]
    assert [downloaded["id"] for downloaded in colleague_client.download_term()["courses"]] == [course.id]


def test_removed_teacher_no_longer_downloads_the_course(admin_client, device_client, course, teacher):
    response = admin_client.submit_form(f"/access/{course.id}/{teacher.id}", is_on="false")

    assert get_cell_states(response) == ["Anna Berg: Removed here"]
    assert device_client.download_term()["courses"] == []


def test_returning_to_the_imported_state_removes_the_override(session, admin_client, course, teacher):
    for is_on in ("false", "true"):
        admin_client.submit_form(f"/access/{course.id}/{teacher.id}", is_on=is_on)

    assert session.get(CourseAssignment, (course.id, teacher.id), populate_existing=True).access_override is None


@pytest.mark.usefixtures("course")
def test_chosen_teacher_gets_the_first_column(admin_client, colleague):
    assert get_texts(admin_client.open_page("/access"), ".matrix-code") == ["BER"]
    assert get_texts(admin_client.open_page("/access", teacher=colleague.id), ".matrix-code") == ["VOG", "BER"]


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [({"year_group": "10"}, ["Art 10a", "Maths 10a"]), ({"subject": "Art"}, ["Art 9a", "Art 10a"])],
)
def test_courses_are_filtered_by_year_group_or_subject(session, admin_client, term, filters, expected_names):
    for subject, year_group in [("Maths", "10"), ("Art", "10"), ("Art", "9")]:
        create_course(session, term, name=f"{subject} {year_group}a", subject=subject, year_group=year_group)

    assert get_texts(admin_client.open_page("/access", **filters), "tbody strong") == expected_names


@pytest.mark.usefixtures("course")
def test_search_finds_the_courses_of_a_teacher(session, admin_client, term, colleague):
    create_course(session, term, [colleague], name="Art 9b")

    assert get_texts(admin_client.open_page("/access", search="vogel 9b"), "tbody strong") == ["Art 9b"]
