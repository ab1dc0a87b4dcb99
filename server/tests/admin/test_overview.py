from datetime import UTC, datetime

import pytest

from pultino.jobs.models import OutgoingMail
from pultino.jobs.status import record_job_start
from pultino.school.models import SCHOOL_ID
from pultino.school_system.models import LastExchange
from tests.support.admin_client import get_text, get_texts
from tests.support.builders import create_column, create_course, create_licence, create_term, save_row, update_row


def get_open_steps(admin_client):
    return get_texts(admin_client.open_page("/"), "main ol li:has(a) strong")


def test_new_installation_lists_all_set_up_steps(admin_client):
    assert get_open_steps(admin_client) == [
        "Enter the licence",
        "Connect the school system",
        "Set up columns",
        "Issue pairing codes",
        "Open grade entry",
    ]


@pytest.mark.usefixtures("column", "device")
def test_school_that_is_set_up_has_no_steps(session, admin_client):
    create_licence(session)
    save_row(session, LastExchange(id=SCHOOL_ID, succeeded_at=datetime.now(UTC)))

    assert get_open_steps(admin_client) == []


@pytest.mark.parametrize(("source", "is_open"), [("school_system", True), ("administrator", False)])
def test_administrator_may_leave_courses_without_columns(session, admin_client, term, course, source, is_open):
    create_column(session, course, source=source)
    create_course(session, term, name="Sport 9b")

    assert ("Set up columns" in get_open_steps(admin_client)) is is_open


def test_locking_the_term_does_not_bring_its_step_back(admin_client, term):
    admin_client.submit_form(f"/grade-entry/terms/{term.id}", is_on=False)

    assert "Open grade entry" not in get_open_steps(admin_client)


def test_next_term_has_to_be_opened_again(session, admin_client, term):
    admin_client.submit_form(f"/grade-entry/terms/{term.id}", is_on=False)
    update_row(session, term, is_current=False)
    create_term(session, half=2, grade_entry_open=False)

    assert "Open grade entry" in get_open_steps(admin_client)


def test_address_of_the_server_leads_to_the_overview(admin_client):
    assert get_text(admin_client.client.get("/"), "h1") == "Overview"


def test_delay_is_reported_until_a_job_runs(session, admin_client):
    assert "Check Redis" in get_text(admin_client.open_page("/"))

    record_job_start(session, "send_queued_mail")
    session.commit()

    assert "Check Redis" not in get_text(admin_client.open_page("/"))


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [("delayed", "1 email is delayed"), ("refused", "not be delivered to: berg@school.example")],
)
def test_undelivered_mail_is_reported(session, admin_client, status, expected_text):
    save_row(session, OutgoingMail(recipient="berg@school.example", subject="", encrypted_body="", status=status))

    assert expected_text in get_text(admin_client.open_page("/"))


def test_failed_exchange_is_reported_with_its_cause(session, admin_client):
    save_row(session, LastExchange(id=SCHOOL_ID, error_code="certificate_expired"))

    assert "The school system's certificate has expired." in get_text(admin_client.open_page("/"))
