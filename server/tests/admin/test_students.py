from base64 import b64decode

import pytest
from PIL import Image

from pultino.admin.pages.student_photo import MAX_UPLOAD_BYTES
from pultino.photos.images import MAX_PHOTO_BYTES
from tests.support import builders
from tests.support.admin_client import get_field_errors, get_rows, get_text
from tests.support.changes import build_grade_change
from tests.support.images import JPEG_PHOTO, encode_image


@pytest.fixture
def upload_photo(session, admin_client, course, student):
    builders.update_school(session, exposes_photos=True)
    return lambda content: admin_client.submit_form(
        f"/students/{student.id}/photo", files={"photo": ("a.jpg", content)}
    )


def test_page_shows_the_results_per_course(session, admin_client, course, column, student):
    builders.create_partial_grade(session, column, student, "2-")
    builders.create_report_grade(session, course, student, "3")
    builders.create_absence(session, course, student, hours=4)

    assert get_text(admin_client.open_page(f"/students/{student.id}"), "tbody tr") == "Maths 9b Test 1: 2− 4 h 3"


def test_history_lists_the_newest_change_first(admin_client, device_client, column, student):
    version = device_client.upload_change(build_grade_change(column, student, "3"))["version"]
    device_client.upload_change(build_grade_change(column, student, None, version))

    rows = get_rows(admin_client.open_page(f"/students/{student.id}"))

    assert [cells[2:] for cells in rows] == [["3", "–"], ["–", "3"]]


def test_uploaded_photo_reaches_the_device(upload_photo, device_client, student):
    upload_photo(JPEG_PHOTO)

    assert device_client.request_photo(student).headers["content-type"] == "image/jpeg"


def test_photo_at_the_size_limit_is_accepted(upload_photo):
    response = upload_photo(JPEG_PHOTO.ljust(MAX_PHOTO_BYTES, b"\0"))

    assert get_text(response, "#flash") == "Photo of Mia Keller uploaded."


@pytest.mark.parametrize(
    ("create_content", "expected_text"),
    [
        (lambda: b"%PDF-1.7", "not an image"),
        (lambda: b"", "not an image"),
        (lambda: bytes(MAX_PHOTO_BYTES + 1), "larger than 10 MB"),
        (lambda: encode_image(Image.new("1", (7000, 6000)), "PNG"), "more than 40 megapixels"),
    ],
)
def test_refused_file_says_why_and_keeps_the_photo(upload_photo, device_client, student, create_content, expected_text):
    upload_photo(JPEG_PHOTO)

    response = upload_photo(create_content())

    assert expected_text in get_field_errors(response)["photo"]
    assert device_client.request_photo(student).status_code == 200


def test_body_past_the_upload_limit_is_refused(upload_photo):
    assert upload_photo(bytes(MAX_UPLOAD_BYTES)).status_code == 413


def test_withheld_photo_does_not_reach_the_device(upload_photo, admin_client, device_client, student):
    upload_photo(JPEG_PHOTO)

    admin_client.submit_form(f"/students/{student.id}/photo/withheld", is_on="true")

    assert device_client.request_photo(student).status_code == 404


def test_removed_photo_is_deleted_from_the_disk(upload_photo, settings, admin_client, student):
    upload_photo(JPEG_PHOTO)

    admin_client.submit_form(f"/students/{student.id}/photo/remove")

    assert list(settings.photo_directory.iterdir()) == []


def test_export_has_every_kind_of_record(
    session, upload_photo, admin_client, device_client, course, column, student, teacher
):
    device_client.upload_change(build_grade_change(column, student, "2-"))
    builders.create_absence(session, course, student, note="Dentist")
    builders.create_warning(session, course, student)
    builders.create_plan(session, course, teacher, [student])
    upload_photo(JPEG_PHOTO)

    export = admin_client.submit_form(f"/students/{student.id}/export").json()

    assert export["student"]["last_name"] == "Keller"
    assert export["partial_grades"][0]["value"] == export["change_results"][0]["new_payload"]["value"] == "2-"
    assert export["absences"][0]["note"] == "Dentist"
    assert export["warning_notices"][0]["reason"] == "Two failed tests"
    assert export["seats"] == [{"course_id": course.id, "name": "Room 104", "row": 0, "col": 0}]
    assert b64decode(export["photo_jpeg_base64"]) == device_client.request_photo(student).content
    assert {action["kind"] for action in export["admin_actions"]} == {"photo_uploaded", "student_exported"}


def test_export_has_nothing_of_a_classmate(session, admin_client, term, teacher, student):
    classmate = builders.create_student(session, last_name="Demir")
    course = builders.create_course(session, term, [teacher], [student, classmate])
    builders.create_report_grade(session, course, classmate, "1")
    builders.create_plan(session, course, teacher, [student, classmate])

    export_text = admin_client.submit_form(f"/students/{student.id}/export").text

    assert student.id in export_text
    assert classmate.id not in export_text
