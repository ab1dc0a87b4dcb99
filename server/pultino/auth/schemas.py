from uuid import UUID

from pydantic import Field

from pultino.devices.schemas import DeviceSecret
from pultino.schemas import ApiModel, StorableText


class SessionRequest(ApiModel):
    username: StorableText = Field(max_length=200)
    password: StorableText = Field(max_length=1000, repr=False)
    device_id: UUID
    device_secret: DeviceSecret = Field(repr=False)


class SessionResponse(ApiModel):
    token: str
    expires_in_seconds: int
