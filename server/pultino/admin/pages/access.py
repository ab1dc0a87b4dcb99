from typing import Annotated

from fastapi import APIRouter, Query, Response

from pultino.admin.context import AdminContext
from pultino.admin.forms import SwitchValue
from pultino.admin.listing import FilterValue, fetch_page
from pultino.admin.queries.access import COURSE_TEACHER_NAMES, get_access_states, list_teachers
from pultino.admin.queries.courses import CourseFilters, get_course_filter_choices, select_courses
from pultino.admin.queries.teachers import select_active_teachers
from pultino.admin.queries.terms import resolve_term_id
from pultino.bulk import upsert_rows
from pultino.roster.models import Course, CourseAssignment, Teacher
from pultino.schemas import Identifier

SELECT_TEACHER_NAMES = select_active_teachers().with_only_columns(Teacher.id, Teacher.display_name, Teacher.short_code)

router = APIRouter(prefix="/access")


class AccessFilters(CourseFilters):
    # The matrix has columns for the teachers of the page's courses. This teacher gets the first one in any case.
    teacher: FilterValue = ""


@router.get("")
def show_access(context: AdminContext, filters: Annotated[AccessFilters, Query()]) -> Response:
    filters.term = resolve_term_id(context.session, filters.term)
    page = fetch_page(context.session, select_courses(filters, COURSE_TEACHER_NAMES), filters.page)
    states = get_access_states(context.session, [course.id for (course,) in page.rows])
    teachers = list_teachers(context.session, {filters.teacher, *(teacher_id for _, teacher_id in states)})
    return context.render_page(
        "access",
        page=page,
        filters=filters,
        choices=get_course_filter_choices(context.session),
        active_teachers=context.session.execute(SELECT_TEACHER_NAMES).all(),
        column_teachers=sorted(teachers, key=lambda teacher: teacher.id != filters.teacher),
        states=states,
    )


@router.post("/{course_id}/{teacher_id}")
def set_access(context: AdminContext, course_id: Identifier, teacher_id: Identifier, is_on: SwitchValue) -> Response:
    course = context.session.get_one(Course, course_id)
    teacher = context.session.get_one(Teacher, teacher_id)
    key = {"course_id": course_id, "teacher_id": teacher_id}
    assignment = context.session.get(CourseAssignment, key)
    is_imported = assignment is not None and assignment.is_imported
    # A choice that agrees with the school system is no override, so later imports apply again.
    upsert_rows(
        context.session, CourseAssignment, [{**key, "access_override": None if is_on == is_imported else is_on}]
    )
    return context.complete_action(
        "access_granted" if is_on else "access_removed", "/access", course=course.name, teacher=teacher.display_name
    )
