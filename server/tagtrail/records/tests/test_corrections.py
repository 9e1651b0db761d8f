import pytest
from django.db import DatabaseError, connection
from rest_framework.exceptions import PermissionDenied, ValidationError

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.incidents.exceptions import IncidentClosed
from tagtrail.incidents.models import Incident
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import Correction, Observation, StatusEvent
from tagtrail.records.services.correction import void_latest_status_event
from tagtrail.records.tests.factories import build_edit_payload
from tagtrail.reports.selectors import get_incident_summary


@pytest.fixture
def void_event(supervisor, record):
    def void_status_event(event=None, user=supervisor, reason="Wrong patient"):
        event = event or record.status_events.exclude_voided().last()
        void_latest_status_event(user=user, record_id=record.id, status_event_id=event.id, reason=reason)
        record.refresh_from_db()

    return void_status_event


@pytest.fixture
def departure(post_transition, transport, record, notification):
    post_transition(transport, "awaiting_transport", "in_transport")
    return record.status_events.last()


def test_correction_reaches_the_feed(create_api_client, void_event, incident, supervisor, transport, departure):
    client = create_api_client(transport)
    cursor = client.get(f"/incidents/{incident.id}/records").json()["cursor"]

    void_event(departure, reason=" Wrong patient ")

    [body] = client.get(f"/incidents/{incident.id}/records", {"since": cursor}).json()["records"]
    assert (body["status"], body["version"]) == ("awaiting_transport", 1)
    assert [
        (bool(event["voidedAt"]), event["voidedByName"], event["voidReason"]) for event in body["statusEvents"]
    ] == [
        (False, None, None),
        (True, supervisor.display_name, "Wrong patient"),
    ]


def test_repeated_correction_applies_once(void_event, record, departure):
    void_event(departure)
    void_event(departure)

    assert record.status == "awaiting_transport"
    assert AuditEvent.objects.get(action=AuditAction.STATUS_EVENT_VOIDED).record_ids == [record.id]


@pytest.mark.usefixtures("departure")
def test_earlier_event_is_refused(void_event, record):
    with pytest.raises(StaleStatus):
        void_event(record.status_events.first())


@pytest.mark.parametrize("reason", ["", "  ", "x" * 201])
def test_invalid_reason_is_refused(void_event, departure, reason):
    with pytest.raises(ValidationError):
        void_event(departure, reason=reason)


@pytest.mark.parametrize("role", ["responder", "transport", "receiver"])
def test_other_role_is_refused(request, void_event, departure, role):
    with pytest.raises(PermissionDenied):
        void_event(departure, user=request.getfixturevalue(role))


def test_external_supervisor_is_refused(void_event, departure):
    with pytest.raises(PermissionDenied):
        void_event(departure, user=UserFactory(roles=["supervisor"]))


def test_closed_incident_is_refused(void_event, departure):
    Incident.objects.update(status="closed")

    with pytest.raises(IncidentClosed):
        void_event(departure)


@pytest.mark.usefixtures("notification")
def test_return_to_registered_cancels_the_handover(void_event, record):
    void_event()

    assert (record.status, record.destination_facility) == ("registered", None)
    assert record.notifications.get().cancellation_reason == "corrected"


@pytest.mark.usefixtures("notification")
def test_record_that_left_registered_is_not_deletable(create_api_client, void_event, supervisor, record):
    void_event()

    assert create_api_client(supervisor).delete(f"/records/{record.id}").status_code == 403


@pytest.mark.usefixtures("departure")
@pytest.mark.parametrize(
    ("replies", "expected_status", "expected_notification_status", "has_destination"),
    [
        ([], "in_transport", "pending", True),
        (["confirmed"], "in_transport", "confirmed", True),
        (["diverted"], "awaiting_transport", "diverted", False),
    ],
)
def test_voided_arrival_restores_the_handover(
    void_event,
    post_reply,
    post_transition,
    transport,
    record,
    facility,
    other_facility,
    replies,
    expected_status,
    expected_notification_status,
    has_destination,
):
    for status in replies:
        post_reply(status, "Reply")
    assert post_transition(transport, "in_transport", "arrived", facilityId=other_facility.id).status_code == 200

    void_event()

    assert (record.status, record.notifications.get().status) == (expected_status, expected_notification_status)
    assert record.destination_facility == (facility if has_destination else None)


def test_voided_arrival_restores_a_destination_without_notification(
    void_event, post_transition, responder, record, facility, other_facility
):
    post_transition(responder, "registered", "awaiting_transport", facilityId=facility.id)
    post_transition(responder, "awaiting_transport", "in_transport")
    post_transition(responder, "in_transport", "arrived", facilityId=other_facility.id)

    void_event()

    assert (record.status, record.destination_facility) == ("in_transport", facility)


def test_voided_transition_can_be_logged_again(void_event, post_transition, transport, departure):
    void_event(departure)

    assert post_transition(transport, "awaiting_transport", "in_transport").json()["status"] == "in_transport"


def test_retry_of_a_voided_event_changes_nothing(void_event, post_transition, transport, departure):
    void_event(departure)

    response = post_transition(transport, "awaiting_transport", "in_transport", id=departure.id)

    assert response.json()["status"] == "awaiting_transport"


def test_voided_duplicate_counts_again(void_event, post_transition, supervisor, incident):
    post_transition(supervisor, "registered", "discharged", disposition="duplicate")

    void_event()

    assert get_incident_summary(supervisor, incident.id).people.by_status["registered"] == 1


@pytest.mark.parametrize("statement", ["UPDATE {} SET created_by_id = created_by_id", "DELETE FROM {}"])
@pytest.mark.parametrize("model", [StatusEvent, Correction, Observation])
def test_history_is_append_only(void_event, put_record, responder, record, departure, model, statement):
    put_record(responder, build_edit_payload(record, triage="minor"))
    void_event(departure)

    with connection.cursor() as cursor, pytest.raises(DatabaseError, match="Cannot update or delete"):
        cursor.execute(statement.format(model._meta.db_table))
