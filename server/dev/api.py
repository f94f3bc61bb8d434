"""The API in development: `uvicorn --factory dev.api:create_dev_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.identity import LoopbackSignInMiddleware, StandInIdentityProvider
from dev.settings import DevSettings
from dev.stores import create_stand_in_store_clients
from earword.accounts.mail import create_mailer
from earword.adapters import create_api_adapters
from earword.app import create_app
from earword.settings import SmtpSettings

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    adapters = create_api_adapters(
        settings,
        identity_provider=StandInIdentityProvider(),
        mailer=create_mailer(SmtpSettings()),
        store_clients=create_stand_in_store_clients(),
    )
    app = create_app(settings, adapters)
    if not settings.dev_allow_network:
        app.add_middleware(LoopbackSignInMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=".*" if settings.dev_allow_network else LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Range", "Retry-After"],
    )
    return app
