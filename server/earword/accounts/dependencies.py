from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Connection
from sqlalchemy.orm import Session

from earword.accounts.auth_sessions import (
    SessionClaims,
    decode_session_token,
    extend_auth_session,
    verify_auth_session,
)
from earword.dependencies import AppState, get_app_state
from earword.errors import AccountDeletedError, RateLimitedError, UnauthorizedError

AUTHENTICATION_ERRORS = (UnauthorizedError, AccountDeletedError, RateLimitedError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Caller:
    """The sender of a correctly signed token, whose session may have been revoked since.

    A route must start with begin(), connect() or authenticate(), which check that. A dependency
    that did so would add a thread switch to every request.
    """

    state: AppState
    claims: SessionClaims

    @property
    def user_id(self) -> UUID:
        return self.claims.user_id

    @contextmanager
    def begin(self) -> Iterator[Session]:
        """Open a transaction, or raise one of AUTHENTICATION_ERRORS."""
        with self.state.session_factory.begin() as session:
            expires_at = self._verify_request(session.connection())
            yield session
            # Last, because account deletion locks the user's row before the session's.
            extend_auth_session(session.connection(), self.claims, expires_at)

    @contextmanager
    def connect(self) -> Iterator[Connection]:
        """Like begin(), but in autocommit mode, which saves a read two round trips."""
        with self.state.autocommit_engine.connect() as connection:
            extend_auth_session(connection, self.claims, self._verify_request(connection))
            yield connection

    def authenticate(self) -> None:
        """Do the checks of begin() before work that must not hold a database connection."""
        with self.connect():
            pass

    def count_request(self, limit_name: str, requests_per_minute: int) -> None:
        self.state.rate_limiter.count_request(f"{limit_name}:{self.user_id}", requests_per_minute)

    def _verify_request(self, connection: Connection) -> datetime:
        """Return the expiry of the caller's session."""
        expires_at = verify_auth_session(connection, self.claims)
        # Counted after verification, so that a revoked token cannot use up the account's limit.
        self.count_request("requests", self.state.settings.requests_per_minute)
        return expires_at


def identify_caller(state: AppState, token: str) -> Caller:
    return Caller(state, decode_session_token(token, state.settings.secret_key))


async def get_caller(request: Request, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must carry a bearer token.")
    return identify_caller(await get_app_state(request), credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
