from uuid import uuid4

import pytest

from pultino.devices.service import approve_device, revoke_device
from tests.support.builders import DEVICE_SECRET, create_device
from tests.support.device_client import get_error

SECRET_HEADERS = {"X-Device-Secret": DEVICE_SECRET}


def get_status(client, device):
    return client.get(f"/devices/{device.id}", headers=SECRET_HEADERS).json()["status"]


@pytest.mark.parametrize("status", ["pending", "approved", "revoked"])
def test_device_reads_its_status(client, session, teacher, status):
    assert get_status(client, create_device(session, teacher, status=status)) == status


def test_wrong_secret_and_unknown_id_get_the_same_response(client, device):
    wrong_secret_response = client.get(f"/devices/{device.id}", headers={"X-Device-Secret": "f" * 64})
    unknown_id_response = client.get(f"/devices/{uuid4()}", headers=SECRET_HEADERS)

    assert get_error(wrong_secret_response) == (404, "device_unknown")
    assert unknown_id_response.json() == wrong_secret_response.json()


@pytest.mark.parametrize(("status", "expected_status"), [("pending", "approved"), ("revoked", "revoked")])
def test_approval_changes_only_a_pending_device(client, session, teacher, status, expected_status):
    device = create_device(session, teacher, status=status)

    approve_device(session, device.id)
    session.commit()

    assert get_status(client, device) == expected_status


def test_unpairing_revokes_the_device(client, device):
    client.delete(f"/devices/{device.id}", headers=SECRET_HEADERS)

    assert get_status(client, device) == "revoked"


def test_unpairing_a_revoked_device_succeeds(client, session, device):
    revoke_device(session, device.id)
    session.commit()

    assert client.delete(f"/devices/{device.id}", headers=SECRET_HEADERS).status_code == 204
