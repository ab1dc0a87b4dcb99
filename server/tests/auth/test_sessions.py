from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from pultino.database import POOL_OVERFLOW
from pultino.integrations import Integrations
from pultino.school_system.accounts import save_account_mapping
from pultino.school_system.errors import SchoolSystemError
from pultino.sync.models import SyncEvent
from tests.support.builders import create_device, create_teacher, update_row
from tests.support.database import get_engine, listen_for_topics
from tests.support.device_client import build_token_headers, get_error
from tests.support.school_system import GENERAL_USERNAME, PASSWORD, FakeSchoolSystem


def test_sign_in_returns_a_token_that_the_api_accepts(client, request_session, device):
    token = request_session(device).json()["token"]

    assert client.get("/sync/download", headers=build_token_headers(device, token)).status_code == 200


def test_token_lasts_15_minutes(request_session, device):
    assert request_session(device).json()["expiresInSeconds"] == 900


def test_spaces_around_the_username_are_ignored(request_session, device, teacher):
    assert request_session(device, username=f" {teacher.id} ").status_code == 200


def test_password_is_taken_exactly_as_typed(request_session, device):
    assert get_error(request_session(device, password=PASSWORD.strip())) == (401, "invalid_credentials")


def test_colleagues_credentials_get_the_response_of_a_wrong_password(request_session, device, colleague):
    response = request_session(device, username=colleague.id)

    assert response.status_code == 401
    assert response.json() == request_session(device, password="wrong").json()


def test_wrong_device_secret_is_refused(request_session, device):
    assert get_error(request_session(device, deviceSecret="f" * 64)) == (404, "device_unknown")


def test_revocation_is_reported_even_with_a_wrong_password(request_session, session, device):
    update_row(session, device, status="revoked")

    assert get_error(request_session(device, password="wrong")) == (403, "device_revoked")


def test_general_account_without_a_mapping_is_refused(request_session, device):
    assert get_error(request_session(device, username=GENERAL_USERNAME)) == (403, "account_not_mapped")


def test_general_account_signs_in_as_its_mapped_teacher(request_session, session, device, teacher):
    save_account_mapping(session, GENERAL_USERNAME, teacher.id)
    session.commit()

    assert request_session(device, username=GENERAL_USERNAME).status_code == 200


def test_school_system_failure_is_not_reported_as_a_wrong_password(request_session, device, monkeypatch):
    monkeypatch.setattr(FakeSchoolSystem, "verify_credentials", Mock(side_effect=SchoolSystemError("timeout", "")))

    assert get_error(request_session(device)) == (503, "school_system_unavailable")


@pytest.mark.parametrize(
    ("status", "password", "expected_code"),
    [
        ("approved", PASSWORD, None),
        ("approved", "wrong", "invalid_credentials"),
        ("pending", PASSWORD, "device_pending"),
        ("revoked", PASSWORD, "device_revoked"),
    ],
)
def test_each_sign_in_is_logged_with_its_outcome(request_session, session, device, status, password, expected_code):
    update_row(session, device, status=status)

    request_session(device, password=password)

    assert session.execute(select(SyncEvent.device_id, SyncEvent.error_code)).all() == [(device.id, expected_code)]


def test_sign_in_notifies_the_sync_log_page(request_session, database_url, device):
    with listen_for_topics(database_url) as topics:
        request_session(device)

        assert next(topics) == "sync-log"


def test_no_database_connection_is_held_while_the_password_is_checked(app, request_session, device, monkeypatch):
    pool = get_engine(app.state.session_factory).pool
    connection_counts = []
    monkeypatch.setattr(FakeSchoolSystem, "verify_credentials", lambda *_: connection_counts.append(pool.checkedout()))

    request_session(device)

    assert connection_counts == [0]


def test_download_succeeds_while_all_sign_ins_wait_for_the_school_system(
    request_session, session, device_client, monkeypatch
):
    devices = [create_device(session, create_teacher(session)) for _ in range(POOL_OVERFLOW)]
    barrier = Barrier(len(devices) + 1, timeout=60)

    def block_until_download_ends(*_):
        barrier.wait()
        barrier.wait()

    monkeypatch.setattr(FakeSchoolSystem, "verify_credentials", block_until_download_ends)
    with ThreadPoolExecutor(len(devices)) as executor:
        executor.map(request_session, devices)
        barrier.wait()
        response = device_client.request_download()
        barrier.wait()

    assert response.status_code == 200


def test_sign_in_without_a_stored_connection_reports_the_school_system(app, job_queue, request_session, device):
    app.state.integrations = Integrations(job_queue)

    assert get_error(request_session(device)) == (503, "school_system_unavailable")
