from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field
from pydantic.dataclasses import dataclass
from typing_extensions import TypedDict

from pultino.absences.schemas import AbsenceSchema, ColleagueAbsenceSchema, ExternalAbsenceTotalSchema
from pultino.grades.schemas import ColumnSchema, PartialGradeGroupSchema, ReportGradeSchema
from pultino.roster.models import GradeScale
from pultino.roster.schemas import CourseSchema, EnrollmentSchema, StudentSchema, TeacherSchema, TermSchema
from pultino.schemas import ApiModel, StorableText, VersionNumber
from pultino.school.schemas import ExposureSchema
from pultino.seating.schemas import OfferedShareSchema, PlanSchema
from pultino.sync.models import ChangeStatus, Entity, RejectionCode
from pultino.warning_notices.schemas import WarningSchema

MAX_CHANGES_PER_UPLOAD = 500


# Waiting uploads hold thousands of these, and a class with slots needs a fraction of a model's memory.
@dataclass(slots=True, kw_only=True, config=ApiModel.model_config)
class ChangeSchema:
    id: UUID
    entity: Entity
    record_id: StorableText = Field(max_length=201)
    op: Literal["upsert", "delete"]
    payload: dict[str, Any] | None = Field(description="Validated per change, so that an invalid one blocks no other.")
    base_version: VersionNumber
    grade_scale: GradeScale | None = Field(default=None, description="The scale on which a grade was entered.")


class UploadRequest(ApiModel):
    changes: list[ChangeSchema] = Field(max_length=MAX_CHANGES_PER_UPLOAD)


# A dictionary is much cheaper to create than a model.
class ChangeResultSchema(TypedDict):
    change_id: UUID
    status: ChangeStatus
    version: Annotated[int | None, Field(description="The record's version on the server; null when rejected.")]
    server_payload: Annotated[
        dict[str, Any] | None, Field(description="For a conflict, the server's value; null if deleted.")
    ]
    author: Annotated[
        str | None, Field(description="For a conflict, who wrote the server's value; null for the school.")
    ]
    code: RejectionCode | None
    message: str | None


class UploadResponse(ApiModel):
    results: list[ChangeResultSchema]


class LateConflictSchema(ApiModel):
    """An applied grade of this teacher that the school system's value replaced afterwards."""

    id: UUID
    entity: Literal["partialGrade", "reportGrade"]
    record_id: str
    course_id: str
    student_id: str
    value: str | None = Field(description="The teacher's value; null if the teacher cleared the cell.")
    created_at: datetime


class DownloadHead(ApiModel):
    """The fields of a download that Python encodes. PostgreSQL encodes the others."""

    server_epoch: UUID
    term_id: str | None = Field(description="Null until the first import from the school system.")
    teacher: TeacherSchema
    terms: list[TermSchema]
    exposure: ExposureSchema
    courses: list[CourseSchema]
    plans: list[PlanSchema]
    offered_shares: list[OfferedShareSchema]


class Download(DownloadHead):
    students: list[StudentSchema]
    enrollments: list[EnrollmentSchema]
    columns: list[ColumnSchema]
    partial_grade_groups: list[PartialGradeGroupSchema]
    report_grades: list[ReportGradeSchema]
    absences: list[AbsenceSchema]
    colleague_absences: list[ColleagueAbsenceSchema]
    external_absence_totals: list[ExternalAbsenceTotalSchema]
    warnings: list[WarningSchema]
    late_conflicts: list[LateConflictSchema]
    untransferable_record_ids: list[str] = Field(
        description="Records and empty cells that cannot reach the school system, beyond those of a local column."
    )
