"""Serves an ASGI application from a background thread."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from starlette.types import ASGIApp

from pultino_dev.certificates import Certificates


def open_listener(port: int, host: str = "127.0.0.1") -> socket.socket:
    """Listen on port, or on a free one if it is 0. A client that connects before the server runs waits."""
    try:
        listener = socket.create_server((host, port), backlog=socket.SOMAXCONN)
    except OSError as error:
        raise SystemExit(f"Cannot listen on port {port}: {error.strerror}. Stop the process that uses it.") from error
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


@contextmanager
def run_server_thread(app: ASGIApp, listener: socket.socket, certificates: Certificates | None) -> Iterator[None]:
    """Without certificates, serve plain HTTP."""
    config = uvicorn.Config(
        app,
        ssl_certfile=certificates.server_key_and_chain_path if certificates else None,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=1,
    )
    server = uvicorn.Server(config)
    # The event loop closes the socket that it is given, so it gets a duplicate.
    thread = Thread(target=server.run, args=([listener.dup()],), daemon=True)
    thread.start()
    try:
        yield
    finally:
        server.should_exit = True
        thread.join()
