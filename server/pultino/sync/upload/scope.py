"""Decides whether a teacher may change a record."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.grades.models import PartialColumn
from pultino.grades.queries import SELECT_VISIBLE_COLUMN_IDS
from pultino.roster.models import Term
from pultino.roster.queries import get_student_ids_by_course
from pultino.roster.scope import SELECT_ASSIGNED_COURSE_IDS
from pultino.sync.record_types import GRADE_ENTITIES, KEY_SEPARATOR, RECORD_TYPES
from pultino.sync.records import LockedCourse, lock_courses
from pultino.sync.upload.changes import Change
from pultino.sync.upload.stored_records import StoredRecord, load_stored_records

SELECT_COLUMN_COURSES = SELECT_VISIBLE_COLUMN_IDS.add_columns(PartialColumn.course_id)
SELECT_OPEN_TERM_IDS = select(Term.id).where(Term.grade_entry_open)


@dataclass(frozen=True)
class UploadScope:
    teacher_id: str
    # The teacher's courses, and those of the absences that the upload names.
    locked_courses: dict[str, LockedCourse]
    # Its keys are exactly the teacher's courses.
    student_ids_by_course: dict[str, set[str]]
    course_id_by_column: dict[str, str]
    open_term_ids: set[str]


@dataclass(slots=True)
class Target:
    """What a change refers to. course is None if it is not one of the locked courses."""

    course: LockedCourse | None
    student_id: str | None


def lock_upload_scope(session: Session, teacher_id: str, changes: Sequence[Change]) -> UploadScope:
    """Lock every course that the changes can write, and then read what the teacher may change in them."""
    course_ids = session.scalars(SELECT_ASSIGNED_COURSE_IDS, {"teacher_id": teacher_id}).all()
    # A record's course never changes, so it can be read before the lock.
    absences = load_stored_records(session, [change for change in changes if change.entity == "absence"])
    locked_courses = lock_courses(session, {*course_ids, *(absence.course_id for absence in absences.values())})
    return UploadScope(
        teacher_id=teacher_id,
        locked_courses=locked_courses,
        student_ids_by_course=get_student_ids_by_course(session, course_ids),
        course_id_by_column=dict(session.execute(SELECT_COLUMN_COURSES, {"course_ids": course_ids}).all()),
        open_term_ids=set(session.scalars(SELECT_OPEN_TERM_IDS)),
    )


def find_target(scope: UploadScope, change: Change, stored: StoredRecord | None) -> Target:
    """Take course and student from the record's key or the stored record, and from the payload only for a new one."""
    payload = change.payload or {}
    if change.entity in GRADE_ENTITIES:
        parent_id, student_id = change.record_id.split(KEY_SEPARATOR)
        course_id = scope.course_id_by_column.get(parent_id, "") if change.entity == "partialGrade" else parent_id
        return Target(scope.locked_courses.get(course_id), student_id)
    if stored:
        return Target(scope.locked_courses.get(stored.course_id), stored.student_id or payload.get("studentId"))
    return Target(scope.locked_courses.get(payload.get("courseId", "")), payload.get("studentId"))


def is_authorized(scope: UploadScope, change: Change, stored: StoredRecord | None, target: Target) -> bool:
    is_missing = stored is None or stored.payload is None
    if is_missing and change.payload is None and change.entity not in GRADE_ENTITIES:
        # The record is already deleted: nothing is left to authorize, and nothing will be written.
        return True
    if stored and stored.owner_id not in (None, scope.teacher_id):
        return False
    if change.entity not in RECORD_TYPES:
        return stored is not None
    if target.course is None:
        return False
    student_ids = scope.student_ids_by_course.get(target.course.id)
    if student_ids is not None and (target.student_id is None or target.student_id in student_ids):
        return True
    is_stored_absence = change.entity == "absence" and stored is not None
    return is_stored_absence and is_class_teacher(scope, target.course.term_id, target.student_id)


def is_class_teacher(scope: UploadScope, term_id: str, student_id: str | None) -> bool:
    courses = (scope.locked_courses[course_id] for course_id in scope.student_ids_by_course)
    return any(
        course.subject is None and course.term_id == term_id and student_id in scope.student_ids_by_course[course.id]
        for course in courses
    )
