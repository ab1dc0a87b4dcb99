"""The school system's current term, in our vocabulary."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from typing import Generic, Literal, NamedTuple, TypeVar

from pultino.roster.models import CourseKind, GradeScale

Stage = Literal["primary", "lower_secondary", "upper_secondary"]
ValueT = TypeVar("ValueT")


class Field(NamedTuple, Generic[ValueT]):
    """One writable value. id is opaque. An edit in the school system sets revision to its time in milliseconds."""

    id: str
    value: ValueT
    revision: int


# The value is on the grades1to6 scale, or a code without a number, whatever the course's scale.
GradeField = Field[str | None]


class AbsenceFields(NamedTuple):
    hours: Field[int]
    unexcused_hours: Field[int]


@dataclass(frozen=True, slots=True)
class SnapshotTerm:
    id: str
    school_year: str
    half: int


@dataclass(frozen=True, slots=True)
class SnapshotTeacher:
    id: str
    short_code: str
    display_name: str
    last_name: str
    email: str | None
    is_active: bool


@dataclass(frozen=True, slots=True)
class SnapshotStudent:
    id: str
    first_name: str
    last_name: str
    class_label: str
    stage: Stage
    term_absences: AbsenceFields


@dataclass(frozen=True, slots=True)
class SnapshotColumn:
    id: str
    title: str
    relative_weight: float


@dataclass(frozen=True, slots=True)
class StudentResults:
    """One student's fields in one subject course. A warning with warning_issued_on can no longer change."""

    partial_grades_by_column_id: dict[str, GradeField]
    report_grade: GradeField
    warning: Field[bool]
    warning_issued_on: date | None


@dataclass(frozen=True, slots=True)
class SnapshotCourse:
    """A class teacher's course has no subject, no columns and no results.

    The two functions return fields by student ID. They build them anew, since a whole school's would need much memory.
    """

    id: str
    name: str
    subject: str | None
    year_group: str | None
    kind: CourseKind
    default_grade_scale: GradeScale
    teacher_ids: list[str]
    student_ids: list[str]
    columns: list[SnapshotColumn]
    build_results: Callable[[], dict[str, StudentResults]] = field(default=dict, compare=False)
    build_absences: Callable[[], dict[str, AbsenceFields]] = field(default=dict, compare=False)


@dataclass(frozen=True, slots=True)
class Snapshot:
    school_number: str
    term: SnapshotTerm
    teachers: list[SnapshotTeacher]
    students: list[SnapshotStudent]
    courses: list[SnapshotCourse]
