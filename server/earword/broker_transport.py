"""Kombu's SQLAlchemy transport, adjusted to start tasks quickly and survive a database restart."""

from typing import Self

import psycopg
from kombu.transport import sqlalchemy, virtual
from sqlalchemy.exc import OperationalError, PendingRollbackError

from earword.database import CONNECT_TIMEOUT_SEC


class PostgresTransport(sqlalchemy.Transport):
    # Not a transport option: the base class passes those to create_engine(), which rejects it.
    polling_interval = 0.1
    # The base class lists OperationalError only. PendingRollbackError would then end a worker,
    # and a closed channel would stop a publisher for good.
    connection_errors = (
        *virtual.Transport.connection_errors,
        psycopg.OperationalError,
        OperationalError,
        PendingRollbackError,
    )

    def establish_connection(self) -> Self:
        """Fail while the database is down, so that Celery waits between attempts."""
        assert self.client is not None
        psycopg.connect(str(self.client.hostname), connect_timeout=CONNECT_TIMEOUT_SEC).close()
        return super().establish_connection()
