from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pultino.database import Base, CreationTime, JsonObject, SortableName

ActionKind = Literal[
    "signed_in",
    "password_refused",
    "password_changed",
    "password_reset",
    "account_changed",
    "administrator_added",
    "administrator_removed",
    "device_approved",
    "device_revoked",
    "pairing_code_issued",
    "pairing_codes_printed",
    "pairing_codes_mailed",
    "term_opened",
    "term_locked",
    "term_offered",
    "term_withheld",
    "term_deleted",
    "reminders_sent",
    "columns_saved",
    "columns_applied",
    "columns_copied",
    "column_archived",
    "column_restored",
    "column_deleted",
    "shared_column_changed",
    "shared_column_removed",
    "scale_changed",
    "warning_withdrawn",
    "photo_uploaded",
    "photo_removed",
    "photo_withheld",
    "photo_released",
    "student_exported",
    "access_granted",
    "access_removed",
    "exposure_enabled",
    "exposure_disabled",
    "connection_saved",
    "exchange_requested",
    "absence_mode_changed",
    "account_mapped",
    "account_unmapped",
    "absence_total_confirmed",
    "absence_total_resent",
    "licence_saved",
    "restore_finished",
]


class Administrator(Base):
    __tablename__ = "administrators"

    id: Mapped[int] = mapped_column(primary_key=True)
    username: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[SortableName]
    email: Mapped[str | None]
    password_hash: Mapped[str]
    last_sign_in_at: Mapped[datetime | None]


class AdminSession(Base):
    __tablename__ = "admin_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    administrator_id: Mapped[int] = mapped_column(ForeignKey("administrators.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]
    # The confirmation that the next page shows once.
    flash_message: Mapped[str | None]

    administrator: Mapped[Administrator] = relationship(lazy="joined", innerjoin=True)


class AdminAction(Base):
    """An entry of the action log. It stores the author's name, so that it outlives the account."""

    __tablename__ = "admin_actions"

    id: Mapped[int] = mapped_column(primary_key=True)
    at: Mapped[CreationTime] = mapped_column(index=True)
    author_name: Mapped[str]
    author_username: Mapped[str]
    kind: Mapped[ActionKind]
    parameters: Mapped[JsonObject]
