"""Alembic's environment. pultino.migrations hands in the database URL; the alembic command reads DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from pultino.migrations import load_metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
