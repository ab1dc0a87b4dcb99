"""Validates the form of one uploaded change, without the database."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from pultino.absences.schemas import AbsencePayload
from pultino.database import JsonObject
from pultino.errors import describe_validation_errors
from pultino.grades.schemas import GradePayload
from pultino.roster.models import GradeScale
from pultino.schemas import ApiModel, Identifier
from pultino.seating.schemas import PlanPayload, ShareAnswerPayload
from pultino.sync.models import Entity, RejectionCode
from pultino.sync.record_types import GRADE_ENTITIES, KEY_SEPARATOR
from pultino.sync.schemas import ChangeSchema
from pultino.warning_notices.schemas import WarningPayload

PAYLOAD_SCHEMAS: dict[Entity, type[ApiModel]] = {
    "partialGrade": GradePayload,
    "reportGrade": GradePayload,
    "absence": AbsencePayload,
    "warning": WarningPayload,
    "seatingPlan": PlanPayload,
    "planShare": ShareAnswerPayload,
}
UNSUPPORTED_OPERATIONS = {("planShare", "delete"), ("lateConflict", "upsert")}

grade_key_adapter = TypeAdapter(tuple[Identifier, Identifier])


class ChangeRejectedError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(slots=True)
class Change:
    """A well-formed change with a canonical record_id. payload is None for a delete."""

    id: UUID
    entity: Entity
    record_id: str
    payload: JsonObject | None
    base_version: int
    grade_scale: GradeScale | None


def parse_change(change: ChangeSchema) -> Change:
    if (change.entity, change.op) in UNSUPPORTED_OPERATIONS:
        raise ChangeRejectedError("invalid_value", f"op {change.op} is not valid for entity {change.entity}")
    payload = parse_payload(change) if change.op == "upsert" else None
    return Change(change.id, change.entity, parse_record_id(change), payload, change.base_version, change.grade_scale)


def parse_payload(change: ChangeSchema) -> JsonObject:
    try:
        return PAYLOAD_SCHEMAS[change.entity].model_validate(change.payload).model_dump(mode="json")
    except ValidationError as error:
        raise ChangeRejectedError("invalid_value", describe_validation_errors(error.errors())) from error


def parse_record_id(change: ChangeSchema) -> str:
    try:
        if change.entity in GRADE_ENTITIES:
            return KEY_SEPARATOR.join(grade_key_adapter.validate_python(change.record_id.split(KEY_SEPARATOR)))
        return str(UUID(change.record_id))
    except ValueError as error:
        message = f"recordId {change.record_id!r} is not valid for entity {change.entity}"
        raise ChangeRejectedError("invalid_value", message) from error
