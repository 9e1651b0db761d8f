import pytest
from django.urls import reverse

from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.services.capacity import set_capacity
from tagtrail.records.tests.factories import RecordFactory

LIMITS = {"immediate": 3, "delayed": 0, "minor": 20}


def get_capacity_url(incident):
    return reverse("console:inbox-capacity", args=[incident.id])


def test_saved_capacity_shows_on_desk(sign_in, receiver, incident):
    client = sign_in(receiver)

    client.post(get_capacity_url(incident), LIMITS)

    assert "0 of 3 immediate" in client.get(reverse("console:inbox")).text


def test_form_starts_with_saved_capacity(sign_in, receiver, incident):
    set_capacity(user=receiver, incident_id=incident.id, **LIMITS)

    assert sign_in(receiver).get(get_capacity_url(incident)).context["form"].initial == LIMITS


@pytest.mark.parametrize("value", ["", "-1", "1.5", "10000", "many"])
def test_refuses_invalid_limit(sign_in, receiver, incident, value):
    response = sign_in(receiver).post(get_capacity_url(incident), LIMITS | {"minor": value})

    assert "Enter a whole number from 0 to 9999." in response.text
    assert not incident.capacities.exists()


def test_reports_closed_incident(sign_in, receiver):
    incident = IncidentFactory(organisation=receiver.organisation, closed=True)

    assert "The incident is closed." in sign_in(receiver).post(get_capacity_url(incident), LIMITS).text


@pytest.mark.parametrize(("limit", "is_exceeded"), [(2, False), (1, True), (0, True)])
def test_board_warns_above_limit(sign_in, receiver, supervisor, incident, limit, is_exceeded):
    RecordFactory.create_batch(
        2, incident=incident, triage="immediate", status="in_transport", destination_facility=receiver.facility
    )
    set_capacity(user=receiver, incident_id=incident.id, **LIMITS | {"immediate": limit})

    content = sign_in(supervisor).get(reverse("console:incident-board", args=[incident.id])).text

    assert f"2 of {limit} immediate" in content
    assert "Capacity stated just now" in content
    assert ("Over capacity: immediate" in content) is is_exceeded
