import datetime
from uuid import UUID

from pydantic import Field

from pultino.schemas import ApiModel, Identifier, StorableText, VersionedRecord


class AbsencePayload(ApiModel):
    course_id: Identifier
    student_id: Identifier
    date: datetime.date
    hours: int = Field(ge=1, le=12)
    excused: bool
    note: StorableText = Field(max_length=200)


class AbsenceSchema(AbsencePayload, VersionedRecord):
    id: UUID
    course_name: str = Field(description="A class teacher also receives absences of courses outside the download.")


class ColleagueAbsenceSchema(ApiModel):
    """An absence of one of the teacher's students in a colleague's course. Its note can hold health data."""

    student_id: str
    date: datetime.date
    hours: int


class ExternalAbsenceTotalSchema(ApiModel):
    """Hours that the school system counts beyond the dated entries on this server."""

    course_id: str
    student_id: str
    hours: int
    unexcused_hours: int
