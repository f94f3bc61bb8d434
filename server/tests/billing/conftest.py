from dataclasses import replace

import pytest

from earword.billing.models import PurchaseRow
from earword.billing.revalidation import revalidate_due_purchases
from tests.billing.fake_store import PAST, FakeStoreClient
from tests.factories import update_rows


@pytest.fixture
def store():
    return FakeStoreClient()


@pytest.fixture
def adapters(adapters, store):
    return replace(adapters, store_clients={"google_play": store})


@pytest.fixture
def revalidate_all(session_factory, adapters):
    def revalidate():
        update_rows(session_factory, PurchaseRow, next_check_at=PAST)
        revalidate_due_purchases(session_factory, adapters.store_clients)

    return revalidate
