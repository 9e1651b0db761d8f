"""Gives a write the whole interpreter while it holds an incident's lock.

Python's threads share one core evenly. On a saturated server, long polls would otherwise triple the time for which
each write holds the lock, and the writes that queue behind it would time out.
"""

from threading import Event
from time import monotonic

from django.db import transaction

# Also ends the pause of a transaction that rolls back, for which Django has no hook.
MAX_PAUSE_SECONDS = 0.25


class WritePriority:
    def __init__(self) -> None:
        self._latest_commit = Event()
        self._deadline = monotonic()

    def pause_long_polls(self) -> None:
        """Make `wait_for_commit` block until the current transaction commits."""
        self._latest_commit = commit = Event()
        self._deadline = monotonic() + MAX_PAUSE_SECONDS
        transaction.on_commit(commit.set)

    def wait_for_commit(self) -> None:
        self._latest_commit.wait(timeout=max(self._deadline - monotonic(), 0))


write_priority = WritePriority()
