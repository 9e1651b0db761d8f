from django.db.models import Q, QuerySet

from tagtrail.accounts.models import User
from tagtrail.incidents.models import IncidentStatus
from tagtrail.records.models import StatusEvent, TrackingRecord
from tagtrail.records.permissions import can_void_status_event
from tagtrail.reports.selectors import get_counted_records


def get_linked_records(user: User, record: TrackingRecord) -> QuerySet[TrackingRecord]:
    """Return the owner of `record` if it has one, or else its belongings, as far as `user` sees them."""
    is_linked = Q(id=record.owner_id) if record.owner_id else Q(owner_id=record.id)
    records = get_counted_records(user, record.incident_id).filter(is_linked)
    return records.select_related("destination_facility").order_by("created_at", "id")


def get_voidable_event(user: User, record: TrackingRecord) -> StatusEvent | None:
    if not can_void_status_event(user) or record.incident.status != IncidentStatus.ACTIVE:
        return None
    return StatusEvent.objects.exclude_voided().filter(record=record).last()
