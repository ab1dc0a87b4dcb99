import shutil

import pytest

from tests.support.builders import create_photo, deactivate_enrollment, update_row, update_school
from tests.support.device_client import get_error
from tests.support.images import JPEG_PHOTO


@pytest.fixture(autouse=True)
def exposed_photo(session, settings, course, student):
    update_school(session, exposes_photos=True)
    create_photo(session, settings, student)


def test_teacher_gets_the_photo_of_an_own_student(device_client, student):
    response = device_client.request_photo(student)

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG_PHOTO)


def test_withheld_photo_is_neither_served_nor_announced(device_client, session, student):
    update_row(session, student, is_photo_withheld=True)

    assert get_error(device_client.request_photo(student)) == (404, "not_found")
    assert "photoVersion" not in device_client.download_term()["students"][0]


def test_photo_of_a_student_who_left_is_refused(device_client, session, course, student):
    deactivate_enrollment(session, course, student)

    assert get_error(device_client.request_photo(student)) == (404, "not_found")


def test_colleagues_student_gets_the_response_of_an_unknown_id(colleague_client, student):
    response = colleague_client.request_photo(student)

    assert response.json() == colleague_client.send_request("GET", "/students/unknown/photo").json()


def test_missing_file_is_a_404(device_client, settings, student):
    shutil.rmtree(settings.photo_directory)

    assert get_error(device_client.request_photo(student)) == (404, "not_found")
