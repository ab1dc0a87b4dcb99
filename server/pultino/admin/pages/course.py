"""The columns and the scale of one course."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response
from sqlalchemy import select

from pultino.admin.column_forms import parse_column_rows
from pultino.admin.context import AdminContext
from pultino.admin.course_columns import restore_column, save_columns
from pultino.admin.errors import FormError
from pultino.admin.i18n import translate_message as _
from pultino.admin.labels import GRADE_SCALES
from pultino.admin.queries.columns import count_grades_by_column_id, get_columns_by_course_id
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, GradeScale, Term
from pultino.roster.scope import IS_CLASS_TEACHER_COURSE
from pultino.schemas import Identifier
from pultino.school_system.grade_scales import GradeScaleInUseError, change_grade_scale

router = APIRouter(prefix="/columns/courses/{course_id}")


def get_subject_course(context: AdminContext, course_id: Identifier) -> Course:
    return context.session.scalars(select(Course).where(Course.id == course_id, ~IS_CLASS_TEACHER_COURSE)).one()


SubjectCourse = Annotated[Course, Depends(get_subject_course)]


@router.get("")
def show_course(context: AdminContext, course: SubjectCourse) -> Response:
    return context.render_page(
        "course",
        course=course,
        term=context.session.get_one(Term, course.term_id),
        columns=get_columns_by_course_id(context.session, [course.id])[course.id],
        archived_columns=get_columns_by_course_id(context.session, [course.id], is_archived=True)[course.id],
        grade_counts=count_grades_by_column_id(context.session, course.id),
    )


@router.post("")
def submit_columns(context: AdminContext, course: SubjectCourse) -> Response:
    try:
        with context.session.begin_nested():
            save_columns(context.session, context.administrator, course, parse_column_rows(context.form))
    except FormError as error:
        return show_course(context.with_error(error), course)
    return context.complete_action("columns_saved", f"/columns/courses/{course.id}", course=course.name)


@router.post("/scale")
def submit_scale(context: AdminContext, course: SubjectCourse, grade_scale: Annotated[GradeScale, Form()]) -> Response:
    try:
        change_grade_scale(context.session, course.id, grade_scale)
    except GradeScaleInUseError:
        error = FormError({"grade_scale": _("Teachers have entered grades in this course, so its scale is fixed.")})
        return show_course(context.with_error(error), course)
    return context.complete_action(
        "scale_changed", f"/columns/courses/{course.id}", course=course.name, label=GRADE_SCALES[grade_scale]
    )


@router.post("/restore/{column_id}")
def submit_restore(context: AdminContext, course: SubjectCourse, column_id: Identifier) -> Response:
    statement = select(PartialColumn).filter_by(id=column_id, course_id=course.id, source="administrator")
    column = context.session.scalars(statement).one()
    try:
        restore_column(context.session, course, column)
    except FormError as error:
        return show_course(context.with_error(error), course)
    return context.complete_action(
        "column_restored", f"/columns/courses/{course.id}", column=column.title, course=course.name
    )
