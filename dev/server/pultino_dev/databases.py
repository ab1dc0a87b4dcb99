"""Creates, drops and resets development databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import Any
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import ClauseElement, Column, MetaData, Table, delete, make_url, select, text, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pultino.database import get_libpq_url
from pultino.migrations import load_metadata, migrate_database


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(get_libpq_url(database_url), dbname="postgres", autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL in .env.\n{cause}") from error


def get_database_name(database_url: str) -> str:
    if name := make_url(database_url).database:
        return name
    raise SystemExit("DATABASE_URL has no database name. Use the form postgresql://localhost/pultino.")


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            # ICU collations need UTF-8, which is not the default of a cluster with the C locale.
            connection.execute(SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise SystemExit(f"Cannot create the database {name!r}. Give the role of DATABASE_URL CREATEDB.") from error


def drop_database(database_url: str) -> None:
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(get_database_name(database_url)))
    with connect_to_cluster(database_url) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(cluster_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of cluster_url, and drop it afterwards."""
    url = make_url(cluster_url).set(database=f"pultino_temporary_{uuid4().hex}").render_as_string(hide_password=False)
    create_missing_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


def save_database_snapshot(session: Session) -> None:
    session.execute(text("DROP SCHEMA IF EXISTS snapshot CASCADE; CREATE SCHEMA snapshot"))
    for table in load_metadata().sorted_tables:
        session.execute(text(f"CREATE TABLE snapshot.{table.name} AS TABLE {table.name}"))
    session.execute(text("ANALYZE"))


def restore_database_snapshot(session: Session) -> None:
    session.connection().exec_driver_sql(build_restore_script())


def list_writable_columns(table: Table) -> list[Column[Any]]:
    return [column for column in table.columns if column.computed is None]


@cache
def build_restore_script() -> str:
    """Write only the rows that differ, which is several times faster than reloading every table."""
    tables = load_metadata().sorted_tables
    snapshots = {table: table.to_metadata(MetaData(), schema="snapshot") for table in tables}
    statements: list[ClauseElement] = []
    for table in reversed(tables):
        added_keys = select(*table.primary_key).except_(select(*snapshots[table].primary_key))
        statements.append(delete(table).where(tuple_(*table.primary_key).in_(added_keys)))
    for table in tables:
        columns = list_writable_columns(table)
        changed_rows = select(*list_writable_columns(snapshots[table])).except_(select(*columns))
        upsert = insert(table).from_select(columns, changed_rows)
        new_values = {column: upsert.excluded[column.name] for column in columns}
        statements.append(upsert.on_conflict_do_update(constraint=table.primary_key, set_=new_values))
    dialect = make_url("postgresql://").get_dialect()()
    return ";".join(str(statement.compile(dialect=dialect)) for statement in statements)
