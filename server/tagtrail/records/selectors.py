from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import BooleanField, Exists, ExpressionWrapper, Model, OuterRef, Prefetch, Q, QuerySet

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
DEFERRED_USER_FIELD_NAMES = [field.name for field in User._meta.fields if field.name not in ("id", "display_name")]
IS_DISCHARGED_DUPLICATE = Exists(
    StatusEvent.objects.exclude_voided().filter(record=OuterRef("id"), disposition=DUPLICATE_DISPOSITION)
)


class RecordChange(NamedTuple):
    record_id: UUID
    revision: int
    is_visible: bool


ModelT = TypeVar("ModelT", bound=Model)


def _select_author_names(rows: QuerySet[ModelT], *author_paths: str) -> QuerySet[ModelT]:
    deferred_paths = [f"{path}__{name}" for path in author_paths for name in DEFERRED_USER_FIELD_NAMES]
    return rows.select_related(*author_paths).defer(*deferred_paths)


CHILDREN_BY_RELATION: dict[str, QuerySet[Any]] = {
    "assessments": _select_author_names(Assessment.objects.all(), "created_by"),
    "observations": _select_author_names(Observation.objects.all(), "created_by"),
    "photos": _select_author_names(Photo.objects.all(), "taken_by"),
    "status_events": _select_author_names(StatusEvent.objects.all(), "created_by", "correction__created_by"),
    "notifications": _select_author_names(Notification.objects.all(), "sent_by", "replied_by"),
}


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
        Prefetch(name, rows.all(), to_attr=f"preloaded_{name}") for name, rows in CHILDREN_BY_RELATION.items()
    ]
    return _select_author_names(records, "created_by", "updated_by").prefetch_related(*prefetches)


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
