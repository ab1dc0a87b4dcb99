from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.errors import RefusalError
from pultino.admin.i18n import translate_message as _
from pultino.admin.listing import ListFilters, fetch_page
from pultino.admin.models import ActionKind
from pultino.admin.queries.devices import select_devices
from pultino.devices.models import Device, DeviceStatus
from pultino.devices.service import approve_device, revoke_device
from pultino.roster.models import Teacher

router = APIRouter(prefix="/devices")


class DeviceFilters(ListFilters):
    status: Literal["", DeviceStatus] = ""


def complete_device_action(context: RequestContext, kind: ActionKind, device: Device) -> Response:
    teacher = context.session.get_one(Teacher, device.teacher_id)
    return context.complete_action(kind, "/devices", device=device.name, teacher=teacher.display_name)


@router.get("")
def show_devices(context: AdminContext, filters: Annotated[DeviceFilters, Query()]) -> Response:
    page = fetch_page(context.session, select_devices(filters.search, filters.status), filters.page)
    return context.render_page("devices", page=page, filters=filters)


@router.post("/{device_id}/approve")
def submit_approval(context: AdminContext, device_id: UUID) -> Response:
    device = context.session.get_one(Device, device_id)
    # A double click or a second administrator may have approved it already.
    if not approve_device(context.session, device_id) and device.status != "approved":
        raise RefusalError(_("This device was revoked. The teacher needs a new pairing code."))
    return complete_device_action(context, "device_approved", device)


@router.get("/{device_id}/revoke")
def confirm_revocation(context: AdminContext, device_id: UUID) -> Response:
    device = context.session.get_one(Device, device_id)
    teacher = context.session.get_one(Teacher, device.teacher_id)
    return context.render_page("device_revoke", device=device, teacher=teacher)


@router.post("/{device_id}/revoke")
def submit_revocation(context: AdminContext, device_id: UUID) -> Response:
    device = context.session.get_one(Device, device_id)
    revoke_device(context.session, device_id)
    return complete_device_action(context, "device_revoked", device)
