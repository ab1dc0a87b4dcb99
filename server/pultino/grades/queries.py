"""Columns and grades as devices receive them."""

from sqlalchemy import BigInteger, any_, cast, func, select

from pultino.grades.models import PartialColumn, PartialGrade, ReportGrade
from pultino.grades.schemas import ReportGradeSchema
from pultino.queries import COURSE_IDS, match_subquery
from pultino.roster.models import Teacher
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
# Comparing bytes is faster than the collation of a locale.
COLUMN_ID = PartialGrade.column_id.collate("C").label("column_id")
AUTHOR = select(Teacher.display_name).where(Teacher.id == PartialGrade.author_id).label("author")
UPDATED_AT_SECONDS = cast(func.date_part("epoch", PartialGrade.updated_at), BigInteger)
# The aggregates of a group read its rows in one order, so the arrays are parallel.
SELECT_PARTIAL_GRADE_GROUPS = (
    select(
        COLUMN_ID,
        AUTHOR,
        func.array_agg(PartialGrade.student_id).label("student_ids"),
        func.array_agg(PartialGrade.value).label("values"),
        func.array_agg(PartialGrade.version).label("versions"),
        func.array_agg(UPDATED_AT_SECONDS).label("updated_at_seconds"),
    )
    .where(match_enrollments(PartialGrade), match_subquery(PartialGrade.column_id, SELECT_VISIBLE_COLUMN_IDS))
    .group_by(COLUMN_ID, PartialGrade.author_id)
)
SELECT_REPORT_GRADES = (
    select_versioned_records(ReportGrade, ReportGradeSchema.model_fields)
    .where(match_enrollments(ReportGrade))
    .order_by(ReportGrade.course_id, ReportGrade.student_id)
)
