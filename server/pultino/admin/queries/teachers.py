from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from pultino.admin.listing import match_search
from pultino.devices.models import Device, PairingCode
from pultino.roster.models import Teacher

TEACHER_ORDER = (Teacher.last_name, Teacher.display_name, Teacher.id)


def select_active_teachers(search: str = "") -> Select[Teacher]:
    return (
        select(Teacher)
        .where(Teacher.is_active, match_search(search, Teacher.display_name, Teacher.short_code))
        .order_by(*TEACHER_ORDER)
    )


def list_active_teachers(session: Session) -> Sequence[Teacher]:
    return session.scalars(select_active_teachers()).all()


def select_pairing_states(search: str = "", only_without_device: bool = False) -> Select[Teacher, int, datetime]:
    """Select each active teacher, the number of their unrevoked devices and the expiry of their newest unused code."""
    device_count = (
        select(func.count()).where(Device.teacher_id == Teacher.id, Device.status != "revoked").scalar_subquery()
    )
    code_expires_at = (
        select(func.max(PairingCode.expires_at))
        .where(PairingCode.teacher_id == Teacher.id, PairingCode.used_by_device_id.is_(None))
        .where(PairingCode.expires_at > func.now())
        .scalar_subquery()
    )
    statement = select_active_teachers(search).with_only_columns(Teacher, device_count, code_expires_at)
    return statement.where(device_count == 0) if only_without_device else statement
