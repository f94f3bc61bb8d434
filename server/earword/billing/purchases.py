"""The interface of a store, and the state of a subscription as the store reports it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from earword.billing.schemas import Store


@dataclass(frozen=True)
class Purchase:
    store: Store
    purchase_id: str
    """Constant across renewals: environment and original transaction id, or purchase token."""
    product_id: str
    account_id: UUID | None
    """The user id that the app passed to the store. A purchase made outside the app has none."""
    expires_at: datetime
    """The end of access, which is in the past after a refund."""
    will_renew: bool
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False
    is_test: bool = False
    """Made without payment: in the App Store's sandbox, or by a Google Play licence tester."""


class StoreClient(Protocol):
    """Each method raises InvalidReceiptError or ServiceUnavailableError."""

    @property
    def tester_subjects(self) -> frozenset[str]:
        """The OpenID Connect subjects of the accounts whose test purchases give premium."""

    def validate_receipt(self, receipt: str) -> Purchase: ...

    def fetch_purchase(self, purchase_id: str) -> Purchase: ...

    def acknowledge_purchase(self, purchase: Purchase) -> None: ...


StoreClients = Mapping[Store, StoreClient]
