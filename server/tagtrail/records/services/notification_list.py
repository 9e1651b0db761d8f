"""Audited reads of notifications, newest first."""

from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.incidents.selectors import get_recent_incidents, get_visible_facilities
from tagtrail.records.models import Notification
from tagtrail.records.permissions import can_list_facility_notifications
from tagtrail.records.selectors import get_visible_notifications, get_visible_records
from tagtrail.records.services.revision import audit_records_by_incident

LISTED_FIELD_NAMES = [
    *(field.name for field in Notification._meta.fields),
    *(f"record__{name}" for name in ("incident", "tag_number", "duplicate_tag_number", "unit", "destination_facility")),
    "sent_by__display_name",
    "replied_by__display_name",
]


def read_record_notifications(*, user: User, record_id: UUID) -> list[Notification]:
    if not get_visible_records(user).filter(id=record_id).exists():
        raise NotFound(f"Record {record_id} was not found.")
    return _read_notifications(user, Notification.objects.filter(record_id=record_id))


def read_facility_notifications(*, user: User, facility_id: UUID) -> list[Notification]:
    """Cover the user's recent incidents, including records that the facility no longer sees."""
    is_facility_visible = get_visible_facilities(user).filter(id=facility_id).exists()
    if not (is_facility_visible and can_list_facility_notifications(user, facility_id)):
        raise NotFound(f"The notifications of facility {facility_id} were not found.")
    notifications = get_visible_notifications(user).filter(
        facility_id=facility_id, record__incident__in=get_recent_incidents(user).values("id")
    )
    return _read_notifications(user, notifications)


def _read_notifications(user: User, queryset: QuerySet[Notification]) -> list[Notification]:
    notifications = list(queryset.select_related("record", "sent_by", "replied_by").only(*LISTED_FIELD_NAMES).reverse())
    records = (notification.record for notification in notifications)
    audit_records_by_incident(user=user, action=AuditAction.NOTIFICATION_READ, records=records)
    return notifications
