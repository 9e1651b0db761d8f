"""Resolves the plain ids of audit events to users, incidents and tag numbers. It reads no name of a patient."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import F, Func, UUIDField, Value
from django.db.models.functions import Coalesce

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.incidents.models import Incident
from tagtrail.records.models import TrackingRecord

MAX_LISTED_RECORD_COUNT = 3
ACTION_TONES: dict[str, str] = {
    AuditAction.SIGN_IN_FAILED: "error",
    AuditAction.INCIDENT_EXPORTED: "warning",
    AuditAction.RECORD_DELETED: "warning",
    AuditAction.ADMINISTRATION_CHANGED: "info",
    AuditAction.SESSION_REVOKED: "info",
}


@dataclass(frozen=True)
class AuditRow:
    event: AuditEvent
    user: User | None
    incident: Incident | None
    tag_numbers: dict[UUID, str | None]
    unlisted_record_count: int

    @property
    def tone(self) -> str:
        return ACTION_TONES.get(self.event.action, "neutral")


class ArrayIntersection(Func):
    template = "ARRAY(SELECT unnest(%(expressions)s))"
    arg_joiner = ") INTERSECT SELECT unnest("


def get_tag_numbers(record_ids: Sequence[UUID]) -> dict[UUID, str | None]:
    """Map each of `record_ids`, in order, to its record's current tag number."""
    records = TrackingRecord.objects.filter(id__in=record_ids)
    return dict.fromkeys(record_ids) | dict(records.values_list("id", Coalesce("tag_number", "duplicate_tag_number")))


def get_audit_rows(event_ids: Iterable[int], matched_record_ids: list[UUID] | None = None) -> list[AuditRow]:
    """Return rows, newest first, that list an event's `matched_record_ids` or else its first records."""
    # One event can name 10,000 records, so record_ids stays in the database.
    listed_record_ids = (
        ArrayIntersection("record_ids", Value(matched_record_ids, ArrayField(UUIDField())))
        if matched_record_ids
        else F(f"record_ids__0_{MAX_LISTED_RECORD_COUNT}")
    )
    events = (
        AuditEvent.objects.filter(id__in=event_ids)
        .defer("record_ids")
        .annotate(listed_record_ids=listed_record_ids, record_count=F("record_ids__len"))
        .order_by("-created_at", "-id")
    )
    users = User.objects.select_related("organisation").in_bulk({event.user_id for event in events})
    incidents = Incident.objects.in_bulk({event.incident_id for event in events})
    tag_numbers = get_tag_numbers([record_id for event in events for record_id in event.listed_record_ids])
    return [
        AuditRow(
            event=event,
            user=users.get(event.user_id),
            incident=incidents.get(event.incident_id),
            tag_numbers={record_id: tag_numbers[record_id] for record_id in event.listed_record_ids},
            unlisted_record_count=event.record_count - len(event.listed_record_ids),
        )
        for event in events
    ]
