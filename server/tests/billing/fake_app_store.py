"""An App Store with a generated certificate authority, served through a mock transport."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx2
import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from earword.billing.app_store import AppStoreClient
from earword.billing.settings import AppStoreSettings

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
BUNDLE_ID = "com.example.earword"
HOSTS = {"Production": "api.storekit.apple.com", "Sandbox": "api.storekit-sandbox.apple.com"}
NOW = datetime.now(UTC).replace(microsecond=0)


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name, issuer=None, oid=None, is_authority=True):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=NOW - timedelta(days=1),
        not_valid_after=NOW + timedelta(days=1),
    ).add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


def create_chain(root, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, is_authority=True):
    intermediate = create_signer("Intermediate", root, intermediate_oid, is_authority)
    return [create_signer("Leaf", intermediate, leaf_oid, is_authority=False), intermediate, root]


def sign_payload(payload, chain, key=None):
    x5c = [b64encode(signer.certificate.public_bytes(Encoding.DER)).decode() for signer in chain]
    claims = {"signedDate": to_milliseconds(NOW)} | payload
    return jwt.encode(claims, jwt.Key.load(key or chain[0].key, "ES256"), headers={"x5c": x5c})


class FakeAppStore:
    def __init__(self):
        self.root = create_signer("Root")
        self.chain = create_chain(self.root)
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.status_code = 200
        self.subscription_status = 1
        self.renewal_info = {"autoRenewStatus": 1}
        self.transaction = {
            "originalTransactionId": "1000",
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": "premium.monthly",
            "expiresDate": to_milliseconds(NOW + timedelta(days=30)),
        }

    def create_receipt(self, **fields):
        return sign_payload(self.transaction | fields, self.chain)

    def create_client(self, directory):
        (directory / "root.cer").write_bytes(self.root.certificate.public_bytes(Encoding.DER))
        (directory / "key.p8").write_bytes(
            self.api_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        )
        settings = AppStoreSettings(
            premium_product_ids={"premium.monthly"},
            app_store_bundle_id=BUNDLE_ID,
            app_store_root_certificate_path=directory / "root.cer",
            app_store_issuer_id="issuer",
            app_store_key_id="key",
            app_store_private_key_path=directory / "key.p8",
        )
        return AppStoreClient(settings, httpx2.MockTransport(self.handle_request))

    def handle_request(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            token, jwt.Key.load(self.api_key.public_key(), "ES256"), audience="appstoreconnect-v1"
        )
        assert (claims["iss"], claims["bid"]) == ("issuer", BUNDLE_ID)
        expected_host = HOSTS[self.transaction["environment"]]
        if request.url != f"https://{expected_host}/inApps/v1/subscriptions/1000":
            return httpx2.Response(404)
        last_transaction = {
            "originalTransactionId": "1000",
            "status": self.subscription_status,
            "signedTransactionInfo": self.create_receipt(),
            "signedRenewalInfo": sign_payload(self.renewal_info, self.chain),
        }
        body = {"data": [{"lastTransactions": [last_transaction]}]}
        return httpx2.Response(self.status_code, json=body)
