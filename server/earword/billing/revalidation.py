"""Asks the stores for the current state of due purchases, to follow renewals and refunds."""

import logging
from datetime import UTC, datetime

from sqlalchemy import select

from earword.billing.errors import InvalidReceiptError
from earword.billing.models import PurchaseRow
from earword.billing.purchases import Purchase, StoreClient, StoreClients
from earword.billing.schemas import Store
from earword.billing.service import RETRY_INTERVAL, get_next_check_time, update_purchase
from earword.database import SessionFactory
from earword.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

REVALIDATION_INTERVAL_SEC = 60
MAX_CHECK_COUNT_PER_STORE = 100


def revalidate_due_purchases(session_factory: SessionFactory, store_clients: StoreClients) -> None:
    for store, client in store_clients.items():
        try:
            _revalidate_store(session_factory, store, client)
        except ServiceUnavailableError as error:
            logger.error("Revalidation of %s purchases stopped: %s", store, error)


def acknowledge_if_needed(client: StoreClient, purchase: Purchase) -> None:
    """Call this after the purchase is saved. The next check repeats a failed acknowledgement."""
    if purchase.needs_acknowledgement:
        try:
            client.acknowledge_purchase(purchase)
        except (InvalidReceiptError, ServiceUnavailableError) as error:
            logger.error("Acknowledgement of a %s purchase failed: %s", purchase.store, error)


def _revalidate_store(session_factory: SessionFactory, store: Store, client: StoreClient) -> None:
    for _ in range(MAX_CHECK_COUNT_PER_STORE):
        purchase_id = _lease_due_purchase(session_factory, store)
        if purchase_id is None:
            return
        try:
            purchase = client.fetch_purchase(purchase_id)
        except InvalidReceiptError as error:
            # A wrong setting has the same symptom, so premium runs on to its recorded expiry.
            logger.error("Revalidation of a %s purchase failed: %s", store, error)
            continue
        with session_factory.begin() as session:
            update_purchase(session, purchase, client.tester_subjects)
        acknowledge_if_needed(client, purchase)


def _lease_due_purchase(session_factory: SessionFactory, store: Store) -> str | None:
    """Postpone the most overdue purchase, so that a failed check is retried and blocks no other."""
    now = datetime.now(UTC)
    with session_factory.begin() as session:
        row = session.scalar(
            select(PurchaseRow)
            .where(PurchaseRow.store == store, PurchaseRow.next_check_at <= now)
            .order_by(PurchaseRow.next_check_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if row is None:
            return None
        can_recover = get_next_check_time(row.premium_expires_at, now) is not None
        row.next_check_at = now + RETRY_INTERVAL if can_recover else None
        return row.purchase_id
