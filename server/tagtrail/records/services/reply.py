from datetime import datetime
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound, PermissionDenied, ValidationError

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.incidents.services import check_incident_active
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import (
    OPEN_NOTIFICATION_STATUSES,
    PRE_ARRIVAL_STATUSES,
    Notification,
    NotificationStatus,
    RecordStatus,
    StatusEvent,
    TrackingRecord,
)
from tagtrail.records.permissions import is_facility_receiver
from tagtrail.records.services.handover import save_handover_revision
from tagtrail.records.services.revision import audit_records, lock_record


@transaction.atomic
def reply_to_notification(
    *, user: User, notification_id: UUID, status: str, reply: str | None = None, replied_at: datetime | None = None
) -> Notification:
    """Set `status` to confirmed, or to diverted with the reason in `reply`. Repeating a status changes nothing."""
    notification = _lock_notification(user, notification_id)
    record = notification.record
    is_diversion = status == NotificationStatus.DIVERTED
    if is_diversion and not reply:
        raise ValidationError({"reply": "Is required for status diverted."})
    if notification.status == status:
        return notification
    if notification.status not in OPEN_NOTIFICATION_STATUSES:
        raise StaleStatus(f"Notification {notification.id} has status {notification.status}, which allows no reply.")

    replied_at = clamp_device_time(replied_at)
    if is_diversion:
        _divert_record(user, record, replied_at)
    else:
        save_handover_revision(record)
    notification.status = status
    notification.reply = reply
    notification.replied_by = user
    notification.replied_at = replied_at
    notification.reply_revision = record.revision
    # The reminder task writes reminder_sent_at without the incident lock.
    notification.save(update_fields=["status", "reply", "replied_by", "replied_at", "reply_revision"])

    action = AuditAction.NOTIFICATION_DIVERTED if is_diversion else AuditAction.NOTIFICATION_CONFIRMED
    audit_records(user=user, action=action, incident_id=record.incident_id, record_ids=[record.id])
    return notification


def _lock_notification(user: User, notification_id: UUID) -> Notification:
    """Authorize by the notification's facility, because a former destination no longer sees the record."""
    notifications = Notification.objects.filter(id=notification_id)
    record_id = notifications.values_list("record_id", flat=True).first()
    if record_id is None:
        raise NotFound(f"Notification {notification_id} was not found.")

    record = lock_record(user=user, record_id=record_id)
    notification = notifications.get()
    notification.record = record
    if not is_facility_receiver(user, notification.facility_id):
        raise PermissionDenied(f"Replying to notification {notification_id} requires a receiver of its facility.")
    check_incident_active(record.incident)
    return notification


def _divert_record(user: User, record: TrackingRecord, diverted_at: datetime) -> None:
    if record.status not in PRE_ARRIVAL_STATUSES:
        raise StaleStatus(f"Record {record.id} has status {record.status}, which allows no diversion.")

    record.destination_facility = None
    event = None
    if record.status == RecordStatus.IN_TRANSPORT:
        event = StatusEvent(
            from_status=record.status,
            to_status=RecordStatus.AWAITING_TRANSPORT,
            created_by=user,
            occurred_at=diverted_at,
        )
    save_handover_revision(record, event)
