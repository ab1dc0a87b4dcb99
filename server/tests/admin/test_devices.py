import re
from datetime import UTC, datetime, timedelta

import pytest
import segno
from sqlalchemy import select

from pultino.devices.models import PairingCode
from pultino.encryption import decrypt_text
from pultino.jobs.models import OutgoingMail
from tests.support.admin_client import get_row_titles, get_rows, get_text, get_texts
from tests.support.builders import create_device, create_licence, create_teacher, save_row, update_row
from tests.support.device_client import build_pair_request, get_error


@pytest.fixture
def licence(session):
    return create_licence(session)


def get_paired_teacher_name(client, pairing_code):
    return client.post("/devices/pair", json=build_pair_request(pairing_code)).json()["teacherName"]


@pytest.mark.usefixtures("device")
def test_pending_devices_are_listed_first_and_counted_in_the_menu(session, admin_client, colleague):
    create_device(session, colleague, status="pending")

    response = admin_client.open_page("/devices")

    assert get_row_titles(response) == ["Jan Vogel VOG", "Anna Berg BER"]
    assert get_text(response, "#pending-device-count .badge") == "1"


def test_pending_devices_are_listed_in_order_of_arrival(session, admin_client, teacher, colleague):
    for owner in (colleague, teacher):
        create_device(session, owner, status="pending")

    assert get_row_titles(admin_client.open_page("/devices")) == ["Jan Vogel VOG", "Anna Berg BER"]


def test_revoked_device_offers_a_code_for_its_replacement(session, admin_client, teacher):
    create_device(session, teacher, status="revoked")

    assert get_rows(admin_client.open_page("/devices"))[0][-1] == "Issue code Anna Berg"


@pytest.mark.usefixtures("device")
def test_devices_are_filtered_by_status(session, admin_client, colleague):
    create_device(session, colleague, status="revoked")

    assert get_row_titles(admin_client.open_page("/devices", status="revoked")) == ["Jan Vogel VOG"]


def test_phone_that_was_paired_before_is_marked(session, admin_client, teacher, device):
    create_device(session, teacher, status="pending", platform_identifier=device.platform_identifier)

    assert ["Paired before" in cells[1] for cells in get_rows(admin_client.open_page("/devices"))] == [True, False]


@pytest.mark.usefixtures("course")
def test_approved_device_can_download(session, admin_client, device, device_client):
    update_row(session, device, status="pending")

    admin_client.submit_form(f"/devices/{device.id}/approve")

    assert device_client.request_download().status_code == 200


def test_confirmation_is_shown_once(admin_client, device):
    response = admin_client.submit_form(f"/devices/{device.id}/revoke")

    assert get_text(response, "#flash") == "Device “Pixel 9” of Anna Berg revoked."
    assert get_text(admin_client.open_page("/devices"), "#flash") == ""


def test_revoked_device_cannot_be_approved(session, admin_client, teacher):
    device = create_device(session, teacher, status="revoked")

    response = admin_client.submit_form(f"/devices/{device.id}/approve")

    session.refresh(device)
    assert (response.status_code, device.status) == (409, "revoked")


def test_revoke_page_shows_the_last_sync_and_warns_of_unsent_changes(admin_client, device):
    text = get_text(admin_client.open_page(f"/devices/{device.id}/revoke"))

    assert "Last sync Never" in text
    assert "Changes that it has not sent yet will be lost." in text


def test_revoked_device_is_refused(admin_client, device, device_client):
    admin_client.submit_form(f"/devices/{device.id}/revoke")

    assert get_error(device_client.request_download()) == (403, "device_revoked")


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
