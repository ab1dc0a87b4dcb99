"""Set-based SQL: one statement for any number of rows, with one array parameter per column."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Table, any_, delete, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.orm import Session

from pultino.database import Base

# Every row of one call has the same column names.
Rows = Sequence[Mapping[str, Any]]


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def match_any(column: SQLColumnExpression[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like column.in_(values), but with one parameter, so the statement's text is the same for any values."""
    return column == any_(literal(list(values), ARRAY(column.label(None).type, dimensions=1)))


def match_rows(model: type[Base], rows: Rows) -> ColumnElement[bool]:
    """Match the table's rows that equal one of rows in all of its columns. rows must not be empty."""
    table = get_table(model)
    return tuple_(*(table.c[name] for name in rows[0])).in_(select_unnested_rows(table, rows))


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
    return insert(table).from_select(list(rows[0]), select_unnested_rows(table, rows))


def select_unnested_rows(table: Table, rows: Rows) -> Select[Any]:
    names = list(rows[0])
    arrays = [literal([row[name] for row in rows], ARRAY(table.c[name].type, dimensions=1)) for name in names]
    return select(func.unnest(*arrays).table_valued(*names).render_derived())
