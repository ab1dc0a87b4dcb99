import asyncio

import pytest
from sqlalchemy import select

from pultino.photos.storage import store_photo
from pultino.roster.models import Course, Student, Term
from tests.support import builders
from tests.support.admin_client import get_field_errors, get_text
from tests.support.images import JPEG_PHOTO

pytestmark = pytest.mark.usefixtures("course")


@pytest.fixture
def former_student(session, settings):
    student = builders.create_student(session, is_active=False)
    asyncio.run(store_photo(settings.photo_directory, student.id, JPEG_PHOTO))
    return student


@pytest.fixture
def past_term(session, teacher, student, former_student):
    term = builders.create_term(session, school_year="2025/26", half=2, is_current=False)
    course = builders.create_course(session, term, [teacher], [student, former_student])
    column = builders.create_column(session, course, source="administrator")
    builders.create_partial_grade(session, column, former_student, "2", teacher)
    builders.create_absence(session, course, former_student, teacher)
    builders.create_warning(session, course, former_student, teacher)
    builders.create_plan(session, course, teacher, [former_student])
    return term


def test_term_that_is_not_offered_is_not_downloaded(admin_client, device_client, term, past_term):
    admin_client.submit_form(f"/terms/{past_term.id}/offered", is_on="false")

    assert [offered_term["id"] for offered_term in device_client.download_term()["terms"]] == [term.id]


@pytest.mark.parametrize("action", ["offered", "delete"])
def test_current_term_cannot_be_withheld_or_deleted(admin_client, term, action):
    response = admin_client.submit_form(f"/terms/{term.id}/{action}", is_on="false", school_year="2026/27")

    assert response.status_code == 409


def test_confirmation_counts_the_values_that_exist_nowhere_else(session, admin_client, course, student, past_term):
    builders.create_absence(session, course, student)

    response = admin_client.open_page(f"/terms/{past_term.id}/delete")

    assert get_text(response, "main h2") == "4 values exist only on this server"


def test_wrong_school_year_deletes_nothing(session, admin_client, past_term):
    response = admin_client.submit_form(f"/terms/{past_term.id}/delete", school_year="2026/27")

    assert list(get_field_errors(response)) == ["school_year"]
    assert past_term.id in session.scalars(select(Term.id)).all()


def test_deletion_keeps_the_other_terms(session, admin_client, course, past_term):
    response = admin_client.submit_form(f"/terms/{past_term.id}/delete", school_year=" 2025/26 ")

    assert get_text(response, "#flash") == "2025/26 · 2nd half deleted."
    assert session.scalars(select(Course.id)).all() == [course.id]


def test_deletion_removes_former_students_and_their_photos(session, settings, admin_client, student, past_term):
    admin_client.submit_form(f"/terms/{past_term.id}/delete", school_year="2025/26")

    assert session.scalars(select(Student.id)).all() == [student.id]
    assert list(settings.photo_directory.iterdir()) == []
