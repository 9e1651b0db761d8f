"""The path of every write to a record or its children: lock, check, save a revision, audit."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from rest_framework.exceptions import NotFound, PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.core.bulk_copy import copy_rows
from tagtrail.incidents.models import Incident
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.incidents.services import allocate_revisions, check_incident_active, lock_incident
from tagtrail.records.exceptions import RecordDeleted
from tagtrail.records.models import TrackingRecord
from tagtrail.records.permissions import can_view_record
from tagtrail.records.preloading import load_records

RECORD_FIELD_NAMES = [field.name for field in TrackingRecord._meta.fields if not field.primary_key]


def lock_writable_record(*, user: User, record_id: UUID) -> TrackingRecord:
    record = lock_record(user=user, record_id=record_id)
    check_record_writable(user, record)
    return record


def lock_record(*, user: User, record_id: UUID) -> TrackingRecord:
    """Lock the record's incident until the transaction ends, and return the record as read under that lock."""
    incident_id = TrackingRecord.objects.filter(id=record_id).values_list("incident_id", flat=True).first()
    if incident_id is None:
        raise NotFound(f"Record {record_id} was not found.")

    incident = lock_incident(user=user, incident_id=incident_id)
    [record] = load_records([record_id])
    record.incident = incident
    return record


def check_write_access(*, user: User, record_id: UUID) -> None:
    """Raise what `lock_writable_record` would, without locking, so that a refused write skips expensive work."""
    record = TrackingRecord.objects.select_related("incident").filter(id=record_id).first()
    if record is None:
        raise NotFound(f"Record {record_id} was not found.")
    if not get_visible_incidents(user).contains(record.incident):
        raise PermissionDenied(f"The user does not participate in incident {record.incident_id}.")
    check_record_writable(user, record)


def check_record_writable(user: User, record: TrackingRecord) -> None:
    if not can_view_record(user, record):
        raise PermissionDenied(f"Record {record.id} is not assigned to the user's unit or facility.")
    if record.deleted_at is not None:
        raise RecordDeleted(f"Record {record.id} was deleted.")
    check_incident_active(record.incident)


def save_record_revision(record: TrackingRecord) -> None:
    """Save a record from `lock_writable_record` under a new revision. Call it also when only a child changed."""
    save_record_revisions(record.incident, [record])


def save_record_revisions(incident: Incident, records: Sequence[TrackingRecord], *, is_handover: bool = False) -> None:
    """Insert or update `records` of the locked `incident` in order, each under its own revision."""
    if not records:
        return
    new_records = [record for record in records if record.revision is None]
    stored_records = [record for record in records if record.revision is not None]
    for record, revision in zip(records, allocate_revisions(incident, len(records)), strict=True):
        record.revision = revision
        if is_handover:
            record.handover_revision = revision
        for assignment_id in (record.unit_id, record.destination_facility_id):
            if assignment_id and assignment_id not in record.assignment_history:
                record.assignment_history.append(assignment_id)
    # Updates go first, because one can release the tag number of a new record.
    TrackingRecord.objects.bulk_create(
        stored_records, update_conflicts=True, unique_fields=["id"], update_fields=RECORD_FIELD_NAMES
    )
    copy_rows(new_records)


def audit_records(*, user: User, action: AuditAction, incident_id: UUID, record_ids: Sequence[UUID | str]) -> None:
    if record_ids:
        create_audit_event(
            user_id=user.id,
            organisation_id=user.organisation_id,
            action=action,
            incident_id=incident_id,
            record_ids=record_ids,
        )


def audit_records_by_incident(*, user: User, action: AuditAction, records: Iterable[TrackingRecord]) -> None:
    record_ids_by_incident: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for record in records:
        record_ids_by_incident[record.incident_id].add(record.id)
    for incident_id, record_ids in record_ids_by_incident.items():
        audit_records(user=user, action=action, incident_id=incident_id, record_ids=list(record_ids))
