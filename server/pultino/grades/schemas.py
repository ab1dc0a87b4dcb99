from pydantic import Field

from pultino.schemas import ApiModel, Author, StorableText, VersionedRecord


class GradePayload(ApiModel):
    value: StorableText = Field(max_length=20)


class ColumnSchema(ApiModel):
    id: str
    course_id: str
    title: str
    weight_percent: int
    order: int
    is_transferable: bool = Field(description="False for a column that exists only on this server.")


class PartialGradeGroupSchema(ApiModel):
    """One author's grades in one column. The arrays are parallel: the items at one index describe one grade."""

    column_id: str
    author: Author
    student_ids: list[str]
    values: list[str]
    versions: list[int]
    updated_at_seconds: list[int] = Field(description="Unix time of each grade's last write.")


class ReportGradeSchema(VersionedRecord):
    course_id: str
    student_id: str
    value: str
