from fastapi import APIRouter, Response

from pultino.admin.context import AdminContext
from pultino.admin.queries import set_up
from pultino.admin.queries.sync_log import select_sync_events
from pultino.admin.queries.terms import resolve_term_id
from pultino.jobs.status import get_job_status
from pultino.roster.models import Term
from pultino.school_system.status import get_exchange_status

RECENT_SYNC_COUNT = 5

router = APIRouter()


@router.get("/")
def show_overview(context: AdminContext) -> Response:
    session = context.session
    term_id = resolve_term_id(session, "")
    term = session.get(Term, term_id)
    courses_without_columns_count = set_up.count_courses_without_columns(session, term_id)
    return context.render_page(
        "overview",
        term=term,
        was_term_opened=term is not None and set_up.was_term_opened(session, term),
        has_valid_licence=context.has_valid_licence,
        courses_without_columns_count=courses_without_columns_count,
        are_columns_set_up=set_up.are_columns_set_up(session, term_id, courses_without_columns_count > 0),
        was_code_issued=set_up.was_code_issued(session),
        teacher_counts=set_up.count_teachers(session),
        exchange=get_exchange_status(session),
        jobs=get_job_status(session),
        recent_syncs=session.execute(select_sync_events().limit(RECENT_SYNC_COUNT)).all(),
    )
