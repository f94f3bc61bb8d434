import pytest

from tests.billing.fake_store import get_entitlement, submit_receipt
from tests.factories import sign_in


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
