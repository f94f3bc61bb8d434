"""A stand-in for both stores, which accepts `dev-receipt:<userId>:<productId>`."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import get_args
from uuid import UUID

from earword.billing.errors import InvalidReceiptError
from earword.billing.purchases import Purchase, StoreClients
from earword.billing.schemas import Store

RECEIPT_PATTERN = re.compile(
    r"dev-receipt:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):([\w.-]{1,100})"
)
SUBSCRIPTION_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class StandInStoreClient:
    """Its subscriptions renew forever."""

    store: Store
    tester_subjects: frozenset[str] = frozenset()

    def validate_receipt(self, receipt: str) -> Purchase:
        return self.fetch_purchase(receipt)

    def fetch_purchase(self, purchase_id: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(purchase_id)
        if match is None:
            raise InvalidReceiptError("receipt must be dev-receipt:<userId>:<productId>.")
        return Purchase(
            store=self.store,
            purchase_id=purchase_id,
            product_id=match[2],
            account_id=UUID(match[1]),
            expires_at=datetime.now(UTC) + SUBSCRIPTION_PERIOD,
            will_renew=True,
        )

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Its purchases need no acknowledgement."""


def create_stand_in_store_clients() -> StoreClients:
    return {store: StandInStoreClient(store) for store in get_args(Store)}
