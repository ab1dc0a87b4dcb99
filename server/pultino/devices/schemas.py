from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from pultino.devices.models import DeviceStatus
from pultino.schemas import ApiModel, Identifier, StorableText

DeviceSecret = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]


class PairRequest(ApiModel):
    pairing_code: StorableText = Field(max_length=64)
    device_id: UUID
    device_secret: DeviceSecret
    device_name: StorableText = Field(max_length=200)
    app_version: StorableText = Field(max_length=40)
    platform_identifier: StorableText = Field(max_length=200)
    teacher_id: Identifier | None = Field(
        default=None, description="The teacher whose data the device already holds. Another teacher's code is refused."
    )


class DeviceState(ApiModel):
    status: DeviceStatus
    teacher_name: str
