from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from earword.accounts.identity import Identity
from earword.accounts.models import UserRow
from earword.errors import AccountDeletedError

SELECT_USER_FOR_UPDATE = (
    select(UserRow)
    .where(UserRow.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def require_user(user: UserRow | None) -> UserRow:
    if user is None:
        raise AccountDeletedError("The account was deleted.")
    return user


def get_user(session: Session, user_id: UUID) -> UserRow:
    return require_user(session.get(UserRow, user_id))


def try_lock_user(session: Session, user_id: UUID) -> UserRow | None:
    """Lock the user's row until the transaction ends; return None if the account was deleted.

    Every transaction that writes a user's data takes this lock before it reads that data, so
    revisions commit in order and quota checks cannot interleave.
    """
    return session.scalar(SELECT_USER_FOR_UPDATE, {"user_id": user_id})


def lock_user(session: Session, user_id: UUID) -> UserRow:
    return require_user(try_lock_user(session, user_id))


def upsert_user(session: Session, identity: Identity) -> UserRow:
    statement = (
        insert(UserRow)
        .values(auth_issuer=identity.issuer, auth_subject=identity.subject, email=identity.email)
        .on_conflict_do_update(
            index_elements=[UserRow.auth_issuer, UserRow.auth_subject],
            set_={"email": identity.email},
        )
        .returning(UserRow)
    )
    return session.scalars(statement).one()


def find_users(session: Session, id_or_email: str) -> Sequence[UserRow]:
    key = id_or_email.lower()
    return session.scalars(
        select(UserRow).where((cast(UserRow.id, Text) == key) | (func.lower(UserRow.email) == key))
    ).all()
