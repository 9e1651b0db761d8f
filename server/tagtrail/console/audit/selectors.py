from dataclasses import dataclass
from datetime import datetime
from itertools import chain
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditEvent
from tagtrail.incidents.models import Incident
from tagtrail.records.models import TrackingRecord

PAGE_SIZE = 50


@dataclass(frozen=True)
class AuditFilter:
    """A null field matches every event, and an empty list matches none."""

    user_ids: list[UUID] | None = None
    record_ids: list[UUID] | None = None
    actions: list[str] | None = None
    start_time: datetime | None = None
    end_time: datetime | None = None

    def build_condition(self) -> Q:
        lookups = {
            "user_id__in": self.user_ids,
            "record_ids__overlap": self.record_ids,
            "action__in": self.actions,
            "created_at__gte": self.start_time,
            "created_at__lte": self.end_time,
        }
        return Q(*((lookup, value) for lookup, value in lookups.items() if value is not None))


@dataclass(frozen=True)
class AuditPage:
    event_ids: list[int]
    has_newer: bool
    has_older: bool


def find_user_ids(query: str) -> list[UUID]:
    """Return the users whose username is `query` or whose display name contains it."""
    user_ids = User.objects.values_list("id", flat=True)
    return list(user_ids.filter(Q(username__iexact=query) | Q(display_name__icontains=query)))


def find_record_ids(query: str) -> list[UUID]:
    """Return the records, deleted ones included, whose id or current tag number is `query`."""
    tag_number = query.upper()
    records = TrackingRecord.objects.filter(Q(tag_number=tag_number) | Q(duplicate_tag_number=tag_number))
    record_ids = list(records.values_list("id", flat=True))
    try:
        return [*record_ids, UUID(query)]
    except ValueError:
        return record_ids


def get_visible_audit_events(user: User) -> QuerySet[AuditEvent]:
    """Return the events of the users of `user`'s organisation, and anyone's events in the incidents that it owns."""
    return AuditEvent.objects.filter(
        Q(organisation_id=user.organisation_id) | Q(incident_id__in=_get_owned_incidents(user))
    )


def get_audit_page(
    user: User, audit_filter: AuditFilter, *, before: AuditEvent | None = None, after: AuditEvent | None = None
) -> AuditPage:
    """Return the visible events that precede `before` or follow `after`, by default the newest."""
    events = AuditEvent.objects.filter(audit_filter.build_condition())
    if after:
        events = events.filter(created_at__gte=after.created_at).exclude(created_at=after.created_at, id__lte=after.id)
        event_ids = _get_first_visible_ids(user, events.order_by("created_at", "id"))
        return AuditPage(event_ids[:PAGE_SIZE][::-1], has_newer=len(event_ids) > PAGE_SIZE, has_older=True)
    if before:
        events = events.filter(created_at__lte=before.created_at)
        events = events.exclude(created_at=before.created_at, id__gte=before.id)
    event_ids = _get_first_visible_ids(user, events.order_by("-created_at", "-id"))
    return AuditPage(event_ids[:PAGE_SIZE], has_newer=before is not None, has_older=len(event_ids) > PAGE_SIZE)


def _get_first_visible_ids(user: User, events: QuerySet[AuditEvent]) -> list[int]:
    # No index is ordered across the OR of get_visible_audit_events. Reading one page from the organisation's
    # index range and one from each incident's keeps the cost independent of the table's size.
    limit = PAGE_SIZE + 1
    event_ids = events.values_list("id", flat=True)
    organisation_page = event_ids.filter(organisation_id=user.organisation_id)[:limit]
    incident_page = ArraySubquery(event_ids.filter(incident_id=OuterRef("id"))[:limit])
    # Django compiles the subquery to NULL if `events` cannot match, as with an empty `user_ids`.
    incident_pages = filter(None, _get_owned_incidents(user).values_list(incident_page, flat=True))
    return list(event_ids.filter(id__in=set(chain(organisation_page, *incident_pages)))[:limit])


def _get_owned_incidents(user: User) -> QuerySet[Incident]:
    return Incident.objects.filter(organisation_id=user.organisation_id)
