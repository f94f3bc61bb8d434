from datetime import timedelta

import pytest

from earword.billing.models import PurchaseRow
from earword.billing.service import get_next_check_time
from earword.worker import WorkerAdapters, create_worker_app
from tests.billing.fake_store import NOW, PAST, get_entitlement, submit_receipt
from tests.factories import update_rows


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
