from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from earword.billing.errors import InvalidReceiptError
from earword.billing.purchases import Purchase
from earword.errors import ServiceUnavailableError
from tests.billing.fake_app_store import (
    NOW,
    FakeAppStore,
    create_chain,
    create_signer,
    sign_payload,
    to_milliseconds,
)


@pytest.fixture
def store():
    return FakeAppStore()


@pytest.fixture
def store_client(store, tmp_path):
    return store.create_client(tmp_path)


def test_active_subscription_becomes_a_purchase(store, store_client):
    account_id = uuid4()
    store.transaction["appAccountToken"] = str(account_id)

    assert store_client.validate_receipt(store.create_receipt()) == Purchase(
        store="app_store",
        purchase_id="Production:1000",
        product_id="premium.monthly",
        account_id=account_id,
        expires_at=NOW + timedelta(days=30),
        will_renew=True,
    )


def test_sandbox_receipt_becomes_a_test_purchase(store, store_client):
    store.transaction["environment"] = "Sandbox"

    assert store_client.validate_receipt(store.create_receipt()).is_test


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_purchase_is_fetched_again_from_its_environment(store, store_client, environment):
    store.transaction["environment"] = environment
    purchase = store_client.validate_receipt(store.create_receipt())

    assert store_client.fetch_purchase(purchase.purchase_id) == purchase


def test_sandbox_receipt_does_not_match_a_production_purchase_with_its_id(store, store_client):
    with pytest.raises(InvalidReceiptError):
        store_client.validate_receipt(store.create_receipt(environment="Sandbox"))


def test_no_account_is_a_tester_by_default(store_client):
    assert store_client.tester_subjects == set()


def test_tester_subjects_come_from_the_environment(store, tmp_path, monkeypatch):
    monkeypatch.setenv("EARWORD_STORE_TESTER_SUBJECTS", '["reviewer"]')

    assert store.create_client(tmp_path).tester_subjects == {"reviewer"}


def test_receipt_of_an_earlier_period_gives_the_renewed_expiry(store, store_client):
    receipt = store.create_receipt(expiresDate=to_milliseconds(NOW - timedelta(days=1)))

    assert store_client.validate_receipt(receipt).expires_at == NOW + timedelta(days=30)


def test_receipt_from_before_a_refund_ends_at_the_refund(store, store_client):
    receipt = store.create_receipt()
    store.subscription_status = 5
    store.transaction["revocationDate"] = to_milliseconds(NOW)

    purchase = store_client.validate_receipt(receipt)

    assert (purchase.expires_at, purchase.will_renew) == (NOW, False)


def test_grace_period_extends_the_expiry(store, store_client):
    store.subscription_status = 4
    store.transaction["expiresDate"] = to_milliseconds(NOW - timedelta(days=1))
    store.renewal_info["gracePeriodExpiresDate"] = to_milliseconds(NOW + timedelta(days=15))

    assert store_client.fetch_purchase("Production:1000").expires_at == NOW + timedelta(days=15)


def test_cancelled_subscription_will_not_renew(store, store_client):
    store.renewal_info["autoRenewStatus"] = 0

    assert not store_client.fetch_purchase("Production:1000").will_renew


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"productId": "coins"},
        {"expiresDate": None},
        {"originalTransactionId": "2000"},
        {"signedDate": to_milliseconds(NOW + timedelta(days=2))},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_receipt_with_an_unexpected_field_is_rejected(store, store_client, fields):
    with pytest.raises(InvalidReceiptError):
        store_client.validate_receipt(store.create_receipt(**fields))


@pytest.mark.parametrize(
    "build_chain",
    [
        pytest.param(lambda root: create_chain(create_signer("Root")), id="other root"),
        pytest.param(lambda root: create_chain(root)[:2], id="two certificates"),
        pytest.param(lambda root: create_chain(root, leaf_oid=None), id="no leaf OID"),
        pytest.param(lambda root: create_chain(root, intermediate_oid=None), id="no CA OID"),
        pytest.param(lambda root: create_chain(root, is_authority=False), id="not a CA"),
    ],
)
def test_receipt_with_an_untrusted_chain_is_rejected(store, store_client, build_chain):
    with pytest.raises(InvalidReceiptError, match="not signed by the App Store"):
        store_client.validate_receipt(sign_payload(store.transaction, build_chain(store.root)))


def test_receipt_signed_by_another_key_is_rejected(store, store_client):
    receipt = sign_payload(store.transaction, store.chain, key=create_signer("Other").key)

    with pytest.raises(InvalidReceiptError, match="not signed by the App Store"):
        store_client.validate_receipt(receipt)


@pytest.mark.parametrize(
    "receipt", ["text", "é.é.é", jwt.encode({}, None, "none", headers={"x5c": ["a", "b", "c"]})]
)
def test_malformed_receipt_is_rejected(store_client, receipt):
    with pytest.raises(InvalidReceiptError):
        store_client.validate_receipt(receipt)


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_store_failure_is_not_blamed_on_the_receipt(store, store_client, status_code):
    store.status_code = status_code

    with pytest.raises(ServiceUnavailableError):
        store_client.validate_receipt(store.create_receipt())
