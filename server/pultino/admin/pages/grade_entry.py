from typing import Annotated

from fastapi import APIRouter, Query, Response

from pultino.admin.context import AdminContext
from pultino.admin.forms import SwitchValue
from pultino.admin.labels import get_half_label
from pultino.admin.listing import TermFilters, fetch_page
from pultino.admin.mailing import filter_mail_recipients
from pultino.admin.queries.report_grades import count_missing_grades, get_term_progress, select_teachers_with_gaps
from pultino.admin.queries.terms import list_terms, resolve_term_id
from pultino.jobs.mail import queue_reminder_mail
from pultino.roster.models import Term
from pultino.schemas import Identifier

router = APIRouter(prefix="/grade-entry")


@router.get("")
def show_grade_entry(context: AdminContext, filters: Annotated[TermFilters, Query()]) -> Response:
    filters.term = resolve_term_id(context.session, filters.term)
    terms = [term for term in list_terms(context.session) if term.is_offered or term.id == filters.term]
    return context.render_page(
        "grade_entry",
        terms=terms,
        progress_by_term_id={term.id: get_term_progress(context.session, term.id) for term in terms},
        page=fetch_page(context.session, select_teachers_with_gaps(filters.term, filters.search), filters.page),
        filters=filters,
        is_mail_configured=context.settings.is_mail_configured,
    )


@router.post("/terms/{term_id}")
def set_grade_entry(context: AdminContext, term_id: Identifier, is_on: SwitchValue) -> Response:
    term = context.session.get_one(Term, term_id)
    term.grade_entry_open = is_on
    return context.complete_action(
        "term_opened" if is_on else "term_locked",
        "/grade-entry",
        school_year=term.school_year,
        label=get_half_label(term),
    )


@router.post("/reminders")
def send_reminders(context: AdminContext, filters: Annotated[TermFilters, Query()]) -> Response:
    term_id = resolve_term_id(context.session, filters.term)
    teachers = context.session.scalars(select_teachers_with_gaps(term_id, filters.search))
    recipients = filter_mail_recipients(context.settings, teachers)
    counts_by_teacher_id = count_missing_grades(context.session, term_id)
    for teacher in recipients:
        queue_reminder_mail(context.session, context.settings, teacher, counts_by_teacher_id[teacher.id])
    context.enqueue_job("send_queued_mail")
    return context.complete_action("reminders_sent", "/grade-entry", count=len(recipients))
