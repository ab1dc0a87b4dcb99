"""Runs the Alembic migrations that ship in this package."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, NullPool, create_engine

from pultino.database import Base


def load_metadata() -> MetaData:
    """Import the models of every domain package and return their tables."""
    for models_path in Path(__file__).parent.parent.glob("*/models.py"):
        import_module(f"pultino.{models_path.parent.name}.models")
    return Base.metadata


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "pultino:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def is_database_current(database_url: str) -> bool:
    head_revision = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head_revision
