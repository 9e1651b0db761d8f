"""Receives change events on one channel per process, so that no request waits for Redis."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import BaseChannelLayer, channel_layers

from tagtrail.core.change_events import CHANGE_GROUP

HEARTBEAT_INTERVAL_SECONDS = 1
# Less than two intervals: if one heartbeat was lost, a change event may have been lost too.
HEARTBEAT_TIMEOUT_SECONDS = 1.8
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class Subscription:
    """Collects every changed topic, because a request learns its own topics only after authentication."""

    def __init__(self, *, is_open: bool) -> None:
        self.is_open = is_open
        self._changed_topics: set[str] = set()
        self._awaited_topics: set[str] = set()
        self._wake_event = asyncio.Event()

    def add_changes(self, topics: Iterable[str]) -> None:
        self._changed_topics.update(topics)
        if self._changed_topics & self._awaited_topics:
            self._wake_event.set()

    def close(self) -> None:
        self.is_open = False
        self._wake_event.set()

    async def wait_for_change(self, topics: set[str]) -> bool:
        """Return True once one of `topics` has changed since the previous call, or False once closed."""
        self._awaited_topics = topics
        self._wake_event.clear()
        if self.is_open and not self._changed_topics & topics:
            await self._wake_event.wait()
        self._changed_topics.clear()
        return self.is_open


class ChangeListener:
    """Distributes change events to subscriptions. While Redis is unavailable, every subscription is closed."""

    def __init__(self) -> None:
        self.is_connected = False
        self.subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription(is_open=self.is_connected)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    async def run_forever(self) -> None:
        """Receive events until cancelled. Reconnect after any failure, and log once per outage."""
        is_first_attempt = True
        while True:
            # A failed layer keeps its channels, so each attempt gets a new one.
            layer = channel_layers.make_backend(DEFAULT_CHANNEL_LAYER)
            try:
                await self._receive_events(layer)
            except Exception as error:
                if self.is_connected or is_first_attempt:
                    logger.warning("Redis is unavailable (%r). Requests with wait=true are answered at once.", error)
            finally:
                self._close_subscriptions()
                await layer.flush()
            is_first_attempt = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self, layer: BaseChannelLayer) -> None:
        async with asyncio.timeout(HEARTBEAT_TIMEOUT_SECONDS):
            channel = await layer.new_channel()
            await layer.group_add(CHANGE_GROUP, channel)
        async with asyncio.TaskGroup() as tasks, asyncio.timeout(HEARTBEAT_TIMEOUT_SECONDS) as timeout:
            tasks.create_task(_send_heartbeats(layer, channel))
            while True:
                message = await layer.receive(channel)
                if message["type"] == "heartbeat":
                    self.is_connected = True
                    timeout.reschedule(asyncio.get_running_loop().time() + HEARTBEAT_TIMEOUT_SECONDS)
                for subscription in self.subscriptions:
                    subscription.add_changes(message["topics"])

    def _close_subscriptions(self) -> None:
        self.is_connected = False
        for subscription in self.subscriptions:
            subscription.close()


async def _send_heartbeats(layer: BaseChannelLayer, channel: str) -> None:
    """`receive` never reports a lost or hung connection, so only a round trip through Redis detects one."""
    while True:
        await layer.send(channel, {"type": "heartbeat", "topics": []})
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
