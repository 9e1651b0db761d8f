"""Runs the sockets through the production ASGI application. Tests inject change events into its listener."""

import asyncio
from unittest.mock import AsyncMock

import pytest
import pytest_asyncio
from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.conf import settings
from django.db import close_old_connections, connection

from config.asgi import application, listener
from tagtrail.accounts.idle import LAST_ACTIVITY_SESSION_KEY, SIGNED_IN_SESSION_KEY
from tagtrail.accounts.models import User
from tagtrail.console.live import consumer
from tagtrail.incidents.tests.factories import IncidentFactory

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

TEST_TIMEOUT_SECONDS = 10
CLOSE_EVENT = {"type": "websocket.close"}
CHANGED_EVENT = {"type": "websocket.send", "text": '{"type": "changed"}'}
parametrize_sockets = pytest.mark.parametrize(("page", "role"), [("board", "supervisor"), ("inbox", "receiver")])


def publish_change(topic_id):
    for subscription in listener.subscriptions:
        subscription.add_changes([str(topic_id)])


def update_user(user, **fields):
    User.objects.filter(id=user.id).update(**fields)


def reset_session_timestamp(client, key):
    session = client.session
    session[key] = 0
    session.save()


@pytest.fixture
def users(responder, transport, receiver, supervisor):
    return {"responder": responder, "transport": transport, "receiver": receiver, "supervisor": supervisor}


@pytest.fixture
def paths(incident):
    return {
        "board": f"/console/live/incidents/{incident.id}",
        "external_board": f"/console/live/incidents/{IncidentFactory().id}",
        "inbox": "/console/live/inbox",
        "unknown": "/unknown",
    }


@pytest_asyncio.fixture
async def connect_socket(client, users, paths, monkeypatch):
    """Return a function that returns a socket after its first message, or None if the handshake is refused."""
    monkeypatch.setattr(listener, "is_connected", True)
    monkeypatch.setattr(consumer, "MIN_MESSAGE_INTERVAL_SECONDS", 0)
    sockets = []

    async def connect(page, role, origin=b"http://testserver"):
        headers = [(b"origin", origin)] if origin else []
        if role:
            await database_sync_to_async(client.force_login)(users[role])
            cookie = client.cookies[settings.SESSION_COOKIE_NAME]
            headers.append((b"cookie", f"{cookie.key}={cookie.value}".encode()))
        socket = WebsocketCommunicator(application, paths[page], headers)
        sockets.append(socket)
        is_accepted, _ = await socket.connect(TEST_TIMEOUT_SECONDS)
        if not is_accepted:
            return None
        assert await socket.receive_output(TEST_TIMEOUT_SECONDS) == CHANGED_EVENT
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=TEST_TIMEOUT_SECONDS)
    assert listener.subscriptions == set()


@pytest.mark.parametrize(
    ("page", "role"),
    [
        *[("board", role) for role in (None, "responder", "transport", "receiver")],
        *[("inbox", role) for role in (None, "responder", "transport", "supervisor")],
        ("external_board", "supervisor"),
        ("unknown", "supervisor"),
    ],
)
async def test_refuses_user_without_access(connect_socket, page, role):
    assert await connect_socket(page, role) is None


@parametrize_sockets
@pytest.mark.parametrize("origin", [b"https://other.example", None])
async def test_refuses_other_origin(connect_socket, page, role, origin):
    assert await connect_socket(page, role, origin) is None


@parametrize_sockets
async def test_reports_incident_and_facility_changes(connect_socket, page, role, incident, receiver):
    socket = await connect_socket(page, role)

    for topic_id in (incident.id, receiver.facility_id):
        publish_change(topic_id)
        assert await socket.receive_output(TEST_TIMEOUT_SECONDS) == CHANGED_EVENT


@parametrize_sockets
async def test_ignores_changes_of_other_organisation(connect_socket, page, role):
    external_incident = await database_sync_to_async(IncidentFactory)()
    socket = await connect_socket(page, role)

    publish_change(external_incident.id)

    assert await socket.receive_nothing(timeout=0.3)


@parametrize_sockets
@pytest.mark.parametrize(
    "revoke_access",
    [
        pytest.param(lambda user, client: update_user(user, is_active=False), id="deactivation"),
        pytest.param(lambda user, client: update_user(user, roles=["responder"]), id="role removal"),
        pytest.param(lambda user, client: update_user(user, password="changed"), id="password change"),
        pytest.param(lambda user, client: client.logout(), id="sign-out"),
        pytest.param(lambda user, client: reset_session_timestamp(client, SIGNED_IN_SESSION_KEY), id="expiry"),
    ],
)
async def test_revoked_user_gets_no_further_message(connect_socket, page, role, revoke_access, users, client, incident):
    socket = await connect_socket(page, role)

    await database_sync_to_async(revoke_access)(users[role], client)
    publish_change(incident.id)

    assert await socket.receive_output(TEST_TIMEOUT_SECONDS) == CLOSE_EVENT


async def test_rechecks_access_without_change(connect_socket, incident, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_MESSAGE_INTERVAL_SECONDS", 0.05)
    socket = await connect_socket("board", "supervisor")

    await database_sync_to_async(incident.participants.clear)()

    async with asyncio.timeout(TEST_TIMEOUT_SECONDS):
        while (event := await socket.receive_output(TEST_TIMEOUT_SECONDS)) == CHANGED_EVENT:
            pass
    assert event == CLOSE_EVENT


async def test_idle_session_keeps_receiving_changes(connect_socket, client, incident):
    socket = await connect_socket("inbox", "receiver")

    await database_sync_to_async(reset_session_timestamp)(client, LAST_ACTIVITY_SESSION_KEY)
    publish_change(incident.id)

    assert await socket.receive_output(TEST_TIMEOUT_SECONDS) == CHANGED_EVENT


async def test_waiting_socket_holds_no_database_connection(connect_socket, monkeypatch):
    # WebsocketCommunicator replaces close_old_connections with no_op. This restores the production behaviour.
    monkeypatch.setattr("channels.testing.application.no_op", close_old_connections)
    assert await connect_socket("board", "supervisor")

    assert await sync_to_async(lambda: connection.connection)() is None


async def test_redis_outage_closes_and_refuses_sockets(connect_socket):
    socket = await connect_socket("board", "supervisor")

    listener._close_subscriptions()

    assert await socket.receive_output(TEST_TIMEOUT_SECONDS) == CLOSE_EVENT
    assert await connect_socket("board", "supervisor") is None


async def test_message_to_disconnected_browser_raises_no_error(connect_socket, incident, monkeypatch):
    socket = await connect_socket("board", "supervisor")
    monkeypatch.setattr(consumer.ChangeConsumer, "send", AsyncMock(side_effect=OSError))

    publish_change(incident.id)

    async with asyncio.timeout(TEST_TIMEOUT_SECONDS):
        while listener.subscriptions:
            await asyncio.sleep(0.01)
    assert await socket.receive_nothing()
