"""The rules of each entity that depend on its course: term lock, grade scale and seats."""

from pultino.database import JsonObject
from pultino.grades.scale import InvalidGradeError, parse_grade
from pultino.seating.rooms import InvalidRoomError, check_room, unseat_other_students
from pultino.sync.models import Entity
from pultino.sync.records import LockedCourse
from pultino.sync.upload.changes import Change, ChangeRejectedError
from pultino.sync.upload.scope import UploadScope

LOCKABLE_ENTITIES: tuple[Entity, ...] = ("reportGrade", "warning")
GRADE_FIELD_BY_ENTITY: dict[Entity, str] = {"partialGrade": "value", "reportGrade": "value", "warning": "grade"}


def check_course_rules(scope: UploadScope, change: Change, course: LockedCourse, student_id: str | None) -> None:
    payload = change.payload or {}
    if payload.get("courseId", course.id) != course.id or payload.get("studentId", student_id) != student_id:
        raise ChangeRejectedError("invalid_value", "courseId and studentId of a stored record cannot change")
    if change.entity in GRADE_FIELD_BY_ENTITY and course.subject is None:
        raise ChangeRejectedError("out_of_scope", f"course {course.id} has no subject, so it takes no {change.entity}")
    # The values 1 to 6 are valid on both scales, with different meanings.
    if change.grade_scale not in (None, course.grade_scale):
        raise ChangeRejectedError("invalid_grade", f"gradeScale {change.grade_scale} is not that of course {course.id}")
    if change.entity in LOCKABLE_ENTITIES and course.term_id not in scope.open_term_ids:
        raise ChangeRejectedError("term_locked", f"grade entry is locked for term {course.term_id}")


def normalize_payload(scope: UploadScope, change: Change, course: LockedCourse) -> JsonObject | None:
    """Return the payload in the form in which it is compared and stored."""
    payload = change.payload
    if payload is None:
        return None
    try:
        if grade_field := GRADE_FIELD_BY_ENTITY.get(change.entity):
            return payload | {grade_field: parse_grade(payload[grade_field], course.grade_scale)}
        if change.entity == "seatingPlan":
            check_room(payload)
            # A student can leave the course while the plan waits for its upload.
            return unseat_other_students(payload, scope.student_ids_by_course[course.id])
    except InvalidGradeError as error:
        raise ChangeRejectedError("invalid_grade", str(error)) from error
    except InvalidRoomError as error:
        raise ChangeRejectedError("invalid_value", str(error)) from error
    return payload
