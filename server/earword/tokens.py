"""JWTs signed with the secret key. The audience keeps one kind from passing as another."""

from collections.abc import Mapping
from typing import Any, Literal

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"

Audience = Literal["earword:session", "earword:audio"]


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: Mapping[str, object], audience: Audience, secret_key: SecretStr) -> str:
    return jwt.encode({**claims, "aud": audience}, load_key(secret_key), ALGORITHM)


def decode_token(token: str, audience: Audience, secret_key: SecretStr) -> dict[str, Any] | None:
    """Return the claims, or None if the token is malformed, forged, expired or of another kind."""
    try:
        return jwt.decode(token, load_key(secret_key), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
