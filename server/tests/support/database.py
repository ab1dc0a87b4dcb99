"""Temporary databases on the PostgreSQL server of DATABASE_URL."""

import os
from contextlib import closing, contextmanager

import psycopg
from sqlalchemy import event, text

from pultino.database import Base, create_session_factory, get_libpq_url
from pultino.live_updates import NOTIFICATION_CHANNEL
from pultino.school.models import SCHOOL_ID
from pultino_dev import databases

DEFAULT_DATABASE_URL = "postgresql://localhost/pultino"


def create_temporary_database():
    return databases.create_temporary_database(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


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
    with psycopg.connect(get_libpq_url(database_url), autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
        with closing(connection.notifies(timeout=30)) as notifications:
            yield (notification.payload for notification in notifications)
