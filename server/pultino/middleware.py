"""Transport rules for every route, including the admin pages."""

from fastapi import status
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pultino.error_handlers import create_body_limit_response, create_error_response
from pultino.health import HEALTH_PATH


def require_https(app: ASGIApp) -> ASGIApp:
    """Refuse plain HTTP. A redirect would hide that a client sends its credentials unencrypted."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("scheme") in ("http", "ws") and scope["path"] != scope.get("root_path", "") + HEALTH_PATH:
            message = "the request did not use TLS; a reverse proxy must set X-Forwarded-Proto"
            await create_error_response("https_required", message)(scope, receive, send)
        else:
            await app(scope, receive, send)

    return handle_request


def disable_caching(app: ASGIApp) -> ASGIApp:
    """Add Cache-Control: no-store to each response that does not set the header itself."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await app(scope, receive, send_message)

    return handle_request


def format_body_limit_errors(app: ASGIApp) -> ASGIApp:
    """Replace the plain-text 413 of max_body_size, which bypasses the exception handlers."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await create_body_limit_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await app(scope, receive, send_message)

    return handle_request


def is_plain_text_413(message: Message) -> bool:
    is_413 = message.get("status") == status.HTTP_413_CONTENT_TOO_LARGE
    return is_413 and Headers(scope=message).get("Content-Type", "").startswith("text/plain")
