from alembic import context
from sqlalchemy import Connection

from earword.database import create_database_engine
from earword.models import metadata
from earword.settings import DatabaseSettings


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out the tables that Celery's PostgreSQL broker manages."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings()).begin() as command_line_connection:
        run_migrations(command_line_connection)
