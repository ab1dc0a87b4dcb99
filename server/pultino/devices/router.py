from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path, status
from fastapi.security import APIKeyHeader
from sqlalchemy.orm import Session

from pultino.dependencies import AppIntegrations, AppSettings, DatabaseSession
from pultino.devices import service
from pultino.devices.models import Device
from pultino.devices.schemas import DeviceState, PairRequest
from pultino.errors import declare_errors
from pultino.jobs.mail import queue_device_waiting_mail
from pultino.roster.models import Teacher

router = APIRouter(prefix="/devices", tags=["devices"])

device_secret_header = APIKeyHeader(name="X-Device-Secret", scheme_name="DeviceSecret", auto_error=False)


def get_own_device(
    device_id: Annotated[UUID, Path(alias="id")],
    device_secret: Annotated[str | None, Depends(device_secret_header)],
    session: DatabaseSession,
) -> Device:
    return service.authenticate_device(session, device_id, device_secret or "")


OwnDevice = Annotated[Device, Depends(get_own_device)]


@router.post(
    "/pair",
    responses=declare_errors(
        "pairing_code_invalid",
        "pairing_code_used",
        "pairing_code_expired",
        "pairing_code_other_teacher",
        "licence_invalid",
        "teacher_inactive",
    ),
)
def pair_device(
    request: PairRequest,
    session: DatabaseSession,
    settings: AppSettings,
    integrations: AppIntegrations,
    background_tasks: BackgroundTasks,
) -> DeviceState:
    """Registers the device for approval. Repeating the request succeeds and returns the current state."""
    device, is_new = service.pair_device(session, request, settings.time_zone)
    state = build_device_state(session, device)
    if is_new:
        queue_device_waiting_mail(session, settings, state.teacher_name, device.name)
        background_tasks.add_task(integrations.job_queue.enqueue_job, "send_queued_mail")
    return state


@router.get("/{id}", responses=declare_errors("device_unknown"))
def get_device_state(device: OwnDevice, session: DatabaseSession) -> DeviceState:
    """Succeeds for a revoked device too."""
    return build_device_state(session, device)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=declare_errors("device_unknown"))
def unpair_device(device: OwnDevice, session: DatabaseSession) -> None:
    """Revokes the device. Repeating the request succeeds."""
    service.revoke_device(session, device.id)


def build_device_state(session: Session, device: Device) -> DeviceState:
    return DeviceState(status=device.status, teacher_name=session.get_one(Teacher, device.teacher_id).display_name)
