"""Starts the development server's parts: database, SVWS stand-in, job queue and API."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from pultino.admin.models import Administrator
from pultino.app import create_app
from pultino.database import create_session_factory
from pultino.integrations import Integrations
from pultino.jobs.runner import JobRunner
from pultino.migrations import migrate_database
from pultino.settings import Settings
from pultino_dev.certificates import Certificates, issue_certificates
from pultino_dev.databases import create_missing_database
from pultino_dev.job_queue import TerminalMailer, ThreadJobQueue
from pultino_dev.seed import advance_demo_school, connect_stand_in, create_demo_school, set_up_school
from pultino_dev.server_thread import open_listener, run_server_thread
from pultino_dev.svws.export_file import read_school_export
from pultino_dev.svws.school import SvwsSchool, load_school
from pultino_dev.svws.server import SvwsStandIn, run_svws_stand_in


@dataclass(frozen=True)
class DevOptions:
    database_url: str
    data_directory: Path
    api_port: int = 0
    svws_port: int = 0
    school_export: Path | None = None
    reconcile_seconds: float = 10
    lan_address: str | None = None
    prints_mail: bool = True

    @property
    def svws_state_path(self) -> Path:
        """The file name tells which school the database was seeded with."""
        school_name = self.school_export.name if self.school_export else "demo"
        return self.data_directory / f"svws-{school_name}.json"


@dataclass(frozen=True)
class DevEnvironment:
    settings: Settings
    session_factory: sessionmaker[Session]
    stand_in: SvwsStandIn
    job_queue: ThreadJobQueue
    certificates: Certificates
    api_url: str


def create_settings(options: DevOptions, api_port: int) -> Settings:
    key_path = options.data_directory / "secret-key"
    if not key_path.exists():
        key_path.touch(mode=0o600)
        key_path.write_text(secrets.token_urlsafe(48))
    return Settings(
        database_url=options.database_url,
        secret_key=key_path.read_text(),
        public_url=f"https://{options.lan_address or 'localhost'}:{api_port}",
        photo_directory=options.data_directory / "photos",
        # These two only enable the outbox. TerminalMailer connects to no host.
        smtp_host="localhost" if options.prints_mail else None,
        mail_sender="pultino@lindenberg.example",
        mail_language="en",
    )


def load_or_create_school(options: DevOptions, is_seeded: bool) -> SvwsSchool:
    if not is_seeded:
        return read_school_export(options.school_export) if options.school_export else create_demo_school()
    if not options.svws_state_path.exists():
        raise SystemExit("The development database holds another school. Run `npm run dev:reset` first.")
    return load_school(options.svws_state_path)


@contextmanager
def run_dev_environment(options: DevOptions) -> Iterator[DevEnvironment]:
    create_missing_database(options.database_url)
    migrate_database(options.database_url)
    session_factory = create_session_factory(options.database_url)
    with session_factory() as session:
        is_seeded = session.scalar(select(Administrator)) is not None
    school = load_or_create_school(options, is_seeded)
    certificates = issue_certificates(options.data_directory, [options.lan_address] if options.lan_address else [])
    with (
        open_listener(options.api_port, "0.0.0.0" if options.lan_address else "127.0.0.1") as api_listener,
        run_svws_stand_in(school, options.svws_port, certificates, options.svws_state_path) as stand_in,
    ):
        api_port = api_listener.getsockname()[1]
        settings = create_settings(options, api_port)
        with session_factory.begin() as session:
            connect_stand_in(session, settings, stand_in)
        if not is_seeded:
            if not options.school_export:
                advance_demo_school(session_factory, settings, stand_in)
            set_up_school(session_factory, settings, stand_in)
        job_queue = ThreadJobQueue(JobRunner(session_factory, settings, TerminalMailer()))
        job_queue.enqueue_job("send_queued_mail")
        app = create_app(settings, Integrations(job_queue=job_queue))
        with job_queue.run_worker_thread(options.reconcile_seconds), run_server_thread(app, api_listener, certificates):
            api_url = f"https://localhost:{api_port}"
            yield DevEnvironment(settings, session_factory, stand_in, job_queue, certificates, api_url)
