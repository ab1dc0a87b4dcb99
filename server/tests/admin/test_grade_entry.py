import pytest
from sqlalchemy import select

from pultino.encryption import decrypt_text
from pultino.jobs.models import OutgoingMail
from pultino.roster.models import Enrollment
from tests.support import builders
from tests.support.admin_client import get_row_titles, get_rows, get_text
from tests.support.changes import build_report_grade_change


@pytest.mark.parametrize(("is_open", "expected_status"), [(True, "applied"), (False, "rejected")])
def test_switch_decides_on_uploaded_report_grades(
    session, admin_client, device_client, term, course, student, is_open, expected_status
):
    builders.update_row(session, term, grade_entry_open=not is_open)

    admin_client.submit_form(f"/grade-entry/terms/{term.id}", is_on=is_open)

    assert device_client.upload_change(build_report_grade_change(course, student, "2"))["status"] == expected_status


def test_teacher_is_listed_with_only_the_courses_that_lack_grades(
    session, admin_client, term, teacher, course, student
):
    builders.create_report_grade(session, course, student, "2")
    builders.create_course(session, term, [teacher], [student, builders.create_student(session)], name="Physics 9b")

    assert get_rows(admin_client.open_page("/grade-entry")) == [
        ["Anna Berg BER No email", "Physics 9b", "1 / 3", "2", "Never"]
    ]


@pytest.mark.usefixtures("colleague")
def test_teacher_without_gaps_is_listed_among_all_who_teach(session, admin_client, course, student):
    builders.create_report_grade(session, course, student, "2")

    assert get_rows(admin_client.open_page("/grade-entry")) == []
    assert get_rows(admin_client.open_page("/grade-entry", state="all")) == [
        ["Anna Berg BER", "–", "1 / 1", "0", "Never"]
    ]


def test_reminder_counts_only_teachers_with_an_address(session, admin_client, term, teacher, colleague, student):
    builders.create_course(session, term, [teacher, colleague], [student])
    builders.update_row(session, teacher, email="berg@school.example")

    assert get_text(admin_client.open_page("/grade-entry"), "#reminder") == "Remind 1 teacher"


def test_co_taught_course_counts_once_for_the_term(session, admin_client, term, teacher, colleague, student):
    builders.create_course(session, term, [teacher, colleague], [student])

    response = admin_client.open_page("/grade-entry")

    assert "0 of 1 report grades entered" in get_text(response)
    assert len(get_rows(response)) == 2


def test_class_teacher_course_expects_no_grades(session, admin_client, term, teacher, student):
    builders.create_class_teacher_course(session, term, [teacher], [student])

    assert "0 of 0 report grades entered" in get_text(admin_client.open_page("/grade-entry"))


def test_student_who_left_the_course_is_not_missing(session, admin_client, course, student):
    builders.update_row(session, session.get(Enrollment, (course.id, student.id)), is_active=False)

    assert get_row_titles(admin_client.open_page("/grade-entry")) == []


@pytest.mark.usefixtures("course")
def test_reminder_goes_only_to_teachers_with_missing_grades(
    session, settings, admin_client, job_queue, term, teacher, colleague, student
):
    builders.create_report_grade(session, builders.create_course(session, term, [colleague], [student]), student, "2")
    builders.update_row(session, teacher, email="berg@school.example")
    builders.update_row(session, colleague, email="vogel@school.example")

    admin_client.submit_form("/grade-entry/reminders")

    mail = session.scalars(select(OutgoingMail)).one()
    assert mail.recipient == "berg@school.example"
    assert "Maths 9b" in decrypt_text(settings, mail.encrypted_body)
    assert job_queue.job_names == ["send_queued_mail"]


@pytest.mark.usefixtures("course")
def test_reminder_without_any_address_is_refused(admin_client):
    assert "no email address for these teachers" in get_text(admin_client.submit_form("/grade-entry/reminders"))
