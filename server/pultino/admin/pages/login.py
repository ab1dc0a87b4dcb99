import re
from collections.abc import AsyncIterator
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from pultino.admin.action_log import record_action
from pultino.admin.context import AdminContext, SubmittedForm
from pultino.admin.credentials import check_credentials
from pultino.admin.errors import FormError
from pultino.admin.forms import ShortText, parse_form
from pultino.admin.i18n import translate_message as _
from pultino.admin.models import Administrator
from pultino.admin.sessions import SESSION_COOKIE, start_admin_session
from pultino.admin.templating import build_url, render_template
from pultino.dependencies import DatabaseSession

PAGE_PATH_PATTERN = re.compile(r"(/[A-Za-z0-9_-]+)+")

router = APIRouter()


class LoginForm(BaseModel):
    username: ShortText
    password: str


async def limit_password_checks(form: SubmittedForm) -> AsyncIterator[FormData]:
    yield form


# Anyone can start a password check, and each takes 12 MiB. Waiting requests hold no database connection.
LimitedForm = Annotated[FormData, Depends(limit_password_checks, scope="function", max_concurrency=2)]


def authenticate_form(session: Session, form: FormData) -> Administrator:
    credentials = parse_form(LoginForm, form)
    administrator = check_credentials(session, credentials.username, credentials.password)
    if administrator is None:
        raise FormError({"password": _("The username or the password is wrong.")})
    return administrator


@router.get("/login")
def show_login(request: Request) -> Response:
    return render_template(request, "login", {"form": {}, "form_errors": {}})


@router.post("/login")
def sign_in(request: Request, form: LimitedForm, session: DatabaseSession) -> Response:
    try:
        administrator = authenticate_form(session, form)
    except FormError as error:
        return render_template(request, "login", {"form": form, "form_errors": error.message_by_field}, 422)
    administrator.last_sign_in_at = datetime.now(UTC)
    record_action(session, administrator, "signed_in")
    next_path = request.query_params.get("next", "")
    response = RedirectResponse(
        build_url(request, next_path if PAGE_PATH_PATTERN.fullmatch(next_path) else "/", {}), 303
    )
    start_admin_session(session, administrator, request, response)
    return response


@router.post("/logout")
def sign_out(context: AdminContext) -> Response:
    context.session.delete(context.admin_session)
    response = RedirectResponse(build_url(context.request, "/login", {}), 303)
    response.delete_cookie(SESSION_COOKIE, path=context.request.scope["root_path"], secure=True, httponly=True)
    return response
