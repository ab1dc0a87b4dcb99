from datetime import UTC, datetime

import pytest

from pultino.jobs.models import OutgoingMail
from pultino.jobs.status import record_job_start
from pultino.school.models import SCHOOL_ID
from pultino.school_system.models import LastExchange
from tests.support.admin_client import get_text, get_texts
from tests.support.builders import create_column, create_course, create_licence, save_row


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


def test_delay_is_reported_until_a_job_runs(session, admin_client):
    assert "Check Redis" in get_text(admin_client.open_page("/"))

    record_job_start(session, "send_queued_mail")
    session.commit()

    assert "Check Redis" not in get_text(admin_client.open_page("/"))


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [("delayed", "1 mail is delayed"), ("refused", "not be delivered to: berg@school.example")],
)
def test_undelivered_mail_is_reported(session, admin_client, status, expected_text):
    save_row(session, OutgoingMail(recipient="berg@school.example", subject="", encrypted_body="", status=status))

    assert expected_text in get_text(admin_client.open_page("/"))


def test_failed_exchange_is_reported_with_its_cause(session, admin_client):
    save_row(session, LastExchange(id=SCHOOL_ID, error_code="certificate_expired"))

    assert "The school system's certificate has expired." in get_text(admin_client.open_page("/"))
