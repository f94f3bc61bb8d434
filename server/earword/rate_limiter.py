import math
import time
from collections import Counter
from collections.abc import Callable
from threading import Lock

from earword.errors import RateLimitedError

WINDOW_SEC = 60


class RateLimiter:
    """Counts requests per key in fixed windows, within one API process."""

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        self._window_end = get_time() + WINDOW_SEC
        self._request_counts: Counter[str] = Counter()
        self._lock = Lock()

    def count_request(self, key: str, limit: int) -> None:
        with self._lock:
            now = self._get_time()
            if now >= self._window_end:
                self._window_end = now + WINDOW_SEC
                self._request_counts.clear()
            self._request_counts[key] += 1
            if self._request_counts[key] > limit:
                raise RateLimitedError(
                    f"The limit is {limit} requests per minute.",
                    retry_after_sec=math.ceil(self._window_end - now),
                )
