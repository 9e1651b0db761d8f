import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from typing import Any, cast

from a2wsgi.asgi_typing import HTTPScope, Receive, Scope, Send, SendEvent
from a2wsgi.wsgi import Body, build_environ
from a2wsgi.wsgi_typing import Environ, WSGIApp


class BufferedWSGIAdapter:
    """Serves a Django WSGI application over ASGI, and holds each whole response in memory.

    a2wsgi's streaming adapter stops its thread three times per response, until the event loop takes each message.
    """

    def __init__(self, application: WSGIApp, *, thread_count: int) -> None:
        self.application = application
        self.executor = ThreadPoolExecutor(thread_count)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        loop = asyncio.get_running_loop()
        environ = build_environ(cast(HTTPScope, scope), Body(loop, receive))
        for message in await loop.run_in_executor(self.executor, self._collect_messages, environ):
            await send(message)

    def _collect_messages(self, environ: Environ) -> list[SendEvent]:
        messages: list[SendEvent] = []

        def start_response(status: str, headers: list[tuple[str, str]], exc_info: Any = None) -> Any:
            # Django starts each Set-Cookie value with a space.
            raw_headers = [(name.lower().encode(), value.strip().encode("latin-1")) for name, value in headers]
            messages.append({"type": "http.response.start", "status": int(status[:3]), "headers": raw_headers})

        # Closing a Django response returns the thread's database connection to the pool.
        with closing(cast(Any, self.application(environ, start_response))) as chunks:
            messages.append({"type": "http.response.body", "body": b"".join(chunks), "more_body": False})
        return messages
