from base64 import b64encode
from datetime import timedelta

import pytest
from sqlalchemy import update

from pultino.school_system.models import StudentDetailsState
from tests.support.builders import update_row, update_school
from tests.support.images import JPEG_PHOTO


@pytest.fixture(autouse=True)
def profile(office):
    student_profile = {
        "id": office.student["id"],
        "foto": b64encode(JPEG_PHOTO).decode(),
        "geburtsdatum": "2011-05-04",
        "telefon": "0211 123",
    }
    office.school.student_details.append(student_profile)
    return student_profile


@pytest.fixture
def imported_student(session, student, run_exchange):
    update_school(session, exposes_photos=True, exposes_date_of_birth=True, exposes_phone=True)
    run_exchange()
    session.refresh(student)
    return student


def test_nothing_is_requested_while_nothing_is_exposed(student, interceptor):
    assert "schueler/stammdaten" not in interceptor.requested_routes
    assert (student.date_of_birth, student.contacts, student.photo_version) == (None, [], None)


def test_details_arrive_in_the_first_run_after_they_are_exposed(imported_student, download_values, device_client):
    assert download_values("students", "dateOfBirth") == ["2011-05-04"]
    assert download_values("students", "contacts") == [[{"kind": "phone", "label": "", "value": "0211 123"}]]
    assert device_client.request_photo(imported_student).headers["Content-Type"] == "image/jpeg"


@pytest.mark.parametrize(("age_hours", "expected_date"), [(23, "2011-05-04"), (25, "2011-05-05")])
def test_details_are_read_again_after_a_day(
    session, imported_student, profile, run_exchange, download_values, age_hours, expected_date
):
    fetched_at = StudentDetailsState.fetched_at - timedelta(hours=age_hours)
    session.execute(update(StudentDetailsState).values(fetched_at=fetched_at))
    session.commit()
    profile["geburtsdatum"] = "2011-05-05"

    run_exchange()

    assert download_values("students", "dateOfBirth") == [expected_date]


def test_unchanged_photo_keeps_its_version(session, imported_student, run_exchange, download_values):
    update_school(session, exposes_email=True)

    run_exchange()

    assert download_values("students", "photoVersion") == [imported_student.photo_version]


def test_details_are_deleted_when_no_longer_exposed(session, settings, imported_student, run_exchange):
    update_school(session, exposes_photos=False, exposes_phone=False)

    run_exchange()

    session.refresh(imported_student)
    assert (imported_student.contacts, imported_student.photo_version) == ([], None)
    assert list(settings.photo_directory.iterdir()) == []


def test_administrators_photo_is_kept(session, imported_student, run_exchange, download_values):
    update_row(session, imported_student, photo_source="administrator", photo_version="uploaded")
    update_school(session, exposes_email=True)

    run_exchange()

    assert download_values("students", "photoVersion") == ["uploaded"]


@pytest.mark.parametrize("photo_text", [b64encode(b"no image").decode(), "A", "ü"])
def test_invalid_photo_does_not_stop_the_import(session, profile, run_exchange, download_values, photo_text):
    profile["foto"] = photo_text
    update_school(session, exposes_photos=True, exposes_date_of_birth=True)

    run_exchange()

    assert download_values("students", "photoVersion") == [None]
    assert download_values("students", "dateOfBirth") == ["2011-05-04"]
