"""Gives a write the whole interpreter while it holds an incident's lock.

Python's threads share one core evenly. On a saturated server, long polls would otherwise triple the time for which
each write holds the lock, and the writes that queue behind it would time out.
"""

from threading import Event

from django.db import transaction

MAX_PAUSE_SECONDS = 0.25


class WritePriority:
    def __init__(self) -> None:
        self._latest_commit = Event()
        self._latest_commit.set()

    def pause_long_polls(self) -> None:
        """Make `wait_for_commit` block until the current transaction commits."""
        self._latest_commit = commit = Event()
        transaction.on_commit(commit.set)

    def wait_for_commit(self) -> None:
        commit = self._latest_commit
        commit.wait(MAX_PAUSE_SECONDS)
        # A transaction that rolled back never sets its event.
        commit.set()


write_priority = WritePriority()
