from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, false
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base
from pultino.roster.models import CourseId, Source, StudentId
from pultino.sync.models import VersionColumns


class PartialColumn(Base):
    __tablename__ = "partial_columns"
    __table_args__ = (CheckConstraint("weight_percent BETWEEN 0 AND 100", name="weight_percent_range"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    course_id: Mapped[CourseId] = mapped_column(index=True)
    title: Mapped[str] = mapped_column(index=True)
    weight_percent: Mapped[int]
    order: Mapped[int]
    source: Mapped[Source]
    is_hidden: Mapped[bool] = mapped_column(server_default=false())
    is_archived: Mapped[bool] = mapped_column(server_default=false())


class GradeColumns(VersionColumns):
    value: Mapped[str]
    # Null for a code without a number, such as NB.
    numeric_value: Mapped[Decimal | None] = mapped_column(Numeric(4, 2))


class PartialGrade(GradeColumns, Base):
    __tablename__ = "partial_grades"

    column_id: Mapped[str] = mapped_column(ForeignKey("partial_columns.id", ondelete="CASCADE"), primary_key=True)
    student_id: Mapped[StudentId] = mapped_column(primary_key=True)
    course_id: Mapped[CourseId] = mapped_column(index=True)


class ReportGrade(GradeColumns, Base):
    __tablename__ = "report_grades"

    course_id: Mapped[CourseId] = mapped_column(primary_key=True)
    student_id: Mapped[StudentId] = mapped_column(primary_key=True)
