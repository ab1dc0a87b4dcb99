import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base
from pultino.roster.models import CourseId, StudentId
from pultino.sync.models import VersionColumns


class Absence(VersionColumns, Base):
    __tablename__ = "absences"
    __table_args__ = (CheckConstraint("hours BETWEEN 1 AND 12", name="hours_range"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    course_id: Mapped[CourseId] = mapped_column(index=True)
    student_id: Mapped[StudentId] = mapped_column(index=True)
    date: Mapped[datetime.date]
    hours: Mapped[int]
    excused: Mapped[bool]
    note: Mapped[str]
