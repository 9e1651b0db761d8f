"""The paged record feed. Every phone at an incident follows it, so each request must stay cheap."""

import logging
from threading import Lock, Thread
from typing import Any
from uuid import UUID

from django.db import connection, transaction

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.incidents.models import Incident, IncidentStatus
from tagtrail.incidents.selectors import get_facility_statement_revision, get_incident
from tagtrail.records.services.revision import audit_records
from tagtrail.sync.cursor import Cursor, compute_scope, decode_cursor, encode_cursor
from tagtrail.sync.exceptions import ScopeChanged, ServerRestored
from tagtrail.sync.record_cache import get_serialized_records
from tagtrail.sync.selectors import INITIAL_EPOCH, get_epoch_start, get_record_changes
from tagtrail.sync.statement_cache import serialize_feed_incident

logger = logging.getLogger(__name__)

# The first page is small so that rows appear early on a slow link.
FIRST_PAGE_SIZE = 100
PAGE_SIZE = 1000
PREFETCH_THREAD_NAME = "feed-prefetch"

# Limits the prefetches of a process to one database connection.
prefetch_lock = Lock()


def read_feed_page(
    *, user: User, epoch: str, incident_id: UUID, since: str | None, omit_empty: bool = False
) -> dict[str, Any] | None:
    """Return the `RecordFeed` page that follows the cursor `since`, and audit the read.

    With `omit_empty`, return None in place of a page that holds nothing new for `user`.
    """
    cursor = _resolve_cursor(user, epoch, incident_id, since)
    incident = get_incident(user, incident_id)
    if cursor.revision > incident.revision:
        raise ServerRestored

    page_size = PAGE_SIZE if since else FIRST_PAGE_SIZE
    changes = get_record_changes(user=user, incident=incident, after_revision=cursor.revision, limit=page_size + 1)
    is_incident_closed = incident.status == IncidentStatus.CLOSED
    has_new_statement = get_facility_statement_revision(user, incident) > cursor.revision
    if omit_empty and not changes and not has_new_statement and is_incident_closed == cursor.is_incident_closed:
        return None

    has_more = len(changes) > page_size
    changes = changes[:page_size]
    last_revision = changes[-1].revision if has_more else incident.revision

    visible_changes = [change for change in changes if change.is_visible]
    records = get_serialized_records(user=user, epoch=epoch, changes=visible_changes)
    audit_records(user=user, action=AuditAction.RECORD_READ, incident_id=incident.id, record_ids=list(records))
    page: dict[str, Any] = {
        "incident": serialize_feed_incident(user=user, epoch=epoch, incident=incident),
        "records": list(records.values()),
        "removedIds": [change.record_id for change in changes if not change.is_visible],
        "cursor": encode_cursor(cursor._replace(revision=last_revision, is_incident_closed=is_incident_closed)),
        "hasMore": has_more,
    }
    if not since and cursor.epoch != INITIAL_EPOCH:
        page["restoredAt"] = get_epoch_start(cursor.epoch).isoformat(timespec="milliseconds")
    if has_more:
        thread = Thread(target=_prefetch_page, args=(user, epoch, incident, last_revision), name=PREFETCH_THREAD_NAME)
        transaction.on_commit(thread.start)
    return page


def _prefetch_page(user: User, epoch: str, incident: Incident, after_revision: int) -> None:
    """Cache the next page's records while the current page is in transit, unless another prefetch is running."""
    if not prefetch_lock.acquire(blocking=False):
        return
    try:
        changes = get_record_changes(user=user, incident=incident, after_revision=after_revision, limit=PAGE_SIZE)
        get_serialized_records(user=user, epoch=epoch, changes=[change for change in changes if change.is_visible])
    except Exception:
        # An uncaught exception in a thread would bypass the redacting log formatter.
        logger.exception("The feed prefetch of incident %s after revision %d failed.", incident.id, after_revision)
    finally:
        prefetch_lock.release()
        connection.close()


def _resolve_cursor(user: User, epoch: str, incident_id: UUID, since: str | None) -> Cursor:
    initial_cursor = Cursor(revision=0, scope=compute_scope(user, incident_id), epoch=epoch)
    cursor = decode_cursor(since) if since else initial_cursor
    # A restore takes precedence: after scope_changed, a phone drops the records that the server lacks.
    if cursor.epoch != initial_cursor.epoch:
        raise ServerRestored
    if cursor.scope != initial_cursor.scope:
        raise ScopeChanged
    return cursor
