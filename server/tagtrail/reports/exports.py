from collections.abc import Iterator, Sequence
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Coalesce

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.incidents.models import Incident
from tagtrail.organisations.models import Facility
from tagtrail.records.models import RecordKind, StatusEvent, TrackingRecord
from tagtrail.reports.selectors import get_counted_records

BATCH_SIZE = 500


class ExportedRecord(NamedTuple):
    record: TrackingRecord
    last_status_event: StatusEvent | None


def export_incident_records(*, user: User, incident: Incident) -> Iterator[list[ExportedRecord]]:
    """Audit a CSV export and return its records in batches."""
    return _export_records(user, incident, get_counted_records(user, incident.id), detail="CSV")


def export_hics_records(*, user: User, incident: Incident, facility: Facility | None) -> Iterator[list[ExportedRecord]]:
    """Audit a HICS 254 export and return its people in batches. A null `facility` selects the whole incident."""
    records = get_counted_records(user, incident.id).filter(kind__in=[RecordKind.PERSON, RecordKind.PATIENT])
    if facility is None:
        return _export_records(user, incident, records, detail="HICS 254")
    return _export_records(
        user, incident, records.filter(destination_facility=facility), detail=f"HICS 254 for {facility.name}"
    )


def _export_records(
    user: User, incident: Incident, records: QuerySet[TrackingRecord], *, detail: str
) -> Iterator[list[ExportedRecord]]:
    # Not a generator: the audit event must exist before the response starts. Selecting the ids first
    # also keeps a record that is created during the download out of a file whose event does not name it.
    records = records.order_by(Coalesce("tag_number", "duplicate_tag_number"), "created_at")
    record_ids = list(records.values_list("id", flat=True))
    create_audit_event(
        user_id=user.id,
        organisation_id=user.organisation_id,
        action=AuditAction.INCIDENT_EXPORTED,
        incident_id=incident.id,
        record_ids=record_ids,
        detail=detail,
    )
    return (_load_batch(record_ids[index : index + BATCH_SIZE]) for index in range(0, len(record_ids), BATCH_SIZE))


def _load_batch(record_ids: Sequence[UUID]) -> list[ExportedRecord]:
    records = TrackingRecord.objects.prefetch_related("destination_facility", "unit", "created_by").in_bulk(record_ids)
    # Events are ordered by revision, so the last one wins. The condition drops any logged since `records` was read.
    last_events = {
        event.record_id: event
        for event in StatusEvent.objects.exclude_voided().filter(record_id__in=record_ids)
        if event.revision <= records[event.record_id].revision
    }
    return [ExportedRecord(records[record_id], last_events.get(record_id)) for record_id in record_ids]
