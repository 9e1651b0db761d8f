import pytest

from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.tests.factories import build_notification_payload, build_status_event_payload
from tagtrail.records.tests.fixtures import incident, post_assessment, put_record, record  # noqa: F401


@pytest.fixture
def facility(receiver):
    return receiver.facility


@pytest.fixture
def other_facility(organisation):
    return FacilityFactory(organisation=organisation)


@pytest.fixture
def post_transition(create_api_client, record):  # noqa: F811
    def send_request(user, from_status, to_status, **fields):
        payload = build_status_event_payload(from_status, to_status, **fields)
        return create_api_client(user).post(f"/records/{record.id}/status-events", payload)

    return send_request


@pytest.fixture
def post_notification(create_api_client, record):  # noqa: F811
    def send_request(user, facility, **fields):
        return create_api_client(user).post("/notifications", build_notification_payload(record, facility, **fields))

    return send_request


@pytest.fixture
def notification(post_notification, responder, transport, facility, record):  # noqa: F811
    """A pending notification that makes `record` await the unit of `transport` to the facility of `receiver`."""
    post_notification(responder, facility, unitId=transport.unit_id)
    return record.notifications.get()


@pytest.fixture
def post_reply(create_api_client, receiver, notification):
    def send_request(status, reply=None, key=None):
        headers = {"Idempotency-Key": key} if key else {}
        payload = {"status": status, "reply": reply}
        return create_api_client(receiver).post(f"/notifications/{notification.id}/reply", payload, headers=headers)

    return send_request
