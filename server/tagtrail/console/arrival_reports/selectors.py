from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet

from tagtrail.accounts.models import User
from tagtrail.incidents.models import ArrivalReport, ArrivalReportStatus
from tagtrail.incidents.selectors import get_visible_arrival_reports
from tagtrail.records.models import PRE_ARRIVAL_STATUSES, TrackingRecord
from tagtrail.reports.selectors import get_counted_records


@dataclass(frozen=True)
class RecordMatch:
    record: TrackingRecord
    can_confirm: bool


@dataclass(frozen=True)
class OpenArrivalReport:
    report: ArrivalReport
    # There are several while a duplicate tag is unresolved.
    matches: list[RecordMatch]


def get_incident_arrival_reports(user: User, incident_id: UUID) -> QuerySet[ArrivalReport]:
    reports = get_visible_arrival_reports(user).filter(incident=incident_id)
    return reports.select_related("incident", "facility", "reported_by")


def get_open_arrival_reports(user: User, incident_id: UUID) -> list[OpenArrivalReport]:
    """Return the reports that can be confirmed before the others, each group oldest first."""
    reports = get_incident_arrival_reports(user, incident_id).filter(status=ArrivalReportStatus.OPEN)
    tag_numbers = {report.tag_number for report in reports}
    records = (
        get_counted_records(user, incident_id)
        .filter(Q(tag_number__in=tag_numbers) | Q(duplicate_tag_number__in=tag_numbers))
        .select_related("destination_facility")
        .order_by("created_at", "id")
    )
    open_reports = [OpenArrivalReport(report, _match_records(report, records)) for report in reports]
    return sorted(open_reports, key=lambda item: not any(match.can_confirm for match in item.matches))


def _match_records(report: ArrivalReport, records: Iterable[TrackingRecord]) -> list[RecordMatch]:
    return [
        RecordMatch(
            record,
            can_confirm=record.status in PRE_ARRIVAL_STATUSES or record.destination_facility_id == report.facility_id,
        )
        for record in records
        if report.tag_number in (record.tag_number, record.duplicate_tag_number)
    ]
