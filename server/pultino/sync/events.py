"""Writes the sync log."""

from collections.abc import Sequence

from sqlalchemy import update
from sqlalchemy.orm import Session

from pultino.auth.tokens import Caller
from pultino.bulk import upsert_rows
from pultino.errors import ErrorCode
from pultino.live_updates import notify_admin_pages
from pultino.sync.models import ChangeStatus, SyncEvent


def record_sync_event(session: Session, caller: Caller, error_code: ErrorCode | None = None) -> None:
    """Insert the caller's event, or set the error_code of the existing one."""
    event = {"id": caller.sync_event_id, "device_id": caller.device_id, "teacher_id": caller.teacher_id}
    upsert_rows(session, SyncEvent, [{**event, "error_code": error_code}])
    notify_admin_pages(session, "sync-log")


def add_change_counts(session: Session, caller: Caller, statuses: Sequence[ChangeStatus]) -> None:
    session.execute(
        update(SyncEvent)
        .where(SyncEvent.id == caller.sync_event_id)
        .values(
            applied_count=SyncEvent.applied_count + statuses.count("applied"),
            conflict_count=SyncEvent.conflict_count + statuses.count("conflict"),
            rejected_count=SyncEvent.rejected_count + statuses.count("rejected"),
        )
    )
    notify_admin_pages(session, "sync-log")
