"""Patients who are no longer coming, reduced to what a former destination may keep."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import Exists, OuterRef, QuerySet
from django.db.models.functions import Coalesce
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.console.access import ConsoleRequest
from tagtrail.console.formatting import format_record_tag
from tagtrail.console.read_audit import audit_displayed_records
from tagtrail.records.models import CancellationReason, Notification
from tagtrail.records.selectors import get_visible_notifications

RETENTION_PERIOD = timedelta(hours=12)
MAX_LISTED_COUNT = 20
# A resend has a successor at the same facility, and a superseded notification was never shown there.
SILENT_CANCELLATION_REASONS = (CancellationReason.RESENT, CancellationReason.SUPERSEDED)
ENDED_AT = Coalesce("cancelled_at", "replied_at")


@dataclass(frozen=True)
class FormerPatient:
    tag_number: str
    triage: str
    ended_at: datetime | None
    cancellation_reason: str | None
    reply: str | None


def get_former_notifications(user: User) -> QuerySet[Notification]:
    """Return the facility's last notification of each record that recently stopped being routed there, unredacted."""
    notifications = Notification.objects.filter(facility__in=[user.facility_id]).exclude(
        cancellation_reason__in=SILENT_CANCELLATION_REASONS
    )
    successors = notifications.filter(record=OuterRef("record"), delivered_at__gt=OuterRef("delivered_at"))
    return (
        (get_visible_notifications(user) & notifications)
        .alias(ended_at=ENDED_AT)
        .filter(~Exists(successors), ended_at__gt=timezone.now() - RETENTION_PERIOD)
        .exclude(record__destination_facility=user.facility_id)
    )


def read_former_patients(request: ConsoleRequest) -> list[FormerPatient]:
    """Audit and return the newest `MAX_LISTED_COUNT`. The triage is the notified one, never the record's."""
    notifications = (
        get_former_notifications(request.user).select_related("record").order_by(ENDED_AT.desc())[:MAX_LISTED_COUNT]
    )
    records = [notification.record for notification in notifications]
    audit_displayed_records(request, records, AuditAction.NOTIFICATION_READ)
    return [
        FormerPatient(
            tag_number=format_record_tag(notification.record),
            triage=notification.triage,
            ended_at=notification.cancelled_at or notification.replied_at,
            cancellation_reason=notification.cancellation_reason,
            reply=notification.reply,
        )
        for notification in notifications
    ]
