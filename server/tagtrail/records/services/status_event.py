from datetime import datetime
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import PermissionDenied, ValidationError

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.records.exceptions import InvalidTransition, StaleStatus
from tagtrail.records.models import CancellationReason, NotificationStatus, RecordStatus, StatusEvent, TrackingRecord
from tagtrail.records.permissions import PREDICATES_BY_TRANSITION
from tagtrail.records.selectors import get_effective_status_events
from tagtrail.records.services.handover import (
    cancel_open_notification,
    check_facility_participates,
    lock_restored_record,
    resolve_unit_id,
    save_handover_revision,
)
from tagtrail.records.services.revision import audit_records

TRANSPORT_STATUSES = (RecordStatus.AWAITING_TRANSPORT, RecordStatus.IN_TRANSPORT, RecordStatus.ARRIVED)


@transaction.atomic
def create_status_event(
    *,
    user: User,
    record_id: UUID,
    event_id: UUID,
    from_status: str,
    to_status: str,
    occurred_at: datetime | None = None,
    facility_id: UUID | None = None,
    unit_id: UUID | None = None,
    disposition: str | None = None,
) -> StatusEvent | None:
    """Apply and log a transition. Repeating an id or a logged transition changes nothing and returns None.

    `facility_id` and `unit_id` apply to `TRANSPORT_STATUSES` only, and `disposition` to a discharge only.
    """
    record = lock_restored_record(user=user, record_id=record_id)
    check_transition(user, record, from_status, to_status)
    event = StatusEvent(
        id=event_id,
        from_status=from_status,
        to_status=to_status,
        facility_id=facility_id if to_status in TRANSPORT_STATUSES else None,
        disposition=disposition if to_status == RecordStatus.DISCHARGED else None,
        created_by=user,
        occurred_at=clamp_device_time(occurred_at),
    )
    if _is_repeat(record, event):
        return None
    if from_status != record.status and not _is_arrival_after_diversion(record, event):
        raise StaleStatus(f"Record {record.id} has status {record.status}, not {from_status}.")

    if event.facility_id:
        check_facility_participates(record, event.facility_id)
    else:
        event.facility_id = record.destination_facility_id
    if to_status in TRANSPORT_STATUSES:
        record.unit_id = resolve_unit_id(user, record, unit_id)
    # A departure sets no destination: its facility is only the plan that the crew last saw.
    if to_status in (RecordStatus.AWAITING_TRANSPORT, RecordStatus.ARRIVED):
        _set_destination(record, event)
    if to_status == RecordStatus.DISCHARGED and not disposition:
        raise ValidationError({"disposition": "Is required for status discharged."})

    save_handover_revision(record, event)
    audit_records(user=user, action=AuditAction.STATUS_CHANGED, incident_id=record.incident_id, record_ids=[record.id])
    return event


def check_transition(user: User, record: TrackingRecord, from_status: str, to_status: str) -> None:
    is_permitted = PREDICATES_BY_TRANSITION.get((from_status, to_status))
    if is_permitted is None:
        raise InvalidTransition(f"There is no transition from {from_status} to {to_status}.")
    if not is_permitted(user, record):
        raise PermissionDenied(f"The user's roles cannot move record {record.id} from {from_status} to {to_status}.")


def _is_repeat(record: TrackingRecord, event: StatusEvent) -> bool:
    """Return whether `event` has a stored id, or equals an unvoided event logged since the last diversion."""
    if stored_event := StatusEvent.objects.filter(id=event.id).first():
        if stored_event.record_id != record.id:
            raise PermissionDenied(f"Status event {event.id} belongs to another record.")
        return True

    diversions = [item for item in record.preloaded_notifications if item.status == NotificationStatus.DIVERTED]
    diversion_revision = max((diversion.reply_revision for diversion in diversions), default=0)
    return any(
        logged_event.revision > diversion_revision
        and (logged_event.from_status, logged_event.to_status) == (event.from_status, event.to_status)
        and event.facility_id in (None, logged_event.facility_id)
        and event.disposition == logged_event.disposition
        for logged_event in get_effective_status_events(record)
    )


def _is_arrival_after_diversion(record: TrackingRecord, event: StatusEvent) -> bool:
    # Only a diversion returns a departed record to awaiting_transport.
    has_departed = any(item.to_status == RecordStatus.IN_TRANSPORT for item in get_effective_status_events(record))
    return event.to_status == RecordStatus.ARRIVED and record.status == RecordStatus.AWAITING_TRANSPORT and has_departed


def _set_destination(record: TrackingRecord, event: StatusEvent) -> None:
    if event.facility_id is None:
        raise ValidationError({"facilityId": f"Is required for status {event.to_status}."})
    if event.to_status == RecordStatus.ARRIVED and event.facility_id != record.destination_facility_id:
        cancel_open_notification(record, CancellationReason.ARRIVED_ELSEWHERE)
    record.destination_facility_id = event.facility_id
