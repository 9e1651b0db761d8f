"""Each count includes the device session lookup, and for a write its four savepoint statements."""

import pytest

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


def test_batch_of_edits_and_creations(api_client, incident, records, django_assert_num_queries):
    edits = [build_edit_payload(record, notes="Stable") for record in records]
    creations = [build_record_payload(incident, tagNumber=f"T-{index}") for index in range(len(records))]

    with django_assert_num_queries(18):
        response = api_client.post("/records/batch", build_batch(edits + creations))

    assert {result["status"] for result in response.json()} == {200, 201}


def test_feed_loads_records_only_on_a_cache_miss(api_client, incident, django_assert_num_queries):
    with django_assert_num_queries(10):
        api_client.get(f"/incidents/{incident.id}/records")
    with django_assert_num_queries(5):
        api_client.get(f"/incidents/{incident.id}/records")


def test_idle_feed(api_client, incident, django_assert_num_queries):
    cursor = api_client.get(f"/incidents/{incident.id}/records").json()["cursor"]

    with django_assert_num_queries(3):
        api_client.get(f"/incidents/{incident.id}/records", {"since": cursor})
