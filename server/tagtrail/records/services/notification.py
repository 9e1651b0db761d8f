from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import PermissionDenied, ValidationError

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import (
    PRE_ARRIVAL_STATUSES,
    CancellationReason,
    Notification,
    NotificationStatus,
    RecordStatus,
    StatusEvent,
    TrackingRecord,
)
from tagtrail.records.permissions import can_notify, can_transport
from tagtrail.records.selectors import get_effective_status_events
from tagtrail.records.services.handover import (
    cancel_open_notification,
    check_facility_participates,
    lock_restored_record,
    resolve_unit_id,
    save_handover_revision,
)
from tagtrail.records.services.revision import audit_records


@transaction.atomic
def send_notification(
    *,
    user: User,
    notification_id: UUID,
    record_id: UUID,
    facility_id: UUID,
    eta_minutes: int,
    unit_id: UUID | None = None,
    assessment_ids: Sequence[UUID] = (),
    triage: str | None = None,
    sent_at: datetime | None = None,
) -> Notification:
    """Notify a facility and make it the record's destination. Repeating an id changes nothing."""
    record = lock_restored_record(user=user, record_id=record_id)
    if not can_transport(user, record):
        raise PermissionDenied("Notifying requires the responder or supervisor role, or the record's transport unit.")
    if stored_notification := Notification.objects.filter(id=notification_id).first():
        if stored_notification.record_id != record.id:
            raise PermissionDenied(f"Notification {notification_id} belongs to another record.")
        return stored_notification
    _check_record_status(user, record)
    check_facility_participates(record, facility_id)
    if not {assessment.id for assessment in record.preloaded_assessments}.issuperset(assessment_ids):
        raise ValidationError({"assessmentIds": f"Must contain only assessments of record {record.id}."})

    notification = Notification(
        id=notification_id,
        record=record,
        facility_id=facility_id,
        unit_id=resolve_unit_id(user, record, unit_id),
        eta_minutes=eta_minutes,
        assessment_ids=list(dict.fromkeys(assessment_ids)),
        triage=triage or record.triage,
        sent_by=user,
        sent_at=clamp_device_time(sent_at),
    )
    if _is_superseded(record, notification):
        _save_superseded_notification(record, notification)
    else:
        _save_open_notification(record, notification)
    audit_records(
        user=user, action=AuditAction.NOTIFICATION_SENT, incident_id=record.incident_id, record_ids=[record.id]
    )
    return notification


def _check_record_status(user: User, record: TrackingRecord) -> None:
    if record.status not in PRE_ARRIVAL_STATUSES:
        raise StaleStatus(f"Record {record.id} has status {record.status}, which allows no notification.")
    if not can_notify(user, record):
        raise PermissionDenied(f"The transport role cannot notify for record {record.id} in status {record.status}.")


def _is_superseded(record: TrackingRecord, notification: Notification) -> bool:
    """Return whether someone sent a notification, or chose another destination, after `notification.sent_at`."""
    return any(other.sent_at > notification.sent_at for other in record.preloaded_notifications) or any(
        event.from_status == RecordStatus.REGISTERED
        and event.occurred_at > notification.sent_at
        and event.facility_id != notification.facility_id
        for event in get_effective_status_events(record)
    )


def _save_superseded_notification(record: TrackingRecord, notification: Notification) -> None:
    notification.status = NotificationStatus.CANCELLED
    notification.cancellation_reason = CancellationReason.SUPERSEDED
    notification.cancelled_at = notification.delivered_at
    notification.save(force_insert=True)
    save_handover_revision(record)


def _save_open_notification(record: TrackingRecord, notification: Notification) -> None:
    is_resend = notification.facility_id == record.destination_facility_id
    cancel_open_notification(record, CancellationReason.RESENT if is_resend else CancellationReason.REDIRECTED)
    notification.save(force_insert=True)

    record.destination_facility_id = notification.facility_id
    record.unit_id = notification.unit_id
    event = None
    if record.status == RecordStatus.REGISTERED:
        event = StatusEvent(
            from_status=record.status,
            to_status=RecordStatus.AWAITING_TRANSPORT,
            facility_id=notification.facility_id,
            created_by=notification.sent_by,
            occurred_at=notification.sent_at,
        )
    save_handover_revision(record, event)
