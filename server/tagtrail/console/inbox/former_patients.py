"""Patients who are no longer coming, reduced to what a former destination may keep."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Subquery, Value, When
from django.db.models.functions import Coalesce, Least
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.console.access import ConsoleRequest
from tagtrail.console.formatting import format_record_tag
from tagtrail.console.inbox.selectors import ROUTING_STATUSES
from tagtrail.console.read_audit import audit_displayed_records
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.records.models import (
    CancellationReason,
    Notification,
    NotificationStatus,
    RecordStatus,
    StatusEvent,
    TrackingRecord,
)
from tagtrail.records.selectors import get_visible_notifications

RETENTION_PERIOD = timedelta(hours=12)
MAX_LISTED_COUNT = 20
# A resend has a successor at the same facility, and a superseded notification was never shown there.
SILENT_CANCELLATION_REASONS = (CancellationReason.RESENT, CancellationReason.SUPERSEDED)
ENDED_AT = Coalesce("cancelled_at", "replied_at")


@dataclass(frozen=True)
class FormerPatient:
    tag_number: str
    ended_at: datetime
    cancellation_reason: str | None
    # Both come from the notification, if there was one.
    triage: str | None = None
    reply: str | None = None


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


def get_former_routing_events(user: User) -> QuerySet[Any]:
    """Return the status events that routed a former patient to the facility without a notification.

    Each has the `ended_at` and `cancellation_reason` that a notification would have received.
    """
    # Evaluated first, because PostgreSQL would run the subqueries below for every event of the facility.
    record_ids = list(
        TrackingRecord.objects.filter(
            incident__in=get_visible_incidents(user), assignment_history__contains=[user.facility_id]
        )
        .exclude(destination_facility=user.facility_id)
        .values_list("id", flat=True)
    )
    notifications = Notification.objects.filter(record=OuterRef("record")).exclude(
        cancellation_reason=CancellationReason.SUPERSEDED
    )
    covering_notifications = notifications.filter(
        Q(cancelled_at__gt=OuterRef("logged_at"))
        | Q(status=NotificationStatus.DIVERTED, reply_revision__gt=OuterRef("revision")),
        facility=OuterRef("facility"),
    )
    redirections = notifications.filter(delivered_at__gt=OuterRef("logged_at")).order_by("delivered_at")
    arrivals = StatusEvent.objects.exclude_voided().filter(record=OuterRef("record"), to_status=RecordStatus.ARRIVED)
    return (
        StatusEvent.objects.filter(record__in=record_ids, facility=user.facility_id, to_status__in=ROUTING_STATUSES)
        .alias(
            redirected_at=Subquery(redirections.values("delivered_at")[:1]),
            arrived_at=Subquery(arrivals.values("logged_at")[:1]),
        )
        .annotate(
            # PostgreSQL's LEAST ignores nulls.
            ended_at=Least("redirected_at", "arrived_at", "correction__created_at"),
            cancellation_reason=Case(
                When(ended_at=F("redirected_at"), then=Value(CancellationReason.REDIRECTED)),
                When(ended_at=F("arrived_at"), then=Value(CancellationReason.ARRIVED_ELSEWHERE)),
                default=Value(CancellationReason.CORRECTED),
            ),
        )
        .filter(~Exists(covering_notifications), ended_at__gt=timezone.now() - RETENTION_PERIOD)
    )


def read_former_patients(request: ConsoleRequest) -> list[FormerPatient]:
    """Audit and return the newest `MAX_LISTED_COUNT`. The triage is the notified one, never the record's."""
    rows = [*_get_notified_patients(request.user), *_get_unnotified_patients(request.user)]
    patients_by_record: dict[TrackingRecord, FormerPatient] = {}
    for record, patient in sorted(rows, key=lambda row: row[1].ended_at, reverse=True):
        patients_by_record.setdefault(record, patient)
    records = list(patients_by_record)[:MAX_LISTED_COUNT]
    audit_displayed_records(request, records, AuditAction.NOTIFICATION_READ)
    return [patients_by_record[record] for record in records]


def _get_notified_patients(user: User) -> Iterator[tuple[TrackingRecord, FormerPatient]]:
    notifications = get_former_notifications(user).annotate(ended_at=ENDED_AT).select_related("record")
    for notification in notifications.order_by("-ended_at")[:MAX_LISTED_COUNT]:
        patient = FormerPatient(
            tag_number=format_record_tag(notification.record),
            ended_at=notification.ended_at,
            cancellation_reason=notification.cancellation_reason,
            triage=notification.triage,
            reply=notification.reply,
        )
        yield notification.record, patient


def _get_unnotified_patients(user: User) -> Iterator[tuple[TrackingRecord, FormerPatient]]:
    for event in get_former_routing_events(user).select_related("record").order_by("-ended_at")[:MAX_LISTED_COUNT]:
        yield event.record, FormerPatient(format_record_tag(event.record), event.ended_at, event.cancellation_reason)
