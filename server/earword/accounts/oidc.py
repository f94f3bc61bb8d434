"""OpenID Connect sign-in: the authorization code flow with PKCE and a nonce."""

import logging
from json import JSONDecodeError
from typing import Any

import httpx2
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import OAuth2Client
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet, KeySetSerialization
from pydantic import BaseModel, ValidationError

from earword.accounts.identity import Identity
from earword.accounts.schemas import SignInRequest
from earword.errors import ServiceUnavailableError, UnauthorizedError
from earword.settings import OidcSettings

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SEC = 10
CLOCK_SKEW_SEC = 60
SIGNATURE_ALGORITHMS = ["RS256", "PS256", "ES256"]


class ProviderMetadata(BaseModel):
    token_endpoint: str
    jwks_uri: str
    userinfo_endpoint: str | None = None


class UserClaims(BaseModel):
    sub: str
    email: str | None = None
    email_verified: bool = True


class OidcIdentityProvider:
    """Fetches metadata and keys on each sign-in, so that a key rotation applies at once."""

    def __init__(self, settings: OidcSettings) -> None:
        self._settings = settings

    def redeem_code(self, request: SignInRequest) -> Identity:
        try:
            claims = self._fetch_claims(request)
        except (OAuthError, JoseError) as error:
            logger.warning("Sign-in was rejected: %s", error.error)
            raise UnauthorizedError(f"Sign-in was rejected: {error.error}") from error
        except httpx2.HTTPError as error:
            logger.error("The identity provider is unavailable: %s", error)
            raise ServiceUnavailableError("The identity provider is unavailable.") from error
        except (JSONDecodeError, ValidationError) as error:
            # The error's message can quote an email address.
            logger.error("The identity provider's response is invalid: %s", type(error).__name__)
            raise ServiceUnavailableError("The identity provider is unavailable.") from error
        email = claims.email if claims.email_verified else None
        return Identity(issuer=self._settings.oidc_issuer, subject=claims.sub, email=email)

    def _fetch_claims(self, request: SignInRequest) -> UserClaims:
        issuer = self._settings.oidc_issuer.rstrip("/")
        client_secret = self._settings.oidc_client_secret
        with OAuth2Client(
            client_id=self._settings.oidc_client_id,
            client_secret=client_secret.get_secret_value() if client_secret else None,
            redirect_uri=request.redirect_uri,
            timeout=REQUEST_TIMEOUT_SEC,
        ) as client:

            def fetch_public_json(url: str) -> Any:
                return client.request("GET", url, withhold_token=True).raise_for_status().json()

            metadata = ProviderMetadata.model_validate(
                fetch_public_json(f"{issuer}/.well-known/openid-configuration")
            )
            tokens = client.fetch_token(
                metadata.token_endpoint,
                grant_type="authorization_code",
                code=request.code,
                code_verifier=request.code_verifier,
            )
            if "id_token" not in tokens:
                raise UnauthorizedError("The code was issued without the openid scope.")
            claims = self._verify_id_token(
                tokens["id_token"], fetch_public_json(metadata.jwks_uri), request.nonce
            )
            # In the code flow a provider may give the address at its UserInfo endpoint only.
            if claims.email is None and metadata.userinfo_endpoint:
                user_info = UserClaims.model_validate(
                    client.get(metadata.userinfo_endpoint).raise_for_status().json()
                )
                if user_info.sub != claims.sub:
                    raise UnauthorizedError("The UserInfo subject differs from the ID token's.")
                return user_info
            return claims

    def _verify_id_token(self, id_token: str, jwks: KeySetSerialization, nonce: str) -> UserClaims:
        token = jwt.decode(id_token, KeySet.import_key_set(jwks), SIGNATURE_ALGORITHMS)
        client_id = self._settings.oidc_client_id
        CodeIDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "value": self._settings.oidc_issuer},
                "aud": {"essential": True, "value": client_id},
            },
            params={"nonce": nonce, "client_id": client_id},
        ).validate(leeway=CLOCK_SKEW_SEC)
        return UserClaims.model_validate(token.claims)
