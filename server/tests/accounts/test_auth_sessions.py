from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from earword.accounts.auth_sessions import delete_expired_auth_sessions
from earword.accounts.models import AuthSessionRow
from earword.tokens import encode_token
from tests.factories import sign_in, update_rows


def test_first_sign_in_creates_a_free_account(learner):
    user = learner.get_account()["user"]

    assert user["authSubject"] == "ana"
    assert user["email"] == "ana@example.com"
    assert user["entitlement"] == "free"


def test_second_sign_in_returns_the_same_account(client, learner):
    assert sign_in(client, "ana").id == learner.id


def test_token_signed_with_another_key_returns_401(learner):
    payload = jwt.decode(learner.token, options={"verify_signature": False})
    forged_token = encode_token(payload, "earword:session", SecretStr("k" * 32))

    assert replace(learner, token=forged_token).get("/account").status_code == 401


def test_audio_url_token_is_not_a_session_token(learner, ready_lesson):
    audio_token = ready_lesson["audioUrl"].partition("token=")[2]

    assert replace(learner, token=audio_token).get("/account").status_code == 401


def test_sign_out_revokes_only_that_session(client, learner):
    second_device = sign_in(client, "ana")

    learner.post("/auth/signout")

    assert learner.get("/account").status_code == 401
    assert second_device.get("/account").status_code == 200


def test_expired_session_returns_401(learner, session_factory):
    update_rows(session_factory, AuthSessionRow, expires_at=datetime.now(UTC))

    assert learner.get("/account").json()["code"] == "unauthorized"


@pytest.mark.parametrize("url", ["/account", "/sync/pull?sinceRevision=0"])
def test_request_extends_the_session(learner, session_factory, url):
    now = datetime.now(UTC)
    update_rows(session_factory, AuthSessionRow, expires_at=now + timedelta(hours=1))

    learner.get(url)

    with session_factory() as session:
        assert session.scalar(select(AuthSessionRow.expires_at)) > now + timedelta(days=89)


def test_pruning_deletes_only_expired_sessions(client, learner, session_factory):
    update_rows(session_factory, AuthSessionRow, expires_at=datetime.now(UTC))
    active_learner = sign_in(client, "ben")

    with session_factory.begin() as session:
        delete_expired_auth_sessions(session)

        assert session.scalars(select(AuthSessionRow.user_id)).all() == [active_learner.id]
