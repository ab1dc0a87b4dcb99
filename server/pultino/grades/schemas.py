from datetime import datetime

from pydantic import Field

from pultino.schemas import ApiModel, StorableText, VersionedRecord


class GradePayload(ApiModel):
    value: StorableText = Field(max_length=20)


class ColumnSchema(ApiModel):
    id: str
    course_id: str
    title: str
    weight_percent: int
    order: int
    is_transferable: bool = Field(description="False for a column that exists only on this server.")


class PartialGradeGroupSchema(VersionedRecord):
    """The grades of one column that one write stored."""

    column_id: str
    updated_at: datetime
    values_by_student_id: dict[str, str]


class ReportGradeSchema(VersionedRecord):
    course_id: str
    student_id: str
    value: str
