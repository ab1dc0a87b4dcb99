"""Compares imported rows with a table. An upsert of an unchanged row would still lock it and write to the WAL."""

from collections.abc import Collection
from dataclasses import dataclass
from operator import itemgetter

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from pultino.bulk import Rows, bind_rows, get_table, match_given_rows, upsert_rows
from pultino.database import Base
from pultino.queries import fetch_rows, select_columns


@dataclass(frozen=True)
class ImportedTable:
    """presence_column becomes false in a row that the school system no longer has. No row is ever deleted.

    An imported column that is neither presence_column nor among value_columns is set on insert only.
    """

    model: type[Base]
    presence_column: str
    value_columns: Collection[str] = ()

    @property
    def updated_columns(self) -> list[str]:
        return [self.presence_column, *self.value_columns]


@dataclass(frozen=True)
class RowChanges:
    changed_rows: Rows
    missing_keys: Rows


def import_rows(session: Session, imported_table: ImportedTable, rows: Rows, *scope: ColumnElement[bool]) -> None:
    store_row_changes(session, imported_table, find_row_changes(session, imported_table, rows, *scope))


def find_row_changes(
    session: Session, imported_table: ImportedTable, rows: Rows, *scope: ColumnElement[bool]
) -> RowChanges:
    """Compare rows with the stored rows that match the conditions in scope."""
    table = get_table(imported_table.model)
    key_names = table.primary_key.columns.keys()
    compared_names = [*key_names, *imported_table.updated_columns]
    get_key, get_compared_values = itemgetter(*key_names), itemgetter(*compared_names)
    stored_rows = fetch_rows(session, select_columns(imported_table.model, compared_names).where(*scope))
    stored_values = set(map(get_compared_values, stored_rows))
    imported_keys = set(map(get_key, rows))
    return RowChanges(
        changed_rows=[row for row in rows if get_compared_values(row) not in stored_values],
        missing_keys=[
            {name: row[name] for name in key_names}
            for row in stored_rows
            if get_key(row) not in imported_keys and row[imported_table.presence_column]
        ],
    )


def store_row_changes(session: Session, imported_table: ImportedTable, changes: RowChanges) -> None:
    model = imported_table.model
    upsert_rows(session, model, changes.changed_rows, imported_table.updated_columns)
    if changes.missing_keys:
        table = get_table(model)
        statement = update(table).where(match_given_rows(table, table.primary_key.columns.keys()))
        session.execute(statement.values({imported_table.presence_column: False}), bind_rows(changes.missing_keys))
