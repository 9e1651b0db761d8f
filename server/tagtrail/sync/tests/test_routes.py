"""Properties that every API route shares. A new route adds a row to `requests_by_route` and to each table."""

import json
import uuid
from functools import partial

import pytest
from rest_framework.test import APIClient

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.core.tests.concurrency import run_concurrently
from tagtrail.incidents.models import Incident, IncidentStatus
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.tests.factories import (
    PhotoFactory,
    RecordFactory,
    build_assessment_payload,
    build_edit_payload,
    build_photo_form,
    build_photo_payload,
    build_record_payload,
)
from tagtrail.sync.tests.factories import build_batch

FIELD_USERS = {"responder", "supervisor"}
PARTICIPANTS = FIELD_USERS | {"transport", "receiver", "other_transport", "other_receiver"}

# route, allowed users, their status, the status of every other user
ACCESS_MATRIX = [
    ("read_feed", PARTICIPANTS, 200, 404),
    ("create_incident", {"supervisor", "external_supervisor"}, 201, 403),
    ("create_record", FIELD_USERS, 201, 403),
    ("create_record_in_batch", FIELD_USERS, 201, 403),
    ("change_triage", FIELD_USERS, 200, 403),
    ("edit_vitals", FIELD_USERS | {"transport"}, 200, 403),
    ("delete_record", FIELD_USERS, 204, 403),
    ("assign_unit", FIELD_USERS, 200, 403),
    ("create_assessment", FIELD_USERS | {"transport"}, 201, 403),
    ("create_photo", FIELD_USERS, 201, 403),
    ("read_photo_file", FIELD_USERS | {"transport", "receiver"}, 200, 404),
    ("read_photo_thumbnail", FIELD_USERS | {"transport", "receiver"}, 200, 404),
]
RECORD_WRITE_ACTIONS = {
    "create_record": AuditAction.RECORD_CREATED,
    "create_record_in_batch": AuditAction.RECORD_CREATED,
    "change_triage": AuditAction.RECORD_UPDATED,
    "delete_record": AuditAction.RECORD_DELETED,
    "assign_unit": AuditAction.UNIT_ASSIGNED,
    "create_assessment": AuditAction.ASSESSMENT_CREATED,
    "create_photo": AuditAction.PHOTO_CREATED,
}
WRITE_ACTIONS = RECORD_WRITE_ACTIONS | {"create_incident": AuditAction.INCIDENT_CREATED}


@pytest.fixture
def users_by_name(organisation, responder, transport, receiver, supervisor):
    create_member = partial(UserFactory, organisation=organisation)
    return {
        "responder": responder,
        "transport": transport,
        "receiver": receiver,
        "supervisor": supervisor,
        "other_transport": create_member(roles=["transport"], unit=UnitFactory(organisation=organisation)),
        "other_receiver": create_member(roles=["receiver"], facility=FacilityFactory(organisation=organisation)),
        "no_role": create_member(unit=transport.unit, facility=receiver.facility),
        "external_supervisor": UserFactory(roles=["supervisor"]),
    }


@pytest.fixture
def requests_by_route(incident, responder, transport, receiver):
    record = RecordFactory(
        incident=incident, created_by=responder, unit=transport.unit, destination_facility=receiver.facility
    )
    photo = PhotoFactory(record=record)
    new_record = build_record_payload(incident)
    return {
        "read_feed": ("GET", f"/incidents/{incident.id}/records", None),
        "create_incident": ("POST", "/incidents", {"id": str(uuid.uuid4()), "name": "Flood", "type": "evacuation"}),
        "create_record": ("PUT", f"/records/{new_record['id']}", new_record),
        "create_record_in_batch": ("POST", "/records/batch", build_batch([new_record])),
        "change_triage": ("PUT", f"/records/{record.id}", build_edit_payload(record, triage="minor")),
        "edit_vitals": ("PUT", f"/records/{record.id}", build_edit_payload(record, vitals={"hr": 80})),
        "delete_record": ("DELETE", f"/records/{record.id}", None),
        "assign_unit": ("POST", f"/records/{record.id}/assignment", {"unitId": None}),
        "create_assessment": ("POST", f"/records/{record.id}/assessments", build_assessment_payload()),
        "create_photo": ("POST", "/photos", build_photo_payload(record)),
        "read_photo_file": ("GET", f"/photos/{photo.id}/file", None),
        "read_photo_thumbnail": ("GET", f"/photos/{photo.id}/thumbnail", None),
    }


def send_request(client, method, path, payload):
    """Return the `{status, body}` of the response, or of a batch's only item."""
    headers = {"Idempotency-Key": "a"}
    if path == "/photos":
        response = client.post(path, build_photo_form(payload), format="multipart", headers=headers)
    else:
        content = json.dumps(payload) if payload else ""
        response = client.generic(method, path, content, "application/json", headers=headers)
    if path == "/records/batch" and response.status_code == 200:
        return response.json()[0]
    return {"status": response.status_code, "body": response.getvalue() if response.streaming else response.data}


@pytest.mark.parametrize("user_name", sorted(PARTICIPANTS | {"no_role", "external_supervisor"}))
@pytest.mark.parametrize(("route", "allowed_users", "allowed_status", "denied_status"), ACCESS_MATRIX)
def test_access(
    create_api_client, users_by_name, requests_by_route, user_name, route, allowed_users, allowed_status, denied_status
):
    result = send_request(create_api_client(users_by_name[user_name]), *requests_by_route[route])

    assert result["status"] == (allowed_status if user_name in allowed_users else denied_status)


def test_every_route_requires_a_token(requests_by_route):
    list_requests = [("GET", path, None) for path in ("/incidents", "/facilities", "/units")]

    results = [send_request(APIClient(), *request) for request in [*list_requests, *requests_by_route.values()]]

    assert {(result["status"], result["body"]["code"]) for result in results} == {(401, "not_authenticated")}


@pytest.mark.parametrize("route", RECORD_WRITE_ACTIONS)
def test_closed_incident_refuses_write(create_api_client, supervisor, requests_by_route, route):
    Incident.objects.update(status=IncidentStatus.CLOSED)

    result = send_request(create_api_client(supervisor), *requests_by_route[route])

    assert (result["status"], result["body"]["code"]) == (403, "incident_closed")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("route", "audit_action"), WRITE_ACTIONS.items())
def test_write_sent_ten_times_applies_once(create_api_client, supervisor, requests_by_route, route, audit_action):
    senders = [partial(send_request, create_api_client(supervisor), *requests_by_route[route]) for _ in range(10)]

    results = run_concurrently(senders[:7]) + [send() for send in senders[7:]]

    assert results[0]["status"] in {200, 201, 204}
    assert results == [results[0]] * 10
    assert AuditEvent.objects.filter(action=audit_action, user_id=supervisor.id).count() == 1
