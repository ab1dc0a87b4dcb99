"""Runs the SVWS stand-in over HTTPS."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from pultino_dev.certificates import Certificates, issue_certificates
from pultino_dev.server_thread import open_listener, run_server_thread
from pultino_dev.svws.app import SvwsBackend, create_svws_app
from pultino_dev.svws.school import SchoolStore, SvwsSchool


@dataclass(frozen=True)
class SvwsStandIn:
    url: str
    ca_certificate: str
    backend: SvwsBackend


@contextmanager
def run_svws_stand_in(
    school: SvwsSchool, port: int = 0, certificates: Certificates | None = None, state_path: Path | None = None
) -> Iterator[SvwsStandIn]:
    """By default, use a free port and a temporary CA, and keep the state in memory only."""
    backend = SvwsBackend(SchoolStore(school, state_path))
    with TemporaryDirectory() as temporary_directory, open_listener(port) as listener:
        certificates = certificates or issue_certificates(Path(temporary_directory))
        url = f"https://localhost:{listener.getsockname()[1]}"
        with run_server_thread(create_svws_app(backend), listener, certificates):
            yield SvwsStandIn(url, certificates.ca_certificate_path.read_text(), backend)
