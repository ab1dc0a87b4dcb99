from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base, CreationTime
from pultino.roster.models import TeacherId

DeviceStatus = Literal["pending", "approved", "revoked"]


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    teacher_id: Mapped[TeacherId] = mapped_column(index=True)
    secret_hash: Mapped[str]
    name: Mapped[str]
    app_version: Mapped[str]
    platform_identifier: Mapped[str]
    status: Mapped[DeviceStatus]
    paired_at: Mapped[CreationTime]
    last_sync_at: Mapped[datetime | None]


class PairingCode(Base):
    __tablename__ = "pairing_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    teacher_id: Mapped[TeacherId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    used_by_device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
