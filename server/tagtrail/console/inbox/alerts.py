"""The alert covers the whole facility, whichever section, page or filter the desk shows."""

from dataclasses import dataclass
from datetime import datetime

from django.db.models import Count, Max, OuterRef, Q, Subquery
from django.db.models.functions import Coalesce

from tagtrail.accounts.models import User
from tagtrail.console.inbox.former_patients import ENDED_AT, get_former_notifications, get_former_routing_events
from tagtrail.console.inbox.selectors import ROUTING_STATUSES, get_facility_records, join_open_notification
from tagtrail.records.models import StatusEvent, Triage
from tagtrail.records.services.status_event import TRANSPORT_STATUSES


@dataclass(frozen=True)
class InboxAlert:
    new_count: int
    immediate_count: int
    cancelled_count: int
    latest_at: datetime


def get_inbox_alert(user: User, since: datetime) -> InboxAlert | None:
    """Count the patients who were routed to the user's facility, or away from it by a sender, after `since`."""
    routing_events = StatusEvent.objects.exclude_voided().filter(record=OuterRef("id"), to_status__in=ROUTING_STATUSES)
    # Both are server times, so an upload that waited in an outbox still alerts.
    routed_at = Coalesce("open_notification__delivered_at", Subquery(routing_events.reverse().values("logged_at")[:1]))
    routed = (
        get_facility_records(user)
        .alias(open_notification=join_open_notification())
        .annotate(routed_at=routed_at)
        .filter(status__in=TRANSPORT_STATUSES, routed_at__gt=since)
        .aggregate(
            count=Count("id"),
            immediate_count=Count("id", filter=Q(triage=Triage.IMMEDIATE)),
            latest_at=Max("routed_at"),
        )
    )
    cancellations = [
        *get_former_notifications(user).filter(cancelled_at__gt=since).values_list("record", ENDED_AT),
        *get_former_routing_events(user).filter(ended_at__gt=since).values_list("record", "ended_at"),
    ]
    if not routed["count"] and not cancellations:
        return None
    return InboxAlert(
        new_count=routed["count"],
        immediate_count=routed["immediate_count"],
        cancelled_count=len({record_id for record_id, _ in cancellations}),
        latest_at=max([routed["latest_at"] or since, *(ended_at for _, ended_at in cancellations)]),
    )
