"""Verifies the JSON Web Signatures in which the App Store delivers transactions."""

from base64 import b64decode
from datetime import UTC, datetime
from itertools import pairwise

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel, Field

from earword.billing.errors import InvalidReceiptError

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    x509.ExtensionNotFound,
    TypeError,
    ValueError,
)


class SignatureHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(BaseModel):
    signed_at: AwareDatetime = Field(alias="signedDate")


def verify_signed_payload(token: str, root_certificate: x509.Certificate) -> dict[str, object]:
    try:
        header = SignatureHeader.model_validate(jwt.get_unverified_header(token))
        # The configured root replaces the third certificate, which anyone could supply.
        leaf, intermediate = (
            x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c[:2]
        )
        _verify_chain(leaf, intermediate, root_certificate)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise TypeError("The leaf certificate must hold an elliptic curve key.")
        payload = jwt.decode(token, jwt.Key.load(public_key, "ES256"))
        # A restored transaction can be older than its certificate's expiry.
        signed_at = SignedPayload.model_validate(payload).signed_at.astimezone(UTC)
        _verify_validity((leaf, intermediate, root_certificate), signed_at)
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(
            f"The receipt is not signed by the App Store: {type(error).__name__}."
        ) from error
    return payload


def _verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate
) -> None:
    for certificate, issuer in pairwise((leaf, intermediate, root)):
        certificate.verify_directly_issued_by(issuer)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate must be a certificate authority.")


def _verify_validity(certificates: tuple[x509.Certificate, ...], signed_at: datetime) -> None:
    for certificate in certificates:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"{certificate.subject} was not valid at {signed_at}.")
