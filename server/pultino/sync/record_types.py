"""How each versioned entity maps its record ID and its JSON payload to a table."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from pultino.absences.models import Absence
from pultino.database import JsonObject
from pultino.grades.models import PartialGrade, ReportGrade
from pultino.seating.models import SeatingPlan
from pultino.sync.models import Entity
from pultino.warning_notices.models import WarningNotice

KEY_SEPARATOR = ":"
GRADE_ENTITIES: tuple[Entity, ...] = ("partialGrade", "reportGrade")


@dataclass(frozen=True)
class RecordType:
    model: type[PartialGrade | ReportGrade | Absence | WarningNotice | SeatingPlan]
    key_columns: tuple[str, ...]
    payload_columns: tuple[str, ...]

    @cached_property
    def column_by_field(self) -> dict[str, str]:
        return {to_camel(column): column for column in self.payload_columns}

    def parse_record_id(self, record_id: str) -> dict[str, str]:
        return dict(zip(self.key_columns, record_id.split(KEY_SEPARATOR), strict=True))

    def format_record_id(self, row: Mapping[str, Any]) -> str:
        return KEY_SEPARATOR.join([str(row[column]) for column in self.key_columns])

    def build_payload(self, row: Mapping[str, Any]) -> JsonObject:
        return {field: to_jsonable_python(row[column]) for field, column in self.column_by_field.items()}


RECORD_TYPES: dict[Entity, RecordType] = {
    "partialGrade": RecordType(PartialGrade, ("column_id", "student_id"), ("value",)),
    "reportGrade": RecordType(ReportGrade, ("course_id", "student_id"), ("value",)),
    "absence": RecordType(Absence, ("id",), ("course_id", "student_id", "date", "hours", "excused", "note")),
    "warning": RecordType(WarningNotice, ("id",), ("course_id", "student_id", "grade", "date", "reason", "issued_on")),
    "seatingPlan": RecordType(SeatingPlan, ("id",), ("course_id", "name", "rows", "cols", "seats", "shared_from")),
}
