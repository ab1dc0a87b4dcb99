"""What the exchange contributes to a device's download."""

from typing import Any

from sqlalchemy import Select, Subquery, any_, case, func, select, union

from pultino.grades.models import PartialColumn
from pultino.queries import COURSE_IDS
from pultino.roster.models import Course, Enrollment
from pultino.roster.scope import IS_CLASS_TEACHER_COURSE
from pultino.school_system.course_counts import MAY_HAVE_UNDELIVERED_VALUES
from pultino.school_system.course_states import (
    HAS_MISSING_CELLS,
    build_course_filter,
    select_missing_cells,
)
from pultino.school_system.models import AbsenceTotalState
from pultino.school_system.undelivered_values import select_undelivered_values, select_withdrawn_notices

IS_REQUESTED_COURSE = Course.id == any_(COURSE_IDS)


def select_untransferable_record_ids(is_past_term: bool) -> Select[str]:
    """Select the records and empty cells that cannot reach the school system, except those of local columns."""
    withdrawn_notices = select_withdrawn_notices(build_course_filter(IS_REQUESTED_COURSE)).subquery()
    missing_cells = select_missing_cells(build_course_filter(IS_REQUESTED_COURSE, HAS_MISSING_CELLS))
    statements = [missing_cells.where(~PartialColumn.is_hidden), select_enrolled_record_ids(withdrawn_notices)]
    if is_past_term:
        statements.append(select_past_term_record_ids())
    [record_id] = union(*statements).subquery().c
    return select(record_id).order_by(record_id)


def select_past_term_record_ids() -> Select[str]:
    values = select_undelivered_values(build_course_filter(IS_REQUESTED_COURSE, MAY_HAVE_UNDELIVERED_VALUES))
    hidden_column_ids = select(PartialColumn.id).where(
        PartialColumn.course_id == any_(COURSE_IDS), PartialColumn.is_hidden | PartialColumn.is_archived
    )
    return select_enrolled_record_ids(values).where(
        values.c.reason == "past_term", values.c.column_id.is_(None) | values.c.column_id.not_in(hidden_column_ids)
    )


def select_enrolled_record_ids(values: Subquery) -> Select[str]:
    is_enrollment = (Enrollment.course_id == values.c.course_id) & (Enrollment.student_id == values.c.student_id)
    return select(values.c.record_id).join_from(values, Enrollment, is_enrollment).where(Enrollment.is_active)


def select_external_absence_totals() -> Select[*tuple[Any, ...]]:
    """Select the hours entered in the school system. A class teacher's course has those of the term's total."""
    external_hours = func.sum(AbsenceTotalState.total_hours - AbsenceTotalState.transferred_hours)
    hours = func.coalesce(external_hours.filter(AbsenceTotalState.measure == "hours"), 0)
    unexcused_hours = func.coalesce(external_hours.filter(AbsenceTotalState.measure == "unexcused_hours"), 0)
    scope_id = case((IS_CLASS_TEACHER_COURSE, Course.term_id), else_=Course.id)
    return (
        select(
            Enrollment.course_id,
            Enrollment.student_id,
            hours.label("hours"),
            func.greatest(func.least(unexcused_hours, hours), 0).label("unexcused_hours"),
        )
        .join_from(Enrollment, Course, Course.id == Enrollment.course_id)
        .join(AbsenceTotalState, AbsenceTotalState.student_id == Enrollment.student_id)
        .where(IS_REQUESTED_COURSE, Enrollment.course_id == any_(COURSE_IDS))
        .where(Enrollment.is_active, AbsenceTotalState.scope_id == scope_id)
        .group_by(Enrollment.course_id, Enrollment.student_id)
        .having(hours > 0)
        .order_by(Enrollment.course_id, Enrollment.student_id)
    )
