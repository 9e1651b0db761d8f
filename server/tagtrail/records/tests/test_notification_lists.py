import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.models import TrackingRecord
from tagtrail.records.tests.factories import AssessmentFactory, NotificationFactory

ID_AND_TIME_FIELDS = {"id", "recordId", "incidentId", "facilityId", "sentAt", "deliveredAt", "cancelledAt"}


@pytest.fixture
def get_inbox(create_api_client, receiver):
    client = create_api_client(receiver)
    return lambda: client.get("/notifications", {"facilityId": receiver.facility_id}).json()


def test_facility_list_spans_incidents_newest_first(get_inbox, facility, other_facility):
    notifications = NotificationFactory.create_batch(2, facility=facility)
    NotificationFactory(facility=other_facility)

    assert [body["id"] for body in get_inbox()] == [str(notification.id) for notification in reversed(notifications)]


def test_facility_list_omits_foreign_and_long_closed_incidents(get_inbox, facility, organisation):
    closed_at = timezone.now() - timedelta(days=8)
    for incident in (IncidentFactory(), IncidentFactory(organisation=organisation, closed=True, closed_at=closed_at)):
        NotificationFactory(facility=facility, record__incident=incident)

    assert get_inbox() == []


def test_former_destination_keeps_only_tag_triage_status_and_reason(
    get_inbox, post_notification, responder, transport, facility, other_facility, record
):
    TrackingRecord.objects.update(tag_number="T-1", triage="minor")
    assessment_ids = [AssessmentFactory(record=record).id]
    post_notification(responder, facility, unitId=transport.unit_id, assessmentIds=assessment_ids)
    post_notification(responder, other_facility)

    [body] = get_inbox()

    values = {name: value for name, value in body.items() if value and name not in ID_AND_TIME_FIELDS}
    assert values == {"tagNumber": "T-1", "triage": "minor", "status": "cancelled", "cancellationReason": "redirected"}


def test_former_destination_loses_the_record(create_api_client, post_reply, receiver, record):
    post_reply("diverted", "CT down")
    client = create_api_client(receiver)

    feed = client.get(f"/incidents/{record.incident_id}/records").json()

    assert (feed["records"], feed["removedIds"]) == ([], [str(record.id)])
    assert client.get("/notifications", {"recordId": record.id}).status_code == 404


def test_possible_duplicate_is_listed_under_its_scanned_tag(get_inbox, facility):
    NotificationFactory(facility=facility, record__duplicate_tag_number="T-1")

    assert get_inbox()[0]["tagNumber"] == "T-1"


def test_record_list_is_newest_first(create_api_client, post_notification, transport, other_facility, notification):
    post_notification(transport, other_facility)

    response = create_api_client(transport).get("/notifications", {"recordId": notification.record_id})

    assert [body["status"] for body in response.json()] == ["pending", "cancelled"]


@pytest.mark.parametrize("query", [{}, {"recordId": "1x"}, {"recordId": uuid.uuid4(), "facilityId": uuid.uuid4()}])
def test_requires_exactly_one_valid_filter(create_api_client, responder, query):
    assert create_api_client(responder).get("/notifications", query).json()["code"] == "validation_error"


def test_audits_the_read(get_inbox, receiver, notification, record):
    get_inbox()

    event = AuditEvent.objects.get(action=AuditAction.NOTIFICATION_READ)
    assert (event.user_id, event.incident_id, event.record_ids) == (receiver.id, record.incident_id, [record.id])


@pytest.mark.parametrize("notification_count", [1, 20])
def test_query_count_is_constant(get_inbox, facility, incident, notification_count, django_assert_num_queries):
    NotificationFactory.create_batch(notification_count, facility=facility, record__incident=incident)

    with django_assert_num_queries(4):
        assert len(get_inbox()) == notification_count
