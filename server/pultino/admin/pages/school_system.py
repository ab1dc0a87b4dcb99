"""The School system page: the connection, its test, absence totals and linked accounts."""

from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import BaseModel
from starlette.datastructures import FormData

from pultino.admin.action_log import record_action
from pultino.admin.connection_form import describe_certificates, describe_test_failure, parse_connection_form
from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.errors import FormError
from pultino.admin.forms import ShortText, parse_form
from pultino.admin.queries.school_system import list_account_mappings
from pultino.admin.queries.set_up import count_first_import
from pultino.admin.queries.teachers import list_active_teachers
from pultino.roster.models import Teacher
from pultino.schemas import Identifier
from pultino.school_system.absence_modes import get_absence_modes, save_absence_mode
from pultino.school_system.accounts import delete_account_mapping, save_account_mapping
from pultino.school_system.connection import find_connection, save_connection
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.models import AbsenceMode
from pultino.school_system.protocol import ConnectionReport
from pultino.school_system.status import get_exchange_status

router = APIRouter(prefix="/school-system")


class AbsenceModesForm(BaseModel):
    primary: AbsenceMode
    lower_secondary: AbsenceMode
    upper_secondary: AbsenceMode


class AccountMappingForm(BaseModel):
    account_name: ShortText
    teacher_id: Identifier


def render_school_system(context: RequestContext, report: ConnectionReport | None = None) -> Response:
    connection = find_connection(context.session)
    return context.render_page(
        "school_system",
        connection=connection,
        certificates=describe_certificates(connection.certificate_pem if connection else None),
        report=report,
        first_import=count_first_import(context.session),
        exchange=get_exchange_status(context.session),
        absence_modes=get_absence_modes(context.session),
        mappings=list_account_mappings(context.session),
        teachers=list_active_teachers(context.session),
    )


@router.get("")
def show_school_system(context: AdminContext) -> Response:
    return render_school_system(context)


@router.post("")
def save_and_test_connection(context: AdminContext) -> Response:
    """Save first, so that a failed test loses nothing that was typed, including the password."""
    try:
        connection_settings = parse_connection_form(context.session, context.settings, context.form)
    except FormError as error:
        return render_school_system(context.with_error(error))
    save_connection(context.session, context.settings, connection_settings)
    record_action(context.session, context.administrator, "connection_saved", address=connection_settings.base_url)
    school_system = context.integrations.open_school_system(context.session, context.settings)
    # The commit returns the database connection to the pool for the duration of the test.
    context.session.commit()
    try:
        report = school_system.check_connection()
    except SchoolSystemError as error:
        failure = describe_test_failure(error.code, connection_settings.password.get_secret_value())
        # With an empty form, the fields show the saved values.
        return render_school_system(replace(context, form=FormData()).with_error(failure))
    context.enqueue_job("reconcile_school_system")
    return render_school_system(context, report)


@router.post("/exchange")
def request_exchange(context: AdminContext) -> Response:
    context.enqueue_job("reconcile_school_system")
    return context.complete_action("exchange_requested", "/school-system")


@router.post("/absence-modes")
def submit_absence_modes(context: AdminContext, modes: Annotated[AbsenceModesForm, Form()]) -> Response:
    for stage in get_absence_modes(context.session):
        save_absence_mode(context.session, stage, getattr(modes, stage))
    context.enqueue_job("reconcile_school_system")
    return context.complete_action("absence_mode_changed", "/school-system")


@router.post("/accounts")
def map_account(context: AdminContext) -> Response:
    try:
        mapping = parse_form(AccountMappingForm, context.form)
    except FormError as error:
        return render_school_system(context.with_error(error))
    teacher = context.session.get_one(Teacher, mapping.teacher_id)
    save_account_mapping(context.session, mapping.account_name, teacher.id)
    return context.complete_action(
        "account_mapped", "/school-system", username=mapping.account_name, teacher=teacher.display_name
    )


@router.post("/accounts/remove")
def unmap_account(context: AdminContext, account_name: Annotated[ShortText, Form()]) -> Response:
    delete_account_mapping(context.session, account_name)
    return context.complete_action("account_unmapped", "/school-system", username=account_name)
