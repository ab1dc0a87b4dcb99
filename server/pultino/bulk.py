"""Set-based SQL: one statement for any number of rows, which travel in one parameter."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Table,
    any_,
    cast,
    column,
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


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def match_any(expression: SQLColumnExpression[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like expression.in_(values), but with one parameter, so the statement's text is the same for any values."""
    return expression == any_(literal(list(values), ARRAY(expression.label(None).type, dimensions=1)))


def match_rows(model: type[Base], rows: Rows) -> ColumnElement[bool]:
    """Match the table's rows that equal one of rows in all of its columns. rows must not be empty."""
    table = get_table(model)
    return tuple_(*(table.c[name] for name in rows[0])).in_(select_given_rows(table, rows))


def insert_rows(session: Session, model: type[Base], rows: Rows) -> None:
    if rows:
        session.execute(build_insert(get_table(model), rows))


def upsert_rows(session: Session, model: type[Base], rows: Rows, update_columns: Collection[str] | None = None) -> None:
    """Insert rows, and update those whose primary key exists and whose values differ.

    update_columns defaults to every given column outside the primary key. A key may occur only once in rows.
    """
    if not rows:
        return
    table = get_table(model)
    if update_columns is None:
        update_columns = [name for name in rows[0] if not table.c[name].primary_key]
    statement = build_insert(table, rows)
    if not update_columns:
        session.execute(statement.on_conflict_do_nothing(constraint=table.primary_key))
        return
    new_values = {name: statement.excluded[name] for name in update_columns}
    is_changed = tuple_(*(table.c[name] for name in new_values)).is_distinct_from(tuple_(*new_values.values()))
    session.execute(statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values, where=is_changed))


def delete_rows(session: Session, model: type[Base], keys: Rows) -> None:
    if keys:
        session.execute(delete(get_table(model)).where(match_rows(model, keys)))


def build_insert(table: Table, rows: Rows) -> Insert:
    return insert(table).from_select(list(rows[0]), select_given_rows(table, rows))


def select_given_rows(table: Table, rows: Rows) -> Select[Any]:
    # One JSON text costs a fraction of the CPU time of one array per column, whose items psycopg encodes in Python.
    records = func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
    columns = [column(name, table.c[name].type) for name in rows[0]]
    return select(records.table_valued(*columns).render_derived(with_types=True))
