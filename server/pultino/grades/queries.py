"""Columns and grades as devices receive them."""

from sqlalchemy import any_, func, select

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
GROUP_KEY = (PartialGrade.column_id, PartialGrade.version, PartialGrade.updated_at, PartialGrade.author_id)
GRADE_GROUPS = (
    select(*GROUP_KEY, func.json_object_agg(PartialGrade.student_id, PartialGrade.value).label("values_by_student_id"))
    .where(match_enrollments(PartialGrade), match_subquery(PartialGrade.column_id, SELECT_VISIBLE_COLUMN_IDS))
    .group_by(*GROUP_KEY)
    .subquery()
)
SELECT_PARTIAL_GRADE_GROUPS = (
    select(*GRADE_GROUPS.c["column_id", "version", "updated_at", "values_by_student_id"])
    .add_columns(Teacher.display_name.label("author"))
    .outerjoin_from(GRADE_GROUPS, Teacher, Teacher.id == GRADE_GROUPS.c.author_id)
    .order_by(GRADE_GROUPS.c.column_id, GRADE_GROUPS.c.version)
)
SELECT_REPORT_GRADES = (
    select_versioned_records(ReportGrade, ReportGradeSchema.model_fields)
    .where(match_enrollments(ReportGrade))
    .order_by(ReportGrade.course_id, ReportGrade.student_id)
)
