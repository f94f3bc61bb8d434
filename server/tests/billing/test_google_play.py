import json
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qs
from uuid import uuid4

import httpx2
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from earword.billing.errors import InvalidReceiptError
from earword.billing.google_play import API_SCOPE, GooglePlayClient
from earword.billing.purchases import Purchase
from earword.billing.settings import GooglePlaySettings
from earword.errors import ServiceUnavailableError

TOKEN_URL = "https://oauth.test/token"
PURCHASES_PATH = "/androidpublisher/v3/applications/com.example.earword/purchases"
PURCHASE_TOKEN = "purchase.token-1"
ACCOUNT_ID = uuid4()
EXPIRY_TIME = datetime.now(UTC) + timedelta(days=30)
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeGooglePlay:
    def __init__(self):
        self.token_response = httpx2.Response(
            200, json={"access_token": "access", "token_type": "Bearer", "expires_in": 3600}
        )
        self.status_code = 200
        self.subscription = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(ACCOUNT_ID)},
            "lineItems": [
                {
                    "productId": "premium",
                    "expiryTime": EXPIRY_TIME.isoformat(),
                    "autoRenewingPlan": {"autoRenewEnabled": True},
                }
            ],
        }

    def handle_request(self, request):
        if request.url == TOKEN_URL:
            [assertion] = parse_qs(request.content.decode())["assertion"]
            public_key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
            claims = jwt.decode(assertion, public_key, audience=TOKEN_URL)
            assert (claims["iss"], claims["scope"]) == ("server@example.com", API_SCOPE)
            return self.token_response
        assert request.headers["Authorization"] == "Bearer access"
        path = request.url.path.removeprefix(PURCHASES_PATH)
        if path == f"/subscriptionsv2/tokens/{PURCHASE_TOKEN}":
            return httpx2.Response(self.status_code, json=self.subscription)
        if path == f"/subscriptions/premium/tokens/{PURCHASE_TOKEN}:acknowledge":
            self.subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return httpx2.Response(204)
        return httpx2.Response(404)


@pytest.fixture
def store():
    return FakeGooglePlay()


@pytest.fixture
def store_client(store, tmp_path):
    key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {
        "client_email": "server@example.com",
        "private_key": key.decode(),
        "private_key_id": "key",
        "token_uri": TOKEN_URL,
    }
    (tmp_path / "account.json").write_text(json.dumps(service_account))
    settings = GooglePlaySettings(
        premium_product_ids={"premium"},
        google_play_package_name="com.example.earword",
        google_play_service_account_path=tmp_path / "account.json",
    )
    return GooglePlayClient(settings, httpx2.MockTransport(store.handle_request))


def test_active_subscription_becomes_a_purchase(store, store_client):
    store.subscription["linkedPurchaseToken"] = "old-token"

    assert store_client.validate_receipt(PURCHASE_TOKEN) == Purchase(
        store="google_play",
        purchase_id=PURCHASE_TOKEN,
        product_id="premium",
        account_id=ACCOUNT_ID,
        expires_at=EXPIRY_TIME,
        will_renew=True,
        replaced_purchase_id="old-token",
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize("state", ["IN_GRACE_PERIOD", "CANCELED"])
def test_subscription_gives_access_until_its_expiry(store, store_client, state):
    store.subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    assert store_client.fetch_purchase(PURCHASE_TOKEN).expires_at == EXPIRY_TIME


@pytest.mark.parametrize("state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"])
def test_unpaid_subscription_gives_no_access(store, store_client, state):
    store.subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    purchase = store_client.fetch_purchase(PURCHASE_TOKEN)

    assert purchase.expires_at <= datetime.now(UTC)
    assert not purchase.will_renew


def test_pending_upgrade_does_not_replace_the_paid_purchase(store, store_client):
    store.subscription["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"
    store.subscription["linkedPurchaseToken"] = "old-token"

    assert store_client.fetch_purchase(PURCHASE_TOKEN).replaced_purchase_id is None


def test_acknowledgement_reaches_the_store(store_client):
    store_client.acknowledge_purchase(store_client.fetch_purchase(PURCHASE_TOKEN))

    assert not store_client.fetch_purchase(PURCHASE_TOKEN).needs_acknowledgement


def test_subscription_of_a_licence_tester_becomes_a_test_purchase(store, store_client):
    store.subscription["testPurchase"] = {}

    assert store_client.validate_receipt(PURCHASE_TOKEN).is_test


def test_other_product_is_rejected(store, store_client):
    store.subscription["lineItems"] = [{"productId": "coins"}]

    with pytest.raises(InvalidReceiptError):
        store_client.validate_receipt(PURCHASE_TOKEN)


@pytest.mark.parametrize("receipt", ["unknown", "..", f"x/../{PURCHASE_TOKEN}", "a?b"])
def test_unknown_or_malformed_token_is_rejected(store_client, receipt):
    with pytest.raises(InvalidReceiptError):
        store_client.validate_receipt(receipt)


def test_store_failure_does_not_reveal_the_token(store, store_client):
    store.status_code = 500

    with pytest.raises(ServiceUnavailableError) as raised:
        store_client.validate_receipt(PURCHASE_TOKEN)

    assert PURCHASE_TOKEN not in str(raised.value)


@pytest.mark.parametrize(
    "response",
    [httpx2.Response(400, json={"error": "invalid_grant"}), httpx2.Response(403, text="Forbidden")],
)
def test_refused_service_account_is_not_blamed_on_the_receipt(store, store_client, response):
    store.token_response = response

    with pytest.raises(ServiceUnavailableError):
        store_client.validate_receipt(PURCHASE_TOKEN)
