"""Signs in through the production entry point, against npm's oidc-provider."""

import subprocess
from pathlib import Path

import httpx2
import pytest
from authlib.common.security import generate_token
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.testclient import TestClient

from earword.accounts.oidc import OidcIdentityProvider
from earword.accounts.schemas import SignInRequest
from earword.errors import ServiceUnavailableError
from earword.production_api import create_production_app
from earword.settings import OidcSettings
from tests.factories import build_sign_in_request

REDIRECT_URI = "app.earword:/sign-in"


@pytest.fixture(scope="module")
def issuer():
    command = ["node", Path(__file__).with_name("oidc-provider.mjs")]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            issuer_line = next(line for line in process.stdout if line.startswith("issuer="))
            yield issuer_line.removeprefix("issuer=").strip()
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def client(issuer, database_url):
    with pytest.MonkeyPatch.context() as environment:
        environment.setenv("DATABASE_URL", database_url)
        environment.setenv("EARWORD_SECRET_KEY", "s" * 32)
        environment.setenv("EARWORD_OIDC_ISSUER", issuer)
        environment.setenv("EARWORD_OIDC_CLIENT_ID", "earword")
        environment.setenv("EARWORD_DEV_ALLOW_NETWORK", "1")
        app = create_production_app()
    with TestClient(app) as test_client:
        yield test_client


def authorize(issuer, login_name):
    """Play the app's part of the flow, and return the SignInRequest that it would send."""
    code_verifier, nonce = generate_token(48), generate_token(16)
    parameters = {
        "client_id": "earword",
        "response_type": "code",
        "scope": "openid email",
        "redirect_uri": REDIRECT_URI,
        "code_challenge": create_s256_code_challenge(code_verifier),
        "code_challenge_method": "S256",
        "nonce": nonce,
        "login_hint": login_name,
    }
    with httpx2.Client(base_url=issuer) as browser:
        location = browser.get("/auth", params=parameters).headers["location"]
        while not location.startswith(REDIRECT_URI):
            location = browser.get(location).headers["location"]
    code = httpx2.URL(location).params["code"]
    return {
        "code": code,
        "codeVerifier": code_verifier,
        "redirectUri": REDIRECT_URI,
        "nonce": nonce,
    }


def test_authorization_code_gives_a_working_session(client, issuer):
    token = client.post("/auth/signin", json=authorize(issuer, "ana")).json()["token"]

    user = client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()["user"]

    assert (user["authSubject"], user["email"]) == ("ana", "ana@example.com")


def test_unverified_email_is_not_stored(client, issuer):
    response = client.post("/auth/signin", json=authorize(issuer, "unverified"))

    assert response.json()["user"]["email"] is None


@pytest.mark.parametrize(
    ("fault", "expected_status"),
    [
        ("no-fault", 200),
        ("wrong-issuer", 401),
        ("wrong-audience", 401),
        ("no-nonce", 401),
        ("expired", 401),
        ("wrong-signature", 401),
    ],
)
def test_only_a_valid_id_token_is_accepted(client, issuer, fault, expected_status):
    assert client.post("/auth/signin", json=authorize(issuer, fault)).status_code == expected_status


@pytest.mark.parametrize("field", ["nonce", "codeVerifier", "redirectUri", "code"])
def test_wrong_request_field_returns_401(client, issuer, field):
    request = authorize(issuer, "ana") | {field: "x" * 48}

    assert client.post("/auth/signin", json=request).status_code == 401


def test_empty_nonce_cannot_skip_the_nonce_check(client, issuer):
    request = authorize(issuer, "no-nonce") | {"nonce": ""}

    assert client.post("/auth/signin", json=request).status_code == 422


def test_code_cannot_be_redeemed_twice(client, issuer):
    request = authorize(issuer, "ana")
    client.post("/auth/signin", json=request).raise_for_status()

    assert client.post("/auth/signin", json=request).status_code == 401


def test_account_is_the_same_after_a_key_rotation(client, issuer):
    user = client.post("/auth/signin", json=authorize(issuer, "ana")).json()["user"]

    httpx2.post(f"{issuer}/rotate-keys").raise_for_status()

    assert client.post("/auth/signin", json=authorize(issuer, "ana")).json()["user"] == user


def test_production_refuses_a_test_login(client):
    assert client.post("/auth/signin", json=build_sign_in_request("ana")).status_code == 401


def test_provider_that_answers_with_html_is_unavailable(issuer):
    settings = OidcSettings(oidc_issuer=f"{issuer}/maintenance", oidc_client_id="earword")

    with pytest.raises(ServiceUnavailableError):
        OidcIdentityProvider(settings).redeem_code(SignInRequest(**build_sign_in_request("ana")))
