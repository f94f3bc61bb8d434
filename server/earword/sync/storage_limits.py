"""Bounds the rows that one account can store, with counters on its locked user row."""

import logging

from earword.accounts.models import UserRow
from earword.errors import RateLimitedError

logger = logging.getLogger(__name__)

# Tombstones included.
MAX_WORD_ROW_COUNT = 200_000
MAX_REVIEW_EVENT_COUNT = 2_000_000
RETRY_AFTER_SEC = 3600


class StorageLimitReachedError(RateLimitedError):
    """Fails the whole push, so that the app keeps its outbox. It drops a rejected operation."""

    code = "storage_limit_reached"


def check_storage_limits(user: UserRow) -> None:
    """Call this after updating the counters, in the transaction that the error rolls back."""
    if user.word_row_count > MAX_WORD_ROW_COUNT:
        message = f"An account can store {MAX_WORD_ROW_COUNT} words, including deleted ones."
    elif user.review_event_count > MAX_REVIEW_EVENT_COUNT:
        message = f"An account can store {MAX_REVIEW_EVENT_COUNT} review events."
    else:
        return
    logger.warning("Refused a push of account %s: %s", user.id, message)
    raise StorageLimitReachedError(message, RETRY_AFTER_SEC)
