"""The values that have not reached the school system, and absence totals whose outcome is unknown."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response

from pultino.admin.context import AdminContext
from pultino.admin.formatting import format_student
from pultino.admin.listing import ListFilters, fetch_page
from pultino.admin.queries.school_system import TransferState, fetch_value_page
from pultino.roster.models import Student
from pultino.school_system.models import UnknownOutcome
from pultino.school_system.unknown_outcomes import resolve_unknown_outcome, select_unknown_outcomes

router = APIRouter(prefix="/school-system")


@router.get("/values/{state}")
def show_values(context: AdminContext, state: TransferState, filters: Annotated[ListFilters, Query()]) -> Response:
    page = fetch_value_page(context.session, state, filters)
    return context.render_page("transfer_values", state=state, page=page, filters=filters)


@router.get("/outcomes")
def show_unknown_outcomes(context: AdminContext, filters: Annotated[ListFilters, Query()]) -> Response:
    page = fetch_page(context.session, select_unknown_outcomes(), filters.page)
    return context.render_page("unknown_outcomes", page=page, filters=filters)


@router.post("/outcomes/{outcome_id}")
def submit_outcome(context: AdminContext, outcome_id: UUID, is_included: Annotated[bool, Form()]) -> Response:
    student = context.session.get_one(Student, context.session.get_one(UnknownOutcome, outcome_id).student_id)
    resolve_unknown_outcome(context.session, outcome_id, is_included)
    context.enqueue_job("reconcile_school_system")
    return context.complete_action(
        "absence_total_confirmed" if is_included else "absence_total_resent",
        "/school-system/outcomes",
        student=format_student(student),
        student_id=student.id,
    )
