"""App Store subscriptions. A receipt is a StoreKit 2 transaction in its signed representation."""

from datetime import UTC, datetime, timedelta
from enum import IntEnum
from uuid import UUID

import httpx2
import jwt
from cryptography import x509
from pydantic import AwareDatetime, ValidationError

from earword.billing.app_store_signature import verify_signed_payload
from earword.billing.errors import InvalidReceiptError
from earword.billing.purchases import Purchase
from earword.billing.settings import AppStoreSettings
from earword.billing.store_http import REQUEST_TIMEOUT_SEC, translate_store_errors
from earword.schemas import CamelModel

BASE_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class Transaction(CamelModel):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None

    @property
    def purchase_id(self) -> str:
        """Includes the environment, because each one has its own API host and transaction ids."""
        return f"{self.environment}:{self.original_transaction_id}"


class RenewalInfo(CamelModel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(CamelModel):
    original_transaction_id: str
    status: SubscriptionStatus
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(CamelModel):
    last_transactions: list[LastTransaction]


class StatusResponse(CamelModel):
    data: list[SubscriptionGroup]


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings, transport: httpx2.BaseTransport) -> None:
        self.tester_subjects = settings.store_tester_subjects
        self._settings = settings
        self._private_key = jwt.Key.load(settings.app_store_private_key_path.read_text(), "ES256")
        self._root_certificate = x509.load_der_x509_certificate(
            settings.app_store_root_certificate_path.read_bytes()
        )
        self._http_client = httpx2.Client(transport=transport, timeout=REQUEST_TIMEOUT_SEC)

    def validate_receipt(self, receipt: str) -> Purchase:
        # A receipt stays correctly signed after a refund, so only its id is used.
        return self.fetch_purchase(self._verify_transaction(receipt).purchase_id)

    def fetch_purchase(self, purchase_id: str) -> Purchase:
        environment, _, transaction_id = purchase_id.partition(":")
        with translate_store_errors("The App Store"):
            response = self._http_client.get(
                f"{BASE_URLS[environment]}/inApps/v1/subscriptions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
            )
            statuses = StatusResponse.model_validate_json(response.raise_for_status().content)
            for group in statuses.data:
                for last_transaction in group.last_transactions:
                    if last_transaction.original_transaction_id == transaction_id:
                        return self._build_purchase(last_transaction)
        raise InvalidReceiptError("The App Store lists no subscription for the receipt.")

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """The App Store needs no acknowledgement: the app finishes the transaction."""

    def _build_purchase(self, last_transaction: LastTransaction) -> Purchase:
        transaction = self._verify_transaction(last_transaction.signed_transaction_info)
        renewal_info = RenewalInfo.model_validate(
            verify_signed_payload(last_transaction.signed_renewal_info, self._root_certificate)
        )
        status = last_transaction.status
        is_active = status == SubscriptionStatus.ACTIVE and transaction.revocation_date is None
        if is_active:
            expires_at = transaction.expires_date
        elif status == SubscriptionStatus.GRACE_PERIOD and renewal_info.grace_period_expires_date:
            expires_at = renewal_info.grace_period_expires_date
        else:
            expires_at = min(
                transaction.revocation_date or datetime.now(UTC), transaction.expires_date
            )
        return Purchase(
            store="app_store",
            purchase_id=transaction.purchase_id,
            product_id=transaction.product_id,
            account_id=transaction.app_account_token,
            expires_at=expires_at,
            will_renew=is_active and renewal_info.auto_renew_status,
            is_test=transaction.environment != "Production",
        )

    def _verify_transaction(self, signed_transaction: str) -> Transaction:
        payload = verify_signed_payload(signed_transaction, self._root_certificate)
        try:
            transaction = Transaction.model_validate(payload)
        except ValidationError as error:
            raise InvalidReceiptError("The receipt is not a subscription transaction.") from error
        if transaction.bundle_id != self._settings.app_store_bundle_id:
            raise InvalidReceiptError(f"The receipt is for another app: {transaction.bundle_id}.")
        if transaction.environment not in BASE_URLS:
            raise InvalidReceiptError(
                f"The receipt is from an unknown environment: {transaction.environment}."
            )
        if transaction.product_id not in self._settings.premium_product_ids:
            raise InvalidReceiptError(f"{transaction.product_id} is not a premium product.")
        return transaction

    def _create_api_token(self) -> str:
        issued_at = datetime.now(UTC)
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_store_bundle_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME,
        }
        headers = {"kid": self._settings.app_store_key_id}
        return jwt.encode(claims, self._private_key, headers=headers)
