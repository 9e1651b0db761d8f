import pytest
from django.urls import reverse

from tagtrail.records.models import Notification, TrackingRecord
from tagtrail.records.services.reply import reply_to_notification
from tagtrail.records.tests.factories import NotificationFactory


@pytest.fixture
def post_selection(client, receiver):
    client.force_login(receiver)
    return lambda action, ids: client.post(reverse(f"console:inbox-{action}-selected"), {"selected": ids})


def test_confirms_selection_and_names_skipped_patient(post_selection, receiver):
    pending = NotificationFactory(facility=receiver.facility)
    diverted = NotificationFactory(facility=receiver.facility, record__tag_number="T-2")
    reply_to_notification(user=receiver, notification_id=diverted.id, status="diverted", reply="Full")

    content = post_selection("confirm", [diverted.id, pending.id]).text

    assert "1 patient confirmed.<br>Skipped T-2: This patient is no longer coming" in content
    assert Notification.objects.get(status="confirmed") == pending


def test_receives_selection_and_names_skipped_patient(post_selection, receiver):
    incoming = NotificationFactory(facility=receiver.facility, record__tag_number="T-1").record
    arrived = NotificationFactory(facility=receiver.facility, record__status="arrived").record

    content = post_selection("receive", [incoming.id, arrived.id]).text

    assert "1 patient received.<br>Skipped T-1: The status of this patient has changed." in content
    assert TrackingRecord.objects.get(status="received") == arrived


@pytest.mark.parametrize(("action", "id_field"), [("confirm", "id"), ("receive", "record_id")])
def test_skips_patient_of_another_organisation_without_the_tag(post_selection, action, id_field):
    notification = NotificationFactory(record__status="arrived", record__tag_number="T-9")

    content = post_selection(action, [getattr(notification, id_field)]).text

    assert "Skipped 1 patient no longer listed" in content
    assert "T-9" not in content
    assert Notification.objects.values_list("status", "record__status").get() == ("pending", "arrived")


def test_reports_empty_selection(post_selection):
    assert "Select at least one patient." in post_selection("confirm", []).text


def test_refuses_malformed_id(post_selection):
    assert post_selection("receive", ["T-1"]).status_code == 400
