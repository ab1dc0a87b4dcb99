"""Conversion between the school system's grade codes and a course's scale."""

from itertools import permutations

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pultino.grades.scale import HUNDREDTHS_BY_VALUE, list_grade_values
from pultino.roster.models import Course, GradeScale
from pultino.school_system.models import WARNING_FIELD, FieldExchangeState
from pultino.school_system.server_values import build_grade_write, load_server_values
from pultino.sync.records import lock_courses, write_records

SCHOOL_SYSTEM_SCALE: GradeScale = "grades1to6"

CONVERSIONS: dict[tuple[GradeScale, GradeScale], dict[str | None, str]] = {
    (from_scale, to_scale): dict(zip(list_grade_values(from_scale), list_grade_values(to_scale), strict=True))
    for from_scale, to_scale in permutations(HUNDREDTHS_BY_VALUE, 2)
}


class GradeScaleInUseError(Exception):
    pass


def convert_grade(value: str | None, from_scale: GradeScale, to_scale: GradeScale) -> str | None:
    """Return a blank, or a code without a number, unchanged."""
    return value if from_scale == to_scale else CONVERSIONS[from_scale, to_scale].get(value, value)


def change_grade_scale(session: Session, course_id: str, grade_scale: GradeScale) -> None:
    """Set the course's scale and convert its imported grades. Later imports keep the scale."""
    old_scale = lock_courses(session, [course_id])[course_id].grade_scale
    if old_scale == grade_scale:
        return
    server_values = load_server_values(session, [course_id])
    if any(server_value.author_id is not None for server_value in server_values.values()):
        raise GradeScaleInUseError(f"course {course_id} has values that teachers entered on scale {old_scale}")
    session.execute(update(Course).where(Course.id == course_id).values(grade_scale=grade_scale))
    for state in session.scalars(select(FieldExchangeState).where(FieldExchangeState.course_id == course_id)):
        state.base_value = convert_grade(state.base_value, old_scale, grade_scale)
        state.pending_value = convert_grade(state.pending_value, old_scale, grade_scale)
    writes = [
        build_grade_write(key, convert_grade(server_value.value, old_scale, grade_scale))
        for key, server_value in server_values.items()
        if key.field_name != WARNING_FIELD
    ]
    write_records(session, writes)
