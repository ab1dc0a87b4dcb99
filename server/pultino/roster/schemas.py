from datetime import date
from typing import Literal, NotRequired

from pydantic import Field
from typing_extensions import TypedDict

from pultino.roster.models import CourseKind, GradeScale
from pultino.schemas import ApiModel

ContactKind = Literal["phone", "email", "guardian"]


class TeacherSchema(ApiModel):
    id: str
    short_code: str
    display_name: str


class TermSchema(ApiModel):
    id: str
    school_year: str = Field(examples=["2026/27"])
    half: int
    grade_entry_open: bool
    is_current: bool


class CourseSchema(ApiModel):
    id: str
    term_id: str
    name: str
    subject: str | None = Field(description="Null for a class teacher's course.")
    kind: CourseKind
    grade_scale: GradeScale
    server_version: int


class ContactSchema(ApiModel):
    kind: ContactKind
    label: str = Field(description="The school's own text, such as a phone number's type. May be empty.")
    value: str


class StudentSchema(TypedDict):
    """A field that the school does not expose, or that has no value, is absent."""

    id: str
    first_name: str
    last_name: str
    class_label: str
    date_of_birth: NotRequired[date]
    photo_version: NotRequired[str]
    contacts: NotRequired[list[ContactSchema]]


class EnrollmentSchema(ApiModel):
    course_id: str
    student_id: str
