"""Annotated dependencies for routes.

A route opens its own transaction with `with database.begin() as session`. It therefore holds a
pooled connection only while it occupies a thread; a session yielded by a dependency can deadlock
the thread pool against the connection pool under load.

The getters are async only to avoid a thread switch.
"""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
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
    engine: Engine
    session_factory: SessionFactory
    rate_limiter: RateLimiter
    revision_listener: RevisionListener


async def get_app_state(connection: HTTPConnection) -> AppState:
    app_state: AppState = connection.state.app_state
    return app_state


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return (await get_app_state(connection)).session_factory


async def get_adapters(connection: HTTPConnection) -> ApiAdapters:
    return (await get_app_state(connection)).adapters


State = Annotated[AppState, Depends(get_app_state)]
Database = Annotated[SessionFactory, Depends(get_session_factory)]
Adapters = Annotated[ApiAdapters, Depends(get_adapters)]
