"""Merges the grades and warning flags of a few courses within one transaction."""

from collections.abc import Iterator, Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.bulk import get_table, match_any, upsert_rows
from pultino.roster.models import GradeScale
from pultino.school_system.field_merge import FieldState, MergeResult, merge_field
from pultino.school_system.grade_scales import SCHOOL_SYSTEM_SCALE, convert_grade
from pultino.school_system.late_conflicts import store_late_conflicts
from pultino.school_system.models import REPORT_GRADE_FIELD, WARNING_FIELD, WARNING_SET, FieldExchangeState
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.server_values import FieldKey, ServerValue, build_grade_write, load_server_values
from pultino.school_system.snapshot import Field, StudentResults
from pultino.school_system.warning_flags import WarningFlags, apply_warning_flags
from pultino.sync.records import lock_courses, write_records

ResultsByCourseId = Mapping[str, Mapping[str, StudentResults]]

BLANK_SERVER_VALUE = ServerValue()


def merge_courses(session: Session, results_by_course_id: ResultsByCourseId) -> dict[FieldKey, FieldWrite]:
    """Lock and merge the courses. Return their pending writes, which may be sent only after the commit."""
    courses = lock_courses(session, results_by_course_id)
    states = load_field_states(session, list(courses))
    server_values = load_server_values(session, courses)
    new_states = {}
    grade_writes = []
    conflicts = {}
    warning_flags: WarningFlags = {}
    pending_writes = {}

    for course in courses.values():
        for student_id, results in results_by_course_id[course.id].items():
            for field_name, field in iterate_fields(results, course.grade_scale):
                key = FieldKey(course.id, student_id, field_name)
                server_value = server_values.get(key, BLANK_SERVER_VALUE)
                is_read_only = field_name == WARNING_FIELD and results.warning_issued_on is not None
                result = merge_stored_field(states.get(key), server_value, field, is_read_only)
                new_states[key] = result.state
                if result.state.is_pending:
                    pending_writes[key] = build_field_write(field_name, result.state, course.grade_scale)
                if field_name == WARNING_FIELD:
                    warning_flags[key] = (result.server_value is not None, results.warning_issued_on)
                elif result.server_value != server_value.value:
                    grade_writes.append(build_grade_write(key, result.server_value))
                    if result.is_conflict:
                        conflicts[key] = server_value

    # A late conflict of a cleared grade takes its author from the tombstone that write_records deletes.
    store_late_conflicts(session, conflicts)
    write_records(session, grade_writes)
    apply_warning_flags(session, courses, warning_flags)
    store_field_states(session, states, new_states)
    return pending_writes


def iterate_fields(results: StudentResults, grade_scale: GradeScale) -> Iterator[tuple[str, Field[str | None]]]:
    """Yield each field with its name, and with its value in the form in which the server stores it."""
    for field_name, field in (*results.partial_grades_by_column_id.items(), (REPORT_GRADE_FIELD, results.report_grade)):
        yield field_name, Field(field.id, convert_grade(field.value, SCHOOL_SYSTEM_SCALE, grade_scale), field.revision)
    warning = results.warning
    yield WARNING_FIELD, Field(warning.id, WARNING_SET if warning.value else None, warning.revision)


def build_field_write(field_name: str, state: FieldState, grade_scale: GradeScale) -> FieldWrite:
    if field_name == WARNING_FIELD:
        return FieldWrite(state.field_id, state.pending_value is not None, state.base_revision)
    grade = convert_grade(state.pending_value, grade_scale, SCHOOL_SYSTEM_SCALE)
    return FieldWrite(state.field_id, grade, state.base_revision)


def merge_stored_field(
    state: FieldState | None, server_value: ServerValue, field: Field[str | None], is_read_only: bool
) -> MergeResult:
    if is_read_only:
        return MergeResult(FieldState(*field), field.value)
    if state is None or state.field_id != field.id:
        # A record that the office created anew has not seen a teacher's value, so its blank must not clear it.
        base_value = None if server_value.author_id else server_value.value
        state = FieldState(field.id, base_value, field.revision)
    return merge_field(state, server_value.value, field)


def load_field_states(session: Session, course_ids: list[str]) -> dict[FieldKey, FieldState]:
    table = get_table(FieldExchangeState)
    statement = select(*(table.c[name] for name in FieldKey._fields + FieldState._fields))
    rows = session.execute(statement.where(match_any(table.c.course_id, course_ids)))
    return {FieldKey(course_id, student_id, name): FieldState(*state) for course_id, student_id, name, *state in rows}


def store_field_states(
    session: Session, old_states: dict[FieldKey, FieldState], present_states: dict[FieldKey, FieldState]
) -> None:
    missing_states = {key: old_states[key]._replace(is_present=False) for key in old_states.keys() - present_states}
    rows = [
        key._asdict() | state._asdict()
        for key, state in (present_states | missing_states).items()
        if state != old_states.get(key)
    ]
    upsert_rows(session, FieldExchangeState, rows)
