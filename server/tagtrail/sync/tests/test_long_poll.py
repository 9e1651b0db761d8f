"""Runs `LongPollMiddleware` over the real views, PostgreSQL and Redis."""

import asyncio
import json
import signal
from unittest.mock import AsyncMock, Mock

import pytest
import pytest_asyncio
from channels.db import database_sync_to_async
from channels.testing import HttpCommunicator

from config.asgi import application
from tagtrail.accounts.services import create_device_session, issue_tokens
from tagtrail.records.tests.factories import build_record_payload
from tagtrail.sync import long_poll
from tagtrail.sync.tests.redis_proxy import RedisProxy

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

# Shorter than WAIT_TIMEOUT_SECONDS, so a request that stays held fails its test.
TEST_TIMEOUT_SECONDS = 15


async def wait_until(predicate):
    async with asyncio.timeout(TEST_TIMEOUT_SECONDS):
        while not predicate():
            await asyncio.sleep(0.01)


@pytest_asyncio.fixture
async def redis_proxy(settings):
    async with RedisProxy(settings.REDIS_URL) as proxy:
        layer = settings.CHANNEL_LAYERS["default"]
        settings.CHANNEL_LAYERS = {"default": layer | {"CONFIG": layer["CONFIG"] | {"hosts": [proxy.url]}}}
        yield proxy


@pytest.fixture
def view_calls():
    return []


@pytest.fixture
def server_signal_handler():
    handler = Mock()
    original_handlers = {number: signal.signal(number, handler) for number in (signal.SIGINT, signal.SIGTERM)}
    yield handler
    for number, original_handler in original_handlers.items():
        signal.signal(number, original_handler)


@pytest_asyncio.fixture
async def middleware(redis_proxy, view_calls, server_signal_handler):
    async def call_view(scope, receive, send):
        await application.long_poll_application(scope, receive, send)
        view_calls.append(scope)

    middleware = long_poll.LongPollMiddleware(AsyncMock(), call_view)
    await middleware({"type": "lifespan"}, AsyncMock(), AsyncMock())
    await wait_until(lambda: middleware.listener.is_connected)
    return middleware


@pytest.fixture
def start_poll(middleware, view_calls, create_api_client, incident):
    """Return a function that sends `wait=true` with a current cursor, and returns once the view has run."""

    @database_sync_to_async
    def build_request(user, path):
        cursor = create_api_client(user).get(path).json()["cursor"]
        access_token = issue_tokens(device_session=create_device_session(user=user))["access_token"]
        headers = [(b"host", b"testserver"), (b"authorization", f"Bearer {access_token}".encode())]
        return {"method": "GET", "path": f"{path}?since={cursor}&wait=true", "headers": headers}

    async def start_request(user, path=f"/incidents/{incident.id}/records"):
        view_calls.clear()
        poll = HttpCommunicator(middleware, **await build_request(user, path))
        await poll.send_input({"type": "http.request", "body": b""})
        await wait_until(lambda: view_calls)
        return poll

    return start_request


@pytest.fixture
def create_record(put_record, responder, incident):
    return database_sync_to_async(lambda: put_record(responder, build_record_payload(incident)))


async def test_write_wakes_feed(start_poll, create_record, supervisor):
    poll = await start_poll(supervisor)

    record = (await create_record()).json()

    response = await poll.get_response(TEST_TIMEOUT_SECONDS)
    assert json.loads(response["body"])["records"] == [record]


async def test_handover_wakes_changes(start_poll, receiver, incident, notify_facility):
    poll = await start_poll(receiver, "/changes")

    await database_sync_to_async(notify_facility)(incident)

    response = await poll.get_response(TEST_TIMEOUT_SECONDS)
    assert json.loads(response["body"])["incidentIds"] == [str(incident.id)]


async def test_request_stays_held_from_invisible_change_until_closure(
    start_poll, create_record, view_calls, create_api_client, transport, supervisor, incident
):
    poll = await start_poll(transport)
    await create_record()
    await wait_until(lambda: len(view_calls) == 2)

    await database_sync_to_async(lambda: create_api_client(supervisor).post(f"/incidents/{incident.id}/close"))()

    response = await poll.get_response(TEST_TIMEOUT_SECONDS)
    assert json.loads(response["body"])["incident"]["status"] == "closed"


async def test_timeout_answers_204_without_topics(start_poll, responder, monkeypatch):
    monkeypatch.setattr(long_poll, "WAIT_TIMEOUT_SECONDS", 0.01)

    response = await (await start_poll(responder)).get_response(TEST_TIMEOUT_SECONDS)

    assert response["status"] == 204
    assert long_poll.WAIT_TOPICS_HEADER.encode() not in dict(response["headers"])


async def test_disconnect_frees_subscription(start_poll, middleware, responder):
    poll = await start_poll(responder)
    assert len(middleware.listener.subscriptions) == 1

    await poll.send_input({"type": "http.disconnect"})

    await wait_until(poll.future.done)
    assert middleware.listener.subscriptions == set()


async def test_shutdown_signal_releases_request(start_poll, responder, server_signal_handler):
    poll = await start_poll(responder)

    signal.raise_signal(signal.SIGTERM)

    assert (await poll.get_response(TEST_TIMEOUT_SECONDS))["status"] == 204
    server_signal_handler.assert_called_once()


@pytest.mark.parametrize("mode", ["down", "hung"])
async def test_redis_outage_fails_no_request_and_recovers(
    start_poll, create_record, middleware, redis_proxy, responder, mode
):
    held_poll = await start_poll(responder)

    redis_proxy.mode = mode
    assert (await held_poll.get_response(TEST_TIMEOUT_SECONDS))["status"] == 204
    assert (await (await start_poll(responder)).get_response(TEST_TIMEOUT_SECONDS))["status"] == 204
    assert (await create_record()).status_code == 201

    redis_proxy.mode = "up"
    await wait_until(lambda: middleware.listener.is_connected)
    recovered_poll = await start_poll(responder)
    await create_record()
    assert (await recovered_poll.get_response(TEST_TIMEOUT_SECONDS))["status"] == 200
