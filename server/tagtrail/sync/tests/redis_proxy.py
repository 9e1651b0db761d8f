import asyncio
from contextlib import closing, suppress
from urllib.parse import urlsplit


class RedisProxy:
    """A TCP proxy to the real Redis. `mode` is "up", "down" (drops connections) or "hung" (drops bytes)."""

    def __init__(self, redis_url):
        self.mode = "up"
        self._redis_url = urlsplit(redis_url)

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1")
        credentials, separator, _ = self._redis_url.netloc.rpartition("@")
        port = self._server.sockets[0].getsockname()[1]
        self.url = self._redis_url._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()
        return self

    async def __aexit__(self, *exception_info):
        self._server.close()

    async def _handle_connection(self, reader, writer):
        with closing(writer):
            redis_address = (self._redis_url.hostname, self._redis_url.port or 6379)
            redis_reader, redis_writer = await asyncio.open_connection(*redis_address)
            await asyncio.gather(self._forward_bytes(reader, redis_writer), self._forward_bytes(redis_reader, writer))

    async def _forward_bytes(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while (chunk := await reader.read(4096)) and self.mode != "down":
                if self.mode == "up":
                    writer.write(chunk)
