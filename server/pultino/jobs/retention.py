"""Deletes logs and short-lived records that have expired."""

from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from pultino.admin.models import AdminAction
from pultino.auth.throttle import delete_expired_counters
from pultino.devices.models import PairingCode
from pultino.jobs.models import OutgoingMail
from pultino.sync.models import ChangeResult, SyncEvent

# After this time a mailed pairing code has expired, and a reminder is out of date.
MAIL_LIFETIME = timedelta(days=7)


def delete_expired_records(session: Session, retention_months: int) -> None:
    retention_start = func.now() - func.make_interval(0, retention_months)
    session.execute(delete(SyncEvent).where(SyncEvent.at < retention_start))
    # A result that belongs to a course is deleted with its term.
    session.execute(delete(ChangeResult).filter_by(course_id=None).where(ChangeResult.created_at < retention_start))
    session.execute(delete(AdminAction).where(AdminAction.at < retention_start))
    session.execute(delete(PairingCode).where(PairingCode.expires_at < retention_start))
    session.execute(delete(OutgoingMail).where(OutgoingMail.created_at < func.now() - MAIL_LIFETIME))
    delete_expired_counters(session)
