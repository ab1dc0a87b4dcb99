"""Temporary databases on the PostgreSQL server of DATABASE_URL."""

import os
from contextlib import closing, contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import NullPool, create_engine, event, make_url, text

from pultino.database import Base, create_session_factory
from pultino.live_updates import NOTIFICATION_CHANNEL
from pultino.migrations import migrate_database
from pultino.school.models import SCHOOL_ID

DEFAULT_DATABASE_URL = "postgresql://localhost/pultino"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    name = f"pultino_test_{uuid4().hex}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        database_url = server_url.set(database=name).render_as_string(hide_password=False)
        migrate_database(database_url)
        yield database_url
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def reset_database(session_factory):
    """Return to the state after the migration. On small tables DELETE is much faster than TRUNCATE."""
    deletes = [f'DELETE FROM "{table.name}"' for table in reversed(Base.metadata.sorted_tables)]
    with session_factory.begin() as session:
        session.execute(text(";".join([*deletes, f"INSERT INTO school (id) VALUES ({SCHOOL_ID})"])))


def get_engine(session_factory):
    with session_factory() as session:
        return session.get_bind()


@contextmanager
def open_session_factory(database_url):
    session_factory = create_session_factory(database_url)
    try:
        yield session_factory
    finally:
        get_engine(session_factory).dispose()


@contextmanager
def listen_to_engine(session_factory, event_name, listener):
    engine = get_engine(session_factory)
    event.listen(engine, event_name, listener, named=True)
    try:
        yield
    finally:
        event.remove(engine, event_name, listener)


@contextmanager
def record_statements(session_factory):
    """Yield a list that receives the SQL text of each statement executed through session_factory."""
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    with listen_to_engine(session_factory, "after_cursor_execute", append_statement):
        yield statements


@contextmanager
def listen_for_topics(database_url):
    """Yield an iterator over the topics of the live updates that are committed from now on."""
    libpq_url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    with psycopg.connect(libpq_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
        with closing(connection.notifies(timeout=30)) as notifications:
            yield (notification.payload for notification in notifications)
