"""Turns exceptions into pages."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from sqlalchemy.exc import NoResultFound
from starlette.exceptions import HTTPException

from pultino.admin.errors import LoginRequiredError, RefusalError
from pultino.admin.i18n import translate_message as _
from pultino.admin.templating import build_url, get_page_path, render_template


def render_error(request: Request, status_code: int, title: str, message: str) -> Response:
    return render_template(request, "error", {"title": title, "message": message}, status_code)


def add_error_pages(app: FastAPI) -> None:
    @app.exception_handler(LoginRequiredError)
    def redirect_to_login(request: Request, error: LoginRequiredError) -> Response:
        next_path = get_page_path(request).rstrip("/") if request.method == "GET" else None
        return RedirectResponse(build_url(request, "/login", {"next": next_path}), 303)

    @app.exception_handler(RefusalError)
    def show_refusal(request: Request, error: RefusalError) -> Response:
        return render_error(request, error.status_code, _("That was not possible"), error.message)

    @app.exception_handler(404)
    @app.exception_handler(NoResultFound)
    def show_not_found(request: Request, error: Exception) -> Response:
        return render_error(request, 404, _("Page not found"), _("The address is wrong, or the entry was deleted."))

    @app.exception_handler(HTTPException)
    @app.exception_handler(RequestValidationError)
    def show_invalid_request(request: Request, error: Exception) -> Response:
        status_code = error.status_code if isinstance(error, HTTPException) else 400
        message = _("The address or the form is not valid. Open the page again from the menu.")
        return render_error(request, status_code, _("That was not possible"), message)

    # Starlette raises the exception again after this response, so it is still logged.
    @app.exception_handler(Exception)
    def show_server_error(request: Request, error: Exception) -> Response:
        message = _("Try again, and check the server's log if it keeps happening.")
        return render_error(request, 500, _("Something went wrong on the server"), message)
