"""Merges a record's status events, notifications and replies into one timeline."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from typing import Literal

from tagtrail.accounts.models import User
from tagtrail.records.models import CancellationReason, Notification, NotificationStatus, StatusEvent, TrackingRecord

CANCELLATION_LABELS: dict[str, str] = {
    CancellationReason.RESENT: "Sent again",
    CancellationReason.REDIRECTED: "Another facility was chosen",
    CancellationReason.ARRIVED_ELSEWHERE: "Arrived at another facility",
    CancellationReason.SUPERSEDED: "A newer notification replaced it",
    CancellationReason.CORRECTED: "A supervisor voided the status",
}


@dataclass(frozen=True)
class HistoryEntry:
    type: Literal["created", "transition", "sent", "confirmed", "diverted", "cancelled"]
    occurred_at: datetime
    author: User | None
    status_event: StatusEvent | None = None
    notification: Notification | None = None
    cancellation_label: str = ""


def get_record_history(record: TrackingRecord) -> list[HistoryEntry]:
    """Return the entries oldest first. Transitions keep revision order, because device clocks disagree."""
    transitions = [
        HistoryEntry("transition", event.occurred_at, event.created_by, status_event=event)
        for event in record.status_events.select_related("created_by", "facility", "unit", "correction__created_by")
    ]
    notifications = record.notifications.select_related("facility", "unit", "sent_by", "replied_by")
    get_time = attrgetter("occurred_at")
    notification_entries = sorted(
        (entry for notification in notifications for entry in _build_notification_entries(notification)), key=get_time
    )
    creation = HistoryEntry("created", record.created_at, record.created_by)
    return [creation, *heapq.merge(notification_entries, transitions, key=get_time)]


def _build_notification_entries(notification: Notification) -> Iterator[HistoryEntry]:
    yield HistoryEntry("sent", notification.sent_at, notification.sent_by, notification=notification)
    if notification.replied_at:
        # A diverted notification is never cancelled, so a cancelled one with a reply had been confirmed.
        is_diverted = notification.status == NotificationStatus.DIVERTED
        yield HistoryEntry(
            "diverted" if is_diverted else "confirmed",
            notification.replied_at,
            notification.replied_by,
            notification=notification,
        )
    if notification.cancelled_at and notification.cancellation_reason:
        yield HistoryEntry(
            "cancelled",
            notification.cancelled_at,
            author=None,
            notification=notification,
            cancellation_label=CANCELLATION_LABELS[notification.cancellation_reason],
        )
