"""The check of device and teacher that precedes a sign-in and every request with a token."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from pultino.auth.tokens import Caller
from pultino.devices.models import Device
from pultino.errors import ApiError, ErrorCode
from pultino.queries import TEACHER_ID
from pultino.roster.models import Teacher
from pultino.sync.events import record_sync_event

ACCESS_ERROR_CODES: tuple[ErrorCode, ...] = ("device_pending", "device_revoked", "teacher_inactive")

SELECT_DEVICE_ACCESS = (
    select(Device.status, Teacher.is_active.label("is_teacher_active"))
    .join_from(Device, Teacher)
    .where(Device.id == bindparam("device_id"), Device.teacher_id == TEACHER_ID)
)


@contextmanager
def log_refusal(session: Session, caller: Caller) -> Iterator[None]:
    """On an ApiError, roll back, and commit its code to the sync log before it propagates."""
    try:
        yield
    except ApiError as error:
        session.rollback()
        record_sync_event(session, caller, error.code)
        session.commit()
        raise


def check_access(session: Session, caller: Caller) -> None:
    device = session.execute(SELECT_DEVICE_ACCESS, caller._asdict()).one_or_none()
    if device is None:
        raise ApiError("session_expired", f"device {caller.device_id} of the bearer token does not exist")
    with log_refusal(session, caller):
        if device.status == "revoked":
            raise ApiError("device_revoked", f"device {caller.device_id} is revoked")
        if device.status != "approved":
            raise ApiError("device_pending", f"device {caller.device_id} is not approved")
        if not device.is_teacher_active:
            raise ApiError("teacher_inactive", f"teacher {caller.teacher_id} is inactive in the school system")
