"""Processes an upload in the request's transaction. The statement count is independent of the change count."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from pultino.auth.tokens import Caller
from pultino.roster.queries import get_teacher
from pultino.seating.queries import count_plans
from pultino.sync.events import add_change_counts
from pultino.sync.schemas import ChangeResultSchema, ChangeSchema
from pultino.sync.upload.batch import Batch
from pultino.sync.upload.changes import Change, ChangeRejectedError, parse_change
from pultino.sync.upload.results import Outcome, load_outcomes, save_outcomes
from pultino.sync.upload.scope import lock_upload_scope
from pultino.sync.upload.stored_records import load_stored_records, save_writes

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name"), 0)))


def process_upload(session: Session, caller: Caller, changes: Sequence[ChangeSchema]) -> list[ChangeResultSchema]:
    """Return one result per change, in order. A change ID that the device sent before gets its first result."""
    # A concurrent replay waits here, and then finds the results of the first request.
    session.execute(ACQUIRE_LOCK, {"lock_name": f"upload:{caller.teacher_id}"})
    outcomes = load_outcomes(session, caller.device_id, [change.id for change in changes])
    new_changes: dict[UUID, ChangeSchema] = {}
    for change in changes:
        if change.id not in outcomes:
            new_changes.setdefault(change.id, change)
    if new_changes:
        new_outcomes = apply_changes(session, caller.teacher_id, list(new_changes.values()))
        save_outcomes(session, caller, new_outcomes.values())
        add_change_counts(session, caller, [outcome.status for outcome in new_outcomes.values()])
        outcomes |= new_outcomes
    return [outcomes[change.id].build_result() for change in changes]


def apply_changes(session: Session, teacher_id: str, uploaded_changes: list[ChangeSchema]) -> dict[UUID, Outcome]:
    outcomes = {change.id: Outcome(change.id, change.entity, change.record_id) for change in uploaded_changes}
    changes = []
    for uploaded_change in uploaded_changes:
        try:
            changes.append(parse_change(uploaded_change))
        except ChangeRejectedError as error:
            outcomes[uploaded_change.id].record_rejection(error)
    batch = start_batch(session, teacher_id, changes)
    for change in changes:
        try:
            batch.decide_change(change, outcomes[change.id])
        except ChangeRejectedError as error:
            outcomes[change.id].record_rejection(error)
    save_writes(session, batch.writes)
    return outcomes


def start_batch(session: Session, teacher_id: str, changes: list[Change]) -> Batch:
    scope = lock_upload_scope(session, teacher_id, changes)
    has_plan_change = any(change.entity == "seatingPlan" for change in changes)
    return Batch(
        scope=scope,
        records=load_stored_records(session, changes),
        teacher_name=get_teacher(session, teacher_id).display_name,
        plan_count=count_plans(session, teacher_id, scope.student_ids_by_course) if has_plan_change else 0,
    )
