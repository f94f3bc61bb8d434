"""Creates and drops databases through the server's maintenance database."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from earword.database import CONNECT_TIMEOUT_SEC
from earword.schema_migration import migrate_database
from earword.settings import DatabaseSettings


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SEC,
    )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(name_prefix: str, dump_sql: str = "") -> Iterator[str]:
    """Yield the URL of a migrated database beside the one at DATABASE_URL, then drop it.

    `dump_sql` is restored before the migrations run.
    """
    name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = replace_database_name(DatabaseSettings().database_url, name)
    create_database_if_missing(database_url)
    try:
        with psycopg.connect(database_url) as connection:
            connection.execute(dump_sql)
        migrate_database(DatabaseSettings(database_url=database_url, redis_url=None))
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
