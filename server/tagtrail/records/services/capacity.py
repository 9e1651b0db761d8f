from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Count
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.change_events import publish_handover_change
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.incidents.models import CAPACITY_CATEGORIES, FacilityCapacity, Incident
from tagtrail.incidents.permissions import get_receiver_facility_id
from tagtrail.incidents.services import allocate_revisions, audit_incident, check_incident_active, lock_incident
from tagtrail.records.models import RecordKind
from tagtrail.records.selectors import IS_DISCHARGED_DUPLICATE


@transaction.atomic
def set_capacity(
    *, user: User, incident_id: UUID, immediate: int, delayed: int, minor: int, stated_at: datetime | None = None
) -> None:
    """State the capacity of the user's facility. A statement older than the stored one changes nothing."""
    incident = lock_incident(user=user, incident_id=incident_id)
    facility_id = get_receiver_facility_id(user)
    if facility_id is None:
        raise PermissionDenied("Stating a capacity requires the receiver role and a facility.")
    check_incident_active(incident)
    stated_at = clamp_device_time(stated_at)
    if incident.capacities.filter(facility_id=facility_id, stated_at__gt=stated_at).exists():
        return

    incident.capacities.update_or_create(
        facility_id=facility_id,
        defaults={
            "immediate": immediate,
            "delayed": delayed,
            "minor": minor,
            "load": _count_loads(incident, [facility_id])[facility_id],
            "stated_by": user,
            "stated_at": stated_at,
        },
    )
    allocate_revisions(incident, 1)
    _save_capacity_revision(incident)
    publish_handover_change([facility_id])
    audit_incident(user, incident, AuditAction.CAPACITY_STATED)


def update_facility_loads(incident: Incident, facility_ids: Collection[UUID]) -> None:
    """Recount the loads of `facility_ids` after a write has saved its revisions of the locked `incident`."""
    if not (facility_ids and incident.capacity_revision):
        return
    capacities = list(incident.capacities.filter(facility__in=facility_ids))
    loads = _count_loads(incident, [capacity.facility_id for capacity in capacities])
    if stale_capacities := [capacity for capacity in capacities if capacity.load != loads[capacity.facility_id]]:
        for capacity in stale_capacities:
            capacity.load = loads[capacity.facility_id]
        FacilityCapacity.objects.bulk_update(stale_capacities, ["load"])
        _save_capacity_revision(incident)


def _count_loads(incident: Incident, facility_ids: Collection[UUID]) -> dict[UUID, dict[str, int]]:
    people = incident.records.filter(
        ~IS_DISCHARGED_DUPLICATE,
        kind__in=(RecordKind.PERSON, RecordKind.PATIENT),
        destination_facility__in=facility_ids,
        triage__in=CAPACITY_CATEGORIES,
    )
    loads = {facility_id: dict.fromkeys(CAPACITY_CATEGORIES, 0) for facility_id in facility_ids}
    for facility_id, triage, record_count in people.values_list("destination_facility", "triage").annotate(Count("id")):
        loads[facility_id][triage] = record_count
    return loads


def _save_capacity_revision(incident: Incident) -> None:
    incident.capacity_revision = incident.revision
    incident.save(update_fields=["capacity_revision"])
