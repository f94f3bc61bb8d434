from contextlib import contextmanager

from sqlalchemy import make_url

from dev.databases import connect_to_server


@contextmanager
def interrupt_database(database_url):
    """Close every connection to the test database and refuse new ones, as a restart does."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [name],
        )
        try:
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
