"""Reads query results into API schemas, without ORM objects."""

from collections.abc import Container
from typing import Any, TypeVar

from sqlalchemy import Executable, Select, select
from sqlalchemy.orm import Session

from pultino.bulk import get_table
from pultino.database import Base
from pultino.schemas import ApiModel

Schema = TypeVar("Schema", bound=ApiModel)
AnySelect = Select[*tuple[Any, ...]]


def select_columns(model: type[Base], names: Container[str]) -> AnySelect:
    """Select those columns of the model's table that are in names, such as a schema's model_fields."""
    return select(*(column for column in get_table(model).c if column.name in names))


def fetch_rows(session: Session, statement: Executable) -> list[dict[str, Any]]:
    result = session.connection().execute(statement)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def fetch_schemas(session: Session, schema: type[Schema], statement: Executable) -> list[Schema]:
    return [schema.model_validate(row) for row in fetch_rows(session, statement)]
