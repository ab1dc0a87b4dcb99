import pytest
from sqlalchemy import select

from pultino.admin.accounts import create_administrator
from pultino.jobs.mail import queue_device_waiting_mail, queue_pairing_code_mail, queue_reminder_mail
from pultino.jobs.mailer import SmtpMailer
from pultino.jobs.models import OutgoingMail
from pultino.jobs.outbox import send_queued_mail
from pultino.jobs.status import get_job_status
from tests.support.builders import create_teacher
from tests.support.processes import find_free_port

PAIRING_CODE = "7K2M-9QXD-4TRB"


def queue_pairing_code(session, settings, email="roth@school.example"):
    queue_pairing_code_mail(session, settings, create_teacher(session, email=email), PAIRING_CODE)
    session.commit()


def deliver_mail(session_factory, settings):
    send_queued_mail(session_factory, settings, SmtpMailer(settings))


def get_body(message):
    return message.get_body(("plain",)).get_content()


@pytest.mark.parametrize("language", ["en", "de"])
def test_pairing_code_mail_contains_the_code(session, session_factory, settings, smtp_server, language):
    queue_pairing_code(session, settings.model_copy(update={"mail_language": language}))

    deliver_mail(session_factory, settings)

    assert PAIRING_CODE in get_body(smtp_server.messages[0])


@pytest.mark.parametrize("language", ["en", "de"])
def test_reminder_lists_the_missing_count_of_each_course(session, session_factory, settings, smtp_server, language):
    teacher = create_teacher(session, email="roth@school.example")
    queue_reminder_mail(session, settings.model_copy(update={"mail_language": language}), teacher, {"Französisch": 3})
    session.commit()

    deliver_mail(session_factory, settings)

    assert "- Französisch: 3" in get_body(smtp_server.messages[0])


@pytest.mark.parametrize("language", ["en", "de"])
def test_line_break_in_a_device_name_stays_in_the_body(session, session_factory, settings, smtp_server, language):
    create_administrator(session, "sommer", "correct horse battery", "Karin Sommer", "sommer@school.example")
    translated_settings = settings.model_copy(update={"mail_language": language})
    queue_device_waiting_mail(session, translated_settings, "Stefan Roth", "Phone\nBcc: other@school.example")
    session.commit()

    deliver_mail(session_factory, settings)

    [message] = smtp_server.messages
    assert message["Bcc"] is None
    assert "Bcc: other@school.example" in get_body(message)


def test_outbox_does_not_hold_the_pairing_code_as_plaintext(session, settings):
    queue_pairing_code(session, settings)

    assert PAIRING_CODE not in str(session.execute(select(OutgoingMail.__table__)).one())


def test_delivered_mail_is_not_sent_again(session, session_factory, settings, smtp_server):
    queue_pairing_code(session, settings)

    deliver_mail(session_factory, settings)
    deliver_mail(session_factory, settings)

    assert len(smtp_server.messages) == 1


def test_teacher_without_an_address_gets_no_mail(session, settings):
    queue_pairing_code(session, settings, email=None)

    assert get_job_status(session).waiting_mail_count == 0


def test_no_mail_is_queued_without_an_smtp_host(session, settings):
    queue_pairing_code(session, settings.model_copy(update={"smtp_host": None}))

    assert get_job_status(session).waiting_mail_count == 0


@pytest.mark.parametrize("refused_address", ["not an address", "roth@school.local", "unknown@school.example"])
def test_refused_address_does_not_stop_other_mail(session, session_factory, settings, smtp_server, refused_address):
    queue_pairing_code(session, settings, refused_address)
    queue_pairing_code(session, settings, "weber@school.example")

    deliver_mail(session_factory, settings)

    assert [message["To"].addresses[0].addr_spec for message in smtp_server.messages] == ["weber@school.example"]
    assert get_job_status(session).refused_recipients == [refused_address]


def test_status_reports_delayed_mail_while_the_smtp_server_is_down(session, session_factory, settings):
    queue_pairing_code(session, settings)

    deliver_mail(session_factory, settings)

    status = get_job_status(session)
    assert (status.is_mail_delayed, status.waiting_mail_count) == (True, 1)


def test_delayed_mail_is_sent_once_the_smtp_server_is_back(session, session_factory, settings, smtp_server):
    queue_pairing_code(session, settings)
    deliver_mail(session_factory, settings.model_copy(update={"smtp_port": find_free_port()}))

    deliver_mail(session_factory, settings)

    assert len(smtp_server.messages) == 1
