"""The declarative base and the connection pool."""

from datetime import datetime
from typing import Annotated, Any, Literal

from psycopg import Connection
from pydantic_core import from_json
from sqlalchemy import BigInteger, DateTime, MetaData, Text, create_engine, event, func, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry, sessionmaker

POOL_SIZE = 10
POOL_OVERFLOW = 10

JsonObject = dict[str, Any]
# A database with the C locale would sort "Özdemir" after "Zander".
SortableName = Annotated[str, mapped_column(Text(collation="und-x-icu"))]
CreationTime = Annotated[datetime, mapped_column(server_default=func.now())]
Version = Annotated[int, mapped_column(BigInteger)]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            Literal: Text,
            datetime: DateTime(timezone=True),
            JsonObject: JSONB(none_as_null=True),
            list[JsonObject]: JSONB(none_as_null=True),
        },
    )


def create_session_factory(database_url: str) -> sessionmaker[Session]:
    engine = create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        # The most recently used connection has the prepared statements.
        pool_use_lifo=True,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    event.listen(engine, "connect", disable_jit)
    return sessionmaker(engine, expire_on_commit=False)


def disable_jit(connection: Connection, _pool_record: object) -> None:
    """In a large school, PostgreSQL would spend longer compiling some statements than executing them."""
    connection.execute("SET jit = off")
    connection.commit()


def get_libpq_url(database_url: str) -> str:
    """Return database_url without SQLAlchemy's driver suffix, which psycopg does not accept."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
