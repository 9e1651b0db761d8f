from typing import NamedTuple
from uuid import UUID

from django.db.models import BooleanField, Exists, ExpressionWrapper, OuterRef, Prefetch, Q, QuerySet

from tagtrail.accounts.models import User
from tagtrail.incidents.models import ArrivalReport, Incident
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.records.models import (
    DUPLICATE_DISPOSITION,
    Assessment,
    Notification,
    Observation,
    Photo,
    StatusEvent,
    TrackingRecord,
)
from tagtrail.records.permissions import build_visibility_filter, get_assignment_ids, has_field_role

RECORD_FIELD_NAMES = [field.name for field in TrackingRecord._meta.fields if not field.primary_key]
OBSERVATION_FIELD_NAMES = [field.name for field in Observation._meta.fields]
IS_DISCHARGED_DUPLICATE = Exists(
    StatusEvent.objects.exclude_voided().filter(record=OuterRef("id"), disposition=DUPLICATE_DISPOSITION)
)


class RecordChange(NamedTuple):
    record_id: UUID
    revision: int
    is_visible: bool


def get_visible_records(user: User) -> QuerySet[TrackingRecord]:
    return TrackingRecord.objects.filter(build_visibility_filter(user), incident__in=get_visible_incidents(user))


def get_records_sharing_tag(user: User, record: TrackingRecord) -> QuerySet[TrackingRecord]:
    """Return the other visible records of the incident that are listed under the tag of `record`."""
    tag_number = record.tag_number or record.duplicate_tag_number
    if tag_number is None:
        return TrackingRecord.objects.none()
    return _get_tagged_records(user, record.incident_id, tag_number).exclude(id=record.id)


def get_reported_records(user: User, report: ArrivalReport) -> QuerySet[TrackingRecord]:
    """Return the visible records with the tag of `report`. There are several while a duplicate is unresolved."""
    return _get_tagged_records(user, report.incident_id, report.tag_number).filter(~IS_DISCHARGED_DUPLICATE)


def get_visible_assessments(user: User) -> QuerySet[Assessment]:
    return Assessment.objects.filter(record__in=get_visible_records(user))


def get_visible_photos(user: User) -> QuerySet[Photo]:
    return Photo.objects.filter(record__in=get_visible_records(user))


def get_unredacted_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(record__in=get_visible_records(user))


def get_visible_notifications(user: User) -> QuerySet[Notification]:
    """Also include those to a receiver's facility whose record is invisible. The caller must redact these."""
    is_addressee = Q(facility__in=get_assignment_ids(user), record__incident__in=get_visible_incidents(user))
    return Notification.objects.filter(is_addressee | Q(record__in=get_visible_records(user)))


def preload_relations(records: QuerySet[TrackingRecord]) -> QuerySet[TrackingRecord]:
    """Load everything that a record's API representation reads, in a constant number of queries."""
    prefetches = [
        Prefetch("assessments", Assessment.objects.select_related("created_by"), to_attr="preloaded_assessments"),
        Prefetch(
            "observations",
            Observation.objects.select_related("created_by").only(*OBSERVATION_FIELD_NAMES, "created_by__display_name"),
            to_attr="preloaded_observations",
        ),
        Prefetch("photos", Photo.objects.select_related("taken_by"), to_attr="preloaded_photos"),
        Prefetch(
            "status_events",
            StatusEvent.objects.select_related("created_by", "correction__created_by"),
            to_attr="preloaded_status_events",
        ),
        Prefetch(
            "notifications",
            Notification.objects.select_related("sent_by", "replied_by"),
            to_attr="preloaded_notifications",
        ),
    ]
    return (
        records.select_related("created_by", "updated_by")
        .only(*RECORD_FIELD_NAMES, "created_by__display_name", "updated_by__display_name")
        .prefetch_related(*prefetches)
    )


def get_effective_status_events(record: TrackingRecord) -> list[StatusEvent]:
    """Return the events of a record from `preload_relations` that are not voided, oldest first."""
    return [event for event in record.preloaded_status_events if not event.is_voided]


def get_record_changes(*, user: User, incident: Incident, after_revision: int, limit: int) -> list[RecordChange]:
    """Return a visible incident's changes to records that `user` sees or once saw, oldest first.

    Changes that committed after `incident` was read are left out, so `incident.revision` is a valid cursor.
    """
    if after_revision == incident.revision:
        return []
    records = TrackingRecord.objects.filter(incident=incident, revision__range=(after_revision + 1, incident.revision))
    if not has_field_role(user):
        records = records.filter(assignment_history__overlap=get_assignment_ids(user))
    is_visible = ExpressionWrapper(build_visibility_filter(user), output_field=BooleanField())
    rows = records.order_by("revision").values_list("id", "revision", is_visible)[:limit]
    return [RecordChange(*row) for row in rows]


def _get_tagged_records(user: User, incident_id: UUID, tag_number: str) -> QuerySet[TrackingRecord]:
    has_tag = Q(tag_number=tag_number) | Q(duplicate_tag_number=tag_number)
    return get_visible_records(user).filter(has_tag, incident=incident_id)
