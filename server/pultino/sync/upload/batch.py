"""Decides the changes of one upload in memory, in order. This is the only conflict check, for every entity."""

from dataclasses import dataclass, field

from pultino.database import JsonObject
from pultino.sync.models import ChangeStatus
from pultino.sync.record_types import RECORD_TYPES
from pultino.sync.records import RecordWrite
from pultino.sync.upload.changes import Change, ChangeRejectedError
from pultino.sync.upload.results import Outcome
from pultino.sync.upload.rules import check_course_rules, normalize_payload
from pultino.sync.upload.scope import Target, UploadScope, find_target, is_authorized
from pultino.sync.upload.stored_records import StoredRecord, StoredRecords

MAX_PLANS_PER_TEACHER = 200


@dataclass
class Batch:
    """records and plan_count include the writes that earlier changes of the upload caused."""

    scope: UploadScope
    records: StoredRecords
    teacher_name: str
    plan_count: int
    writes: list[RecordWrite] = field(default_factory=list)

    def decide_change(self, change: Change, outcome: Outcome) -> None:
        """Fill in outcome. When ChangeRejectedError is raised, it holds what the audit record may keep."""
        stored = self.records.get((change.entity, change.record_id))
        target = find_target(self.scope, change, stored)
        outcome.course_id = target.course.id if target.course else None
        outcome.student_id = target.student_id
        outcome.new_payload = change.payload
        if not is_authorized(self.scope, change, stored, target):
            raise ChangeRejectedError("out_of_scope", f"the {change.entity} is outside the teacher's scope")
        if stored:
            outcome.old_payload, outcome.old_author = stored.payload, stored.author
        if target.course:
            check_course_rules(self.scope, change, target.course, target.student_id)
            outcome.new_payload = change.payload = normalize_payload(self.scope, change, target.course)
        outcome.status, outcome.version = self.merge_change(change, stored, target)

    def merge_change(self, change: Change, stored: StoredRecord | None, target: Target) -> tuple[ChangeStatus, int]:
        old_payload = stored.payload if stored else None
        version = stored.version if stored else change.base_version
        if has_same_value(old_payload, change.payload):
            return "applied", version
        if change.entity == "warning" and old_payload:
            raise ChangeRejectedError("warning_read_only", f"warning {change.record_id} is already on the server")
        if version > change.base_version:
            return "conflict", version
        if change.entity == "seatingPlan":
            self.update_plan_count(old_payload, change.payload)
        record = self.build_new_record(change, stored, target)
        self.records[change.entity, change.record_id] = record
        self.writes.append(
            RecordWrite(change.entity, change.record_id, record.course_id, change.payload, self.scope.teacher_id)
        )
        return "applied", record.version

    def build_new_record(self, change: Change, stored: StoredRecord | None, target: Target) -> StoredRecord:
        if stored and change.entity not in RECORD_TYPES:
            return stored._replace(payload=change.payload)
        assert target.course, "is_authorized accepts a write of a versioned record only in a locked course"
        version = target.course.server_version + 1
        return StoredRecord(target.course.id, target.student_id, None, change.payload, version, self.teacher_name)

    def update_plan_count(self, old_payload: JsonObject | None, new_payload: JsonObject | None) -> None:
        if new_payload is None:
            self.plan_count -= 1
        elif old_payload is None:
            if self.plan_count >= MAX_PLANS_PER_TEACHER:
                raise ChangeRejectedError("plan_limit_reached", f"a teacher has at most {MAX_PLANS_PER_TEACHER} plans")
            self.plan_count += 1


def has_same_value(old_payload: JsonObject | None, new_payload: JsonObject | None) -> bool:
    """Compare the fields that a device sends. A stored warning also has issuedOn."""
    if old_payload is None or new_payload is None:
        return old_payload is new_payload
    return new_payload.items() <= old_payload.items()
