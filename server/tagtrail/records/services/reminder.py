"""Emails a facility about a notification that it has not answered.

A periodic query finds them, so a Redis or SMTP outage delays a reminder and does not lose it.
"""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from tagtrail.core.mail import send_templated_email
from tagtrail.core.public_url import build_public_url
from tagtrail.incidents.models import IncidentStatus
from tagtrail.records.models import PRE_ARRIVAL_STATUSES, Notification, NotificationStatus

REPLY_TIMEOUT = timedelta(minutes=10)

logger = logging.getLogger(__name__)


def send_due_reminders() -> None:
    for notification_id in _get_overdue_notifications().order_by("sent_at").values_list("id", flat=True):
        try:
            _send_reminder(notification_id)
        except (OSError, ValueError):
            logger.exception("The reminder for notification %s was not sent. The next run retries.", notification_id)


def _get_overdue_notifications() -> QuerySet[Notification]:
    return Notification.objects.filter(
        status=NotificationStatus.PENDING,
        # A facility cannot answer a notification that is still in an outbox.
        delivered_at__lte=timezone.now() - REPLY_TIMEOUT,
        reminder_sent_at=None,
        record__status__in=PRE_ARRIVAL_STATUSES,
        record__incident__status=IncidentStatus.ACTIVE,
    ).exclude(facility__contact_email="")


@transaction.atomic
def _send_reminder(notification_id: UUID) -> None:
    notifications = _get_overdue_notifications().filter(id=notification_id)
    # The lock excludes concurrent runs. On the notification's own row, it would make a reply wait for SMTP.
    notification = notifications.select_related("facility").select_for_update(of=["facility"], no_key=True).first()
    # The second query sees a reminder that another run committed while this one waited for the lock.
    if notification is None or not notifications.exists():
        return

    send_templated_email(
        recipient=notification.facility.contact_email,
        subject="An incoming patient needs your reply",
        template_name="reply_reminder",
        context={
            "action_label": "Open the facility desk",
            "action_url": build_public_url("console:inbox"),
            "facility_name": notification.facility.name,
            "sent_at": notification.sent_at,
        },
    )
    Notification.objects.filter(id=notification_id).update(reminder_sent_at=timezone.now())
