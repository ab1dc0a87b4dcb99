from datetime import date
from typing import Annotated, Literal

from sqlalchemy import Computed, ForeignKey, Index, false, func, true
from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base, JsonObject, SortableName, Version

CourseKind = Literal["class", "course"]
GradeScale = Literal["grades1to6", "points0to15"]
Source = Literal["school_system", "administrator"]

CourseId = Annotated[str, mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))]
StudentId = Annotated[str, mapped_column(ForeignKey("students.id"))]
TeacherId = Annotated[str, mapped_column(ForeignKey("teachers.id"))]


class Teacher(Base):
    __tablename__ = "teachers"

    id: Mapped[str] = mapped_column(primary_key=True)
    short_code: Mapped[SortableName]
    display_name: Mapped[SortableName]
    last_name: Mapped[SortableName]
    email: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(server_default=true())


class Term(Base):
    __tablename__ = "terms"

    id: Mapped[str] = mapped_column(primary_key=True)
    school_year: Mapped[str]
    half: Mapped[int]
    grade_entry_open: Mapped[bool] = mapped_column(server_default=false())
    is_current: Mapped[bool] = mapped_column(server_default=false())
    is_offered: Mapped[bool] = mapped_column(server_default=true())


class Course(Base):
    """A teaching group. A class teacher's course has no subject."""

    __tablename__ = "courses"

    id: Mapped[str] = mapped_column(primary_key=True)
    term_id: Mapped[str] = mapped_column(ForeignKey("terms.id", ondelete="CASCADE"), index=True)
    name: Mapped[SortableName]
    subject: Mapped[SortableName | None]
    year_group: Mapped[str | None]
    kind: Mapped[CourseKind]
    grade_scale: Mapped[GradeScale]
    server_version: Mapped[Version] = mapped_column(server_default="0")
    is_active: Mapped[bool] = mapped_column(server_default=true())


# Padding sorts year group 9 before 10.
COURSE_ORDER = (func.lpad(Course.year_group, 8, "0"), Course.subject.nulls_first(), Course.name, Course.id)
Index("ix_courses_order", Course.term_id, *COURSE_ORDER)


class CourseAssignment(Base):
    """A teacher has access when access_override is true, or when it is null and is_imported is true."""

    __tablename__ = "course_assignments"

    course_id: Mapped[CourseId] = mapped_column(primary_key=True)
    teacher_id: Mapped[TeacherId] = mapped_column(primary_key=True, index=True)
    is_imported: Mapped[bool] = mapped_column(server_default=false())
    access_override: Mapped[bool | None]


class Student(Base):
    __tablename__ = "students"

    id: Mapped[str] = mapped_column(primary_key=True)
    first_name: Mapped[SortableName]
    last_name: Mapped[SortableName] = mapped_column(index=True)
    class_label: Mapped[str]
    search_text: Mapped[str] = mapped_column(
        Computed("fold_stored_text(first_name || ' ' || last_name || ' ' || class_label)", persisted=True)
    )
    date_of_birth: Mapped[date | None]
    contacts: Mapped[list[JsonObject]] = mapped_column(server_default="[]")
    photo_version: Mapped[str | None]
    photo_source: Mapped[Source | None]
    is_photo_withheld: Mapped[bool] = mapped_column(server_default=false())
    is_active: Mapped[bool] = mapped_column(server_default=true())


class Enrollment(Base):
    __tablename__ = "enrollments"

    course_id: Mapped[CourseId] = mapped_column(primary_key=True)
    student_id: Mapped[StudentId] = mapped_column(primary_key=True, index=True)
    is_active: Mapped[bool] = mapped_column(server_default=true())
