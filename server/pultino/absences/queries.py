"""Absences as devices receive them: complete inside the teacher's scope, and as date and hours outside it."""

from pultino.absences.models import Absence
from pultino.absences.schemas import AbsenceSchema, ColleagueAbsenceSchema
from pultino.queries import TERM_ID, AnySelect, select_columns
from pultino.roster.models import Course, Enrollment
from pultino.roster.scope import IS_CLASS_TEACHER_COURSE, SELECT_ENROLLED_STUDENT_IDS, match_enrollments
from pultino.sync.queries import select_versioned_records


def limit_to_term(statement: AnySelect) -> AnySelect:
    """Keep the absences that the students of COURSE_IDS have in TERM_ID, ordered by date."""
    return (
        statement.join(Course, Course.id == Absence.course_id)
        .where(Absence.student_id.in_(SELECT_ENROLLED_STUDENT_IDS), Course.term_id == TERM_ID)
        .order_by(Absence.date, Absence.id)
    )


SELECT_CLASS_STUDENT_IDS = SELECT_ENROLLED_STUDENT_IDS.join(Course, Course.id == Enrollment.course_id).where(
    IS_CLASS_TEACHER_COURSE
)
IS_OWN_ABSENCE = Absence.student_id.in_(SELECT_CLASS_STUDENT_IDS) | match_enrollments(Absence)
SELECT_ABSENCES = limit_to_term(
    select_versioned_records(Absence, AbsenceSchema.model_fields)
    .add_columns(Course.name.label("course_name"))
    .where(IS_OWN_ABSENCE)
)
SELECT_COLLEAGUE_ABSENCES = limit_to_term(
    select_columns(Absence, ColleagueAbsenceSchema.model_fields).where(~IS_OWN_ABSENCE)
)
