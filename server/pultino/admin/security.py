"""Response headers and request checks that apply to every page."""

from urllib.parse import urlsplit

from fastapi import Request, Response
from fastapi.requests import HTTPConnection
from starlette.middleware.base import RequestResponseEndpoint

from pultino.admin.errors import RefusalError
from pultino.admin.i18n import translate_message as _

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "connect-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Cross-Origin-Resource-Policy": "same-origin",
    # With "no-referrer", browsers would send "Origin: null" with our own forms.
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def add_security_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    return response


def is_same_origin(connection: HTTPConnection) -> bool:
    """Accept the requested host, which may be an internal name, and the public address, for a proxy that hides it."""
    public_host = urlsplit(connection.app.state.settings.public_url).netloc
    return connection.headers.get("origin") in (f"https://{connection.url.netloc}", f"https://{public_host}")


async def refuse_cross_origin_form(request: Request) -> None:
    """Unlike the CSRF token, which needs a session, this check also protects the login."""
    if request.method == "POST" and "origin" in request.headers and not is_same_origin(request):
        raise RefusalError(_("The form was sent from another website, so nothing was changed."), 403)
