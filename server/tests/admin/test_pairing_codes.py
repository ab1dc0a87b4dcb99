import re
from datetime import UTC, datetime, timedelta

import pytest
import segno
from sqlalchemy import select

from pultino.devices.models import PairingCode
from pultino.encryption import decrypt_text
from pultino.jobs.models import OutgoingMail
from tests.support.admin_client import get_rows, get_text, get_texts
from tests.support.builders import create_licence, create_teacher, save_row, update_row
from tests.support.device_client import build_pair_request


@pytest.fixture
def licence(session):
    return create_licence(session)


def get_paired_teacher_name(client, pairing_code):
    return client.post("/devices/pair", json=build_pair_request(pairing_code)).json()["teacherName"]


@pytest.mark.usefixtures("licence")
def test_issued_code_pairs_a_device_of_that_teacher(client, admin_client, teacher):
    pairing_code = get_text(admin_client.submit_form(f"/pairing/teachers/{teacher.id}"), ".pairing-code")

    assert get_paired_teacher_name(client, pairing_code) == "Anna Berg"


@pytest.mark.usefixtures("licence")
def test_qr_code_holds_the_link_with_address_and_code(admin_client, teacher):
    response = admin_client.submit_form(f"/pairing/teachers/{teacher.id}")

    link = f"pultino://pair?server=https%3A%2F%2Ftestserver&code={get_text(response, '.pairing-code')}"
    assert segno.make_qr(link, error="m").svg_inline(omitsize=True) in response.text


def test_no_code_is_issued_without_a_licence(session, admin_client, teacher):
    response = admin_client.submit_form(f"/pairing/teachers/{teacher.id}")

    assert "Without a valid licence" in get_text(response)
    assert session.scalars(select(PairingCode)).all() == []


@pytest.mark.usefixtures("licence", "device", "colleague")
@pytest.mark.parametrize(
    ("query", "expected_names"), [("", ["Anna Berg", "Jan Vogel"]), ("?state=without_device", ["Jan Vogel"])]
)
def test_sheet_has_a_slip_for_each_active_teacher_of_the_list(session, admin_client, query, expected_names):
    create_teacher(session, display_name="Retired Teacher", is_active=False)

    assert get_texts(admin_client.submit_form(f"/pairing/sheet{query}"), ".pairing-slip strong") == expected_names


@pytest.mark.usefixtures("licence", "colleague")
def test_codes_are_mailed_to_the_teachers_with_an_address(session, settings, client, admin_client, job_queue, teacher):
    update_row(session, teacher, email="berg@school.example")

    response = admin_client.submit_form("/pairing/mail")

    mail = session.scalars(select(OutgoingMail)).one()
    pairing_code = re.search(r"\w{4}-\w{4}-\w{4}", decrypt_text(settings, mail.encrypted_body))[0]
    assert job_queue.job_names == ["send_queued_mail"]
    assert (mail.recipient, get_paired_teacher_name(client, pairing_code)) == ("berg@school.example", "Anna Berg")
    assert get_text(response, "#flash") == "Pairing code mailed to 1 teacher."


@pytest.mark.usefixtures("licence", "teacher")
def test_mail_is_refused_without_an_smtp_server(settings, admin_client):
    settings.smtp_host = None

    assert "Mail is not set up on this server." in get_text(admin_client.submit_form("/pairing/mail"))


@pytest.mark.usefixtures("colleague")
def test_teachers_without_an_address_are_counted(session, admin_client, teacher):
    update_row(session, teacher, email="berg@school.example")

    assert "1 teacher has no email address" in get_text(admin_client.open_page("/pairing"))


def test_teacher_whose_code_expired_needs_another(session, admin_client, teacher, colleague):
    for owner, day_count in [(teacher, -1), (colleague, 1)]:
        expires_at = datetime.now(UTC) + timedelta(days=day_count)
        save_row(session, PairingCode(code_hash=owner.id, teacher_id=owner.id, expires_at=expires_at))

    rows = get_rows(admin_client.open_page("/pairing", state="without_code"))

    assert [(cells[0], cells[3]) for cells in rows] == [("Anna Berg BER", "Expired")]
