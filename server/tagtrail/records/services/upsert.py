"""Creates and edits any number of records with a constant query count."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q
from rest_framework.exceptions import APIException, PermissionDenied, ValidationError

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.bulk_copy import copy_rows
from tagtrail.core.compiled_query import CompiledQuery, IsAnyOf, Parameter
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.incidents.models import Incident
from tagtrail.incidents.services import check_incident_active, lock_incident
from tagtrail.records.exceptions import DuplicateTag, RecordConflict, VersionConflict
from tagtrail.records.models import Observation, TrackingRecord
from tagtrail.records.permissions import can_create_record, get_editable_fields
from tagtrail.records.preloading import preload_relations
from tagtrail.records.services.capacity import update_facility_loads
from tagtrail.records.services.revision import audit_records, check_record_writable, save_record_revisions
from tagtrail.records.validators import validate_dob

UpsertOutcome = TrackingRecord | APIException

AFFECTED_RECORD_QUERY = CompiledQuery(
    TrackingRecord.objects.filter(
        Q(IsAnyOf(F("id"), Parameter("record_ids")))
        | Q(IsAnyOf(F("tag_number"), Parameter("tag_numbers")), incident=Parameter("incident_id"), deleted_at=None)
    )
)


@dataclass(frozen=True, kw_only=True)
class RecordUpsert:
    """One creation or edit. `values` maps editable model fields to values; an omitted field is unchanged."""

    record_id: UUID
    version: int
    values: dict[str, Any]
    location: dict[str, float | None] | None = None
    updated_at: datetime | None = None


@transaction.atomic
def upsert_records(*, user: User, incident_id: UUID, upserts: Sequence[RecordUpsert]) -> list[UpsertOutcome]:
    """Apply `upserts` to distinct records in order. Return the saved record or the refusal for each."""
    try:
        incident = lock_incident(user=user, incident_id=incident_id)
    except APIException as error:
        return [error for _ in upserts]

    stored_records = _load_affected_records(incident, upserts)
    records_by_id = {record.id: record for record in stored_records}
    records_by_tag = {
        record.tag_number: record
        for record in stored_records
        if record.tag_number and record.incident_id == incident.id and record.deleted_at is None
    }

    outcomes: list[UpsertOutcome] = []
    observations: list[Observation] = []
    affected_facility_ids: set[UUID] = set()
    for upsert in upserts:
        try:
            record = _resolve_record(user, incident, upsert, records_by_id.get(upsert.record_id))
            changes = {name: value for name, value in upsert.values.items() if getattr(record, name) != value}
            _check_changes(user, record, changes)
            if "tag_number" in changes:
                _reserve_tag(record, changes["tag_number"], records_by_tag)
        except APIException as error:
            outcomes.append(error)
        else:
            _apply_changes(user, record, changes, clamp_device_time(upsert.updated_at))
            outcomes.append(record)
            if record.version == 1 or changes.keys() & {"triage", "vitals"}:
                observations.append(_append_observation(record))
            if record.destination_facility_id and changes.keys() & {"triage", "kind"}:
                affected_facility_ids.add(record.destination_facility_id)

    save_record_revisions(incident, [outcome for outcome in outcomes if isinstance(outcome, TrackingRecord)])
    copy_rows(observations)
    update_facility_loads(incident, affected_facility_ids)
    _audit_outcomes(user, incident, outcomes)
    return outcomes


def _load_affected_records(incident: Incident, upserts: Sequence[RecordUpsert]) -> list[TrackingRecord]:
    """Return the records that `upserts` address and those that hold their tag numbers."""
    record_ids = [upsert.record_id for upsert in upserts]
    tag_numbers = [upsert.values.get("tag_number") for upsert in upserts]
    return preload_relations(
        AFFECTED_RECORD_QUERY.fetch_instances(record_ids=record_ids, incident_id=incident.id, tag_numbers=tag_numbers)
    )


def _resolve_record(
    user: User, incident: Incident, upsert: RecordUpsert, record: TrackingRecord | None
) -> TrackingRecord:
    """Return the stored `record` if `upsert` may edit it, or an unsaved record of version 0 if there is none."""
    if record is None:
        check_incident_active(incident)
        if not can_create_record(user):
            raise PermissionDenied("Creating a record requires the responder or supervisor role.")
        record = TrackingRecord(
            id=upsert.record_id, incident=incident, created_by=user, location=upsert.location, version=0
        )
        record.preloaded_assessments = record.preloaded_observations = record.preloaded_photos = ()
        record.preloaded_status_events = record.preloaded_notifications = ()
        return record

    if record.incident_id != incident.id:
        raise PermissionDenied(f"Record {record.id} does not belong to incident {incident.id}.")
    record.incident = incident
    check_record_writable(user, record)
    if not get_editable_fields(user, record):
        raise PermissionDenied(f"The user's roles cannot edit record {record.id}.")
    if upsert.version != record.version:
        raise VersionConflict(f"Record {record.id} has version {record.version}, not {upsert.version}.", record=record)
    return record


def _check_changes(user: User, record: TrackingRecord, changes: dict[str, Any]) -> None:
    if forbidden_fields := changes.keys() - get_editable_fields(user, record):
        raise PermissionDenied(f"The user's roles cannot change {', '.join(sorted(forbidden_fields))}.")
    # Only a changed dob is validated, because a stored one can age past the limit.
    if changes.get("dob"):
        validate_dob(changes["dob"])
    if changes.get("owner_id") == record.id:
        raise ValidationError({"ownerId": "Must be the id of another record."})


def _reserve_tag(record: TrackingRecord, tag_number: str | None, records_by_tag: dict[str, TrackingRecord]) -> None:
    if tag_number:
        if tag_owner := records_by_tag.get(tag_number):
            # Every role that can change a tag sees all of the incident's records.
            raise DuplicateTag(f"Record {tag_owner.id} already has this tagNumber.", record=tag_owner)
        records_by_tag[tag_number] = record
    if record.tag_number:
        del records_by_tag[record.tag_number]


def _apply_changes(user: User, record: TrackingRecord, changes: dict[str, Any], updated_at: datetime) -> None:
    for name, value in changes.items():
        setattr(record, name, value)
    if record.version == 0:
        record.created_at = updated_at
    if "vitals" in changes:
        record.vitals_updated_at = updated_at
    record.updated_at = updated_at
    record.updated_by = user
    record.version += 1


def _append_observation(record: TrackingRecord) -> Observation:
    """Return an unsaved observation of the record's current values, and add it to the preloaded ones."""
    observation = Observation(
        record=record,
        triage=record.triage,
        vitals=record.vitals,
        created_by=record.updated_by,
        observed_at=record.updated_at,
        version=record.version,
    )
    record.preloaded_observations = [*record.preloaded_observations, observation]
    return observation


def _audit_outcomes(user: User, incident: Incident, outcomes: Sequence[UpsertOutcome]) -> None:
    record_ids_by_action: defaultdict[AuditAction, list[UUID]] = defaultdict(list)
    for outcome in outcomes:
        if isinstance(outcome, TrackingRecord):
            action = AuditAction.RECORD_CREATED if outcome.version == 1 else AuditAction.RECORD_UPDATED
            record_ids_by_action[action].append(outcome.id)
        elif isinstance(outcome, RecordConflict):
            record_ids_by_action[AuditAction.RECORD_READ].append(outcome.record.id)
    for action, record_ids in record_ids_by_action.items():
        audit_records(user=user, action=action, incident_id=incident.id, record_ids=record_ids)
