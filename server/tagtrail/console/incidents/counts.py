"""Presents an incident summary as the board's triage tiles and facility bars."""

from collections.abc import Iterable
from dataclasses import dataclass

from tagtrail.console.capacity import CapacityUsage, build_capacity_usage
from tagtrail.incidents.models import CAPACITY_CATEGORIES, FacilityCapacity
from tagtrail.organisations.models import Facility
from tagtrail.records.models import PRE_ARRIVAL_STATUSES, RecordStatus, Triage
from tagtrail.reports.selectors import IncidentSummary, PeopleCounts

TRIAGE_ICON_NAMES = {
    Triage.IMMEDIATE: "alert-octagon",
    Triage.DELAYED: "clock-alert",
    Triage.MINOR: "walk",
    Triage.EXPECTANT: "hand-heart",
    Triage.DECEASED: "minus-circle",
    Triage.NONE: "help",
}


@dataclass(frozen=True)
class TriageTile:
    triage: Triage
    icon_name: str
    people_count: int
    on_scene_count: int


@dataclass(frozen=True)
class BarSegment:
    triage: Triage
    people_count: int
    offset_percent: float
    width_percent: float


@dataclass(frozen=True)
class FacilityLoad:
    facility: Facility
    segments: list[BarSegment]
    incoming_count: int
    present_count: int
    discharged_count: int
    capacity: CapacityUsage | None

    @property
    def segments_without_limit(self) -> list[BarSegment]:
        return [segment for segment in self.segments if not (self.capacity and segment.triage in CAPACITY_CATEGORIES)]


def build_triage_tiles(people: PeopleCounts) -> list[TriageTile]:
    return [
        TriageTile(triage, TRIAGE_ICON_NAMES[triage], people.by_triage[triage], people.on_scene_by_triage[triage])
        for triage in Triage
    ]


def build_facility_loads(
    summary: IncidentSummary, facilities: Iterable[Facility], capacities: Iterable[FacilityCapacity]
) -> list[FacilityLoad]:
    """Return one load per facility. All bars share one scale, on which the largest total is 100%."""
    max_total = max((counts.total for counts in summary.people_by_facility.values()), default=0)
    usages = {capacity.facility_id: build_capacity_usage(capacity) for capacity in capacities}
    loads = []
    for facility in facilities:
        counts = summary.people_by_facility.get(facility.id, PeopleCounts())
        loads.append(
            FacilityLoad(
                facility=facility,
                segments=_build_segments(counts, max_total),
                incoming_count=sum(counts.by_status[status] for status in PRE_ARRIVAL_STATUSES),
                present_count=counts.by_status[RecordStatus.ARRIVED] + counts.by_status[RecordStatus.RECEIVED],
                discharged_count=counts.by_status[RecordStatus.DISCHARGED],
                capacity=usages.get(facility.id),
            )
        )
    return sorted(loads, key=lambda load: (not load.segments, load.facility.name))


def _build_segments(counts: PeopleCounts, max_total: int) -> list[BarSegment]:
    segments = []
    offset_percent = 0.0
    for triage in Triage:
        if people_count := counts.by_triage[triage]:
            width_percent = 100 * people_count / max_total
            segments.append(BarSegment(triage, people_count, offset_percent, width_percent))
            offset_percent += width_percent
    return segments
