"""Presents a facility's stated capacity beside its load."""

from dataclasses import dataclass
from datetime import datetime

from tagtrail.incidents.models import CAPACITY_CATEGORIES, FacilityCapacity


@dataclass(frozen=True)
class CapacityFigure:
    triage: str
    people_count: int
    limit: int


@dataclass(frozen=True)
class CapacityUsage:
    figures: list[CapacityFigure]
    stated_at: datetime

    @property
    def exceeded_triages(self) -> list[str]:
        return [figure.triage for figure in self.figures if figure.people_count > figure.limit]


def build_capacity_usage(capacity: FacilityCapacity) -> CapacityUsage:
    figures = [
        CapacityFigure(triage, capacity.load[triage], getattr(capacity, triage)) for triage in CAPACITY_CATEGORIES
    ]
    return CapacityUsage(figures, capacity.stated_at)
