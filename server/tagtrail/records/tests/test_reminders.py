from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.utils import timezone

from tagtrail.core.tests.concurrency import run_concurrently
from tagtrail.incidents.models import Incident
from tagtrail.organisations.models import Facility
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.models import Notification, TrackingRecord
from tagtrail.records.tasks import send_reminders
from tagtrail.records.tests.factories import NotificationFactory, RecordFactory

PATIENT_FIELDS = {"tag_number": "T-1015", "last_name": "Okafor", "chief_complaint": "Fracture", "triage": "immediate"}


def create_overdue_notification(incident):
    return NotificationFactory(
        record=RecordFactory(incident=incident, status="awaiting_transport"),
        facility=FacilityFactory(name="Mercy A&E", contact_email="desk@mercy.example"),
        sent_at=timezone.now() - timedelta(minutes=30),
        delivered_at=timezone.now() - timedelta(minutes=10),
    )


@pytest.fixture(autouse=True)
def notification(incident):
    return create_overdue_notification(incident)


@pytest.mark.django_db(transaction=True)
def test_emails_facility_once(mailoutbox):
    run_concurrently([send_reminders] * 3)
    send_reminders()

    assert [email.to for email in mailoutbox] == [["desk@mercy.example"]]


def test_email_names_facility_and_links_to_inbox(mailoutbox, settings):
    settings.PUBLIC_URL = "https://tagtrail.example"

    send_reminders()

    [email] = mailoutbox
    assert email.body.startswith("Mercy A&E has not replied")
    assert "Mercy A&amp;E" in email.alternatives[0].content
    assert email.body_contains("https://tagtrail.example/console/inbox")


def test_email_holds_no_patient_data(mailoutbox, notification):
    TrackingRecord.objects.update(**PATIENT_FIELDS)

    send_reminders()

    message = mailoutbox[0].message().as_string()
    assert [value for value in [*PATIENT_FIELDS.values(), str(notification.record_id)] if value in message] == []


def test_sends_nothing_until_ten_minutes_after_delivery(mailoutbox):
    Notification.objects.update(delivered_at=timezone.now() - timedelta(minutes=9))

    send_reminders()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("model", "changes"),
    [
        (Notification, {"status": "confirmed"}),
        (Notification, {"status": "diverted", "reply": "CT down"}),
        (Notification, {"status": "cancelled", "cancelled_at": timezone.now(), "cancellation_reason": "resent"}),
        (TrackingRecord, {"status": "arrived"}),
        (Incident, {"status": "closed"}),
        (Facility, {"contact_email": ""}),
    ],
)
def test_sends_nothing_when_reminder_does_not_apply(mailoutbox, model, changes):
    model.objects.update(**changes)

    send_reminders()

    assert mailoutbox == []


def test_smtp_failure_delays_only_its_own_reminder(mailoutbox, incident):
    create_overdue_notification(incident)
    with patch("tagtrail.core.mail.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        send_reminders()

    send_reminders()

    assert (send_mail.call_count, len(mailoutbox)) == (2, 1)
