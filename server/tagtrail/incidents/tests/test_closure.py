import pytest

from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.tests.factories import build_record_payload


@pytest.fixture
def api_client(create_api_client, supervisor):
    return create_api_client(supervisor)


def test_closure_advances_the_feed(api_client, organisation):
    path = f"/incidents/{IncidentFactory(organisation=organisation).id}"
    cursor = api_client.get(f"{path}/records").json()["cursor"]

    body = api_client.post(f"{path}/close").json()

    feed = api_client.get(f"{path}/records", {"since": cursor}).json()
    assert (body["status"], feed["incident"]) == ("closed", body)
    assert feed["cursor"] != cursor


def test_second_closure_keeps_the_first_time(api_client, organisation):
    path = f"/incidents/{IncidentFactory(organisation=organisation).id}/close"
    closed_at = api_client.post(path).json()["closedAt"]

    assert closed_at is not None
    assert api_client.post(path).json()["closedAt"] == closed_at


def test_refused_write_succeeds_under_its_key_after_reopening(api_client, organisation):
    incident = IncidentFactory(organisation=organisation, closed=True)
    payload, headers = build_record_payload(incident), {"Idempotency-Key": "a"}
    refusal = api_client.put(f"/records/{payload['id']}", payload, headers=headers)

    body = api_client.post(f"/incidents/{incident.id}/reopen").json()
    retry = api_client.put(f"/records/{payload['id']}", payload, headers=headers)

    assert (body["status"], body["closedAt"]) == ("active", None)
    assert (refusal.json()["code"], retry.status_code) == ("incident_closed", 201)
