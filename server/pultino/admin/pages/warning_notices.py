from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pultino.admin.context import AdminContext
from pultino.admin.errors import RefusalError
from pultino.admin.formatting import format_student
from pultino.admin.i18n import translate_message as _
from pultino.admin.listing import fetch_page
from pultino.admin.queries.terms import list_terms, resolve_term_id
from pultino.admin.queries.warning_notices import NoticeFilters, get_notice_row, select_filtered_notices
from pultino.sync.records import RecordWrite, lock_courses, write_records

router = APIRouter(prefix="/warnings")


@router.get("")
def show_warnings(context: AdminContext, filters: Annotated[NoticeFilters, Query()]) -> Response:
    filters.term = resolve_term_id(context.session, filters.term)
    page = fetch_page(context.session, select_filtered_notices(filters), filters.page)
    return context.render_page("warnings", page=page, filters=filters, terms=list_terms(context.session))


@router.get("/{notice_id}/withdraw")
def confirm_withdrawal(context: AdminContext, notice_id: UUID) -> Response:
    return context.render_page("warning_withdraw", row=get_notice_row(context.session, notice_id))


@router.post("/{notice_id}/withdraw")
def withdraw_warning(context: AdminContext, notice_id: UUID) -> Response:
    # The exchange sets issued_on under the course's lock, so the notice is read again under it.
    lock_courses(context.session, [get_notice_row(context.session, notice_id).Course.id])
    notice, student, course = get_notice_row(context.session, notice_id)[:3]
    if notice.issued_on is not None:
        raise RefusalError(_("The school has already issued this warning, so it cannot be withdrawn here."))
    write_records(context.session, [RecordWrite("warning", str(notice_id), course.id, payload=None, author_id=None)])
    return context.complete_action(
        "warning_withdrawn", "/warnings", student=format_student(student), student_id=student.id, course=course.name
    )
