from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.stores import create_stand_in_store_clients
from tests.billing.fake_store import PAST, get_entitlement, submit_receipt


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


def test_stand_in_receipt_names_its_account(learner):
    client = create_stand_in_store_clients()["app_store"]

    assert client.validate_receipt(f"dev-receipt:{learner.id}:premium").account_id == learner.id
