"""The life cycle of a device: pairing, approval and revocation."""

import hmac
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pultino.auth.hashing import hash_text
from pultino.bulk import get_table
from pultino.devices.models import Device, DeviceStatus, PairingCode
from pultino.devices.pairing_codes import generate_pairing_code, hash_pairing_code
from pultino.devices.schemas import PairRequest
from pultino.errors import ApiError
from pultino.live_updates import build_notification, notify_admin_pages
from pultino.roster.models import Teacher
from pultino.school.service import get_school, is_licence_valid

PAIRING_CODE_LIFETIME = timedelta(days=7)


class IssuedPairingCode(NamedTuple):
    code: str
    expires_at: datetime


class Pairing(NamedTuple):
    device: Device
    is_new: bool


UPDATE_LAST_SYNC = (
    update(get_table(Device))
    .where(Device.id == bindparam("device_id"))
    .values(last_sync_at=func.now())
    .returning(build_notification("devices"))
)


def issue_pairing_code(session: Session, teacher_id: str) -> IssuedPairingCode:
    """Create a single-use code. Only its hash is stored, so it cannot be shown again."""
    code = generate_pairing_code()
    expires_at = datetime.now(UTC) + PAIRING_CODE_LIFETIME
    session.add(PairingCode(code_hash=hash_pairing_code(code), teacher_id=teacher_id, expires_at=expires_at))
    return IssuedPairingCode(code, expires_at)


def pair_device(session: Session, request: PairRequest, time_zone: ZoneInfo) -> Pairing:
    """Register a pending device for the code's teacher. A repeated request returns the same device."""
    pairing_code = session.get(PairingCode, hash_pairing_code(request.pairing_code), with_for_update=True)
    if pairing_code is None:
        raise ApiError("pairing_code_invalid", "pairingCode was not issued by this server")
    if request.teacher_id not in (None, pairing_code.teacher_id):
        raise ApiError("pairing_code_other_teacher", f"pairingCode was not issued to teacherId {request.teacher_id}")
    if pairing_code.used_by_device_id is not None:
        device = find_device(session, request.device_id, request.device_secret)
        if device is None or device.id != pairing_code.used_by_device_id:
            raise ApiError("pairing_code_used", "pairingCode was used by another device")
        return Pairing(device, is_new=False)
    if pairing_code.expires_at <= datetime.now(UTC):
        raise ApiError("pairing_code_expired", f"pairingCode expired at {pairing_code.expires_at.isoformat()}")
    if not is_licence_valid(get_school(session), time_zone):
        raise ApiError("licence_invalid", "the school's licence is missing or expired")
    if not session.get_one(Teacher, pairing_code.teacher_id).is_active:
        raise ApiError("teacher_inactive", "the teacher of pairingCode is inactive")
    device = insert_pending_device(session, request, pairing_code.teacher_id)
    pairing_code.used_by_device_id = device.id
    notify_admin_pages(session, "devices")
    return Pairing(device, is_new=True)


def insert_pending_device(session: Session, request: PairRequest, teacher_id: str) -> Device:
    device = session.scalar(
        insert(Device)
        .values(
            id=request.device_id,
            teacher_id=teacher_id,
            secret_hash=hash_text(request.device_secret),
            name=request.device_name,
            app_version=request.app_version,
            platform_identifier=request.platform_identifier,
            status="pending",
        )
        .on_conflict_do_nothing()
        .returning(Device)
    )
    if device is None:
        raise ApiError("invalid_request", f"deviceId {request.device_id} is in use; each pairing needs a new one")
    return device


def find_device(session: Session, device_id: UUID, device_secret: str) -> Device | None:
    device = session.get(Device, device_id)
    return device if device and hmac.compare_digest(device.secret_hash, hash_text(device_secret)) else None


def authenticate_device(session: Session, device_id: UUID, device_secret: str) -> Device:
    """Return the device, whatever its status. A wrong secret gets the same error as an unknown ID."""
    device = find_device(session, device_id, device_secret)
    if device is None:
        raise ApiError("device_unknown", "no device has this ID and secret")
    return device


def approve_device(session: Session, device_id: UUID) -> bool:
    """Return False if the device is not pending. A revoked device has been wiped and must pair again."""
    return change_device_status(session, device_id, ["pending"], "approved")


def revoke_device(session: Session, device_id: UUID) -> bool:
    """Return False if the device is unknown or already revoked."""
    return change_device_status(session, device_id, ["pending", "approved"], "revoked")


def change_device_status(
    session: Session, device_id: UUID, old_statuses: list[DeviceStatus], new_status: DeviceStatus
) -> bool:
    statement = update(Device).where(Device.id == device_id, Device.status.in_(old_statuses)).values(status=new_status)
    is_changed = session.scalar(statement.returning(Device.id)) is not None
    if is_changed:
        notify_admin_pages(session, "devices")
    return is_changed


def record_last_sync(session: Session, device_id: UUID) -> None:
    session.execute(UPDATE_LAST_SYNC, {"device_id": device_id})
