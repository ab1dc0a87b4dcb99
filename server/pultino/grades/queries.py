"""Columns and grades as devices receive them."""

from sqlalchemy import any_, select

from pultino.grades.models import PartialColumn, PartialGrade, ReportGrade
from pultino.grades.schemas import PartialGradeSchema, ReportGradeSchema
from pultino.queries import COURSE_IDS, match_subquery
from pultino.roster.scope import match_enrollments
from pultino.sync.queries import select_versioned_records

# Devices may read and write only these columns.
SELECT_VISIBLE_COLUMN_IDS = select(PartialColumn.id).where(
    PartialColumn.course_id == any_(COURSE_IDS), ~PartialColumn.is_hidden, ~PartialColumn.is_archived
)
SELECT_COLUMNS = (
    SELECT_VISIBLE_COLUMN_IDS.add_columns(PartialColumn.course_id, PartialColumn.title, PartialColumn.weight_percent)
    .add_columns(PartialColumn.order, (PartialColumn.source == "school_system").label("is_transferable"))
    .order_by(PartialColumn.course_id, PartialColumn.order, PartialColumn.id)
)
SELECT_PARTIAL_GRADES = (
    select_versioned_records(PartialGrade, PartialGradeSchema.model_fields)
    .where(match_enrollments(PartialGrade), match_subquery(PartialGrade.column_id, SELECT_VISIBLE_COLUMN_IDS))
    .order_by(PartialGrade.column_id.collate("C"), PartialGrade.student_id.collate("C"))
)
SELECT_REPORT_GRADES = (
    select_versioned_records(ReportGrade, ReportGradeSchema.model_fields)
    .where(match_enrollments(ReportGrade))
    .order_by(ReportGrade.course_id, ReportGrade.student_id)
)
