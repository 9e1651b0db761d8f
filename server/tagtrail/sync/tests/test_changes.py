import pytest

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.tests.factories import build_edit_payload
from tagtrail.sync.services import start_epoch


@pytest.fixture
def get_changes(create_api_client):
    return lambda user, **query: create_api_client(user).get("/changes", query)


@pytest.mark.parametrize("user_name", ["responder", "transport", "receiver"])
def test_notification_concerns_sender_crew_and_receiver(request, get_changes, notify_facility, incident, user_name):
    notify_facility(incident)

    assert get_changes(request.getfixturevalue(user_name)).json()["incidentIds"] == [str(incident.id)]


def test_notification_does_not_concern_other_users(get_changes, notify_facility, incident, organisation):
    facility = FacilityFactory(organisation=organisation)
    user = UserFactory(organisation=organisation, roles=["responder", "receiver"], facility=facility)
    notify_facility(incident)

    assert get_changes(user).json()["incidentIds"] == []


def test_omits_incident_after_participation_ends(get_changes, notify_facility, incident, receiver):
    notify_facility(incident)
    incident.participants.clear()

    assert get_changes(receiver).json()["incidentIds"] == []


def test_lists_only_incidents_changed_since_cursor(get_changes, notify_facility, incident, receiver, organisation):
    notify_facility(incident)
    notify_facility(IncidentFactory(organisation=organisation))
    cursor = get_changes(receiver).json()["cursor"]

    notify_facility(incident)

    assert get_changes(receiver, since=cursor).json()["incidentIds"] == [str(incident.id)]


def test_edit_is_not_a_handover(get_changes, notify_facility, put_record, incident, responder):
    record = notify_facility(incident)
    cursor = get_changes(responder).json()["cursor"]

    assert put_record(responder, build_edit_payload(record, notes="Splinted")).status_code == 200

    assert get_changes(responder, since=cursor, wait="true").status_code == 204


def test_restore_lists_incidents_again(get_changes, notify_facility, incident, receiver):
    notify_facility(incident)
    cursor = get_changes(receiver).json()["cursor"]

    start_epoch()

    assert get_changes(receiver, since=cursor).json()["incidentIds"] == [str(incident.id)]


def test_request_without_since_returns_cursor_at_once(get_changes, receiver):
    assert get_changes(receiver, wait="true").json()["cursor"]


def test_refuses_malformed_cursor(get_changes, receiver):
    assert get_changes(receiver, since="yesterday").json()["code"] == "invalid_cursor"
