from collections.abc import Sequence
from datetime import datetime
from typing import Literal

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import Session

from pultino.admin.listing import match_search
from pultino.devices.models import Device, PairingCode
from pultino.roster.models import Teacher

PairingState = Literal["", "without_device", "without_code"]

TEACHER_ORDER = (Teacher.last_name, Teacher.display_name, Teacher.id)


def select_active_teachers(search: str = "") -> Select[Teacher]:
    return (
        select(Teacher)
        .where(Teacher.is_active, match_search(search, Teacher.display_name, Teacher.short_code))
        .order_by(*TEACHER_ORDER)
    )


def list_active_teachers(session: Session) -> Sequence[Teacher]:
    return session.scalars(select_active_teachers()).all()


def select_pairing_states(search: str, state: PairingState) -> Select[Teacher, int, datetime, bool]:
    """Select each teacher, their unrevoked devices' count, and their newest unused code's expiry and validity."""
    device_count = (
        select(func.count()).where(Device.teacher_id == Teacher.id, Device.status != "revoked").scalar_subquery()
    )
    code_expires_at = (
        select(func.max(PairingCode.expires_at))
        .where(PairingCode.teacher_id == Teacher.id, PairingCode.used_by_device_id.is_(None))
        .scalar_subquery()
    )
    has_valid_code = func.coalesce(code_expires_at > func.now(), False)
    condition_by_state = {
        "": true(),
        "without_device": device_count == 0,
        "without_code": (device_count == 0) & ~has_valid_code,
    }
    statement = select_active_teachers(search).where(condition_by_state[state])
    return statement.with_only_columns(Teacher, device_count, code_expires_at, has_valid_code)
