from io import BytesIO

import pytest
from channels.testing import HttpCommunicator

from tagtrail.core.buffered_wsgi import BufferedWSGIAdapter

pytestmark = pytest.mark.asyncio


async def request_response(chunks):
    def respond(environ, start_response):
        start_response("410 Gone", [("Set-Cookie", " name=value"), ("Query", environ["QUERY_STRING"])])
        return chunks

    return await HttpCommunicator(BufferedWSGIAdapter(respond, thread_count=1), "GET", "/?since=1").get_response(15)


async def test_sends_the_status_the_headers_and_every_chunk():
    response = await request_response(BytesIO(b"first\nsecond"))

    assert response == {
        "status": 410,
        "headers": [(b"set-cookie", b"name=value"), (b"query", b"since=1")],
        "body": b"first\nsecond",
    }


async def test_closes_the_response():
    chunks = BytesIO(b"content")

    await request_response(chunks)

    assert chunks.closed
