"""The API in production: `uvicorn --factory earword.production_api:create_production_app`."""

import sys

from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from earword.accounts.mail import create_mailer
from earword.accounts.oidc import OidcIdentityProvider
from earword.adapters import create_api_adapters
from earword.app import create_app
from earword.billing.factory import create_store_clients
from earword.billing.settings import BillingSettings
from earword.settings import OidcSettings, ServerSettings, SmtpSettings


def create_production_app() -> FastAPI:
    try:
        settings = ServerSettings()
        adapters = create_api_adapters(
            settings,
            identity_provider=OidcIdentityProvider(OidcSettings()),
            mailer=create_mailer(SmtpSettings()),
            store_clients=create_store_clients(BillingSettings()),
        )
    except (OSError, ValueError) as error:
        print(f"The API cannot start: {error}", file=sys.stderr)
        # With --workers, Uvicorn endlessly restarts a process that exits with any other status.
        sys.exit(STARTUP_FAILURE)
    return create_app(settings, adapters)
