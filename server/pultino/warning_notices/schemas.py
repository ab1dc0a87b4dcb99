import datetime
from uuid import UUID

from pydantic import Field

from pultino.schemas import ApiModel, Identifier, StorableText, VersionedRecord


class WarningPayload(ApiModel):
    course_id: Identifier
    student_id: Identifier
    grade: StorableText = Field(max_length=20)
    date: datetime.date
    reason: StorableText = Field(max_length=500)


class WarningSchema(VersionedRecord):
    """A notice that was set in the school system has no grade, no reason and possibly no date."""

    id: UUID
    course_id: str
    student_id: str
    grade: str | None
    date: datetime.date | None
    reason: str
    issued_on: datetime.date | None = Field(description="The date on which the school sent the notice.")
