from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select, update

from pultino.admin.accounts import create_administrator
from pultino.devices.models import Device, PairingCode
from pultino.devices.pairing_codes import hash_pairing_code
from pultino.devices.service import issue_pairing_code
from pultino.jobs.models import OutgoingMail
from tests.support.builders import create_licence, update_row
from tests.support.database import listen_for_topics
from tests.support.device_client import build_pair_request, get_error


@pytest.fixture
def pairing_code(session, teacher):
    create_licence(session)
    code, _ = issue_pairing_code(session, teacher.id)
    session.commit()
    return code


def pair_device(client, pairing_code, **fields):
    return client.post("/devices/pair", json=build_pair_request(pairing_code, **fields))


def test_pairing_registers_a_pending_device_for_the_codes_teacher(client, pairing_code):
    assert pair_device(client, pairing_code).json() == {"status": "pending", "teacherName": "Anna Berg"}


@pytest.mark.parametrize("typed_code", ["01ab-cdef-1234", " 01AB CDEF 1234\n", "OIABCDEFl234", "01AB–CDEF–1234"])
def test_code_is_accepted_as_people_type_it(client, session, pairing_code, typed_code):
    session.execute(update(PairingCode).values(code_hash=hash_pairing_code("01AB-CDEF-1234")))
    session.commit()

    assert pair_device(client, typed_code).status_code == 200


def test_neither_code_nor_secret_is_stored(client, session, pairing_code):
    pair_device(client, pairing_code, deviceSecret="ab" * 32).raise_for_status()

    stored_text = str(session.execute(select(Device.__table__.join(PairingCode.__table__))).one())
    assert "ab" * 32 not in stored_text
    assert pairing_code.replace("-", "") not in stored_text.replace("-", "")


def test_unknown_code_is_refused(client, pairing_code):
    assert get_error(pair_device(client, "AAAA-AAAA-AAAA")) == (400, "pairing_code_invalid")


def test_expired_code_is_refused(client, session, pairing_code):
    update_row(session, session.scalar(select(PairingCode)), expires_at=datetime.now(UTC))

    assert get_error(pair_device(client, pairing_code)) == (400, "pairing_code_expired")


def test_used_code_is_refused(client, pairing_code):
    pair_device(client, pairing_code)

    assert get_error(pair_device(client, pairing_code)) == (400, "pairing_code_used")


def test_concurrent_requests_with_one_code_pair_one_device(client, pairing_code):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: pair_device(client, pairing_code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_repeated_request_succeeds_and_notifies_once(client, pairing_code, job_queue):
    request = build_pair_request(pairing_code)
    client.post("/devices/pair", json=request)

    response = client.post("/devices/pair", json=request)

    assert response.json()["status"] == "pending"
    assert job_queue.job_names == ["send_queued_mail"]


def test_repeated_request_needs_the_same_secret(client, pairing_code):
    request = build_pair_request(pairing_code)
    client.post("/devices/pair", json=request)

    response = client.post("/devices/pair", json=request | {"deviceSecret": "f" * 64})

    assert get_error(response) == (400, "pairing_code_used")


def test_existing_device_id_cannot_be_paired_again(client, pairing_code, device):
    assert get_error(pair_device(client, pairing_code, deviceId=str(device.id))) == (422, "invalid_request")


@pytest.mark.parametrize("valid_until", [None, date(2020, 7, 31)])
def test_pairing_needs_a_valid_licence(client, session, pairing_code, valid_until):
    create_licence(session, valid_until)

    assert get_error(pair_device(client, pairing_code)) == (403, "licence_invalid")


def test_code_stays_usable_after_a_licence_refusal(client, session, pairing_code):
    create_licence(session, valid_until=None)
    pair_device(client, pairing_code)
    create_licence(session)

    assert pair_device(client, pairing_code).status_code == 200


def test_code_of_an_inactive_teacher_is_refused(client, session, teacher, pairing_code):
    update_row(session, teacher, is_active=False)

    assert get_error(pair_device(client, pairing_code)) == (403, "teacher_inactive")


def test_device_with_the_teachers_data_is_paired(client, teacher, pairing_code):
    assert pair_device(client, pairing_code, teacherId=teacher.id).status_code == 200


def test_device_with_a_colleagues_data_is_refused_and_the_code_stays_usable(client, colleague, pairing_code):
    response = pair_device(client, pairing_code, teacherId=colleague.id)

    assert get_error(response) == (400, "pairing_code_other_teacher")
    assert pair_device(client, pairing_code).status_code == 200


def test_pairing_queues_a_mail_to_the_administrator(client, session, settings, pairing_code):
    settings.smtp_host, settings.mail_sender = "localhost", "pultino@school.example"
    create_administrator(session, "admin", "a long test password", "Admin", "admin@school.example")
    session.commit()

    pair_device(client, pairing_code)

    assert session.scalars(select(OutgoingMail.recipient)).all() == ["admin@school.example"]


def test_pairing_notifies_the_devices_page(client, database_url, pairing_code):
    with listen_for_topics(database_url) as topics:
        pair_device(client, pairing_code)

        assert next(topics) == "devices"
