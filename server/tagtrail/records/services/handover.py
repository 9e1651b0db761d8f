"""Steps shared by the writes that change a record's status, destination, unit or notifications."""

from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.change_events import publish_handover_change
from tagtrail.incidents.selectors import get_participant_facilities, get_participant_units
from tagtrail.records.models import (
    OPEN_NOTIFICATION_STATUSES,
    CancellationReason,
    NotificationStatus,
    StatusEvent,
    TrackingRecord,
)
from tagtrail.records.permissions import can_assign_unit
from tagtrail.records.services.capacity import update_facility_loads
from tagtrail.records.services.revision import audit_records, check_record_writable, lock_record, save_record_revisions


def lock_restored_record(*, user: User, record_id: UUID) -> TrackingRecord:
    """Like `lock_writable_record`, but undo a deletion: a record that is being handed over was deleted in error.

    A refusal of the caller's write rolls the restoration back.
    """
    record = lock_record(user=user, record_id=record_id)
    if record.deleted_at is not None:
        _restore_record(user, record)
    check_record_writable(user, record)
    return record


def check_facility_participates(record: TrackingRecord, facility_id: UUID) -> None:
    if not get_participant_facilities(record.incident).filter(id=facility_id).exists():
        raise PermissionDenied(
            f"Facility {facility_id} does not belong to a participant of incident {record.incident_id}."
        )


def check_unit_assignable(user: User, record: TrackingRecord, unit_id: UUID | None) -> None:
    if not can_assign_unit(user):
        raise PermissionDenied("Assigning a unit requires the responder or supervisor role.")
    if unit_id is not None and not get_participant_units(record.incident).filter(id=unit_id).exists():
        raise PermissionDenied(f"Unit {unit_id} does not belong to a participant of incident {record.incident_id}.")


def resolve_unit_id(user: User, record: TrackingRecord, unit_id: UUID | None) -> UUID | None:
    """Return `unit_id` if `user` may assign it. None yields the record's unit, which an offline sender may not know."""
    if unit_id in (None, record.unit_id):
        return record.unit_id
    check_unit_assignable(user, record, unit_id)
    return unit_id


def cancel_open_notification(record: TrackingRecord, reason: CancellationReason) -> None:
    record.notifications.filter(status__in=OPEN_NOTIFICATION_STATUSES).update(
        status=NotificationStatus.CANCELLED, cancellation_reason=reason, cancelled_at=timezone.now()
    )


def save_handover_revision(record: TrackingRecord, event: StatusEvent | None = None) -> None:
    """Save a locked record, applying and logging the unsaved `event`, and wake its senders, crews and facilities."""
    if event:
        record.status = event.to_status
    save_record_revisions(record.incident, [record], is_handover=True)
    if event:
        event.record, event.revision, event.unit_id = record, record.revision, record.unit_id
        event.save(force_insert=True)
    update_facility_loads(record.incident, record.assignment_history)
    sender_ids = record.notifications.values_list("sent_by_id", flat=True)
    publish_handover_change({*record.assignment_history, *sender_ids})


def _restore_record(user: User, record: TrackingRecord) -> None:
    record.deleted_at = None
    # The deletion released the tag number, so another record may hold it now.
    if record.tag_number and record.incident.records.filter(tag_number=record.tag_number, deleted_at=None).exists():
        record.tag_number, record.duplicate_tag_number = None, record.tag_number
    audit_records(user=user, action=AuditAction.RECORD_RESTORED, incident_id=record.incident_id, record_ids=[record.id])
