from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

from sqlalchemy import func, select, update

from pultino.auth.models import ThrottleCounter
from pultino.auth.throttle import count_attempt, delete_expired_counters
from pultino.school_system.errors import SchoolSystemError
from pultino.sync.models import SyncEvent
from tests.support.builders import create_device, create_teacher
from tests.support.device_client import get_error
from tests.support.school_system import GENERAL_USERNAME, FakeSchoolSystem


def send_wrong_passwords(request_session, device, attempt_count, **fields):
    return [request_session(device, password="wrong", **fields).status_code for _ in range(attempt_count)]


def expire_counters(session):
    session.execute(update(ThrottleCounter).values(expires_at=func.now()))
    session.commit()


def test_correct_password_is_refused_after_five_failures(request_session, device):
    send_wrong_passwords(request_session, device, 5)

    response = request_session(device)

    assert get_error(response) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_throttled_attempt_is_logged(request_session, session, device):
    send_wrong_passwords(request_session, device, 6)

    assert session.scalar(select(SyncEvent.error_code).order_by(SyncEvent.at.desc())) == "too_many_attempts"


def test_concurrent_attempts_cannot_exceed_the_limit(request_session, device):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: request_session(device, password="wrong"), range(8)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_throttle_ends_with_its_window(request_session, session, device):
    send_wrong_passwords(request_session, device, 6)
    expire_counters(session)

    assert request_session(device).status_code == 200


def test_successful_sign_in_resets_the_counter(request_session, device):
    send_wrong_passwords(request_session, device, 4)
    request_session(device)

    assert send_wrong_passwords(request_session, device, 5) == [401] * 5


def test_own_sign_in_does_not_reset_the_failures_under_another_username(request_session, device):
    for _ in range(2):
        send_wrong_passwords(request_session, device, 4, username=GENERAL_USERNAME)
        request_session(device).raise_for_status()

    assert send_wrong_passwords(request_session, device, 3, username=GENERAL_USERNAME.upper()) == [401, 401, 429]


def test_throttled_device_does_not_block_the_teachers_other_device(request_session, session, teacher, device):
    send_wrong_passwords(request_session, device, 12)

    assert request_session(create_device(session, teacher)).status_code == 200


def test_account_is_throttled_across_devices(request_session, session, teacher, device):
    send_wrong_passwords(request_session, create_device(session, teacher), 5)
    send_wrong_passwords(request_session, create_device(session, teacher), 5)

    assert request_session(device).status_code == 429


def test_failures_under_a_colleagues_username_do_not_block_the_colleague(request_session, session, teacher, colleague):
    for _ in range(2):
        send_wrong_passwords(request_session, create_device(session, teacher), 5, username=colleague.id)

    assert request_session(create_device(session, colleague)).status_code == 200


def test_attempts_during_a_school_system_outage_do_not_count(request_session, device):
    with patch.object(FakeSchoolSystem, "verify_credentials", side_effect=SchoolSystemError("unreachable", "")):
        send_wrong_passwords(request_session, device, 6)

    assert request_session(device).status_code == 200


def test_60_teachers_sign_in_from_one_ip_address(request_session, session):
    devices = [create_device(session, create_teacher(session)) for _ in range(60)]

    assert {request_session(device).status_code for device in devices} == {200}


def test_only_expired_counters_are_deleted(session):
    count_attempt(session, "expired")
    expire_counters(session)
    count_attempt(session, "current")

    delete_expired_counters(session)

    assert session.scalars(select(ThrottleCounter.expires_at > func.now())).all() == [True]
