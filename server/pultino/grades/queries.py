"""Columns and grades as devices receive them."""

from collections.abc import Collection
from dataclasses import fields

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from pultino.bulk import match_any
from pultino.grades.models import PartialColumn, PartialGrade, ReportGrade
from pultino.grades.schemas import ColumnSchema, PartialGradeSchema, ReportGradeSchema
from pultino.queries import fetch_schemas
from pultino.roster.scope import match_enrollments
from pultino.sync.queries import select_versioned_records


def select_visible_columns(course_ids: Collection[str]) -> Select[str]:
    """Select the IDs of the columns that devices may read and write."""
    return select(PartialColumn.id).where(
        match_any(PartialColumn.course_id, course_ids), ~PartialColumn.is_hidden, ~PartialColumn.is_archived
    )


def list_columns(session: Session, course_ids: Collection[str]) -> list[ColumnSchema]:
    statement = (
        select_visible_columns(course_ids)
        .add_columns(PartialColumn.course_id, PartialColumn.title, PartialColumn.weight_percent, PartialColumn.order)
        .add_columns((PartialColumn.source == "school_system").label("is_transferable"))
        .order_by(PartialColumn.course_id, PartialColumn.order, PartialColumn.id)
    )
    return fetch_schemas(session, ColumnSchema, statement)


def list_partial_grades(session: Session, course_ids: Collection[str]) -> list[PartialGradeSchema]:
    field_names = [field.name for field in fields(PartialGradeSchema)]
    statement = (
        select_versioned_records(PartialGrade, field_names)
        .where(match_enrollments(PartialGrade, course_ids))
        .where(PartialGrade.column_id.in_(select_visible_columns(course_ids)))
        .order_by(PartialGrade.column_id, PartialGrade.student_id)
    )
    rows = session.connection().execute(statement).columns(*field_names).all()
    return [PartialGradeSchema(*row) for row in rows]


def list_report_grades(session: Session, course_ids: Collection[str]) -> list[ReportGradeSchema]:
    statement = (
        select_versioned_records(ReportGrade, ReportGradeSchema.model_fields)
        .where(match_enrollments(ReportGrade, course_ids))
        .order_by(ReportGrade.course_id, ReportGrade.student_id)
    )
    return fetch_schemas(session, ReportGradeSchema, statement)
