from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Case, Count, Prefetch, Q, QuerySet, Value, When

from tagtrail.accounts.models import User
from tagtrail.console.incidents.attention import AttentionReason, build_attention_filters
from tagtrail.incidents.models import Incident, IncidentStatus
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.records.models import (
    PRE_ARRIVAL_STATUSES,
    Notification,
    NotificationStatus,
    RecordKind,
    TrackingRecord,
    Triage,
)
from tagtrail.records.search_expressions import SEARCH_NAME, SEARCH_TAG, NormalizeSearchText, remove_spaces

MAX_ATTENTION_ROW_COUNT = 3
FIELD_NAME_BY_FILTER = {"status": "status", "triage": "triage", "kind": "kind", "destination": "destination_facility"}
TRIAGE_PRIORITY = Case(*(When(triage=triage, then=index) for index, triage in enumerate(Triage)))
RECORD_ORDERING = (TRIAGE_PRIORITY, "-revision")


@dataclass(frozen=True)
class RecordRow:
    record: TrackingRecord
    # The notification to the record's destination, or the diversion that left it without one.
    notification: Notification | None

    @property
    def due_at(self) -> datetime | None:
        if self.notification and self.record.destination_facility_id and self.record.status in PRE_ARRIVAL_STATUSES:
            return self.notification.sent_at + timedelta(minutes=self.notification.eta_minutes)
        return None


@dataclass(frozen=True)
class AttentionGroup:
    reason: AttentionReason
    record_count: int
    rows: list[RecordRow]


def get_listed_incidents(user: User, status: IncidentStatus) -> QuerySet[Incident]:
    incidents = get_visible_incidents(user).filter(status=status)
    return incidents.select_related("organisation").order_by("-closed_at", "-started_at", "id")


def filter_records(records: QuerySet[TrackingRecord], filters: Mapping[str, str]) -> QuerySet[TrackingRecord]:
    """Apply the cleaned data of a `RecordFilterForm`."""
    records = records.filter(
        **{field_name: filters[name] for name, field_name in FIELD_NAME_BY_FILTER.items() if filters.get(name)}
    )
    if filters.get("triage") and not filters.get("kind"):
        # The triage tiles count people only, and a tile's number must equal the number of its rows.
        records = records.filter(kind__in=[RecordKind.PERSON, RecordKind.PATIENT])
    if reason := filters.get("attention"):
        records = records.filter(build_attention_filters()[AttentionReason(reason)])
    term_filters = map(_build_term_filter, set(filters.get("search", "").split()))
    return records.alias(search_name=SEARCH_NAME, search_tag=SEARCH_TAG).filter(*term_filters)


def get_sorted_record_ids(records: QuerySet[TrackingRecord]) -> "QuerySet[TrackingRecord, UUID]":
    """Order as the app does: by triage priority, then most recently changed first."""
    return records.order_by(*RECORD_ORDERING).values_list("id", flat=True)


def get_record_rows(record_ids: Iterable[UUID]) -> list[RecordRow]:
    """Load the rows of a slice of `get_sorted_record_ids`, so that only those records are joined."""
    notifications = Notification.objects.exclude(status=NotificationStatus.CANCELLED).select_related("facility")
    records = (
        TrackingRecord.objects.filter(id__in=record_ids)
        .select_related("unit", "destination_facility")
        .prefetch_related(Prefetch("notifications", notifications))
        .order_by(*RECORD_ORDERING)
    )
    return [RecordRow(record, _get_current_notification(record)) for record in records]


def get_attention_groups(records: QuerySet[TrackingRecord]) -> list[AttentionGroup]:
    """Return each reason that applies to any of `records`, with its most urgent rows."""
    filters = build_attention_filters()
    counts = records.aggregate(**{reason.value: Count("id", filter=filters[reason]) for reason in filters})
    return [
        AttentionGroup(
            reason,
            counts[reason],
            get_record_rows(get_sorted_record_ids(records.filter(record_filter))[:MAX_ATTENTION_ROW_COUNT]),
        )
        for reason, record_filter in filters.items()
        if counts[reason]
    ]


def _build_term_filter(term: str) -> Q:
    normalized_term = NormalizeSearchText(Value(term))
    return Q(search_name__contains=normalized_term) | Q(search_tag__contains=remove_spaces(normalized_term))


def _get_current_notification(record: TrackingRecord) -> Notification | None:
    notifications = list(record.notifications.all())
    if not notifications:
        return None
    notification = notifications[-1]
    is_obsolete = notification.status == NotificationStatus.PENDING and record.status not in PRE_ARRIVAL_STATUSES
    if is_obsolete or record.destination_facility_id not in (notification.facility_id, None):
        return None
    return notification
