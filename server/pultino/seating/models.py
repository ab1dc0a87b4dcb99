from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base, CreationTime, JsonObject
from pultino.roster.models import CourseId, TeacherId
from pultino.sync.models import VersionColumns

ShareStatus = Literal["offered", "accepted", "declined"]


class RoomColumns:
    course_id: Mapped[CourseId] = mapped_column(index=True)
    name: Mapped[str]
    rows: Mapped[int]
    cols: Mapped[int]
    seats: Mapped[list[JsonObject]]


class SeatingPlan(RoomColumns, VersionColumns, Base):
    __tablename__ = "seating_plans"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[TeacherId] = mapped_column(index=True)
    shared_from: Mapped[str | None]


class PlanShare(RoomColumns, Base):
    """A snapshot of a plan. It outlives the plan, so plan_id is not a foreign key."""

    __tablename__ = "plan_shares"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID]
    from_teacher_id: Mapped[TeacherId]
    to_teacher_id: Mapped[TeacherId] = mapped_column(index=True)
    status: Mapped[ShareStatus]
    offered_at: Mapped[CreationTime]
