"""Each count includes the device session lookup, and for a write its four savepoint statements."""

import uuid

import pytest

from tagtrail.records.services.arrival_report import create_arrival_report
from tagtrail.records.services.capacity import set_capacity
from tagtrail.records.tests.factories import (
    AssessmentFactory,
    NotificationFactory,
    PhotoFactory,
    RecordFactory,
    StatusEventFactory,
    build_edit_payload,
    build_record_payload,
)
from tagtrail.sync.tests.factories import build_batch

pytestmark = pytest.mark.parametrize("record_count", [1, 50])


@pytest.fixture
def api_client(create_api_client, responder):
    return create_api_client(responder)


@pytest.fixture(autouse=True)
def records(incident, supervisor, record_count):
    records = RecordFactory.create_batch(record_count, incident=incident, created_by=supervisor)
    for record in records:
        AssessmentFactory(record=record)
        PhotoFactory(record=record)
        StatusEventFactory(record=record)
        NotificationFactory(record=record, replied_by=supervisor)
    return records


@pytest.fixture
def facility_statements(incident, receiver, records):
    incident.records.update(destination_facility=receiver.facility)
    set_capacity(user=receiver, incident_id=incident.id, immediate=1, delayed=2, minor=3)
    create_arrival_report(user=receiver, incident_id=incident.id, report_id=uuid.uuid4(), tag_number="T-1")


def test_batch_of_edits_and_creations(api_client, incident, records, django_assert_num_queries):
    edits = [build_edit_payload(record, vitals={"hr": 80}) for record in records]
    creations = [build_record_payload(incident, tagNumber=f"T-{index}") for index in range(len(records))]

    with django_assert_num_queries(24):
        response = api_client.post("/records/batch", build_batch(edits + creations))

    assert {result["status"] for result in response.json()} == {200, 201}


def test_feed_loads_records_only_on_a_cache_miss(api_client, incident, django_assert_num_queries):
    with django_assert_num_queries(13):
        api_client.get(f"/incidents/{incident.id}/records")
    with django_assert_num_queries(4):
        api_client.get(f"/incidents/{incident.id}/records")


@pytest.mark.usefixtures("facility_statements")
def test_feed_reads_unchanged_facility_statements_once(
    create_api_client, supervisor, incident, django_assert_num_queries
):
    api_client = create_api_client(supervisor)
    expected_page = api_client.get(f"/incidents/{incident.id}/records").json()

    with django_assert_num_queries(4):
        assert api_client.get(f"/incidents/{incident.id}/records").json() == expected_page


def test_idle_feed(api_client, incident, django_assert_num_queries):
    cursor = api_client.get(f"/incidents/{incident.id}/records").json()["cursor"]

    with django_assert_num_queries(2):
        api_client.get(f"/incidents/{incident.id}/records", {"since": cursor})


@pytest.mark.usefixtures("facility_statements")
def test_idle_long_poll_reads_no_facility_statement(create_api_client, supervisor, incident, django_assert_num_queries):
    api_client = create_api_client(supervisor)
    cursor = api_client.get(f"/incidents/{incident.id}/records").json()["cursor"]

    with django_assert_num_queries(2):
        response = api_client.get(f"/incidents/{incident.id}/records", {"since": cursor, "wait": "true"})

    assert response.status_code == 204


@pytest.mark.usefixtures("facility_statements")
def test_batch_that_changes_a_load(api_client, records, django_assert_num_queries):
    edits = [build_edit_payload(record, triage="minor") for record in records]

    with django_assert_num_queries(26):
        api_client.post("/records/batch", build_batch(edits))
