from itertools import pairwise
from uuid import uuid4

import pytest
from django.urls import reverse

from tagtrail.records.models import Correction
from tagtrail.records.services.status_event import create_status_event
from tagtrail.records.tests.factories import RecordFactory


@pytest.fixture
def events(supervisor, receiver, incident):
    record = RecordFactory(incident=incident)
    arguments = {"user": supervisor, "record_id": record.id, "facility_id": receiver.facility_id}
    return [
        create_status_event(event_id=uuid4(), from_status=from_status, to_status=to_status, **arguments)
        for from_status, to_status in pairwise(["registered", "awaiting_transport", "in_transport"])
    ]


def get_void_url(event):
    return reverse("console:status-event-void", args=[event.id])


def get_record_page(client, event):
    return client.get(reverse("console:record", args=[event.record_id]))


def test_voided_event_stays_in_history_and_previous_becomes_voidable(sign_in, supervisor, events):
    client = sign_in(supervisor)

    client.post(get_void_url(events[1]), {"reason": "Wrong patient"})

    response = get_record_page(client, events[1])
    assert response.context["record"].status == "awaiting_transport"
    assert "Voided</span> Wrong patient" in response.text
    assert [get_void_url(event) in response.text for event in events] == [True, False]


@pytest.mark.parametrize(
    ("event_index", "reason", "expected_text"),
    [(1, " ", "Enter a reason."), (0, "Error", "The status of this patient has changed.")],
)
def test_refuses_blank_reason_or_earlier_event(sign_in, supervisor, events, event_index, reason, expected_text):
    assert expected_text in sign_in(supervisor).post(get_void_url(events[event_index]), {"reason": reason}).text
    assert not Correction.objects.exists()


def test_second_submission_voids_nothing(sign_in, supervisor, events):
    client = sign_in(supervisor)
    client.post(get_void_url(events[1]), {"reason": "First"})

    assert "already voided" in client.post(get_void_url(events[1]), {"reason": "Second"}).text
    assert Correction.objects.get().reason == "First"


def test_receiver_sees_no_void_action(sign_in, receiver, events):
    assert get_record_page(sign_in(receiver), events[1]).context["voidable_event"] is None
