import logging

import httpx2

from earword.billing.app_store import AppStoreClient
from earword.billing.google_play import GooglePlayClient
from earword.billing.purchases import StoreClient, StoreClients
from earword.billing.schemas import Store
from earword.billing.settings import AppStoreSettings, BillingSettings, GooglePlaySettings


def create_store_clients(settings: BillingSettings) -> StoreClients:
    # At level INFO the HTTP client logs each URL, and Google Play's hold purchase tokens.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    clients: dict[Store, StoreClient] = {}
    if "app_store" in settings.billing_stores:
        clients["app_store"] = AppStoreClient(AppStoreSettings(), httpx2.HTTPTransport())
    if "google_play" in settings.billing_stores:
        clients["google_play"] = GooglePlayClient(GooglePlaySettings(), httpx2.HTTPTransport())
    return clients
