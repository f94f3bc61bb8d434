"""Database commands. Each imports the database code when it runs, to keep the CLI quick."""

import typer


def migrate() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    from earword.schema_migration import migrate_database
    from earword.settings import DatabaseSettings

    migrate_database(DatabaseSettings())
    typer.echo("The database is up to date.")


def rotate_sync_epoch() -> None:
    """Make every device upload its data and pull from the start. Run it after a restore."""
    from earword.database import begin_command_session
    from earword.sync.pull import rotate_epoch

    with begin_command_session() as session:
        epoch = rotate_epoch(session)
    typer.echo(f"The sync epoch is now {epoch}.")
