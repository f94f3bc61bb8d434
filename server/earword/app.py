import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from earword import health
from earword.access_log import redact_access_log
from earword.accounts import routes as account_routes
from earword.adapters import ApiAdapters
from earword.audio_storage import routes as audio_routes
from earword.billing import routes as billing_routes
from earword.body_size_limit import BodySizeLimitMiddleware
from earword.database import create_database_engine, create_session_factory
from earword.dependencies import AppState
from earword.error_handlers import register_error_handlers
from earword.errors import (
    BodyTooLargeError,
    InvalidRequestError,
    ServiceUnavailableError,
    describe_errors,
)
from earword.lessons import routes as lesson_routes
from earword.rate_limiter import RateLimiter
from earword.settings import ServerSettings
from earword.sync import live as live_routes
from earword.sync import routes as sync_routes
from earword.sync.notifications import RevisionListener
from earword.words import routes as word_routes

Lifespan = Callable[[FastAPI], AbstractAsyncContextManager[dict[str, AppState]]]

GZIP_MINIMUM_SIZE_BYTES = 2048
GZIP_LEVEL = 1


def build_api(lifespan: Lifespan | None = None) -> FastAPI:
    """Assemble routes and middleware. Without a lifespan, the result only describes the API."""
    app = FastAPI(
        title="Earword",
        version="1.0.0",
        lifespan=lifespan,
        # The documentation pages load scripts from a third party.
        docs=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=describe_errors(BodyTooLargeError, InvalidRequestError, ServiceUnavailableError),
    )
    app.include_router(health.router)
    app.include_router(account_routes.router)
    app.include_router(billing_routes.router)
    app.include_router(sync_routes.router)
    app.include_router(live_routes.router)
    app.include_router(word_routes.router)
    app.include_router(lesson_routes.router)
    app.include_router(audio_routes.router)
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(
        GZipMiddleware, minimum_size=GZIP_MINIMUM_SIZE_BYTES, compresslevel=GZIP_LEVEL
    )
    register_error_handlers(app)
    return app


def create_app(settings: ServerSettings, adapters: ApiAdapters) -> FastAPI:
    @asynccontextmanager
    async def provide_state(_app: FastAPI) -> AsyncIterator[dict[str, AppState]]:
        redact_access_log()
        engine = create_database_engine(settings)
        # Switching the isolation level of a shared pool costs as much as BEGIN and COMMIT do.
        autocommit_engine = create_database_engine(settings, autocommit=True)
        revision_listener = RevisionListener(settings.database_url)
        listener_task = asyncio.create_task(revision_listener.listen())
        yield {
            "app_state": AppState(
                settings=settings,
                adapters=adapters,
                session_factory=create_session_factory(engine),
                autocommit_engine=autocommit_engine,
                rate_limiter=RateLimiter(),
                revision_listener=revision_listener,
            )
        }
        listener_task.cancel()
        await asyncio.wait([listener_task])
        engine.dispose()
        autocommit_engine.dispose()

    return build_api(provide_state)
