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
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.models import RecordStatus
from tagtrail.records.tests.factories import (
    NotificationFactory,
    PhotoFactory,
    RecordFactory,
    build_assessment_payload,
    build_edit_payload,
    build_notification_payload,
    build_photo_form,
    build_photo_payload,
    build_record_payload,
    build_status_event_payload,
)
from tagtrail.sync.tests.factories import build_batch

FIELD_USERS = {"responder", "supervisor", "partner_supervisor"}
PARTICIPANTS = FIELD_USERS | {"transport", "receiver", "other_transport", "other_receiver"}

# route, allowed users, their status, the status of every other user
ACCESS_MATRIX = [
    ("read_feed", PARTICIPANTS, 200, 404),
    ("create_incident", {"supervisor", "partner_supervisor", "external_supervisor"}, 201, 403),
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
    ("request_transport", FIELD_USERS, 200, 403),
    ("release_on_site", FIELD_USERS, 200, 403),
    ("depart", FIELD_USERS | {"transport"}, 200, 403),
    ("arrive", FIELD_USERS | {"transport"}, 200, 403),
    ("receive", {"receiver"}, 200, 403),
    ("discharge", {"receiver"}, 200, 403),
    ("notify_registered", FIELD_USERS, 201, 403),
    ("notify_awaiting_transport", FIELD_USERS | {"transport"}, 201, 403),
    ("notify_in_transport", FIELD_USERS | {"transport"}, 201, 403),
    ("confirm", {"receiver"}, 200, 403),
    ("divert", {"receiver"}, 200, 403),
    ("list_record_notifications", FIELD_USERS | {"transport", "receiver"}, 200, 404),
    ("list_facility_notifications", FIELD_USERS | {"receiver"}, 200, 404),
    ("set_capacity", {"receiver", "other_receiver"}, 200, 403),
    ("report_arrival", {"receiver", "other_receiver"}, 201, 403),
    ("confirm_arrival_report", {"supervisor", "partner_supervisor"}, 200, 403),
    ("dismiss_arrival_report", {"supervisor", "partner_supervisor"}, 200, 403),
    ("read_summary", {"supervisor", "partner_supervisor"}, 200, 404),
    ("close_incident", {"supervisor"}, 200, 403),
    ("reopen_incident", {"supervisor"}, 200, 403),
]
ACTIVE_INCIDENT_WRITE_ACTIONS = {
    "create_record": AuditAction.RECORD_CREATED,
    "create_record_in_batch": AuditAction.RECORD_CREATED,
    "change_triage": AuditAction.RECORD_UPDATED,
    "delete_record": AuditAction.RECORD_DELETED,
    "assign_unit": AuditAction.UNIT_ASSIGNED,
    "create_assessment": AuditAction.ASSESSMENT_CREATED,
    "create_photo": AuditAction.PHOTO_CREATED,
    "request_transport": AuditAction.STATUS_CHANGED,
    "discharge": AuditAction.STATUS_CHANGED,
    "notify_registered": AuditAction.NOTIFICATION_SENT,
    "confirm": AuditAction.NOTIFICATION_CONFIRMED,
    "divert": AuditAction.NOTIFICATION_DIVERTED,
    "set_capacity": AuditAction.CAPACITY_STATED,
    "report_arrival": AuditAction.ARRIVAL_REPORTED,
    "confirm_arrival_report": AuditAction.ARRIVAL_CONFIRMED,
    "dismiss_arrival_report": AuditAction.ARRIVAL_DISMISSED,
}
WRITE_ACTIONS = ACTIVE_INCIDENT_WRITE_ACTIONS | {
    "create_incident": AuditAction.INCIDENT_CREATED,
    "close_incident": AuditAction.INCIDENT_CLOSED,
    "reopen_incident": AuditAction.INCIDENT_REOPENED,
}
RECEIVER_ROUTES = {route for route, allowed_users, *_ in ACCESS_MATRIX if "supervisor" not in allowed_users}


@pytest.fixture
def partner_supervisor(incident):
    user = UserFactory(roles=["supervisor"])
    incident.participants.add(user.organisation)
    return user


@pytest.fixture
def allowed_user(route, supervisor, receiver):
    return receiver if route in RECEIVER_ROUTES else supervisor


@pytest.fixture
def users_by_name(organisation, responder, transport, receiver, supervisor, partner_supervisor):
    create_member = partial(UserFactory, organisation=organisation)
    return {
        "responder": responder,
        "transport": transport,
        "receiver": receiver,
        "supervisor": supervisor,
        "partner_supervisor": partner_supervisor,
        "other_transport": create_member(roles=["transport"], unit=UnitFactory(organisation=organisation)),
        "other_receiver": create_member(roles=["receiver"], facility=FacilityFactory(organisation=organisation)),
        "no_role": create_member(unit=transport.unit, facility=receiver.facility),
        "external_supervisor": UserFactory(roles=["supervisor"]),
    }


@pytest.fixture
def handover_requests_by_route(incident, responder, transport, receiver):
    facility = receiver.facility
    create_record = partial(
        RecordFactory, incident=incident, created_by=responder, unit=transport.unit, destination_facility=facility
    )
    records = {status: create_record(status=status) for status in RecordStatus.values}
    notification = NotificationFactory(record=records["in_transport"], facility=facility)
    report = incident.arrival_reports.create(
        facility=facility, tag_number="T-1", reported_by=receiver, reported_at=incident.started_at
    )

    def build_transition(from_status, to_status, **fields):
        payload = build_status_event_payload(from_status, to_status, **fields)
        return ("POST", f"/records/{records[from_status].id}/status-events", payload)

    def build_notification(status):
        return ("POST", "/notifications", build_notification_payload(records[status], facility))

    return {
        "request_transport": build_transition("registered", "awaiting_transport", facilityId=str(facility.id)),
        "release_on_site": build_transition("registered", "discharged", disposition="treated_released"),
        "depart": build_transition("awaiting_transport", "in_transport"),
        "arrive": build_transition("in_transport", "arrived"),
        "receive": build_transition("arrived", "received"),
        "discharge": build_transition("received", "discharged", disposition="admitted"),
        "notify_registered": build_notification("registered"),
        "notify_awaiting_transport": build_notification("awaiting_transport"),
        "notify_in_transport": build_notification("in_transport"),
        "confirm": ("POST", f"/notifications/{notification.id}/reply", {"status": "confirmed"}),
        "divert": ("POST", f"/notifications/{notification.id}/reply", {"status": "diverted", "reply": "CT down"}),
        "set_capacity": ("PUT", f"/incidents/{incident.id}/capacity", {"immediate": 1, "delayed": 2, "minor": 3}),
        "report_arrival": (
            "POST",
            f"/incidents/{incident.id}/arrival-reports",
            {"id": str(uuid.uuid4()), "tagNumber": "T-2"},
        ),
        "confirm_arrival_report": ("POST", f"/arrival-reports/{report.id}/resolution", {"status": "confirmed"}),
        "dismiss_arrival_report": ("POST", f"/arrival-reports/{report.id}/resolution", {"status": "dismissed"}),
        "list_record_notifications": ("GET", f"/notifications?recordId={notification.record_id}", None),
        "list_facility_notifications": ("GET", f"/notifications?facilityId={facility.id}", None),
    }


@pytest.fixture
def requests_by_route(incident, responder, transport, receiver, handover_requests_by_route):
    record = RecordFactory(
        incident=incident, created_by=responder, unit=transport.unit, destination_facility=receiver.facility
    )
    photo = PhotoFactory(record=record)
    new_record = build_record_payload(incident)
    closed_incident = IncidentFactory(
        organisation=incident.organisation, closed=True, other_participants=incident.participants.all()
    )
    return handover_requests_by_route | {
        "read_summary": ("GET", f"/incidents/{incident.id}/summary", None),
        "close_incident": ("POST", f"/incidents/{incident.id}/close", None),
        "reopen_incident": ("POST", f"/incidents/{closed_incident.id}/reopen", None),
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


@pytest.mark.parametrize("route", ACTIVE_INCIDENT_WRITE_ACTIONS)
def test_closed_incident_refuses_write(create_api_client, allowed_user, requests_by_route, route):
    Incident.objects.update(status=IncidentStatus.CLOSED)

    result = send_request(create_api_client(allowed_user), *requests_by_route[route])

    assert (result["status"], result["body"]["code"]) == (403, "incident_closed")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("route", "audit_action"), WRITE_ACTIONS.items())
def test_write_sent_ten_times_applies_once(create_api_client, allowed_user, requests_by_route, route, audit_action):
    senders = [partial(send_request, create_api_client(allowed_user), *requests_by_route[route]) for _ in range(10)]

    results = run_concurrently(senders[:7]) + [send() for send in senders[7:]]

    assert results[0]["status"] in {200, 201, 204}
    assert results == [results[0]] * 10
    assert AuditEvent.objects.filter(action=audit_action, user_id=allowed_user.id).count() == 1
