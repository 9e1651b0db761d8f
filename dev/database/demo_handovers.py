"""Replays each record's notifications, replies and transitions through the services, in file order."""

from uuid import uuid4

from demo_files import get_row_timestamp, read_csv_rows
from tagtrail.accounts.models import User
from tagtrail.organisations.models import Facility
from tagtrail.records.models import NotificationStatus, TrackingRecord
from tagtrail.records.services.notification import send_notification
from tagtrail.records.services.reply import reply_to_notification
from tagtrail.records.services.status_event import create_status_event


def create_handovers() -> None:
    for row in read_csv_rows("demo-data/handovers.csv"):
        user = User.objects.get(username=row["createdBy"])
        record = TrackingRecord.objects.get(tag_number=row["tagNumber"])
        if row["step"] == "notified":
            _create_notification(user, record, row)
        elif row["step"] in NotificationStatus.values:
            _create_reply(user, record, row)
        else:
            _create_transition(user, record, row)


def _create_notification(user: User, record: TrackingRecord, row: dict[str, str]) -> None:
    sent_at = get_row_timestamp(row)
    send_notification(
        user=user,
        notification_id=uuid4(),
        record_id=record.id,
        facility_id=Facility.objects.get(name=row["facility"]).id,
        eta_minutes=int(row["etaMinutes"]),
        assessment_ids=list(record.assessments.values_list("id", flat=True)),
        sent_at=sent_at,
    )
    # The service takes these two times from the server's clock.
    record.notifications.filter(delivered_at__gt=sent_at).update(delivered_at=sent_at)
    record.notifications.filter(cancelled_at__gt=sent_at).update(cancelled_at=sent_at)


def _create_reply(user: User, record: TrackingRecord, row: dict[str, str]) -> None:
    reply_to_notification(
        user=user,
        notification_id=record.notifications.latest("sent_at").id,
        status=row["step"],
        reply=row.get("text"),
        replied_at=get_row_timestamp(row),
    )


def _create_transition(user: User, record: TrackingRecord, row: dict[str, str]) -> None:
    create_status_event(
        user=user,
        record_id=record.id,
        event_id=uuid4(),
        from_status=record.status,
        to_status=row["step"],
        occurred_at=get_row_timestamp(row),
        facility_id=Facility.objects.get(name=row["facility"]).id if "facility" in row else None,
        disposition=row.get("text"),
    )
