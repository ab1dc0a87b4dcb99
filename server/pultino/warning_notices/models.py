import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base
from pultino.roster.models import CourseId, StudentId
from pultino.sync.models import VersionColumns


class WarningNotice(VersionColumns, Base):
    """A notice without an author mirrors a flag that was set in the school system."""

    __tablename__ = "warning_notices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    course_id: Mapped[CourseId] = mapped_column(index=True)
    student_id: Mapped[StudentId]
    grade: Mapped[str | None]
    date: Mapped[datetime.date | None]
    reason: Mapped[str]
    issued_on: Mapped[datetime.date | None]
