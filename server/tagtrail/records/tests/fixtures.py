import pytest

from tagtrail.incidents.tests.factories import IncidentFactory


@pytest.fixture
def incident(organisation):
    return IncidentFactory(organisation=organisation)


@pytest.fixture
def put_record(create_api_client):
    def put(user, payload, key=None):
        headers = {"Idempotency-Key": key} if key else {}
        return create_api_client(user).put(f"/records/{payload['id']}", payload, headers=headers)

    return put
