import time
from collections import OrderedDict
from collections.abc import Callable
from dataclasses import dataclass, field
from threading import Lock
from typing import NamedTuple


class Bucket(NamedTuple):
    token_count: float
    updated_at: float


@dataclass(kw_only=True)
class RateLimiter:
    """Keeps one token bucket per key in this process's memory, so a check needs no database or Redis."""

    burst_size: int
    requests_per_second: float
    max_key_count: int = 10_000
    get_time: Callable[[], float] = time.monotonic
    _buckets: OrderedDict[str, Bucket] = field(default_factory=OrderedDict, init=False)
    _lock: Lock = field(default_factory=Lock, init=False)

    def consume_token(self, key: str) -> float:
        """Return 0 if `key` had a token, or else the seconds until it has one."""
        with self._lock:
            now = self.get_time()
            bucket = self._buckets.pop(key, Bucket(self.burst_size, now))
            refill_count = (now - bucket.updated_at) * self.requests_per_second
            token_count = min(self.burst_size, bucket.token_count + refill_count)
            has_token = token_count >= 1
            self._buckets[key] = Bucket(token_count - 1 if has_token else token_count, now)
            if len(self._buckets) > self.max_key_count:
                # Evicts the least recently used key.
                self._buckets.popitem(last=False)
        return 0 if has_token else (1 - token_count) / self.requests_per_second
