"""The signed-in administrator's own account."""

from fastapi import APIRouter, Response

from pultino.admin.account_forms import NewPasswordForm, ProfileForm
from pultino.admin.accounts import reset_password
from pultino.admin.context import AdminContext
from pultino.admin.credentials import check_credentials
from pultino.admin.errors import FormError
from pultino.admin.forms import parse_form
from pultino.admin.i18n import translate_message as _
from pultino.admin.sessions import start_admin_session

router = APIRouter(prefix="/account")


@router.get("")
def show_account(context: AdminContext) -> Response:
    return context.render_page("account")


@router.post("")
def save_profile(context: AdminContext) -> Response:
    try:
        profile = parse_form(ProfileForm, context.form)
    except FormError as error:
        return show_account(context.with_error(error))
    context.administrator.display_name = profile.display_name
    context.administrator.email = profile.email
    return context.complete_action("account_changed", "/account")


@router.post("/password")
def change_password(context: AdminContext) -> Response:
    administrator = context.administrator
    try:
        new_password = parse_form(NewPasswordForm, context.form).new_password
        if not check_credentials(context.session, administrator.username, str(context.form.get("password", ""))):
            raise FormError({"password": _("This is not your current password.")})
    except FormError as error:
        return show_account(context.with_error(error))
    response = context.complete_action("password_changed", "/account")
    # The reset ends this session too, so that a stolen copy of its cookie is useless.
    reset_password(context.session, administrator.username, new_password)
    new_admin_session = start_admin_session(context.session, administrator, context.request, response)
    new_admin_session.flash_message = context.admin_session.flash_message
    return response
