from pathlib import Path

from alembic import command
from alembic.config import Config

from earword.broker import declare_task_queue
from earword.database import create_database_engine
from earword.settings import DatabaseSettings

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def migrate_database(settings: DatabaseSettings) -> None:
    """Upgrade the schema to the latest revision and create the task queue."""
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    engine = create_database_engine(settings)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
    engine.dispose()
    declare_task_queue(settings)
