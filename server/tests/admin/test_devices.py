import pytest

from tests.support.admin_client import get_row_titles, get_rows, get_text
from tests.support.builders import create_device, update_row
from tests.support.device_client import get_error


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
