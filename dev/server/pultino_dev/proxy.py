"""A plain HTTP proxy to the API for browsers on this machine, which do not trust the development CA."""

import asyncio
import re
import ssl
from contextlib import suppress
from pathlib import Path

import httpx2
from fastapi import FastAPI, Request, Response, WebSocket
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from fastapi.requests import HTTPConnection
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosedError, InvalidStatus

LOOPBACK_HOSTS = ["localhost", "127.0.0.1"]
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
HOP_BY_HOP_HEADERS = {"connection", "date", "host", "server", "strict-transport-security", "transfer-encoding"}
WEBSOCKET_HEADERS = {"cookie", "origin"}


def get_upstream_headers(connection: HTTPConnection, api_url: str) -> dict[str, str]:
    headers = {name: value for name, value in connection.headers.items() if name not in HOP_BY_HOP_HEADERS}
    if headers.get("origin") == f"http://{connection.headers['host']}":
        headers["origin"] = api_url
    return headers


def create_browser_response(upstream: httpx2.Response, body: bytes) -> Response:
    response = Response(body, upstream.status_code)
    for name, value in upstream.headers.multi_items():
        if name == "set-cookie":
            # Safari stores no Secure cookie over plain HTTP, even for localhost.
            response.headers.append(name, re.sub(r"(?i);\s*secure\b", "", value))
        elif name not in HOP_BY_HOP_HEADERS:
            response.headers[name] = value
    return response


async def relay_messages(upstream: ClientConnection, browser: WebSocket) -> None:
    # The browser learns of an abnormal closure from the close code below.
    with suppress(ConnectionClosedError):
        async for message in upstream:
            await browser.send_text(str(message))
    await browser.close(upstream.protocol.close_rcvd.code if upstream.protocol.close_rcvd else 1011)


def create_proxy_app(api_url: str, ca_certificate_path: Path, controls_app: FastAPI | None) -> FastAPI:
    tls_context = ssl.create_default_context(cafile=ca_certificate_path)
    # A transport, unlike a client, keeps no cookies between the requests of different browsers.
    transport = httpx2.AsyncHTTPTransport(verify=tls_context, limits=httpx2.Limits(keepalive_expiry=1))
    app = FastAPI(openapi_url=None)
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=LOOPBACK_HOSTS)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    if controls_app:
        app.mount("/dev", controls_app)

    @app.api_route("/{path:path}", methods=["GET", "HEAD", "POST", "DELETE"])
    async def forward_request(request: Request) -> Response:
        url = httpx2.URL(api_url, path=request.url.path, query=request.scope["query_string"] or None)
        headers = get_upstream_headers(request, api_url)
        upstream = await transport.handle_async_request(
            httpx2.Request(request.method, url, headers=headers, content=await request.body())
        )
        return create_browser_response(upstream, b"".join([chunk async for chunk in upstream.aiter_raw()]))

    @app.websocket("/{path:path}")
    async def forward_websocket(browser: WebSocket) -> None:
        headers = get_upstream_headers(browser, api_url)
        try:
            upstream = await connect(
                api_url.replace("https", "wss", 1) + browser.url.path,
                ssl=tls_context,
                additional_headers={name: value for name, value in headers.items() if name in WEBSOCKET_HEADERS},
                proxy=None,
            )
        except InvalidStatus:
            await browser.close()
            return
        async with upstream:
            await browser.accept()
            relay = asyncio.create_task(relay_messages(upstream, browser))
            # The pages send nothing, so this returns when the browser disconnects.
            await browser.receive()
            relay.cancel()

    return app
