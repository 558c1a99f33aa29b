"""Fixed-window request limit for each client address, held in memory."""

import itertools
from collections.abc import Iterator

from cachetools import TTLCache

WINDOW_SECONDS = 60
MAX_TRACKED_CLIENTS = 10_000


class RateLimiter:
    def __init__(self, requests_per_window: int) -> None:
        self.requests_per_window = requests_per_window
        self.counters: TTLCache[str, Iterator[int]] = TTLCache(MAX_TRACKED_CLIENTS, WINDOW_SECONDS)

    def allow_request(self, client_address: str) -> bool:
        """Count one request. Advancing the counter in place leaves its expiry unchanged."""
        counter = self.counters.setdefault(client_address, itertools.count(1))
        return next(counter) <= self.requests_per_window
