from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from pultino.schemas import ApiModel, Identifier, StorableText, VersionedRecord
from pultino.seating.models import ShareStatus

MAX_ROOM_SIZE = 12


class SeatSchema(ApiModel):
    row: int = Field(ge=0, lt=MAX_ROOM_SIZE)
    col: int = Field(ge=0, lt=MAX_ROOM_SIZE)
    active: bool
    student_id: Identifier | None


class RoomSchema(ApiModel):
    name: StorableText = Field(min_length=1, max_length=80)
    rows: int = Field(ge=1, le=MAX_ROOM_SIZE)
    cols: int = Field(ge=1, le=MAX_ROOM_SIZE)
    seats: list[SeatSchema] = Field(max_length=MAX_ROOM_SIZE**2)


class PlanPayload(RoomSchema):
    course_id: Identifier
    shared_from: StorableText | None = Field(max_length=200, description="Name of the colleague who shared it.")


class PlanSchema(PlanPayload, VersionedRecord):
    id: UUID
    owner_id: str
    updated_at: datetime


class ShareRequest(ApiModel):
    share_id: UUID
    to_teacher_id: Identifier


class ShareResponse(ApiModel):
    id: UUID
    status: ShareStatus


class ShareAnswerPayload(ApiModel):
    status: Literal["accepted", "declined"]


class OfferedShareSchema(RoomSchema):
    """A snapshot of a colleague's plan. Seats of students outside the receiver's scope are empty."""

    id: UUID
    from_teacher_id: str
    from_teacher_name: str
    course_name: str
    offered_at: datetime
