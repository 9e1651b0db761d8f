from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Count, QuerySet
from rest_framework.exceptions import NotFound

from tagtrail.accounts.models import User
from tagtrail.incidents.permissions import can_view_summary
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.records.models import RecordKind, RecordStatus, TrackingRecord, Triage
from tagtrail.records.selectors import IS_DISCHARGED_DUPLICATE, get_visible_records

ON_SCENE_STATUSES = (RecordStatus.REGISTERED, RecordStatus.AWAITING_TRANSPORT)


@dataclass
class PeopleCounts:
    total: int = 0
    by_triage: dict[str, int] = field(default_factory=lambda: dict.fromkeys(Triage.values, 0))
    by_status: dict[str, int] = field(default_factory=lambda: dict.fromkeys(RecordStatus.values, 0))
    on_scene_by_triage: dict[str, int] = field(default_factory=lambda: dict.fromkeys(Triage.values, 0))

    def add_records(self, *, triage: str, status: str, record_count: int) -> None:
        self.total += record_count
        self.by_triage[triage] += record_count
        self.by_status[status] += record_count
        if status in ON_SCENE_STATUSES:
            self.on_scene_by_triage[triage] += record_count


@dataclass
class IncidentSummary:
    people: PeopleCounts = field(default_factory=PeopleCounts)
    people_by_facility: dict[UUID, PeopleCounts] = field(default_factory=dict)
    pet_count: int = 0
    property_count: int = 0


def get_counted_records(user: User, incident_id: UUID) -> QuerySet[TrackingRecord]:
    """Return an incident's visible records, except those discharged as duplicates."""
    return get_visible_records(user).filter(~IS_DISCHARGED_DUPLICATE, incident_id=incident_id)


def get_incident_summary(user: User, incident_id: UUID) -> IncidentSummary:
    if not (can_view_summary(user) and get_visible_incidents(user).filter(id=incident_id).exists()):
        raise NotFound(f"The summary of incident {incident_id} was not found.")

    groups = get_counted_records(user, incident_id).values_list("kind", "triage", "status", "destination_facility_id")
    summary = IncidentSummary()
    for kind, triage, status, facility_id, record_count in groups.annotate(record_count=Count("id")):
        if kind == RecordKind.PET:
            summary.pet_count += record_count
        elif kind == RecordKind.PROPERTY:
            summary.property_count += record_count
        else:
            summary.people.add_records(triage=triage, status=status, record_count=record_count)
            if facility_id:
                facility_counts = summary.people_by_facility.setdefault(facility_id, PeopleCounts())
                facility_counts.add_records(triage=triage, status=status, record_count=record_count)
    return summary
