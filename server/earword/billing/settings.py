"""Store credentials, read from the environment. docs/purchases.md describes each one."""

from pydantic import Field, FilePath

from earword.billing.schemas import Store
from earword.settings import EnvironmentSettings


class BillingSettings(EnvironmentSettings):
    billing_stores: set[Store] = Field(default_factory=set)


class StoreSettings(EnvironmentSettings):
    premium_product_ids: set[str] = Field(min_length=1)
    store_tester_subjects: frozenset[str] = frozenset()


class AppStoreSettings(StoreSettings):
    app_store_bundle_id: str
    app_store_root_certificate_path: FilePath
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_path: FilePath


class GooglePlaySettings(StoreSettings):
    google_play_package_name: str
    google_play_service_account_path: FilePath
