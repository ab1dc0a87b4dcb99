"""The job that does all of the exchange. It derives its work from stored state, so it can stop at any point."""

from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session, sessionmaker

from pultino.bulk import upsert_rows
from pultino.live_updates import notify_admin_pages
from pultino.school.models import SCHOOL_ID
from pultino.school_system.absence_exchange import merge_absence_totals
from pultino.school_system.changed_courses import merge_changed_courses
from pultino.school_system.connection import SchoolSystemFactory, open_school_system
from pultino.school_system.course_counts import store_course_counts
from pultino.school_system.details_import import import_student_details
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.models import LastExchange
from pultino.school_system.protocol import FieldWrite, SchoolSystem
from pultino.school_system.roster_import import import_roster
from pultino.settings import Settings

ADVISORY_LOCK_KEY = int.from_bytes(b"exchange")
# Settling a write can release a newer value of the same field. Whatever is left waits for the next run.
MAX_WRITE_ROUNDS = 3


def reconcile_school_system(
    session_factory: sessionmaker[Session],
    settings: Settings,
    open_school_system: SchoolSystemFactory = open_school_system,
) -> bool:
    """Run the exchange, or return False at once while another run holds the lock.

    A failure is recorded for the admin pages and then raised.
    """
    with session_factory.begin() as lock_session:
        if not lock_session.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
            return False
        try:
            with session_factory() as session:
                school_system = open_school_system(session, settings)
            try:
                exchange_results(session_factory, school_system)
            finally:
                # Values accumulate while the school system is down, so a failed run counts them too.
                store_course_counts(session_factory)
            update_last_exchange(session_factory, succeeded_at=datetime.now(UTC))
            import_student_details(session_factory, school_system, settings.photo_directory)
        except Exception as error:
            error_code = error.code if isinstance(error, SchoolSystemError) else "internal_error"
            if error_code != "not_configured":
                update_last_exchange(session_factory, attempted_at=datetime.now(UTC), error_code=error_code)
            raise
        update_last_exchange(session_factory, attempted_at=datetime.now(UTC), error_code=None)
        return True


def exchange_results(session_factory: sessionmaker[Session], school_system: SchoolSystem) -> None:
    writes = merge_next_snapshot(session_factory, school_system)
    for _ in range(MAX_WRITE_ROUNDS):
        if not writes:
            break
        writes = send_and_settle_writes(session_factory, school_system, writes)


def send_and_settle_writes(
    session_factory: sessionmaker[Session], school_system: SchoolSystem, writes: list[FieldWrite]
) -> list[FieldWrite]:
    """Return the writes that are pending afterwards. Raise when the round has settled none."""
    failure = SchoolSystemError("write_not_confirmed", f"the school system stored none of {len(writes)} writes")
    try:
        school_system.write_results(writes)
    except SchoolSystemError as error:
        # The office deleted a record since the last read. The next read drops its write and keeps the others.
        if error.code != "record_missing":
            raise
        failure = error
    remaining_writes = merge_next_snapshot(session_factory, school_system)
    if set(writes) <= set(remaining_writes):
        raise failure
    return remaining_writes


def merge_next_snapshot(session_factory: sessionmaker[Session], school_system: SchoolSystem) -> list[FieldWrite]:
    snapshot = school_system.fetch_snapshot()
    with session_factory.begin() as session:
        require_same_school(session, snapshot.school_number)
        import_roster(session, snapshot)
    writes = merge_changed_courses(session_factory, snapshot)
    with session_factory.begin() as session:
        return writes + merge_absence_totals(session, snapshot)


def require_same_school(session: Session, school_number: str) -> None:
    """Another school's schema has the same IDs for other people, who would receive this school's grades."""
    imported_number = session.scalar(select(LastExchange.school_number))
    if imported_number is None:
        upsert_rows(session, LastExchange, [{"id": SCHOOL_ID, "school_number": school_number}])
    elif imported_number != school_number:
        raise SchoolSystemError("different_school", f"expected school_number {imported_number}, got {school_number}")


def update_last_exchange(session_factory: sessionmaker[Session], **columns: object) -> None:
    with session_factory.begin() as session:
        upsert_rows(session, LastExchange, [{"id": SCHOOL_ID, **columns}])
        notify_admin_pages(session, "exchange")
