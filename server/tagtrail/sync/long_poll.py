"""Implements `wait=true`. A waiting request holds no thread and no database connection."""

import asyncio
import signal
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from types import FrameType

from a2wsgi.asgi_typing import ASGIApp, Receive, ReceiveEvent, Scope, Send, SendEvent

from tagtrail.core.change_listener import ChangeListener

# A view that has nothing new lists the topics to wait for in this header, which never reaches the client.
WAIT_TOPICS_HEADER = "wait-topics"
WAIT_TIMEOUT_SECONDS = 25
# Limits the view calls of a request that a busy incident keeps waking with changes that it cannot see.
RECHECK_DELAY_SECONDS = 0.5


@dataclass
class BufferedResponse:
    messages: list[SendEvent] = field(default_factory=list)
    wait_topics: set[str] = field(default_factory=set)

    async def append_message(self, message: SendEvent) -> None:
        if message["type"] == "http.response.start":
            header_name = WAIT_TOPICS_HEADER.encode()
            self.wait_topics = set(dict(message["headers"]).get(header_name, b"").decode().split())
            message["headers"] = [(name, value) for name, value in message["headers"] if name != header_name]
        self.messages.append(message)


@dataclass
class LongPollMiddleware:
    """Serves `wait=true` requests through `long_poll_application`, whose separate threads cannot delay writes."""

    application: ASGIApp
    long_poll_application: ASGIApp
    listener: ChangeListener = field(default_factory=ChangeListener)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._run_lifespan(scope, receive, send)
        elif scope["type"] == "http" and scope["method"] == "GET" and b"wait=true" in scope["query_string"].split(b"&"):
            await self._serve_until_disconnect(scope, receive, send)
        else:
            await self.application(scope, receive, send)

    async def _run_lifespan(self, scope: Scope, receive: Receive, send: Send) -> None:
        listener_task = asyncio.create_task(self.listener.run_forever())
        # Uvicorn sends lifespan.shutdown only after every request has ended, which is too late to release them.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            _chain_signal_handler(signal_number, listener_task.cancel)
        await self.application(scope, receive, send)

    async def _serve_until_disconnect(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with asyncio.TaskGroup() as tasks:
            response_task = tasks.create_task(self._send_response(scope, send))
            # ASGI also reports http.disconnect once the response is complete.
            while (await receive())["type"] != "http.disconnect":
                pass
            response_task.cancel()

    async def _send_response(self, scope: Scope, send: Send) -> None:
        # Subscribing first catches a change that commits while the view runs.
        with self.listener.open_subscription() as subscription:
            response = await self._call_view(scope)
            with suppress(TimeoutError):
                async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
                    while response.wait_topics and await subscription.wait_for_change(response.wait_topics):
                        response = await self._call_view(scope)
                        if response.wait_topics:
                            await asyncio.sleep(RECHECK_DELAY_SECONDS)
        for message in response.messages:
            await send(message)

    async def _call_view(self, scope: Scope) -> BufferedResponse:
        response = BufferedResponse()
        await self.long_poll_application(scope, _receive_empty_body, response.append_message)
        return response


async def _receive_empty_body() -> ReceiveEvent:
    return {"type": "http.request", "body": b"", "more_body": False}


def _chain_signal_handler(signal_number: int, callback: Callable[[], object]) -> None:
    """Schedule `callback` on the running loop at `signal_number`, and keep the server's own handler."""
    loop = asyncio.get_running_loop()
    server_handler = signal.getsignal(signal_number)

    def handle_signal(received_number: int, frame: FrameType | None) -> None:
        loop.call_soon_threadsafe(callback)
        if callable(server_handler):
            server_handler(received_number, frame)

    signal.signal(signal_number, handle_signal)
