"""The state that routes share.

A route opens its own transaction. It therefore holds a pooled connection only while it occupies a
thread; a session yielded by a dependency can deadlock the thread pool against the connection pool
under load. Dependencies are async only to avoid a thread switch.
"""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, params
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine

from earword.adapters import ApiAdapters
from earword.database import SessionFactory
from earword.rate_limiter import RateLimiter
from earword.settings import ServerSettings
from earword.sync.notifications import RevisionListener


@dataclass(frozen=True)
class AppState:
    settings: ServerSettings
    adapters: ApiAdapters
    session_factory: SessionFactory
    autocommit_engine: Engine
    rate_limiter: RateLimiter
    revision_listener: RevisionListener


async def get_app_state(connection: HTTPConnection) -> AppState:
    app_state: AppState = connection.state.app_state
    return app_state


State = Annotated[AppState, Depends(get_app_state)]


def limit_concurrency(request_count: int) -> params.Depends:
    """Queue a slow route's requests beyond `request_count`, so they cannot fill the thread pool."""

    async def hold_slot() -> AsyncIterator[None]:
        yield

    dependency: params.Depends = Depends(hold_slot, max_concurrency=request_count, scope="function")
    return dependency
