from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, NamedTuple
from urllib.parse import urlencode

import segno
from fastapi import APIRouter, Query, Response
from markupsafe import Markup

from pultino.admin.action_log import record_action
from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.errors import RefusalError
from pultino.admin.i18n import translate_message as _
from pultino.admin.listing import ListFilters, fetch_page
from pultino.admin.mailing import filter_mail_recipients
from pultino.admin.queries.teachers import PairingState, select_active_teachers, select_pairing_states
from pultino.devices.service import issue_pairing_code
from pultino.jobs.mail import queue_pairing_code_mail
from pultino.roster.models import Teacher
from pultino.schemas import Identifier

router = APIRouter(prefix="/pairing")


class PairingFilters(ListFilters):
    state: PairingState = ""


Filters = Annotated[PairingFilters, Query()]


class PairingSlip(NamedTuple):
    teacher: Teacher
    code: str
    expires_at: datetime
    qr_code: Markup


def create_slip(context: RequestContext, teacher: Teacher) -> PairingSlip:
    code, expires_at = issue_pairing_code(context.session, teacher.id)
    link = "pultino://pair?" + urlencode({"server": context.settings.public_url, "code": code})
    return PairingSlip(teacher, code, expires_at, Markup(segno.make_qr(link, error="m").svg_inline(omitsize=True)))


def require_licence(context: RequestContext) -> None:
    if not context.has_valid_licence:
        raise RefusalError(_("Without a valid licence, no device can be paired."))


def list_filtered_teachers(context: RequestContext, filters: PairingFilters) -> Sequence[Teacher]:
    return context.session.scalars(select_pairing_states(filters.search, filters.state)).all()


@router.get("")
def show_pairing(context: AdminContext, filters: Filters) -> Response:
    page = fetch_page(context.session, select_pairing_states(filters.search, filters.state), filters.page)
    return context.render_page(
        "pairing",
        page=page,
        filters=filters,
        recipient_count=sum(bool(teacher.email) for teacher in list_filtered_teachers(context, filters)),
        has_valid_licence=context.has_valid_licence,
        is_mail_configured=context.settings.is_mail_configured,
    )


@router.post("/teachers/{teacher_id}")
def issue_single_code(context: AdminContext, teacher_id: Identifier) -> Response:
    require_licence(context)
    teacher = context.session.scalars(select_active_teachers().where(Teacher.id == teacher_id)).one()
    slips = [create_slip(context, teacher)]
    record_action(context.session, context.administrator, "pairing_code_issued", teacher=teacher.display_name)
    return context.render_page("pairing_sheet", slips=slips, server_address=context.settings.public_url)


@router.post("/sheet")
def issue_sheet(context: AdminContext, filters: Filters) -> Response:
    require_licence(context)
    slips = [create_slip(context, teacher) for teacher in list_filtered_teachers(context, filters)]
    record_action(context.session, context.administrator, "pairing_codes_printed", count=len(slips))
    return context.render_page("pairing_sheet", slips=slips, server_address=context.settings.public_url)


@router.post("/mail")
def mail_codes(context: AdminContext, filters: Filters) -> Response:
    require_licence(context)
    recipients = filter_mail_recipients(context.settings, list_filtered_teachers(context, filters))
    for teacher in recipients:
        code = issue_pairing_code(context.session, teacher.id).code
        queue_pairing_code_mail(context.session, context.settings, teacher, code)
    context.enqueue_job("send_queued_mail")
    return context.complete_action("pairing_codes_mailed", "/pairing", count=len(recipients))
