"""Audits the records that a live page displays."""

from collections.abc import Sequence

from django.conf import settings
from django.core.cache import cache

from tagtrail.accounts.idle import is_background_request
from tagtrail.audit.models import AuditAction
from tagtrail.console.access import ConsoleRequest
from tagtrail.records.models import TrackingRecord
from tagtrail.records.services.revision import audit_records_by_incident


def audit_displayed_records(
    request: ConsoleRequest, records: Sequence[TrackingRecord], action: AuditAction = AuditAction.RECORD_READ
) -> None:
    """Audit a read of `records`. A background refresh skips the revisions that this page already showed the user."""
    cache_key = f"audited-revisions:{request.user.id}:{request.path}"
    audited_revisions = cache.get(cache_key, {}) if is_background_request(request) else {}
    unaudited_records = [record for record in records if audited_revisions.get(record.id) != record.revision]
    if not unaudited_records:
        return

    audit_records_by_incident(user=request.user, action=action, records=unaudited_records)
    audited_revisions.update((record.id, record.revision) for record in unaudited_records)
    cache.set(cache_key, audited_revisions, settings.SESSION_COOKIE_AGE)
