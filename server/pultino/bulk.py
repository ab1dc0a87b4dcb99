"""Set-based SQL: one statement for any number of rows, which travel in one parameter per column."""

from collections.abc import Collection, Iterable, Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    Delete,
    Select,
    SQLColumnExpression,
    Table,
    Text,
    any_,
    bindparam,
    cast,
    delete,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.orm import Session

from pultino.database import Base

# Every row of one call has the same column names.
Rows = Sequence[dict[str, Any]]

PARAMETER_PREFIX = "given_"


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def match_any(expression: SQLColumnExpression[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like expression.in_(values), but with one parameter, so the statement's text is the same for any values."""
    return expression == any_(literal(list(values), ARRAY(expression.label(None).type, dimensions=1)))


def bind_rows(rows: Rows) -> dict[str, str]:
    """Return the parameters for a statement that contains match_given_rows. rows must not be empty."""
    return bind_columns(**{name: [row[name] for row in rows] for name in rows[0]})


def bind_columns(**values_by_name: Sequence[object]) -> dict[str, str]:
    """Like bind_rows, from one sequence per column."""
    # psycopg encodes the items of an SQL array in Python, and PostgreSQL parses JSON objects slower than JSON arrays.
    return {PARAMETER_PREFIX + name: to_json(values).decode() for name, values in values_by_name.items()}


def insert_rows(session: Session, model: type[Base], rows: Rows, **shared_values: object) -> None:
    """shared_values are further columns that have the same value in every row."""
    if rows:
        statement = build_insert(get_table(model), tuple(rows[0]), tuple(shared_values))
        session.execute(statement, bind_rows(rows) | shared_values)


def upsert_rows(session: Session, model: type[Base], rows: Rows, update_columns: Collection[str] | None = None) -> None:
    """Insert rows, and update those whose primary key exists and whose values differ.

    update_columns defaults to every given column outside the primary key. A key may occur only once in rows.
    """
    if not rows:
        return
    table = get_table(model)
    if update_columns is None:
        update_columns = [name for name in rows[0] if not table.c[name].primary_key]
    session.execute(build_upsert(table, tuple(rows[0]), tuple(update_columns)), bind_rows(rows))


def delete_rows(session: Session, model: type[Base], keys: Rows) -> None:
    if keys:
        session.execute(build_delete(get_table(model), tuple(keys[0])), bind_rows(keys))


@cache
def build_insert(table: Table, column_names: tuple[str, ...], shared_names: tuple[str, ...] = ()) -> Insert:
    shared_values = [bindparam(name, type_=table.c[name].type) for name in shared_names]
    rows = select_given_rows(table, column_names).add_columns(*shared_values)
    return insert(table).from_select(column_names + shared_names, rows)


@cache
def build_upsert(table: Table, column_names: tuple[str, ...], update_columns: tuple[str, ...]) -> Insert:
    statement = build_insert(table, column_names)
    if not update_columns:
        return statement.on_conflict_do_nothing(constraint=table.primary_key)
    new_values = {name: statement.excluded[name] for name in update_columns}
    is_changed = tuple_(*(table.c[name] for name in new_values)).is_distinct_from(tuple_(*new_values.values()))
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values, where=is_changed)


@cache
def build_delete(table: Table, column_names: tuple[str, ...]) -> Delete:
    return delete(table).where(match_given_rows(table, column_names))


def match_given_rows(table: Table, column_names: Collection[str]) -> ColumnElement[bool]:
    """Match the table's rows that equal one of the bound rows in all of column_names."""
    return tuple_(*(table.c[name] for name in column_names)).in_(select_given_rows(table, column_names))


def select_given_rows(table: Table, column_names: Collection[str]) -> Select[Any]:
    # Set-returning functions in a select list advance together, so each row has the items of one index.
    return select(*(build_given_column(table.c[name]) for name in column_names))


def build_given_column(column: Column[Any]) -> ColumnElement[Any]:
    json_array = cast(bindparam(PARAMETER_PREFIX + column.name, type_=Text), JSON)
    return cast(func.json_array_elements_text(json_array), column.type).label(column.name)
