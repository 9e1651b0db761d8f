from datetime import timedelta
from uuid import uuid4

import pytest
from django.urls import reverse
from django.utils import timezone

from tagtrail.accounts.idle import BACKGROUND_HEADER, LAST_ACTIVITY_SESSION_KEY
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.console.inbox.views import PAGE_SIZE
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.services.notification import send_notification
from tagtrail.records.services.status_event import create_status_event
from tagtrail.records.tests.factories import AssessmentFactory, NotificationFactory, PhotoFactory, RecordFactory

PATIENT_FIELDS = {
    "record__tag_number": "T-1012",
    "record__last_name": "Reyes",
    "record__chief_complaint": "Slurred speech",
}


@pytest.fixture(autouse=True)
def sign_in_receiver(client, receiver):
    client.force_login(receiver)


@pytest.fixture
def record(receiver):
    return NotificationFactory(facility=receiver.facility, **PATIENT_FIELDS).record


def refresh_inbox(client, **filters):
    data = {"section": "incoming", "page": 1, "alerts_since": timezone.now().isoformat(), **filters}
    return client.post(reverse("console:inbox"), data, headers={BACKGROUND_HEADER: "1"})


def get_listed_records(response):
    return [entry.record for entry in response.context["entries"]]


def redirect_record(user, record):
    facility = FacilityFactory(organisation=user.organisation, name="Northside")
    send_notification(user=user, notification_id=uuid4(), record_id=record.id, facility_id=facility.id, eta_minutes=5)


def route_record(user, facility):
    record = RecordFactory(incident__organisation=user.organisation)
    create_status_event(
        user=user,
        record_id=record.id,
        event_id=uuid4(),
        from_status="registered",
        to_status="awaiting_transport",
        facility_id=facility.id,
    )
    return record


@pytest.mark.parametrize("role", ["responder", "transport", "supervisor"])
def test_refuses_other_roles(client, request, role, record):
    client.force_login(request.getfixturevalue(role))

    assert client.get(reverse("console:inbox")).status_code == 403
    assert client.get(reverse("console:inbox-details", args=[record.id])).status_code == 403


def test_orders_by_due_time_across_incidents_with_unnotified_records_last(client, receiver, responder):
    unnotified_record = route_record(responder, receiver.facility)
    second = NotificationFactory(facility=receiver.facility, eta_minutes=10)
    first = NotificationFactory(
        facility=receiver.facility, eta_minutes=20, sent_at=timezone.now() - timedelta(minutes=15)
    )

    assert get_listed_records(client.get(reverse("console:inbox"))) == [first.record, second.record, unnotified_record]


def test_omits_other_facilities_even_for_a_receiver_who_is_a_supervisor(client, receiver):
    receiver.roles.append("supervisor")
    receiver.save()
    NotificationFactory(facility__organisation=receiver.organisation)
    NotificationFactory()

    assert get_listed_records(refresh_inbox(client)) == []


def test_omits_incident_that_the_organisation_left(client, record):
    record.incident.participants.clear()

    assert "T-1012" not in refresh_inbox(client).text


def test_bounds_page_size_and_query_count(client, receiver, record, django_assert_max_num_queries):
    NotificationFactory.create_batch(PAGE_SIZE, facility=receiver.facility, record__incident=record.incident)

    with django_assert_max_num_queries(PAGE_SIZE + 5):
        response = refresh_inbox(client)

    assert len(get_listed_records(response)) == PAGE_SIZE
    assert len(get_listed_records(refresh_inbox(client, page=2))) == 1


@pytest.mark.parametrize(("query", "expected_count"), [("t1012", 1), ("RÉY", 1), ("reyes 1013", 0)])
def test_filters_by_tag_or_name(client, record, query, expected_count):
    assert len(get_listed_records(refresh_inbox(client, query=query))) == expected_count


def test_former_destination_keeps_only_tag_triage_and_reason(client, responder, record):
    redirect_record(responder, record)

    content = refresh_inbox(client).text + client.get(reverse("console:inbox-details", args=[record.id])).text

    assert "T-1012" in content
    assert "Going to another facility" in content
    assert [text for text in ("Reyes", "Slurred", "Northside") if text in content] == []


def test_alerts_for_new_and_cancelled_patients_in_any_section(client, receiver, responder, record):
    alerts_since = timezone.now().isoformat()
    NotificationFactory(facility=receiver.facility, sent_at=timezone.now() - timedelta(hours=1))
    route_record(responder, receiver.facility)
    redirect_record(responder, record)

    alert = refresh_inbox(client, section="received", alerts_since=alerts_since).context["alert"]

    assert (alert.new_count, alert.cancelled_count) == (2, 1)
    assert refresh_inbox(client, alerts_since=alert.latest_at.isoformat()).context["alert"] is None


def test_idle_inbox_alerts_without_identity_actions_or_filter(client, record):
    session = client.session
    session[LAST_ACTIVITY_SESSION_KEY] = 0
    session.save()

    content = refresh_inbox(client, query="okafor", alerts_since=record.created_at.isoformat()).text

    assert "T-1012" in content
    assert "1 new patient" in content
    assert [text for text in ("Reyes", "Slurred", "hx-post", "hx-get") if text in content] == []
    assert client.get(reverse("console:inbox-details", args=[record.id])).status_code == 302


def test_details_show_assessments_and_photos(client, record):
    AssessmentFactory(record=record)
    photo = PhotoFactory(record=record)

    content = client.get(reverse("console:inbox-details", args=[record.id])).text

    assert "Stroke assessment" in content
    assert str(photo.id) in content


def test_audits_listed_records(client, record):
    client.get(reverse("console:inbox"))

    assert AuditEvent.objects.get(action=AuditAction.RECORD_READ).record_ids == [record.id]
