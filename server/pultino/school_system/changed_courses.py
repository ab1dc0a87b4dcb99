"""Merges only the courses that changed on either side since their last merge."""

from collections.abc import Iterator
from hashlib import sha256
from typing import NamedTuple

from pydantic_core import to_json
from sqlalchemy.orm import Session, sessionmaker

from pultino.school_system.batches import split_into_batches
from pultino.school_system.course_counts import delete_course_counts
from pultino.school_system.course_merge import merge_courses
from pultino.school_system.course_states import load_settled_digests, store_course_states
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import Snapshot, StudentResults

# Uploads to these courses wait for the transaction.
COURSES_PER_TRANSACTION = 10


class ChangedCourse(NamedTuple):
    id: str
    results_by_student_id: dict[str, StudentResults]
    results_digest: str


def merge_changed_courses(session_factory: sessionmaker[Session], snapshot: Snapshot) -> list[FieldWrite]:
    """Return the pending writes of all courses of the snapshot's term."""
    with session_factory() as session:
        settled_digests = load_settled_digests(session, snapshot.term.id)
    writes: list[FieldWrite] = []
    for courses in split_into_batches(find_changed_courses(snapshot, settled_digests), COURSES_PER_TRANSACTION):
        with session_factory.begin() as session:
            batch_writes = merge_courses(session, {course.id: course.results_by_student_id for course in courses})
            digests = {course.id: course.results_digest for course in courses}
            store_course_states(session, digests, pending_course_ids={key.course_id for key in batch_writes})
            delete_course_counts(session, digests)
        writes += batch_writes.values()
    return writes


def find_changed_courses(snapshot: Snapshot, settled_digests: dict[str, str | None]) -> Iterator[ChangedCourse]:
    courses = {course.id: course for course in snapshot.courses}
    for course_id, settled_digest in settled_digests.items():
        results = courses[course_id].build_results() if course_id in courses else {}
        digest = sha256(to_json(results)).hexdigest()
        if digest != settled_digest:
            yield ChangedCourse(course_id, results, digest)
