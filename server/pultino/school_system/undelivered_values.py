"""The values that the server has and the school system does not, each with the reason."""

from typing import Any

from sqlalchemy import Select, Subquery, Text, and_, case, cast, exists, func, literal, null, select, union_all

from pultino.absences.models import Absence
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Student, Term
from pultino.school_system.models import REPORT_GRADE_FIELD, WARNING_FIELD, FieldExchangeState, TransferredAbsence
from pultino.school_system.server_values import (
    IS_WITHDRAWN_NOTICE,
    CourseFilter,
    join_record_id,
    select_server_values,
)
from pultino.warning_notices.models import WarningNotice

NO_COLUMN = (null().label("column_id"), null().label("column_title"))
IS_TRANSFERRED_ABSENCE = exists().where(
    TransferredAbsence.absence_id == Absence.id,
    TransferredAbsence.hours == Absence.hours,
    TransferredAbsence.excused == Absence.excused,
)


def select_undelivered_values(match_course: CourseFilter) -> Subquery:
    """Select entity, record_id, course_id, student_id, column_id, column_title, value, author_id and reason.

    reason is "waiting" for a value that the exchange will transfer. Otherwise it is "local_column", "missing_field",
    "past_term" or "withdrawn". value is null for a cleared field.
    """
    return union_all(
        select_undelivered_fields(match_course),
        select_undelivered_absences(match_course),
        select_withdrawn_notices(match_course),
    ).subquery()


def select_undelivered_fields(match_course: CourseFilter) -> Select[*tuple[Any, ...]]:
    values = select_server_values(match_course)
    states = select(FieldExchangeState).where(match_course(FieldExchangeState.course_id)).subquery()
    key_names = ("course_id", "student_id", "field_name")
    # A cleared value has only a state, and a value in a field that the school system lacks has none.
    fields = values.outerjoin(states, and_(*(values.c[name] == states.c[name] for name in key_names)), full=True)
    course_id, student_id, field_name = (func.coalesce(values.c[name], states.c[name]) for name in key_names)
    entities = {REPORT_GRADE_FIELD: "reportGrade", WARNING_FIELD: "warning"}
    cleared_record_id = join_record_id(func.coalesce(PartialColumn.id, course_id), student_id)
    return (
        select(
            case(entities, value=field_name, else_="partialGrade").label("entity"),
            func.coalesce(values.c.record_id, cleared_record_id).label("record_id"),
            course_id.label("course_id"),
            student_id.label("student_id"),
            PartialColumn.id.label("column_id"),
            PartialColumn.title.label("column_title"),
            values.c.grade.label("value"),
            values.c.author_id,
            case(
                (PartialColumn.source == "administrator", "local_column"),
                (~Term.is_current, "past_term"),
                (states.c.is_present, "waiting"),
                else_="missing_field",
            ).label("reason"),
        )
        .select_from(fields)
        .join(Course, (Course.id == course_id) & match_course(Course.id))
        .join(Term, Term.id == Course.term_id)
        .outerjoin(PartialColumn, (PartialColumn.id == field_name) & match_course(PartialColumn.course_id))
        .where(values.c.value.is_distinct_from(states.c.base_value) | states.c.is_pending)
        .where(values.c.value.is_not(None) | states.c.is_present)
    )


def select_undelivered_absences(match_course: CourseFilter) -> Select[*tuple[Any, ...]]:
    return (
        select(
            literal("absence"),
            cast(Absence.id, Text),
            Absence.course_id,
            Absence.student_id,
            *NO_COLUMN,
            cast(Absence.hours, Text),
            Absence.author_id,
            case((~Term.is_current, "past_term"), (Student.is_active, "waiting"), else_="missing_field"),
        )
        .join_from(Absence, Course, (Course.id == Absence.course_id) & match_course(Course.id))
        .join(Term, Term.id == Course.term_id)
        .join(Student, Student.id == Absence.student_id)
        .where(match_course(Absence.course_id), ~IS_TRANSFERRED_ABSENCE)
    )


def select_withdrawn_notices(match_course: CourseFilter) -> Select[*tuple[Any, ...]]:
    return select(
        literal("warning"),
        cast(WarningNotice.id, Text).label("record_id"),
        WarningNotice.course_id,
        WarningNotice.student_id,
        *NO_COLUMN,
        WarningNotice.grade,
        WarningNotice.author_id,
        literal("withdrawn"),
    ).where(match_course(WarningNotice.course_id), IS_WITHDRAWN_NOTICE)
