"""A teacher's sign-in: the device first, then the throttle, then the credentials."""

import logging
from uuid import uuid4

from sqlalchemy.orm import Session

from pultino.auth.access import check_access, log_refusal
from pultino.auth.schemas import SessionRequest
from pultino.auth.throttle import MAX_ATTEMPT_COUNT, cancel_attempt, count_attempt, reset_attempts
from pultino.auth.tokens import Caller
from pultino.devices.service import authenticate_device
from pultino.errors import ApiError
from pultino.school_system.accounts import find_teacher_id
from pultino.school_system.connection import SchoolSystemFactory
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.protocol import Account
from pultino.settings import Settings
from pultino.sync.events import record_sync_event

# Higher than one device's limit, so that failures on one device do not lock the teacher's other device.
MAX_ACCOUNT_ATTEMPT_COUNT = 2 * MAX_ATTEMPT_COUNT

logger = logging.getLogger(__name__)


def authenticate_teacher(
    session: Session, settings: Settings, open_school_system: SchoolSystemFactory, request: SessionRequest
) -> Caller:
    device = authenticate_device(session, request.device_id, request.device_secret)
    caller = Caller(device.teacher_id, device.id, sync_event_id=uuid4())
    check_access(session, caller)
    # Without teacher_id, a teacher could lock out a colleague. Without the username, a teacher's own sign-in would
    # reset the count of their failures under another username.
    account_key = f"account:{device.teacher_id}:{request.username.strip().casefold()}"
    limit_by_key = {account_key: MAX_ACCOUNT_ATTEMPT_COUNT, f"device:{device.id}": MAX_ATTEMPT_COUNT}
    with log_refusal(session, caller):
        for key, max_attempt_count in limit_by_key.items():
            count_attempt(session, key, max_attempt_count)
        try:
            school_system = open_school_system(session, settings)
            # The commit returns the connection to the pool for the duration of the HTTP call.
            session.commit()
            account = school_system.verify_credentials(request.username.strip(), request.password)
        except SchoolSystemError as error:
            logger.warning("The school system could not verify credentials: %s", error.code)
            for key in limit_by_key:
                cancel_attempt(session, key)
            session.commit()
            raise ApiError("school_system_unavailable", f"the school system failed with {error.code}") from error
        check_account(session, account, caller.teacher_id)
    for key in limit_by_key:
        reset_attempts(session, key)
    record_sync_event(session, caller)
    session.commit()
    return caller


def check_account(session: Session, account: Account | None, expected_teacher_id: str) -> None:
    teacher_id = find_teacher_id(session, account) if account else None
    if account and teacher_id is None:
        raise ApiError("account_not_mapped", "the account is not mapped to a teacher")
    if teacher_id != expected_teacher_id:
        raise ApiError("invalid_credentials", "username and password are not those of the device's teacher")
