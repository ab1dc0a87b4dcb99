"""The lists of a download that PostgreSQL encodes as JSON, which is much faster than fetching their rows."""

from functools import cache

from sqlalchemy import select

from pultino.absences.queries import SELECT_ABSENCES, SELECT_COLLEAGUE_ABSENCES
from pultino.grades.queries import SELECT_COLUMNS, SELECT_PARTIAL_GRADE_GROUPS, SELECT_REPORT_GRADES
from pultino.queries import AnySelect, select_json_array, select_json_values
from pultino.roster.models import Enrollment, Teacher
from pultino.roster.queries import select_exposed_students
from pultino.roster.scope import SELECT_ENROLLMENTS
from pultino.school.schemas import ExposureSchema
from pultino.school_system.downloads import select_external_absence_totals, select_untransferable_record_ids
from pultino.sync.queries import SELECT_LATE_CONFLICTS
from pultino.warning_notices.queries import SELECT_WARNINGS

AUTHOR_NAMES = select_json_values(select(Teacher.display_name).order_by(Teacher.id)).label("authorNames")
SELECT_JSON_PARTIAL_GRADES = select(select_json_array(SELECT_PARTIAL_GRADE_GROUPS).label("partialGradeGroups"))


@cache
def select_json_lists(exposure: ExposureSchema, is_past_term: bool) -> AnySelect:
    """Select all lists except the partial grades, and AUTHOR_NAMES, which is only an input of the ETag."""
    sorted_enrollments = SELECT_ENROLLMENTS.order_by(Enrollment.course_id, Enrollment.student_id)
    return select(
        select_json_array(select_exposed_students(exposure), omit_nulls=True).label("students"),
        select_json_array(sorted_enrollments).label("enrollments"),
        select_json_array(SELECT_COLUMNS).label("columns"),
        select_json_array(SELECT_REPORT_GRADES).label("reportGrades"),
        select_json_array(SELECT_ABSENCES).label("absences"),
        select_json_array(SELECT_COLLEAGUE_ABSENCES).label("colleagueAbsences"),
        select_json_array(select_external_absence_totals()).label("externalAbsenceTotals"),
        select_json_array(SELECT_WARNINGS).label("warnings"),
        select_json_array(SELECT_LATE_CONFLICTS).label("lateConflicts"),
        select_json_values(select_untransferable_record_ids(is_past_term)).label("untransferableRecordIds"),
        AUTHOR_NAMES,
    )
