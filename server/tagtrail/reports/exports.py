from collections.abc import Iterator, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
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
    """The columns that exports read. A tuple, because building model instances would take most of an export's time."""

    id: UUID
    owner_id: UUID | None
    kind: str
    tag_number: str | None
    duplicate_tag_number: str | None
    first_name: str | None
    last_name: str | None
    dob: date | None
    estimated_age: int | None
    sex: str
    address: str | None
    chief_complaint: str
    triage: str
    vitals: dict[str, int | None] | None
    notes: str
    location: dict[str, float] | None
    status: str
    created_at: datetime
    created_by_name: str
    unit_name: str | None
    destination_name: str | None
    # Both come from the last status event that is not voided.
    status_changed_at: datetime | None
    disposition: str | None


class RecordExport(NamedTuple):
    record_count: int
    batches: Iterator[list[ExportedRecord]]


def export_incident_records(*, user: User, incident: Incident) -> RecordExport:
    """Audit a CSV export and return its records in batches."""
    return _export_records(user, incident, get_counted_records(user, incident.id), detail="CSV")


def export_hics_records(*, user: User, incident: Incident, facility: Facility | None) -> RecordExport:
    """Audit a HICS 254 export and return its people in batches. A null `facility` selects the whole incident."""
    records = get_counted_records(user, incident.id).filter(kind__in=[RecordKind.PERSON, RecordKind.PATIENT])
    if facility is None:
        return _export_records(user, incident, records, detail="HICS 254")
    return _export_records(
        user, incident, records.filter(destination_facility=facility), detail=f"HICS 254 for {facility.name}"
    )


def _export_records(user: User, incident: Incident, records: QuerySet[TrackingRecord], *, detail: str) -> RecordExport:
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
    batches = (_load_batch(record_ids[index : index + BATCH_SIZE]) for index in range(0, len(record_ids), BATCH_SIZE))
    return RecordExport(len(record_ids), batches)


def _load_batch(record_ids: Sequence[UUID]) -> list[ExportedRecord]:
    last_event = StatusEvent.objects.exclude_voided().filter(record=OuterRef("id")).reverse()[:1]
    rows = (
        TrackingRecord.objects.filter(id__in=record_ids)
        .annotate(
            created_by_name=F("created_by__display_name"),
            unit_name=F("unit__name"),
            destination_name=F("destination_facility__name"),
            status_changed_at=Subquery(last_event.values("occurred_at")),
            disposition=Subquery(last_event.values("disposition")),
        )
        .values_list(*ExportedRecord._fields)
    )
    records = {record.id: record for record in map(ExportedRecord._make, rows)}
    return [records[record_id] for record_id in record_ids]
