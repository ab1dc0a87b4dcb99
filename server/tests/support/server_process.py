"""The app in a uvicorn process on a free loopback port, with FakeSchoolSystem."""

import sys
from contextlib import contextmanager
from pathlib import Path

from pultino.app import create_app
from pultino.settings import Settings
from tests.support.job_queue import RecordingJobQueue
from tests.support.processes import create_environment, find_free_port, run_process
from tests.support.school_system import create_fake_integrations

SERVER_DIRECTORY = Path(__file__).parents[2]
# uvicorn trusts this header from the loopback address, where a deployment's reverse proxy runs.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def create_test_app():
    return create_app(Settings(), create_fake_integrations(RecordingJobQueue()))


@contextmanager
def run_server_process(settings):
    """Yield the server's base URL."""
    port = find_free_port()
    options = ["--factory", f"--port={port}", "--log-level=warning"]
    arguments = [sys.executable, "-m", "uvicorn", f"{__name__}:create_test_app", *options]
    with run_process(arguments, port, env=create_environment(settings), cwd=SERVER_DIRECTORY):
        yield f"http://127.0.0.1:{port}"
