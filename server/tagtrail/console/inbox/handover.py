"""The desk's writes to one patient. Each raises `StaleAction` if the page was out of date."""

from uuid import uuid4

from tagtrail.accounts.models import User
from tagtrail.console.actions import StaleAction, translate_refusal
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import OPEN_NOTIFICATION_STATUSES, PRE_ARRIVAL_STATUSES, Notification, TrackingRecord
from tagtrail.records.services.reply import reply_to_notification
from tagtrail.records.services.status_event import create_status_event

NO_LONGER_COMING_MESSAGE = "This patient is no longer coming to your facility."


def check_notification_current(notification: Notification) -> None:
    if notification.record.destination_facility_id != notification.facility_id:
        raise StaleAction(NO_LONGER_COMING_MESSAGE)
    if notification.status not in OPEN_NOTIFICATION_STATUSES:
        raise StaleAction("This notification was replaced. Check the patient in the list.")


@translate_refusal()
def send_reply(user: User, notification: Notification, status: str, reply: str | None = None) -> None:
    try:
        reply_to_notification(user=user, notification_id=notification.id, status=status, reply=reply)
    except StaleStatus as error:
        if notification.record.status not in PRE_ARRIVAL_STATUSES:
            raise StaleAction("This patient has already arrived.") from error
        raise


@translate_refusal()
def apply_transition(
    user: User, record: TrackingRecord, from_status: str, to_status: str, disposition: str | None = None
) -> None:
    repeat_message = f"This patient was already {to_status}."
    try:
        event = create_status_event(
            user=user,
            record_id=record.id,
            event_id=uuid4(),
            from_status=from_status,
            to_status=to_status,
            disposition=disposition,
        )
    except StaleStatus as error:
        if record.status == to_status:
            raise StaleAction(repeat_message) from error
        raise
    if event is None:
        raise StaleAction(repeat_message)
