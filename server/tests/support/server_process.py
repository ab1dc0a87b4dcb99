"""The app in a process of its own, on a free loopback port."""

import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2

from pultino.app import create_app
from pultino.garbage_collection import tune_garbage_collector
from pultino.settings import Settings
from tests.support.job_queue import RecordingJobQueue
from tests.support.processes import (
    PULTINO_COMMAND,
    WAIT_TIMEOUT_SECONDS,
    create_environment,
    find_free_port,
    run_process,
    run_redis,
)
from tests.support.school_system import create_fake_integrations

SERVER_DIRECTORY = Path(__file__).parents[2]
# uvicorn trusts this header from the loopback address, where a deployment's reverse proxy runs.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def create_test_app():
    app = create_app(Settings(), create_fake_integrations(RecordingJobQueue()))
    tune_garbage_collector()
    return app


@contextmanager
def run_server_process(settings):
    """Yield the base URL of a server that uses FakeSchoolSystem."""
    port = find_free_port()
    options = ["--factory", f"--port={port}", "--log-level=warning"]
    arguments = [sys.executable, "-m", "uvicorn", f"{__name__}:create_test_app", *options]
    with run_process(arguments, port, env=create_environment(settings), cwd=SERVER_DIRECTORY):
        yield f"http://127.0.0.1:{port}"


class ProxyTransport(httpx2.HTTPTransport):
    """Forwards an https request as a reverse proxy does, so that the client keeps Secure cookies."""

    def handle_request(self, request):
        headers = {**request.headers, **PROXY_HEADERS}
        url = request.url.copy_with(scheme="http")
        return super().handle_request(
            httpx2.Request(request.method, url, headers=headers, stream=request.stream, extensions=request.extensions)
        )


@contextmanager
def run_serve_command(settings, **popen_options):
    """Run `pultino serve` with a Redis of its own, and yield an HTTP client for it."""
    redis_port = find_free_port()
    environment = create_environment(settings) | {"REDIS_URL": f"redis://127.0.0.1:{redis_port}/0"}
    with run_redis(redis_port):
        port = find_free_port()
        client_options = {"base_url": f"https://127.0.0.1:{port}", "timeout": WAIT_TIMEOUT_SECONDS}
        with (
            run_process([PULTINO_COMMAND, "serve", f"--port={port}"], port, env=environment, **popen_options),
            httpx2.Client(transport=ProxyTransport(), follow_redirects=True, **client_options) as client,
        ):
            yield client
