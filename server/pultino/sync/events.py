"""Writes the sync log."""

from collections.abc import Sequence
from typing import get_args

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from pultino.auth.tokens import Caller
from pultino.bulk import get_table, upsert_rows
from pultino.errors import ErrorCode
from pultino.live_updates import build_notification, notify_admin_pages
from pultino.sync.models import ChangeStatus, SyncEvent

ADD_CHANGE_COUNTS = (
    update(get_table(SyncEvent))
    .where(SyncEvent.id == bindparam("sync_event_id"))
    .values(
        applied_count=SyncEvent.applied_count + bindparam("applied"),
        conflict_count=SyncEvent.conflict_count + bindparam("conflict"),
        rejected_count=SyncEvent.rejected_count + bindparam("rejected"),
    )
    .returning(build_notification("sync-log"))
)


def record_sync_event(session: Session, caller: Caller, error_code: ErrorCode | None = None) -> None:
    """Insert the caller's event, or set the error_code of the existing one."""
    event = {"id": caller.sync_event_id, "device_id": caller.device_id, "teacher_id": caller.teacher_id}
    upsert_rows(session, SyncEvent, [{**event, "error_code": error_code}])
    notify_admin_pages(session, "sync-log")


def add_change_counts(session: Session, caller: Caller, statuses: Sequence[ChangeStatus]) -> None:
    counts = {status: statuses.count(status) for status in get_args(ChangeStatus)}
    session.execute(ADD_CHANGE_COUNTS, {"sync_event_id": caller.sync_event_id, **counts})
