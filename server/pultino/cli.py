"""The pultino command."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.orm import Session

from pultino.admin.account_forms import ProfileForm
from pultino.admin.accounts import AccountError, create_administrator, reset_password
from pultino.admin.action_log import record_command_action
from pultino.admin.errors import FormError
from pultino.admin.forms import parse_form
from pultino.database import create_session_factory
from pultino.garbage_collection import tune_garbage_collector
from pultino.logs import LOG_CONFIG
from pultino.migrations import migrate_database
from pultino.startup import is_migration_needed, load_settings, load_settings_of_migrated_database
from pultino.sync.restore import finish_restore

# One process can deliver mail while the other runs the exchange.
WORKER_PROCESS_COUNT = 2

cli = typer.Typer(
    help="Pultino Server. Settings are read from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def prompt_for_password() -> str:
    password: str = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return password


def parse_profile(name: str, email: str) -> ProfileForm:
    try:
        return parse_form(ProfileForm, {"display_name": name, "email": email})
    except FormError as error:
        raise SystemExit("\n".join(f"{field}: {text}" for field, text in error.message_by_field.items())) from error


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """An AccountError rolls back, and ends the process with its message."""
    try:
        with create_session_factory(load_settings_of_migrated_database().database_url).begin() as session:
            yield session
    except AccountError as error:
        raise SystemExit(str(error)) from error


def start_celery(*arguments: str) -> None:
    # The jobs' modules would add 6 MB to each web server process.
    from pultino.jobs.celery_app import create_celery_app

    celery_app = create_celery_app(load_settings_of_migrated_database())
    tune_garbage_collector()
    celery_app.start(["--quiet", *arguments])


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    settings = load_settings()
    if is_migration_needed(settings):
        migrate_database(settings.database_url)
    typer.echo("The database schema is current.")


@cli.command("serve")
def run_web_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
    proxy_addresses: Annotated[
        str, typer.Option(help="Comma-separated addresses whose X-Forwarded-Proto header is trusted.")
    ] = "127.0.0.1",
) -> None:
    """Serve the API and the administration pages, behind a reverse proxy that terminates TLS."""
    load_settings_of_migrated_database()
    uvicorn.run(
        "pultino.asgi:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        forwarded_allow_ips=proxy_addresses,
        log_config=LOG_CONFIG,
        server_header=False,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the background jobs: exchange with the school system, mail and log retention."""
    start_celery("worker", f"--concurrency={WORKER_PROCESS_COUNT}", "--without-mingle")


@cli.command("scheduler")
def run_scheduler() -> None:
    """Start the background jobs on their schedule. Run one scheduler per school."""
    start_celery("beat")


@cli.command("create-admin")
def create_admin_account(
    username: str,
    name: Annotated[str, typer.Option(prompt="Full name")],
    email: Annotated[str, typer.Option(help="Receives a mail when a device waits for approval.")] = "",
) -> None:
    """Create an administrator. The password is read from a prompt."""
    profile = parse_profile(name, email)
    with begin_transaction() as session:
        create_administrator(session, username, prompt_for_password(), profile.display_name, profile.email)
        record_command_action(session, "create-admin", "administrator_added", name=profile.display_name)
    typer.echo(f"Created administrator {username}.")


@cli.command("reset-password")
def reset_admin_password(username: str) -> None:
    """Set an administrator's password and end their sessions. The password is read from a prompt."""
    with begin_transaction() as session:
        reset_password(session, username, prompt_for_password())
        record_command_action(session, "reset-password", "password_reset", username=username)
    typer.echo(f"Changed the password of {username}.")


@cli.command("finish-restore")
def finish_database_restore() -> None:
    """Run after restoring a backup and before starting the server."""
    with begin_transaction() as session:
        finish_restore(session)
        record_command_action(session, "finish-restore", "restore_finished")
    typer.echo("Restore finished. At its next sync, each device offers the values that the backup lacks.")
