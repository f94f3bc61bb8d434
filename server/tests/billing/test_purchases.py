from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from dev.stores import create_stand_in_store_clients
from earword.billing.errors import InvalidReceiptError
from earword.billing.models import PurchaseRow
from earword.billing.purchases import Purchase
from earword.billing.revalidation import revalidate_due_purchases
from earword.billing.service import get_next_check_time
from earword.errors import ServiceUnavailableError
from earword.worker import WorkerAdapters, create_worker_app
from tests.factories import sign_in, update_rows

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


def submit_receipt(learner, receipt="token", store="google_play"):
    return learner.post("/billing/receipts", json={"store": store, "receipt": receipt})


def get_entitlement(learner):
    return learner.get_account()["user"]["entitlement"]


def test_valid_receipt_returns_a_premium_account(learner, store):
    store.add_purchase(account_id=learner.id)

    account = submit_receipt(learner).json()

    assert account["user"]["entitlement"] == "premium"
    assert account["lessonQuota"]["weeklyLimit"] is None


def test_receipt_can_be_submitted_again(learner, store):
    store.add_purchase()
    submit_receipt(learner)

    assert submit_receipt(learner).json()["user"]["entitlement"] == "premium"


def test_expired_purchase_leaves_the_account_free(learner, store):
    store.add_purchase(expires_at=PAST, will_renew=False)

    assert submit_receipt(learner).json()["user"]["entitlement"] == "free"


@pytest.mark.parametrize(
    ("store_name", "expected_code"),
    [("google_play", "invalid_receipt"), ("app_store", "store_not_configured")],
)
def test_unverifiable_receipt_returns_422(learner, store_name, expected_code):
    response = submit_receipt(learner, "unknown", store_name)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_purchase_made_by_another_account_returns_409(learner, other_learner, store):
    store.add_purchase(account_id=other_learner.id)

    assert submit_receipt(learner).status_code == 409


def test_purchase_without_an_account_goes_to_one_of_two_claimants(learner, other_learner, store):
    store.add_purchase()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(submit_receipt, (learner, other_learner))

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_purchase_of_a_deleted_account_can_be_restored(learner, other_learner, store):
    store.add_purchase(account_id=learner.id)
    submit_receipt(learner)
    learner.delete("/account")

    submit_receipt(other_learner)

    assert get_entitlement(other_learner) == "premium"


def test_subscription_moves_to_the_account_that_bought_it_again(learner, other_learner, store):
    store.add_purchase(account_id=learner.id)
    submit_receipt(learner)
    store.add_purchase(account_id=other_learner.id)

    submit_receipt(other_learner)

    assert (get_entitlement(learner), get_entitlement(other_learner)) == ("free", "premium")


def test_replaced_purchase_gives_no_premium_when_replayed(learner, other_learner, store):
    store.add_purchase("old", account_id=learner.id)
    store.add_purchase("new", account_id=other_learner.id, replaced_purchase_id="old")
    submit_receipt(learner, "old")
    submit_receipt(other_learner, "new")

    entitlement_before_replay = get_entitlement(learner)
    submit_receipt(learner, "old")

    assert (entitlement_before_replay, get_entitlement(learner)) == ("free", "free")


def test_test_purchase_gives_a_tester_premium(learner, store):
    store.tester_subjects = {"ana"}
    store.add_purchase(is_test=True)

    assert submit_receipt(learner).json()["user"]["entitlement"] == "premium"


def test_test_purchase_of_an_unlisted_account_returns_422(other_learner, store):
    store.tester_subjects = {"ana"}
    store.add_purchase(account_id=other_learner.id, is_test=True)

    response = submit_receipt(other_learner)

    assert (response.status_code, response.json()["code"]) == (422, "not_store_tester")
    assert get_entitlement(other_learner) == "free"


def test_unlisted_account_cannot_restore_the_purchase_of_a_deleted_tester(
    learner, other_learner, store
):
    store.tester_subjects = {"ana"}
    store.add_purchase(account_id=learner.id, is_test=True)
    learner.delete("/account")

    assert submit_receipt(other_learner).status_code == 422


def test_tester_stays_listed_after_deleting_the_account(client, learner, store):
    store.tester_subjects = {"ana"}
    store.add_purchase(account_id=learner.id, is_test=True)
    learner.delete("/account")

    assert submit_receipt(sign_in(client, "ana")).json()["user"]["entitlement"] == "premium"


@pytest.mark.parametrize(
    ("tester_subjects", "expected_entitlement"), [({"ana"}, "premium"), (set(), "free")]
)
def test_revalidation_keeps_a_test_purchase_only_while_its_account_is_listed(
    learner, store, revalidate_all, tester_subjects, expected_entitlement
):
    store.tester_subjects = {"ana"}
    store.add_purchase(is_test=True)
    submit_receipt(learner).raise_for_status()
    store.tester_subjects = tester_subjects

    revalidate_all()

    assert get_entitlement(learner) == expected_entitlement


def test_premium_continues_while_a_renewal_is_not_yet_seen(learner, store):
    store.add_purchase(expires_at=PAST, will_renew=True)

    submit_receipt(learner)

    assert get_entitlement(learner) == "premium"


def test_worker_task_restores_premium_after_a_renewal(
    learner, store, settings, adapters, session_factory
):
    store.add_purchase(expires_at=PAST, will_renew=False)
    submit_receipt(learner)
    store.add_purchase()
    update_rows(session_factory, PurchaseRow, next_check_at=PAST)
    worker_adapters = WorkerAdapters(
        adapters.audio_storage, adapters.speech_synthesizer, adapters.store_clients
    )

    create_worker_app(settings, worker_adapters).tasks["revalidate_purchases"]()

    assert get_entitlement(learner) == "premium"


def test_revalidation_ends_premium_after_a_refund(learner, store, revalidate_all):
    store.add_purchase()
    submit_receipt(learner)
    store.add_purchase(expires_at=PAST, will_renew=False)

    revalidate_all()

    assert get_entitlement(learner) == "free"


def test_refund_leaves_the_premium_of_another_purchase(learner, store, revalidate_all):
    for purchase_id in ("first", "second"):
        store.add_purchase(purchase_id)
        submit_receipt(learner, purchase_id)
    store.add_purchase("second", expires_at=PAST, will_renew=False)

    revalidate_all()

    assert get_entitlement(learner) == "premium"


def test_store_outage_does_not_end_premium(learner, store, revalidate_all):
    store.add_purchase()
    submit_receipt(learner)
    store.is_available = False

    revalidate_all()

    assert get_entitlement(learner) == "premium"


def test_unknown_purchase_does_not_block_other_checks(
    learner, other_learner, store, revalidate_all
):
    for purchase_id, owner in (("first", other_learner), ("second", learner)):
        store.add_purchase(purchase_id)
        submit_receipt(owner, purchase_id)
    del store.purchases["first"]
    store.add_purchase("second", expires_at=PAST, will_renew=False)

    revalidate_all()

    assert get_entitlement(learner) == "free"


def test_saved_purchase_is_acknowledged(learner, store):
    store.add_purchase(needs_acknowledgement=True)

    submit_receipt(learner)

    assert not store.purchases["token"].needs_acknowledgement


def test_revalidation_repeats_a_failed_acknowledgement(learner, store, revalidate_all):
    store.add_purchase(needs_acknowledgement=True)
    store.can_acknowledge = False
    submit_receipt(learner).raise_for_status()
    store.can_acknowledge = True

    revalidate_all()

    assert not store.purchases["token"].needs_acknowledgement


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_delay"),
    [
        (timedelta(days=30), timedelta(hours=6)),
        (timedelta(hours=1), timedelta(hours=1)),
        (timedelta(hours=-1), timedelta(minutes=15)),
        (timedelta(days=-10), timedelta(hours=6)),
    ],
)
def test_checks_are_most_frequent_around_the_expiry(time_to_expiry, expected_delay):
    assert get_next_check_time(NOW + time_to_expiry, NOW) == NOW + expected_delay


def test_checks_stop_when_a_subscription_cannot_recover():
    assert get_next_check_time(NOW - timedelta(days=61), NOW) is None


def test_stand_in_receipt_names_its_account(learner):
    client = create_stand_in_store_clients()["app_store"]

    assert client.validate_receipt(f"dev-receipt:{learner.id}:premium").account_id == learner.id
