"""Merges only the courses that changed on either side since their last merge."""

from hashlib import sha256

from pydantic_core import to_json
from sqlalchemy.orm import Session, sessionmaker

from pultino.school_system.batches import split_into_batches
from pultino.school_system.course_merge import merge_courses
from pultino.school_system.course_states import load_settled_digests, store_course_states
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import Snapshot

# Uploads to these courses wait for the transaction.
COURSES_PER_TRANSACTION = 10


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
