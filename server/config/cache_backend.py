import time
from typing import Any

from django.core.cache.backends.base import DEFAULT_TIMEOUT
from django.core.cache.backends.db import DatabaseCache

# allauth acquires a lock by adding a key with this suffix, with the lock's lifetime as the timeout.
LOCK_KEY_SUFFIX = ":lock"
LOCK_RETRY_INTERVAL_SECONDS = 0.05


class LockWaitingCache(DatabaseCache):
    """Waits for a lock until it is released or expires.

    allauth waits 1 s for the lock of a rate limit counter, and then reports the limit as exceeded. Everyone behind
    one address shares a counter, so concurrent sign-ins on a busy server would be refused with a correct password.
    """

    def add(self, key: Any, value: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None) -> bool:
        deadline = time.monotonic() + (timeout if key.endswith(LOCK_KEY_SUFFIX) else 0)
        while not super().add(key, value, timeout, version):
            if time.monotonic() >= deadline:
                return False
            time.sleep(LOCK_RETRY_INTERVAL_SECONDS)
        return True
