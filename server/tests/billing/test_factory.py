import pytest
from pydantic import ValidationError

from earword.billing.factory import create_store_clients
from earword.billing.settings import BillingSettings


def test_no_store_is_enabled_by_default():
    assert create_store_clients(BillingSettings()) == {}


def test_enabled_store_requires_its_credentials(monkeypatch):
    monkeypatch.setenv("EARWORD_BILLING_STORES", '["app_store"]')

    with pytest.raises(ValidationError, match="EARWORD_APP_STORE_PRIVATE_KEY_PATH"):
        create_store_clients(BillingSettings())
