"""The development entry point: hands stand-ins to the real server."""

import json
import shutil
import signal
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event
from typing import Annotated

import typer

from pultino.garbage_collection import tune_garbage_collector
from pultino.school_system.errors import SchoolSystemError
from pultino_dev.certificates import issue_certificates
from pultino_dev.controls.app import create_controls_app
from pultino_dev.databases import create_temporary_database, drop_database
from pultino_dev.environment import DevOptions, run_dev_environment
from pultino_dev.office import office_cli
from pultino_dev.proxy import create_proxy_app
from pultino_dev.server_description import DESCRIPTION_FILE_NAME, describe_server, print_server_description
from pultino_dev.server_thread import open_listener, run_server_thread
from pultino_dev.svws.export_file import read_school_export
from pultino_dev.svws.school import SCHEMA_NAME, TECHNICAL_PASSWORD, TECHNICAL_USERNAME
from pultino_dev.svws.server import run_svws_stand_in
from pultino_dev.verify_export import count_downloaded_records

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]
DataDirectory = Annotated[Path, typer.Option(help="Holds the certificates, the photos and the stand-in's state.")]
ExportArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(office_cli, name="office")


def wait_for_termination() -> None:
    is_terminated = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: is_terminated.set())
    is_terminated.wait()


@cli.command("serve")
def serve_environment(
    database_url: DatabaseUrl,
    data_directory: DataDirectory,
    api_port: int = 8443,
    proxy_port: int = 8080,
    svws_port: int = 8444,
    school_export: Annotated[Path | None, typer.Option(exists=True, dir_okay=False)] = None,
    reconcile_seconds: float = 10,
    lan_address: Annotated[str | None, typer.Option(help="Also serve the API to phones, at this address.")] = None,
    test_controls: Annotated[bool, typer.Option(help="Serve the routes under /dev that the tests use.")] = False,
) -> None:
    """Run the API, the admin pages and the SVWS stand-in. Port 0 selects a free port."""
    description_path = data_directory / DESCRIPTION_FILE_NAME
    description_path.unlink(missing_ok=True)
    options = DevOptions(
        database_url, data_directory, api_port, svws_port, school_export, reconcile_seconds, lan_address
    )
    tune_garbage_collector()
    with open_listener(proxy_port) as proxy_listener, run_dev_environment(options) as environment:
        description = describe_server(environment, f"http://localhost:{proxy_listener.getsockname()[1]}")
        controls_app = create_controls_app(environment) if test_controls else None
        proxy_app = create_proxy_app(environment.api_url, environment.certificates.ca_certificate_path, controls_app)
        with run_server_thread(proxy_app, proxy_listener, None):
            print_server_description(description)
            # The rename keeps a polling reader from seeing a partly written file.
            temporary_path = description_path.with_suffix(".tmp")
            temporary_path.write_text(json.dumps(description, indent=2))
            temporary_path.replace(description_path)
            wait_for_termination()
            description_path.unlink(missing_ok=True)


@cli.command("reset")
def reset_environment(database_url: DatabaseUrl, data_directory: DataDirectory) -> None:
    """Drop the development database and delete the data directory. The next start seeds them again."""
    drop_database(database_url)
    if data_directory.exists():
        shutil.rmtree(data_directory)


@cli.command("verify-export")
def verify_export(school_export: ExportArgument, database_url: DatabaseUrl) -> None:
    """Import a gzipped SVWS export into a temporary database, download as every teacher, and print the counts."""
    with create_temporary_database(database_url) as temporary_url, TemporaryDirectory() as data_directory:
        options = DevOptions(
            temporary_url, Path(data_directory), school_export=school_export, reconcile_seconds=3600, prints_mail=False
        )
        try:
            with run_dev_environment(options) as environment:
                print(json.dumps(count_downloaded_records(environment)))
        except SchoolSystemError as error:
            raise SystemExit(f"The connector refused {school_export}: {error}") from error


@cli.command("stand-in")
def serve_stand_in(school_export: ExportArgument, data_directory: DataDirectory, port: int = 8444) -> None:
    """Run only the SVWS stand-in, to try a deployment against it."""
    certificates = issue_certificates(data_directory)
    with run_svws_stand_in(read_school_export(school_export), port, certificates) as stand_in:
        print(f"Address {stand_in.url}, schema {SCHEMA_NAME}, CA certificate {certificates.ca_certificate_path}")
        print(f"Technical user {TECHNICAL_USERNAME} / {TECHNICAL_PASSWORD}", flush=True)
        wait_for_termination()


cli()
