import uuid

import pytest

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.services.arrival_report import create_arrival_report
from tagtrail.records.services.capacity import set_capacity
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload
from tagtrail.sync.long_poll import WAIT_TOPICS_HEADER


@pytest.fixture
def create_long_poll(create_api_client, incident):
    """Return a function that reads the current cursor of `path`, and returns the request that waits on it."""

    def create_request(user, path=f"/incidents/{incident.id}/records"):
        client = create_api_client(user)
        cursor = client.get(path).json()["cursor"]
        return lambda: client.get(path, {"since": cursor, "wait": "true"})

    return create_request


def report_arrival(receiver, incident):
    create_arrival_report(user=receiver, incident_id=incident.id, report_id=uuid.uuid4(), tag_number="T-1")


def test_capacity_ends_the_long_poll(create_long_poll, incident, transport, receiver):
    send_long_poll = create_long_poll(transport)

    set_capacity(user=receiver, incident_id=incident.id, immediate=3, delayed=0, minor=0)

    assert send_long_poll().json()["incident"]["capacities"][0]["immediate"] == 3


def test_load_reaches_a_crew_that_cannot_see_the_record(
    create_long_poll, put_record, incident, responder, transport, receiver
):
    record = RecordFactory(incident=incident, destination_facility=receiver.facility, triage="delayed")
    set_capacity(user=receiver, incident_id=incident.id, immediate=3, delayed=0, minor=0)
    send_long_poll = create_long_poll(transport)

    put_record(responder, build_edit_payload(record, triage="immediate"))

    page = send_long_poll().json()
    assert page["incident"]["capacities"][0]["load"] == {"immediate": 1, "delayed": 0, "minor": 0}
    assert page["records"] == page["removedIds"] == []


@pytest.mark.parametrize(("role", "expected_status"), [("supervisor", 200), ("receiver", 200), ("responder", 204)])
def test_arrival_report_ends_the_long_poll_of_its_readers(
    request, create_long_poll, incident, receiver, role, expected_status
):
    send_long_poll = create_long_poll(request.getfixturevalue(role))

    report_arrival(receiver, incident)

    assert send_long_poll().status_code == expected_status


def test_arrival_report_wakes_the_changes_of_a_supervisor(
    monkeypatch, create_long_poll, incident, receiver, supervisor
):
    published_topics = []
    monkeypatch.setattr("tagtrail.core.change_events._publish_on_commit", published_topics.extend)
    send_long_poll = create_long_poll(supervisor, "/changes")
    awaited_topics = send_long_poll()[WAIT_TOPICS_HEADER].split()

    report_arrival(receiver, incident)

    assert set(awaited_topics) & set(published_topics)
    assert send_long_poll().json()["incidentIds"] == [str(incident.id)]


def test_cached_arrival_report_is_hidden_from_another_facility(get_feed, incident, receiver, supervisor):
    other_facility = FacilityFactory(organisation=receiver.organisation)
    other_receiver = UserFactory(organisation=receiver.organisation, roles=receiver.roles, facility=other_facility)
    report_arrival(receiver, incident)

    pages = [get_feed(user).json() for user in (supervisor, receiver, other_receiver)]

    assert [len(page["incident"]["arrivalReports"]) for page in pages] == [1, 1, 0]
