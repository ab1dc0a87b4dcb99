from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, false, func
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base

SCHOOL_ID = 1


class School(Base):
    """The settings of the one school that a deployment serves. The first migration inserts the row."""

    __tablename__ = "school"
    __table_args__ = (CheckConstraint(f"id = {SCHOOL_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    server_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    name: Mapped[str | None]
    licence_number: Mapped[str | None]
    licence_valid_until: Mapped[date | None]
    exposes_photos: Mapped[bool] = mapped_column(server_default=false())
    exposes_date_of_birth: Mapped[bool] = mapped_column(server_default=false())
    exposes_phone: Mapped[bool] = mapped_column(server_default=false())
    exposes_email: Mapped[bool] = mapped_column(server_default=false())
    exposes_guardian: Mapped[bool] = mapped_column(server_default=false())
