"""Merges only the courses that changed on either side since their last merge."""

from hashlib import sha256

from pydantic_core import to_json
from sqlalchemy import and_, select
from sqlalchemy.orm import Session, sessionmaker

from pultino.bulk import match_any, upsert_rows
from pultino.roster.models import Course
from pultino.school_system.batches import split_into_batches
from pultino.school_system.course_merge import merge_courses
from pultino.school_system.models import CourseExchangeState
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import Snapshot

# Uploads to these courses wait for the transaction.
COURSES_PER_TRANSACTION = 10

IS_SETTLED_COURSE_STATE = and_(
    CourseExchangeState.course_id == Course.id, CourseExchangeState.settled_version == Course.server_version
)


def merge_changed_courses(session_factory: sessionmaker[Session], snapshot: Snapshot) -> list[FieldWrite]:
    """Return the pending writes of all courses of the snapshot's term."""
    results_by_course_id = {course.id: course.results_by_student_id for course in snapshot.courses}
    changed_digests = {}
    with session_factory() as session:
        for course_id, settled_digest in load_settled_digests(session, snapshot.term.id).items():
            digest = sha256(to_json(results_by_course_id.setdefault(course_id, {}))).hexdigest()
            if digest != settled_digest:
                changed_digests[course_id] = digest

    writes: list[FieldWrite] = []
    for batch in split_into_batches(changed_digests.items(), COURSES_PER_TRANSACTION):
        digests = dict(batch)
        with session_factory.begin() as session:
            batch_writes = merge_courses(session, {course_id: results_by_course_id[course_id] for course_id in digests})
            store_course_states(session, digests, pending_course_ids={key.course_id for key in batch_writes})
        writes += batch_writes.values()
    return writes


def load_settled_digests(session: Session, term_id: str) -> dict[str, str | None]:
    """Return the digest of each course's last merge, or None for a course that has changed on the server."""
    statement = (
        select(Course.id, CourseExchangeState.results_digest)
        .outerjoin(CourseExchangeState, IS_SETTLED_COURSE_STATE)
        .where(Course.term_id == term_id)
    )
    return {row.id: row.results_digest for row in session.execute(statement)}


def store_course_states(session: Session, digests: dict[str, str], pending_course_ids: set[str]) -> None:
    versions = session.execute(select(Course.id, Course.server_version).where(match_any(Course.id, digests)))
    rows = [
        {
            "course_id": course_id,
            "results_digest": digests[course_id],
            "settled_version": None if course_id in pending_course_ids else server_version,
            "is_fully_delivered": False,
        }
        for course_id, server_version in versions
    ]
    upsert_rows(session, CourseExchangeState, rows)
