from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response
from sqlalchemy import select

from pultino.admin.account_forms import NewAdministratorForm
from pultino.admin.accounts import create_administrator, find_administrator
from pultino.admin.context import AdminContext
from pultino.admin.errors import FormError, LoginRequiredError, RefusalError
from pultino.admin.forms import parse_form
from pultino.admin.i18n import translate_message as _
from pultino.admin.listing import ListFilters, fetch_page
from pultino.admin.models import Administrator
from pultino.admin.queries.administrators import list_administrators, select_actions

router = APIRouter(prefix="/administrators")


def get_other_administrator(
    context: AdminContext, administrator_id: Annotated[int, Path(gt=0, lt=2**31)]
) -> Administrator:
    if administrator_id == context.administrator.id:
        raise RefusalError(_("You cannot remove your own account."))
    return context.session.get_one(Administrator, administrator_id)


OtherAdministrator = Annotated[Administrator, Depends(get_other_administrator)]


@router.get("")
def show_administrators(context: AdminContext, filters: Annotated[ListFilters, Query()]) -> Response:
    return context.render_page(
        "administrators",
        accounts=list_administrators(context.session),
        page=fetch_page(context.session, select_actions(filters.search), filters.page),
        filters=filters,
    )


@router.get("/new")
def show_new_administrator(context: AdminContext) -> Response:
    return context.render_page("administrator_new")


@router.post("/new")
def add_administrator(context: AdminContext) -> Response:
    try:
        account = parse_form(NewAdministratorForm, context.form)
        if find_administrator(context.session, account.username):
            raise FormError({"username": _("This username is taken.")})
    except FormError as error:
        return show_new_administrator(context.with_error(error))
    create_administrator(context.session, account.username, account.new_password, account.display_name, account.email)
    return context.complete_action("administrator_added", "/administrators", name=account.display_name)


@router.get("/{administrator_id}/remove")
def confirm_removal(context: AdminContext, account: OtherAdministrator) -> Response:
    return context.render_page("administrator_remove", account=account)


@router.post("/{administrator_id}/remove")
def remove_administrator(context: AdminContext, account: OtherAdministrator) -> Response:
    # Without the lock, two administrators who remove each other at the same time would leave none.
    locked_ids = context.session.scalars(select(Administrator.id).order_by(Administrator.id).with_for_update()).all()
    if context.administrator.id not in locked_ids:
        raise LoginRequiredError
    context.session.delete(account)
    return context.complete_action("administrator_removed", "/administrators", name=account.display_name)
