"""What the exchange contributes to a device's download."""

from collections.abc import Collection

from sqlalchemy import case, exists, func, select, union
from sqlalchemy.orm import Session

from pultino.absences.schemas import ExternalAbsenceTotalSchema
from pultino.bulk import match_any
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Enrollment
from pultino.roster.scope import IS_CLASS_TEACHER_COURSE
from pultino.school_system.models import AbsenceTotalState, FieldExchangeState
from pultino.school_system.server_values import join_record_id
from pultino.school_system.undelivered_values import select_undelivered_values


def list_untransferable_record_ids(session: Session, course_ids: Collection[str]) -> list[str]:
    """List the records and empty cells that cannot reach the school system, except those of local columns."""
    values = select_undelivered_values(lambda course_id: match_any(course_id, course_ids))
    records = select(values.c.record_id).where(values.c.reason.not_in(["waiting", "local_column"]))
    has_field = exists().where(
        match_any(FieldExchangeState.course_id, course_ids),
        FieldExchangeState.course_id == Enrollment.course_id,
        FieldExchangeState.student_id == Enrollment.student_id,
        FieldExchangeState.field_name == PartialColumn.id,
        FieldExchangeState.is_present,
    )
    missing_cells = (
        select(join_record_id(PartialColumn.id, Enrollment.student_id))
        .join_from(PartialColumn, Enrollment, Enrollment.course_id == PartialColumn.course_id)
        .where(match_any(PartialColumn.course_id, course_ids), PartialColumn.source == "school_system")
        .where(~PartialColumn.is_hidden, ~PartialColumn.is_archived, Enrollment.is_active, ~has_field)
    )
    return sorted(session.scalars(union(records, missing_cells)))


def list_external_absence_totals(session: Session, course_ids: Collection[str]) -> list[ExternalAbsenceTotalSchema]:
    """List the hours entered in the school system. A class teacher's course has those of the term's total."""
    external_hours = func.sum(AbsenceTotalState.total_hours - AbsenceTotalState.transferred_hours)
    hours = func.coalesce(external_hours.filter(AbsenceTotalState.measure == "hours"), 0)
    unexcused_hours = func.coalesce(external_hours.filter(AbsenceTotalState.measure == "unexcused_hours"), 0)
    scope_id = case((IS_CLASS_TEACHER_COURSE, Course.term_id), else_=Course.id)
    statement = (
        select(
            Enrollment.course_id,
            Enrollment.student_id,
            hours.label("hours"),
            func.greatest(func.least(unexcused_hours, hours), 0).label("unexcused_hours"),
        )
        .join_from(Enrollment, Course, Course.id == Enrollment.course_id)
        .join(AbsenceTotalState, AbsenceTotalState.student_id == Enrollment.student_id)
        .where(match_any(Enrollment.course_id, course_ids), Enrollment.is_active)
        .where(AbsenceTotalState.scope_id == scope_id)
        .group_by(Enrollment.course_id, Enrollment.student_id)
        .having(hours > 0)
        .order_by(Enrollment.course_id, Enrollment.student_id)
    )
    return [ExternalAbsenceTotalSchema.model_validate(row) for row in session.execute(statement).mappings()]
