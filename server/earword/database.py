"""Engines and column types. Frequent statements are module constants: building one is slow."""

import select
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Any, ClassVar, TypeVar
from uuid import UUID

import psycopg
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Dialect,
    MetaData,
    Text,
    TextClause,
    TypeDecorator,
    Uuid,
    any_,
    bindparam,
    create_engine,
    event,
    make_url,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import Engine, ExceptionContext
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Session, sessionmaker

from earword.settings import DatabaseSettings

CONNECT_TIMEOUT_SEC = 5
POOL_TIMEOUT_SEC = 10
# Keepalives close the socket of a database server that has become unreachable.
KEEPALIVE_IDLE_SEC = 30
IDLE_TRANSACTION_TIMEOUT_MS = 30_000
DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = sessionmaker[Session]
Value = TypeVar("Value")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class PydanticJson(TypeDecorator[Value]):
    """A JSONB column that holds a `value_type`. Assign a new value; mutation is not tracked."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type[Value]) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: Value | None, dialect: Dialect) -> object:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> Value | None:
        return None if value is None else self.adapter.validate_python(value)


def is_in_ids(column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, `ids`, so every batch size shares one statement."""
    return column == any_(bindparam("ids", type_=ARRAY(Uuid)))


@cache
def build_json_insert(table_name: str) -> TextClause:
    return text(
        f"INSERT INTO {table_name} SELECT * FROM json_populate_recordset(NULL::{table_name}, :rows)"
        " ON CONFLICT DO NOTHING"
    )


def insert_missing_rows(
    session: Session, table: type[Base], rows: Sequence[Mapping[str, object]]
) -> int:
    """Insert complete rows as one JSON parameter; return how many had a new key."""
    if not rows:
        return 0
    statement = build_json_insert(table.__tablename__)
    return session.connection().execute(statement, {"rows": to_json(rows).decode()}).rowcount


def format_libpq_url(database_url: str) -> str:
    """Reduce postgres:// and postgresql+driver:// to the scheme that every client accepts."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def set_idle_transaction_timeout(connection: psycopg.Connection, *_pool_state: object) -> None:
    """Release the locks of a stalled or unreachable process, which would block others for hours."""
    connection.execute(f"SET idle_in_transaction_session_timeout = {IDLE_TRANSACTION_TIMEOUT_MS}")
    connection.commit()


def translate_idle_timeout_error(context: ExceptionContext) -> None:
    """Raise OperationalError for psycopg's InternalError, which callers would not retry."""
    error = context.original_exception
    if isinstance(error, psycopg.errors.IdleInTransactionSessionTimeout):
        raise OperationalError(
            context.statement, None, error, connection_invalidated=context.is_disconnect
        )


def reject_closed_connection(connection: psycopg.Connection, *_pool_state: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, such as in a restart.

    The socket of an idle connection is readable only then, so no pool_pre_ping query is needed.
    """
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the connection.")


def create_database_engine(settings: DatabaseSettings, *, autocommit: bool = False) -> Engine:
    engine = create_engine(
        format_libpq_url(settings.database_url),
        # The sync protocol needs each statement to see the latest commits.
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        pool_use_lifo=True,
        skip_autocommit_rollback=True,
        # Keeps email addresses and learners' text out of logged errors.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SEC,
            "keepalives_idle": KEEPALIVE_IDLE_SEC,
        },
    )
    event.listen(engine, "connect", set_idle_transaction_timeout)
    event.listen(engine, "checkout", reject_closed_connection)
    event.listen(engine, "handle_error", translate_idle_timeout_error)
    return engine


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def begin_command_session() -> Iterator[Session]:
    """Run a console command's transaction on the database at DATABASE_URL."""
    engine = create_database_engine(DatabaseSettings())
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    finally:
        engine.dispose()
