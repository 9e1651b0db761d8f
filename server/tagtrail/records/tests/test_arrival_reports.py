import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.exceptions import NotFound, PermissionDenied

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import TrackingRecord
from tagtrail.records.services.arrival_report import confirm_arrival, create_arrival_report, resolve_arrival_report
from tagtrail.records.tests.factories import RecordFactory


@pytest.fixture
def record(incident):
    return RecordFactory(incident=incident, tag_number="T-1")


@pytest.fixture
def reporter(organisation, other_facility):
    return UserFactory(organisation=organisation, roles=["receiver"], facility=other_facility)


@pytest.fixture
def report(reporter, incident):
    return create_arrival_report(user=reporter, incident_id=incident.id, report_id=uuid.uuid4(), tag_number="T-1")


@pytest.fixture
def post_report(create_api_client, incident):
    def send_request(user, **fields):
        payload = {"id": uuid.uuid4(), "tagNumber": "T-1", **fields}
        return create_api_client(user).post(f"/incidents/{incident.id}/arrival-reports", payload)

    return send_request


def test_report_normalizes_the_tag(post_report, reporter):
    [body] = post_report(reporter, tagNumber=" t-007 ").json()["arrivalReports"]

    assert (body["tagNumber"], body["facilityId"], body["status"]) == ("T-007", str(reporter.facility_id), "open")


@pytest.mark.parametrize("tag_number", [None, " ", "T" * 65])
def test_invalid_tag_is_refused(post_report, reporter, tag_number):
    assert list(post_report(reporter, tagNumber=tag_number).json()["fields"]) == ["tagNumber"]


def test_report_reads_and_writes_no_record(post_report, reporter, record):
    with CaptureQueriesContext(connection) as queries:
        assert post_report(reporter, tagNumber=record.tag_number).status_code == 201

    assert {TrackingRecord._meta.db_table in query["sql"] for query in queries} == {False}


def test_repeated_id_creates_no_report(post_report, reporter, report):
    assert len(post_report(reporter, id=report.id).json()["arrivalReports"]) == 1


def test_id_of_another_facility_is_refused(post_report, receiver, report):
    assert post_report(receiver, id=report.id).status_code == 403


@pytest.mark.usefixtures("report")
@pytest.mark.parametrize(
    ("user_name", "expected_count"),
    [("supervisor", 1), ("reporter", 1), ("receiver", 0), ("responder", 0), ("transport", 0)],
)
def test_report_visibility(request, create_api_client, user_name, expected_count):
    [incident] = create_api_client(request.getfixturevalue(user_name)).get("/incidents").json()

    assert len(incident["arrivalReports"]) == expected_count


def test_resolution_changes_no_record(supervisor, record, report):
    resolve_arrival_report(user=supervisor, report_id=report.id, status="confirmed")

    assert TrackingRecord.objects.get().revision == record.revision


def test_resolved_report_keeps_its_status(supervisor, report):
    resolve_arrival_report(user=supervisor, report_id=report.id, status="confirmed")

    assert resolve_arrival_report(user=supervisor, report_id=report.id, status="dismissed").status == "confirmed"


def test_repeated_confirmation_logs_each_transition_once(supervisor, record, report):
    for _ in range(2):
        assert confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id).status == "confirmed"

    assert [event.to_status for event in record.status_events.all()] == [
        "awaiting_transport",
        "in_transport",
        "arrived",
    ]


def test_confirmation_reaches_the_feed(create_api_client, incident, supervisor, reporter, record, report):
    confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id)

    page = create_api_client(reporter).get(f"/incidents/{incident.id}/records").json()
    assert [body["status"] for body in page["records"]] == ["arrived"]
    assert page["incident"]["revision"] > page["records"][0]["revision"]


def test_confirmation_cancels_the_notification_of_another_facility(supervisor, record, notification, report):
    confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id)

    assert record.notifications.get(id=notification.id).cancellation_reason == "arrived_elsewhere"
    assert TrackingRecord.objects.get().destination_facility_id == report.facility_id


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [({"tag_number": "T-2"}, NotFound), ({"tag_number": "T-1", "status": "received"}, StaleStatus)],
)
def test_confirmation_refuses_a_mismatched_record(incident, facility, supervisor, report, fields, expected_error):
    record = RecordFactory(incident=incident, destination_facility=facility, **fields)

    with pytest.raises(expected_error):
        confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id)


def test_dismissed_report_moves_no_record(supervisor, record, report):
    resolve_arrival_report(user=supervisor, report_id=report.id, status="dismissed")

    with pytest.raises(StaleStatus):
        confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id)


def test_confirmation_requires_a_supervisor(responder, record, report):
    with pytest.raises(PermissionDenied):
        confirm_arrival(user=responder, report_id=report.id, record_id=record.id)


@pytest.mark.usefixtures("notification")
def test_confirmation_releases_a_unit_that_never_departed(supervisor, record, report):
    confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id)

    assert record.status_events.last().unit is None


@pytest.mark.usefixtures("notification")
def test_confirmation_keeps_a_unit_that_departed(post_transition, supervisor, transport, record, report):
    post_transition(transport, "awaiting_transport", "in_transport")

    confirm_arrival(user=supervisor, report_id=report.id, record_id=record.id)

    assert record.status_events.last().unit == transport.unit
