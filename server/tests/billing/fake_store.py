"""A store whose purchases a test sets, and the requests that depend on it."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from earword.billing.errors import InvalidReceiptError
from earword.billing.purchases import Purchase
from earword.errors import ServiceUnavailableError

NOW = datetime.now(UTC)
PAST = NOW - timedelta(minutes=1)


class FakeStoreClient:
    def __init__(self):
        self.purchases = {}
        self.tester_subjects = frozenset()
        self.is_available = True
        self.can_acknowledge = True

    def add_purchase(self, purchase_id="token", **fields):
        defaults = {"account_id": None, "expires_at": NOW + timedelta(days=30), "will_renew": True}
        self.purchases[purchase_id] = Purchase(
            "google_play", purchase_id, "premium", **(defaults | fields)
        )

    def validate_receipt(self, receipt):
        return self.fetch_purchase(receipt)

    def fetch_purchase(self, purchase_id):
        if not self.is_available:
            raise ServiceUnavailableError("The store is unavailable.")
        if purchase_id not in self.purchases:
            raise InvalidReceiptError("The purchase is unknown.")
        return self.purchases[purchase_id]

    def acknowledge_purchase(self, purchase):
        if not self.can_acknowledge:
            raise ServiceUnavailableError("The store is unavailable.")
        self.purchases[purchase.purchase_id] = replace(purchase, needs_acknowledgement=False)


def submit_receipt(learner, receipt="token", store="google_play"):
    return learner.post("/billing/receipts", json={"store": store, "receipt": receipt})


def get_entitlement(learner):
    return learner.get_account()["user"]["entitlement"]
