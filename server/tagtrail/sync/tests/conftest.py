import uuid

import pytest
from django.utils import timezone

from tagtrail.records.tests.factories import RecordFactory
from tagtrail.records.tests.fixtures import incident, put_record  # noqa: F401


@pytest.fixture
def get_feed(create_api_client, incident):  # noqa: F811
    def send_request(user, since=None):
        return create_api_client(user).get(f"/incidents/{incident.id}/records", {"since": since} if since else {})

    return send_request


@pytest.fixture
def notify_facility(create_api_client, responder, transport, receiver):
    """Return a function by which `responder` sends a new record to `receiver` with the unit of `transport`."""

    def send_notification(record_incident):
        record = RecordFactory(incident=record_incident)
        payload = {
            "id": uuid.uuid4(),
            "recordId": record.id,
            "facilityId": receiver.facility_id,
            "unitId": transport.unit_id,
            "etaMinutes": 10,
            "assessmentIds": [],
            "sentAt": timezone.now(),
        }
        assert create_api_client(responder).post("/notifications", payload).status_code == 201
        return record

    return send_notification
