"""Serves an ASGI application from a background thread."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from starlette.types import ASGIApp

from pultino_dev.certificates import Certificates


@contextmanager
def run_server_thread(
    app: ASGIApp, port: int, certificates: Certificates | None, host: str = "127.0.0.1"
) -> Iterator[int]:
    """Yield the bound port, which is a free one if port is 0. Without certificates, serve plain HTTP."""
    config = uvicorn.Config(
        app,
        ssl_certfile=certificates.server_key_and_chain_path if certificates else None,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=1,
    )
    server = uvicorn.Server(config)
    # The socket listens before the thread starts, so an early client waits in its backlog.
    with socket.create_server((host, port), backlog=config.backlog) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        bound_port = listener.getsockname()[1]
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield bound_port
        finally:
            server.should_exit = True
            thread.join()
