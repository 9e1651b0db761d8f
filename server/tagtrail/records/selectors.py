from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from tagtrail.accounts.models import User
from tagtrail.incidents.models import ArrivalReport
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.records.models import (
    DUPLICATE_DISPOSITION,
    Assessment,
    Notification,
    Photo,
    StatusEvent,
    TrackingRecord,
)
from tagtrail.records.permissions import build_visibility_filter, get_assignment_ids

IS_DISCHARGED_DUPLICATE = Exists(
    StatusEvent.objects.exclude_voided().filter(record=OuterRef("id"), disposition=DUPLICATE_DISPOSITION)
)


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


def get_effective_status_events(record: TrackingRecord) -> list[StatusEvent]:
    """Return the events of a record from `preload_relations` that are not voided, oldest first."""
    return [event for event in record.preloaded_status_events if not event.is_voided]


def _get_tagged_records(user: User, incident_id: UUID, tag_number: str) -> QuerySet[TrackingRecord]:
    has_tag = Q(tag_number=tag_number) | Q(duplicate_tag_number=tag_number)
    return get_visible_records(user).filter(has_tag, incident=incident_id)
