"""Change events tell subscribers to read again. They carry only ids, so no patient data reaches Redis."""

import asyncio
import logging
from collections.abc import Iterable
from functools import cache
from threading import Thread
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction

CHANGE_GROUP = "changes"
PUBLISH_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


def publish_incident_change(incident_id: UUID) -> None:
    """On commit, wake the requests that follow the incident's record feed."""
    _publish_on_commit([str(incident_id)])


def publish_handover_change(audience_ids: Iterable[UUID | None]) -> None:
    """On commit, wake the `/changes` requests of the users, units, facilities and organisations in `audience_ids`."""
    _publish_on_commit([str(audience_id) for audience_id in audience_ids if audience_id])


def _publish_on_commit(topics: list[str]) -> None:
    transaction.on_commit(
        lambda: asyncio.run_coroutine_threadsafe(_publish_event(topics), _get_publisher_loop()), robust=True
    )


@cache
def _get_publisher_loop() -> asyncio.AbstractEventLoop:
    """Return a background event loop. With `async_to_sync`, each write would connect to Redis and wait for it."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="change-publisher", daemon=True).start()
    return loop


async def _publish_event(topics: list[str]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(CHANGE_GROUP, {"type": "change", "topics": topics})
    except Exception as error:
        logger.warning("Dropped a change event (%r). Clients receive the change with their next request.", error)
