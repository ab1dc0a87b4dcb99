from collections import Counter

from sqlalchemy import Select, case, exists, func, select
from sqlalchemy.orm import Session, aliased

from pultino.admin.listing import match_search
from pultino.devices.models import Device, DeviceStatus
from pultino.roster.models import Teacher

STATUS_ORDER = case({"pending": 0, "approved": 1, "revoked": 2}, value=Device.status)
# A device that arrives in a live update must not move another Approve button under the pointer.
ARRIVAL_ORDER = case((Device.status == "pending", Device.paired_at))


def count_devices_by_status(session: Session) -> Counter[DeviceStatus]:
    rows = session.execute(select(Device.status, func.count()).group_by(Device.status))
    return Counter(dict(rows.all()))


def select_devices(search: str, status: str) -> Select[Device, Teacher, bool]:
    """Select each device, its teacher and whether the same phone was paired before. Pending devices come first."""
    earlier_device = aliased(Device)
    was_paired_before = exists().where(
        earlier_device.platform_identifier == Device.platform_identifier,
        earlier_device.platform_identifier != "",
        earlier_device.paired_at < Device.paired_at,
    )
    statement = (
        select(Device, Teacher, was_paired_before)
        .join_from(Device, Teacher)
        .where(match_search(search, Teacher.display_name, Teacher.short_code, Device.name, Device.id))
        .order_by(STATUS_ORDER, ARRIVAL_ORDER, Teacher.last_name, Device.paired_at.desc(), Device.id)
    )
    return statement.where(Device.status == status) if status else statement
