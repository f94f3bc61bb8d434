"""A session token is a JWT that names a row. The row holds the expiry, so it can slide."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import Connection, bindparam, delete, select, update
from sqlalchemy.orm import Session

from earword.accounts.models import AuthSessionRow, DeletedUserRow
from earword.errors import AccountDeletedError, UnauthorizedError
from earword.tokens import decode_token, encode_token

SESSION_LIFETIME = timedelta(days=90)
# Extending the expiry on every request would turn each read into a write.
SESSION_EXTENSION_INTERVAL = timedelta(days=1)

SELECT_EXPIRY = select(AuthSessionRow.expires_at).where(
    AuthSessionRow.user_id == bindparam("user_id"), AuthSessionRow.id == bindparam("session_id")
)


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def create_auth_session(session: Session, user_id: UUID, secret_key: SecretStr) -> str:
    """Return the new session's token."""
    session_id = uuid4()
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session.add(AuthSessionRow(user_id=user_id, id=session_id, expires_at=expires_at))
    claims = {"sub": str(user_id), "sid": str(session_id)}
    return encode_token(claims, "earword:session", secret_key)


# Safe to cache: a session token has no expiry, and verify_auth_session() checks revocation.
@lru_cache(maxsize=10_000)
def decode_session_token(token: str, secret_key: SecretStr) -> SessionClaims:
    claims = decode_token(token, "earword:session", secret_key)
    if claims is None:
        raise UnauthorizedError("The session token is invalid.")
    return SessionClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def verify_auth_session(connection: Connection, claims: SessionClaims) -> datetime:
    """Return the expiry of an active session, and raise for any other."""
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    expires_at: datetime | None = connection.scalar(SELECT_EXPIRY, parameters)
    if expires_at is None or expires_at <= datetime.now(UTC):
        if connection.scalar(select(DeletedUserRow.id).filter_by(id=claims.user_id)):
            raise AccountDeletedError("The account was deleted.")
        raise UnauthorizedError("The session has expired or was revoked.")
    return expires_at


def extend_auth_session(
    connection: Connection, claims: SessionClaims, expires_at: datetime
) -> None:
    extended_expires_at = datetime.now(UTC) + SESSION_LIFETIME
    if extended_expires_at - expires_at > SESSION_EXTENSION_INTERVAL:
        connection.execute(
            update(AuthSessionRow)
            .filter_by(user_id=claims.user_id, id=claims.session_id)
            .values(expires_at=extended_expires_at)
        )


def revoke_auth_session(session: Session, claims: SessionClaims) -> None:
    session.execute(delete(AuthSessionRow).filter_by(user_id=claims.user_id, id=claims.session_id))


def revoke_all_auth_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(AuthSessionRow).filter_by(user_id=user_id))


def delete_expired_auth_sessions(session: Session) -> None:
    session.execute(delete(AuthSessionRow).where(AuthSessionRow.expires_at <= datetime.now(UTC)))
