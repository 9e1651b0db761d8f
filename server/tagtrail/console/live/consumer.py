import asyncio
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from channels.auth import get_user
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.contrib.sessions.backends.db import SessionStore

from tagtrail.accounts.idle import is_session_expired
from tagtrail.core.change_listener import ChangeListener, Subscription

CHANGED_MESSAGE = '{"type": "changed"}'
# Bounds the access queries of one socket in a busy incident.
MIN_MESSAGE_INTERVAL_SECONDS = 0.2
# A message without a change is the browser's heartbeat, and updates what depends on the time ("No response").
MAX_MESSAGE_INTERVAL_SECONDS = 15


class ChangeConsumer(AsyncWebsocketConsumer):
    """Tells a page to read again over HTTP. It sends no data, and holds no database connection while it waits."""

    # The process's ChangeListener replaces a Redis subscription per socket.
    channel_layer_alias = ""

    def __init__(self, *, listener: ChangeListener, get_topics: Callable[..., set[str]]) -> None:
        super().__init__()
        self.listener = listener
        self.get_topics = get_topics

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # The group propagates an exception of `sender_task` to the server, which logs it and drops the socket.
        async with asyncio.TaskGroup() as self.tasks:
            await super().__call__(scope, receive, send)

    async def connect(self) -> None:
        self.sender_task = self.tasks.create_task(self._serve_socket())

    async def disconnect(self, code: int) -> None:
        self.sender_task.cancel()

    async def _serve_socket(self) -> None:
        # An ASGI server raises OSError for a message to a browser that has just disconnected.
        with suppress(OSError), self.listener.open_subscription() as subscription:
            # Without Redis the subscription is closed, and closing the socket makes the page poll.
            if subscription.is_open and await self._get_allowed_topics():
                await self.accept()
                await self._send_changes(subscription)
            await self.close()

    async def _send_changes(self, subscription: Subscription) -> None:
        """The first message covers the changes between the page's last read and the subscription."""
        while subscription.is_open and (topics := await self._get_allowed_topics()):
            await self.send(CHANGED_MESSAGE)
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)
            with suppress(TimeoutError):
                async with asyncio.timeout(MAX_MESSAGE_INTERVAL_SECONDS):
                    await subscription.wait_for_change(topics)

    async def _get_allowed_topics(self) -> set[str]:
        # AuthMiddlewareStack would cache the session and the user for the lifetime of the socket.
        session = SessionStore(self.scope["cookies"].get(settings.SESSION_COOKIE_NAME))
        user = await get_user({"session": session})
        if not user.is_authenticated or is_session_expired(session):
            return set()
        topics: set[str] = await database_sync_to_async(self.get_topics)(user, **self.scope["url_route"]["kwargs"])
        return topics
