"""Reads query results into API schemas, without ORM objects.

Building a statement takes longer than executing it, so the statements of a sync are constants with named parameters.
"""

from collections.abc import Container
from typing import Any, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Executable, Select, SQLColumnExpression, Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from pultino.bulk import get_table
from pultino.database import Base
from pultino.schemas import ApiModel

Schema = TypeVar("Schema", bound=ApiModel)
AnySelect = Select[*tuple[Any, ...]]

TEACHER_ID = bindparam("teacher_id", type_=Text)
TERM_ID = bindparam("term_id", type_=Text)
COURSE_IDS = bindparam("course_ids", type_=ARRAY(Text, dimensions=1))


def select_columns(model: type[Base], names: Container[str]) -> AnySelect:
    """Select those columns of the model's table that are in names, such as a schema's model_fields."""
    return select(*(column for column in get_table(model).c if column.name in names))


def match_subquery(expression: SQLColumnExpression[Any], subquery: AnySelect) -> ColumnElement[bool]:
    # IS TRUE makes PostgreSQL hash the subquery's rows once. As a join, it would probe an index for each row.
    return expression.in_(subquery).is_(True)


def select_json_array(statement: AnySelect, omit_nulls: bool = False) -> Select[str]:
    """Select the statement's rows as the text of one JSON array of objects with camelCase keys."""
    fields = [column.label(to_camel(name)) for name, column in statement.selected_columns.items()]
    rows = statement.with_only_columns(*fields).subquery()
    json_array = func.array_to_json(func.array_agg(rows.table_valued()))
    return select(func.coalesce(cast(func.json_strip_nulls(json_array) if omit_nulls else json_array, Text), "[]"))


def select_json_values(statement: Select[str]) -> Select[str]:
    """Select the values of the statement's only column as the text of one JSON array."""
    return select(cast(func.array_to_json(func.array(statement.scalar_subquery())), Text))


def fetch_rows(session: Session, statement: Executable, **parameters: object) -> list[dict[str, Any]]:
    result = session.connection().execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def fetch_schemas(session: Session, schema: type[Schema], statement: Executable, **parameters: object) -> list[Schema]:
    return [schema.model_validate(row) for row in fetch_rows(session, statement, **parameters)]
