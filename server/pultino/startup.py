"""The checks that every command makes first. A failed check ends the process with one message."""

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from pultino.migrations import is_database_current
from pultino.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from error


def is_migration_needed(settings: Settings) -> bool:
    try:
        return not is_database_current(settings.database_url)
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to the database at DATABASE_URL: {error.orig}") from error


def load_settings_of_migrated_database() -> Settings:
    settings = load_settings()
    if is_migration_needed(settings):
        raise SystemExit("The database schema does not match this release. Run `pultino migrate`.")
    return settings
