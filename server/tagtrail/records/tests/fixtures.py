import pytest

from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.tests.factories import RecordFactory


@pytest.fixture
def incident(organisation):
    return IncidentFactory(organisation=organisation)


@pytest.fixture
def put_record(create_api_client):
    def send_request(user, payload, key=None):
        headers = {"Idempotency-Key": key} if key else {}
        return create_api_client(user).put(f"/records/{payload['id']}", payload, headers=headers)

    return send_request


@pytest.fixture
def record(incident):
    return RecordFactory(incident=incident)


@pytest.fixture
def post_assessment(create_api_client):
    def send_request(user, record, payload, key=None):
        headers = {"Idempotency-Key": key} if key else {}
        return create_api_client(user).post(f"/records/{record.id}/assessments", payload, headers=headers)

    return send_request
