from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from earword.accounts.auth_sessions import SessionClaims, decode_session_token, verify_auth_session
from earword.dependencies import AppState, State
from earword.errors import AccountDeletedError, RateLimitedError, UnauthorizedError

AUTHENTICATION_ERRORS = (UnauthorizedError, AccountDeletedError, RateLimitedError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def verify_claims(state: AppState, claims: SessionClaims) -> None:
    # Every request runs this, so it uses a plain connection, which is cheaper than a session.
    with state.engine.begin() as connection:
        verify_auth_session(connection, claims)


def authenticate_token(state: AppState, token: str) -> SessionClaims:
    claims = decode_session_token(token, state.settings.secret_key)
    verify_claims(state, claims)
    # Counted after verification, so that a revoked token cannot use up the account's limit.
    state.rate_limiter.count_request(f"user:{claims.user_id}", state.settings.requests_per_minute)
    return claims


def authenticate_request(state: State, credentials: BearerCredentials) -> SessionClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must carry a bearer token.")
    return authenticate_token(state, credentials.credentials)


CurrentSession = Annotated[SessionClaims, Depends(authenticate_request)]


async def get_current_user_id(claims: CurrentSession) -> UUID:
    return claims.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
