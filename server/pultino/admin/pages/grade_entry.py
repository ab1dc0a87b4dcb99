from dataclasses import replace
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Response

from pultino.admin.context import AdminContext
from pultino.admin.forms import SwitchValue
from pultino.admin.labels import get_half_label
from pultino.admin.listing import TermFilters, slice_page
from pultino.admin.mailing import filter_mail_recipients
from pultino.admin.queries.report_grades import get_term_totals, list_teacher_progress, list_teacher_totals
from pultino.admin.queries.terms import list_terms, resolve_term_id
from pultino.jobs.mail import queue_reminder_mail
from pultino.roster.models import Term
from pultino.schemas import Identifier

router = APIRouter(prefix="/grade-entry")


class GradeEntryFilters(TermFilters):
    state: Literal["", "all"] = ""


@router.get("")
def show_grade_entry(context: AdminContext, filters: Annotated[GradeEntryFilters, Query()]) -> Response:
    filters.term = resolve_term_id(context.session, filters.term)
    terms = [term for term in list_terms(context.session) if term.is_offered or term.id == filters.term]
    all_totals = list_teacher_totals(context.session, filters.term, filters.search)
    incomplete_totals = [totals for totals in all_totals if totals.missing_count]
    page = slice_page(all_totals if filters.state else incomplete_totals, filters.page)
    return context.render_page(
        "grade_entry",
        terms=terms,
        totals_by_term_id={term.id: get_term_totals(context.session, term.id) for term in terms},
        page=replace(page, rows=list_teacher_progress(context.session, filters.term, page.rows)),
        recipient_count=sum(bool(totals.email) for totals in incomplete_totals),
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
    all_totals = list_teacher_totals(context.session, term_id, filters.search)
    counts_by_teacher = {
        progress.teacher: progress.missing_count_by_course_name
        for progress in list_teacher_progress(context.session, term_id, all_totals)
        if progress.missing_count
    }
    recipients = filter_mail_recipients(context.settings, counts_by_teacher)
    for teacher in recipients:
        queue_reminder_mail(context.session, context.settings, teacher, counts_by_teacher[teacher])
    context.enqueue_job("send_queued_mail")
    return context.complete_action("reminders_sent", "/grade-entry", count=len(recipients))
