"""Real processes for tests: the pultino command and Redis."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

PULTINO_COMMAND = str(Path(sys.executable).with_name("pultino"))
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate, description):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"timeout of {WAIT_TIMEOUT_SECONDS} s expired before {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def create_environment(settings):
    """Return the environment variables that give a child process these settings."""
    values = settings.model_dump(mode="json", exclude_defaults=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


@contextmanager
def run_process(arguments, port=None, **popen_options):
    """Yield the process, once it listens on port if one is given. Afterwards kill it and its children."""
    with subprocess.Popen(arguments, start_new_session=True, **popen_options) as process:
        try:
            if port:
                wait_until(lambda: is_port_open(port), f"{arguments[0]} listened on port {port}")
            yield process
        finally:
            if process.poll() is None:
                os.killpg(process.pid, signal.SIGKILL)


def run_redis(port):
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_process(arguments, port, stdout=subprocess.DEVNULL)
