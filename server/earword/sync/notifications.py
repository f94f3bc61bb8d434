"""Relays PostgreSQL notifications to this process's WebSocket connections."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from earword.database import CONNECT_TIMEOUT_SEC, KEEPALIVE_IDLE_SEC, format_libpq_url

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 1


class RevisionListener:
    """Listens to the users table's trigger, which notifies when a revision advances."""

    def __init__(self, database_url: str) -> None:
        self._connection_url = format_libpq_url(database_url)
        self._subscriptions: defaultdict[UUID, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's data may have changed."""
        change_event = asyncio.Event()
        self._subscriptions[user_id].add(change_event)
        try:
            yield change_event
        finally:
            self._subscriptions[user_id].remove(change_event)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def listen(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.OperationalError as error:
                logger.warning("The revision listener is disconnected: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SEC,
            keepalives_idle=KEEPALIVE_IDLE_SEC,
        ) as connection:
            await connection.execute("LISTEN user_changed")
            # Notifications sent while disconnected are lost.
            for user_id in self._subscriptions:
                self._signal_subscribers(user_id)
            async for notification in connection.notifies():
                self._signal_subscribers(UUID(notification.payload))

    def _signal_subscribers(self, user_id: UUID) -> None:
        for change_event in self._subscriptions.get(user_id, ()):
            change_event.set()
