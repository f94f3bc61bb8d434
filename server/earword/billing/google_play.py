"""Google Play subscriptions. A receipt is a purchase token."""

import re
from datetime import UTC, datetime
from uuid import UUID

import httpx2
from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, SecretStr

from earword.billing.errors import InvalidReceiptError
from earword.billing.purchases import Purchase
from earword.billing.settings import GooglePlaySettings
from earword.billing.store_http import REQUEST_TIMEOUT_SEC, translate_store_errors
from earword.schemas import CamelModel

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A token becomes a path segment, so it may hold no separator and may not be "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
RENEWING_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"}
ENTITLED_STATES = {*RENEWING_STATES, "SUBSCRIPTION_STATE_CANCELED"}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


class AutoRenewingPlan(CamelModel):
    auto_renew_enabled: bool = False


class LineItem(CamelModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = Field(default_factory=AutoRenewingPlan)


class AccountIdentifiers(CamelModel):
    obfuscated_external_account_id: UUID | None = None


class Subscription(CamelModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    external_account_identifiers: AccountIdentifiers = Field(default_factory=AccountIdentifiers)
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings, transport: httpx2.BaseTransport) -> None:
        self.tester_subjects = settings.store_tester_subjects
        self._settings = settings
        self._purchases_url = f"{APPLICATIONS_URL}/{settings.google_play_package_name}/purchases"
        account = ServiceAccount.model_validate_json(
            settings.google_play_service_account_path.read_bytes()
        )
        self._http_client = AssertionClient(
            token_endpoint=account.token_uri,
            issuer=account.client_email,
            subject=None,
            audience=account.token_uri,
            claims={"scope": API_SCOPE},
            key=RSAKey.import_key(account.private_key.get_secret_value()),
            header={"alg": "RS256", "kid": account.private_key_id},
            transport=transport,
            timeout=REQUEST_TIMEOUT_SEC,
        )

    def validate_receipt(self, receipt: str) -> Purchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("The receipt is not a Google Play purchase token.")
        return self.fetch_purchase(receipt)

    def fetch_purchase(self, purchase_id: str) -> Purchase:
        with translate_store_errors("Google Play"):
            url = f"{self._purchases_url}/subscriptionsv2/tokens/{purchase_id}"
            response = self._http_client.get(url).raise_for_status()
            subscription = Subscription.model_validate_json(response.content)
        return self._build_purchase(purchase_id, subscription)

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
        with translate_store_errors("Google Play"):
            self._http_client.post(f"{self._purchases_url}/{path}", json={}).raise_for_status()

    def _build_purchase(self, purchase_id: str, subscription: Subscription) -> Purchase:
        now = datetime.now(UTC)
        product_ids = self._settings.premium_product_ids
        items = [item for item in subscription.line_items if item.product_id in product_ids]
        if not items:
            raise InvalidReceiptError("The receipt is not for a premium product.")
        item = max(items, key=lambda item: item.expiry_time or now)
        expiry_time = item.expiry_time or now
        state = subscription.subscription_state
        is_acknowledged = subscription.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
        return Purchase(
            store="google_play",
            purchase_id=purchase_id,
            product_id=item.product_id,
            account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
            expires_at=expiry_time if state in ENTITLED_STATES else min(expiry_time, now),
            will_renew=state in RENEWING_STATES and item.auto_renewing_plan.auto_renew_enabled,
            replaced_purchase_id=(
                None if state in UNPAID_STATES else subscription.linked_purchase_token
            ),
            needs_acknowledgement=state in ENTITLED_STATES and not is_acknowledged,
            is_test=subscription.test_purchase is not None,
        )
