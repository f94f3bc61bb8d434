"""Binds purchases to accounts and derives each account's premium expiry from them."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, aliased

from earword.accounts.models import DeletedUserRow, UserRow
from earword.accounts.users import require_user, try_lock_user
from earword.billing.errors import NotStoreTesterError, PurchaseOwnedError
from earword.billing.models import PurchaseRow
from earword.billing.purchases import Purchase

# Covers the time between the end of a period and the check that sees its renewal.
RENEWAL_MARGIN = timedelta(hours=24)
CHECK_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=15)
# Both stores retry a failed payment for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)


def claim_purchase(
    session: Session, user_id: UUID, purchase: Purchase, tester_subjects: frozenset[str]
) -> UserRow:
    """Record a purchase that `user_id` submitted, unless it belongs to another account."""
    if purchase.is_test and not _is_tester(session, user_id, tester_subjects):
        raise NotStoreTesterError(
            "The purchase is a test, and the account is not in EARWORD_STORE_TESTER_SUBJECTS."
        )
    row = _lock_purchase(session, purchase)
    if purchase.account_id != user_id and _belongs_to_another_user(session, user_id, purchase, row):
        raise PurchaseOwnedError("The purchase belongs to another account.")
    return require_user(_save_purchase(session, user_id, purchase, row))


def update_purchase(session: Session, purchase: Purchase, tester_subjects: frozenset[str]) -> None:
    """Record the store's current state of a purchase, unless its account was deleted since."""
    row = _lock_purchase(session, purchase)
    if row is None:
        return
    if purchase.is_test and not _is_tester(session, row.user_id, tester_subjects):
        expires_at = min(purchase.expires_at, row.premium_expires_at, datetime.now(UTC))
        purchase = replace(purchase, expires_at=expires_at, will_renew=False)
    _save_purchase(session, row.user_id, purchase, row)


def get_next_check_time(expires_at: datetime, now: datetime) -> datetime | None:
    if now > expires_at + RECOVERY_PERIOD:
        return None
    if now < expires_at:
        return min(now + CHECK_INTERVAL, expires_at)
    return now + (RETRY_INTERVAL if now < expires_at + RENEWAL_MARGIN else CHECK_INTERVAL)


def _is_tester(session: Session, user_id: UUID, tester_subjects: frozenset[str]) -> bool:
    return session.scalar(select(UserRow.auth_subject).filter_by(id=user_id)) in tester_subjects


def _lock_purchase(session: Session, purchase: Purchase) -> PurchaseRow | None:
    # An advisory lock also serializes two first claims, when there is no row to lock.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(purchase.purchase_id))))
    return session.get(PurchaseRow, (purchase.store, purchase.purchase_id))


def _belongs_to_another_user(
    session: Session, user_id: UUID, purchase: Purchase, row: PurchaseRow | None
) -> bool:
    if row is not None:
        return row.user_id != user_id
    # A learner who deleted the purchasing account may restore the purchase to a new one.
    return purchase.account_id is not None and not session.get(DeletedUserRow, purchase.account_id)


def _save_purchase(
    session: Session, user_id: UUID, purchase: Purchase, row: PurchaseRow | None
) -> UserRow | None:
    """Write the row and the expiry of every affected user, and return the user `user_id`."""
    replaced_row = session.scalar(
        select(PurchaseRow).filter_by(
            store=purchase.store, purchase_id=purchase.replaced_purchase_id
        )
    )
    user_ids = {user_id, *(other.user_id for other in (row, replaced_row) if other)}
    users = {locked_id: try_lock_user(session, locked_id) for locked_id in sorted(user_ids)}
    if users[user_id] is None:
        return None
    now = datetime.now(UTC)
    margin = RENEWAL_MARGIN if purchase.will_renew else timedelta()
    session.merge(
        PurchaseRow(
            store=purchase.store,
            purchase_id=purchase.purchase_id,
            user_id=user_id,
            product_id=purchase.product_id,
            premium_expires_at=purchase.expires_at + margin,
            replaced_purchase_id=purchase.replaced_purchase_id,
            next_check_at=(
                now + RETRY_INTERVAL
                if purchase.needs_acknowledgement
                else get_next_check_time(purchase.expires_at, now)
            ),
        )
    )
    for user in filter(None, users.values()):
        user.premium_expires_at = _get_premium_expiry(session, user.id)
    return users[user_id]


def _get_premium_expiry(session: Session, user_id: UUID) -> datetime | None:
    successor = aliased(PurchaseRow)
    is_replaced = exists().where(successor.replaced_purchase_id == PurchaseRow.purchase_id)
    return session.scalar(
        select(func.max(PurchaseRow.premium_expires_at)).where(
            PurchaseRow.user_id == user_id, ~is_replaced
        )
    )
