from typing import Annotated

from anyio import from_thread
from fastapi import APIRouter, Depends, Query, Response
from pydantic_core import to_json

from pultino.admin.action_log import record_action
from pultino.admin.context import AdminContext
from pultino.admin.formatting import format_student
from pultino.admin.listing import ListFilters, fetch_page
from pultino.admin.queries.students import (
    StudentFilters,
    get_course_results_by_term,
    list_class_labels,
    list_partial_grades,
    select_students,
)
from pultino.admin.queries.sync_log import select_grade_history
from pultino.admin.student_export import build_student_export
from pultino.photos.images import MAX_PHOTO_BYTES
from pultino.photos.storage import read_photo
from pultino.roster.models import Student
from pultino.schemas import Identifier

router = APIRouter(prefix="/students")


def get_student(context: AdminContext, student_id: Identifier) -> Student:
    return context.session.get_one(Student, student_id)


RequestedStudent = Annotated[Student, Depends(get_student)]


@router.get("")
def show_students(context: AdminContext, filters: Annotated[StudentFilters, Query()]) -> Response:
    page = fetch_page(context.session, select_students(filters), filters.page)
    return context.render_page("students", page=page, filters=filters, class_labels=list_class_labels(context.session))


@router.get("/{student_id}")
def show_student(
    context: AdminContext, student: RequestedStudent, filters: Annotated[ListFilters, Query()]
) -> Response:
    return context.render_page(
        "student",
        student=student,
        results_by_term=get_course_results_by_term(context.session, student.id),
        partial_grades=list_partial_grades(context.session, student.id),
        history=fetch_page(context.session, select_grade_history(student.id), filters.page),
        filters=filters,
        max_photo_bytes=MAX_PHOTO_BYTES,
    )


@router.post("/{student_id}/export")
def export_student(context: AdminContext, student: RequestedStudent) -> Response:
    record_action(
        context.session,
        context.administrator,
        "student_exported",
        student=format_student(student),
        student_id=student.id,
    )
    # The export includes its own log entry.
    context.session.flush()
    photo = from_thread.run(read_photo, context.settings.photo_directory, student.id)
    return Response(
        to_json(build_student_export(context.session, student.id, photo), indent=2),
        media_type="application/json",
        headers={"Content-Disposition": f'attachment; filename="student-{student.id}.json"'},
    )
