from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import (
    Count,
    DateTimeField,
    ExpressionWrapper,
    F,
    FilteredRelation,
    Q,
    QuerySet,
    TextChoices,
    Value,
)
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.console.capacity import CapacityUsage, build_capacity_usage
from tagtrail.incidents.models import ArrivalReport, FacilityCapacity, Incident, IncidentStatus
from tagtrail.incidents.selectors import get_recent_incidents, get_visible_arrival_reports, get_visible_incidents
from tagtrail.records.models import (
    OPEN_NOTIFICATION_STATUSES,
    Assessment,
    Notification,
    NotificationStatus,
    RecordStatus,
    TrackingRecord,
)
from tagtrail.records.search_expressions import SEARCH_NAME, SEARCH_TAG, NormalizeSearchText, remove_spaces
from tagtrail.records.selectors import get_visible_notifications, get_visible_records


class Section(TextChoices):
    INCOMING = "incoming"
    ARRIVED = "arrived"
    RECEIVED = "received"


STATUSES_BY_SECTION: dict[str, list[RecordStatus]] = {
    Section.INCOMING: [RecordStatus.AWAITING_TRANSPORT, RecordStatus.IN_TRANSPORT],
    Section.ARRIVED: [RecordStatus.ARRIVED],
    Section.RECEIVED: [RecordStatus.RECEIVED],
}
# A transition to one of these sets the record's destination.
ROUTING_STATUSES = (RecordStatus.AWAITING_TRANSPORT, RecordStatus.ARRIVED)


@dataclass(frozen=True)
class InboxEntry:
    record: TrackingRecord
    notification: Notification | None
    due_at: datetime | None
    # Negative when overdue.
    minutes_until_due: int | None
    # The latest of each type.
    assessments: list[Assessment]

    @property
    def selection_id(self) -> UUID | None:
        """The id of the record to receive or of the notification to confirm in a group action."""
        if self.record.incident.status != IncidentStatus.ACTIVE or self.record.status == RecordStatus.RECEIVED:
            return None
        if self.record.status == RecordStatus.ARRIVED:
            return self.record.id
        if self.notification and self.notification.status == NotificationStatus.PENDING:
            return self.notification.id
        return None


def get_facility_records(user: User) -> QuerySet[TrackingRecord]:
    """Filter by destination too, because another role of `user` can make more records visible."""
    return get_visible_records(user).filter(
        destination_facility__in=[user.facility_id], incident__in=get_recent_incidents(user).values("id")
    )


def get_facility_notifications(user: User) -> QuerySet[Notification]:
    """Also returns those of former patients, of whose records the caller may show only the tag."""
    return get_visible_notifications(user).filter(facility__in=[user.facility_id]).select_related("record")


def get_active_incidents(user: User) -> QuerySet[Incident]:
    return get_visible_incidents(user).filter(status=IncidentStatus.ACTIVE).order_by("-started_at", "id")


def get_facility_capacities(user: User) -> QuerySet[FacilityCapacity]:
    return FacilityCapacity.objects.filter(facility__in=[user.facility_id], incident__in=get_active_incidents(user))


def get_incident_capacities(user: User) -> list[tuple[Incident, CapacityUsage | None]]:
    usages = {capacity.incident_id: build_capacity_usage(capacity) for capacity in get_facility_capacities(user)}
    return [(incident, usages.get(incident.id)) for incident in get_active_incidents(user)]


def get_facility_arrival_reports(user: User) -> QuerySet[ArrivalReport]:
    """Return the facility's reports in active incidents, newest first."""
    reports = get_visible_arrival_reports(user).filter(facility__in=[user.facility_id])
    return reports.filter(incident__status=IncidentStatus.ACTIVE).reverse()


def join_open_notification() -> FilteredRelation:
    """The constraint unique_open_notification limits this join to one row per record."""
    return FilteredRelation("notifications", condition=Q(notifications__status__in=OPEN_NOTIFICATION_STATUSES))


def filter_records(records: QuerySet[TrackingRecord], query: str) -> QuerySet[TrackingRecord]:
    """Keep the records whose name or tag contains each word of `query`."""
    terms = [remove_spaces(NormalizeSearchText(Value(word))) for word in query.split()]
    return records.alias(search_name=remove_spaces(SEARCH_NAME), search_tag=SEARCH_TAG).filter(
        *(Q(search_name__contains=term) | Q(search_tag__contains=term) for term in terms)
    )


def count_records_by_section(records: QuerySet[TrackingRecord]) -> dict[str, int]:
    """Leave out the read-only records of closed incidents."""
    return records.filter(incident__status=IncidentStatus.ACTIVE).aggregate(
        **{section: Count("id", filter=Q(status__in=statuses)) for section, statuses in STATUSES_BY_SECTION.items()}
    )


def get_section_records(records: QuerySet[TrackingRecord], section: str) -> QuerySet[TrackingRecord]:
    """Order by due time. Records without a notification follow, and those of closed incidents come last."""
    due_at = F("open_notification__sent_at") + F("open_notification__eta_minutes") * timedelta(minutes=1)
    return (
        records.filter(status__in=STATUSES_BY_SECTION[section])
        .alias(open_notification=join_open_notification())
        .order_by(
            F("incident__closed_at").desc(nulls_first=True),
            ExpressionWrapper(due_at, output_field=DateTimeField()).asc(nulls_last=True),
            "created_at",
            "id",
        )
        .prefetch_related("incident", "unit", "notifications", "assessments", "photos")
    )


def build_inbox_entry(record: TrackingRecord) -> InboxEntry:
    notification = next(
        (item for item in record.notifications.all() if item.status in OPEN_NOTIFICATION_STATUSES), None
    )
    due_at = None
    if notification and record.status in STATUSES_BY_SECTION[Section.INCOMING]:
        due_at = notification.sent_at + timedelta(minutes=notification.eta_minutes)
    return InboxEntry(
        record=record,
        notification=notification,
        due_at=due_at,
        minutes_until_due=round((due_at - timezone.now()) / timedelta(minutes=1)) if due_at else None,
        assessments=list({item.type: item for item in record.assessments.all()}.values()),
    )
