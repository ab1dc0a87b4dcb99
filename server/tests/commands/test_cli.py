import pytest
from sqlalchemy import make_url, select
from typer.testing import CliRunner

from pultino.admin.action_log import describe_action
from pultino.admin.models import AdminAction, Administrator
from pultino.cli import cli
from pultino.migrations import is_database_current
from pultino.school.models import School
from pultino.settings import Settings
from pultino_dev.databases import create_missing_database, drop_database
from tests.support.processes import create_environment, find_free_port

PASSWORD_INPUT = "correct horse battery\ncorrect horse battery\n"


@pytest.fixture
def run_command(settings):
    def invoke_cli(*arguments, prompt_input=None, **environment):
        return CliRunner().invoke(cli, arguments, input=prompt_input, env=create_environment(settings) | environment)

    return invoke_cli


@pytest.fixture
def empty_database_url(database_url):
    url = make_url(database_url)
    empty_url = url.set(database=f"{url.database}_empty").render_as_string(hide_password=False)
    create_missing_database(empty_url)
    yield empty_url
    drop_database(empty_url)


@pytest.mark.parametrize("secret_key", ["", "too-short", "a" * 64, "please-change-me-before-you-deploy-this"])
@pytest.mark.parametrize("command", ["serve", "worker", "scheduler"])
def test_command_refuses_a_missing_or_weak_secret_key(run_command, command, secret_key):
    result = run_command(command, SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert "SECRET_KEY" in result.output


def test_refusal_does_not_print_the_secret_key(run_command):
    assert "k3y-t00-sh0rt" not in run_command("serve", SECRET_KEY="k3y-t00-sh0rt").output


def test_command_refuses_an_http_public_url(run_command):
    assert "must start with https://" in run_command("serve", PUBLIC_URL="http://school.example").output


def test_command_refuses_a_public_url_without_a_host(run_command):
    assert "PUBLIC_URL: Input should be a valid URL" in run_command("migrate", PUBLIC_URL="https://").output


def test_public_url_is_accepted_as_people_type_it(settings):
    values = settings.model_dump() | {"public_url": " HTTPS://Pultino.School.example/grades/ "}

    assert Settings(**values).public_url == "https://pultino.school.example/grades"


def test_command_names_an_unreachable_database(run_command):
    result = run_command("migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/pultino")

    assert "Cannot connect to the database" in result.output


def test_serve_refuses_a_database_without_the_schema(run_command, empty_database_url):
    assert "Run `pultino migrate`" in run_command("serve", DATABASE_URL=empty_database_url).output


def test_migrate_creates_the_schema(run_command, empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)

    assert is_database_current(empty_database_url)


def test_create_admin_stores_the_account(run_command, session):
    run_command("create-admin", "sommer", "--name", "Karin Sommer", prompt_input=PASSWORD_INPUT)

    assert session.scalars(select(Administrator.display_name)).all() == ["Karin Sommer"]


def test_create_admin_refuses_a_short_password(run_command):
    result = run_command("create-admin", "sommer", "--name", "Karin Sommer", prompt_input="short\nshort\n")

    assert result.exit_code == 1
    assert "12" in result.output


@pytest.mark.parametrize(
    ("name", "email", "expected_output"),
    [(" ", "", "display_name: Fill in this field."), ("Karin", "sommer@", "email: Enter a valid email address.")],
)
def test_create_admin_names_an_invalid_option(run_command, name, email, expected_output):
    result = run_command("create-admin", "sommer", "--name", name, "--email", email)

    assert (result.exit_code, result.output.strip()) == (1, expected_output)


def test_reset_password_replaces_the_hash(run_command, session):
    run_command("create-admin", "sommer", "--name", "Karin Sommer", prompt_input=PASSWORD_INPUT)
    previous_hash = session.scalar(select(Administrator.password_hash))

    run_command("reset-password", "sommer", prompt_input="another long phrase\nanother long phrase\n")

    assert session.scalar(select(Administrator.password_hash)) != previous_hash


def test_reset_password_names_an_unknown_username(run_command):
    result = run_command("reset-password", "nobody", prompt_input=PASSWORD_INPUT)

    assert result.exit_code == 1
    assert "nobody" in result.output


def test_finish_restore_changes_the_server_epoch(run_command, session):
    previous_epoch = session.scalar(select(School.server_epoch))

    run_command("finish-restore")

    assert session.scalar(select(School.server_epoch)) != previous_epoch


def test_commands_are_in_the_action_log(run_command, session):
    run_command("create-admin", "sommer", "--name", "Karin Sommer", prompt_input=PASSWORD_INPUT)
    run_command("reset-password", "sommer", prompt_input=PASSWORD_INPUT)
    run_command("finish-restore")

    actions = session.scalars(select(AdminAction).order_by(AdminAction.id))
    assert [(action.author_username, describe_action(action)) for action in actions] == [
        ("create-admin", "Administrator Karin Sommer added."),
        ("reset-password", "Password of “sommer” reset."),
        ("finish-restore", "Backup restored."),
    ]
