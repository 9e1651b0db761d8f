from datetime import timedelta
from uuid import uuid4

import pytest
from django.urls import reverse
from django.utils import timezone

from tagtrail.accounts.idle import BACKGROUND_HEADER
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.console.inbox.views import PAGE_SIZE
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.services.correction import void_latest_status_event
from tagtrail.records.services.notification import send_notification
from tagtrail.records.services.reply import reply_to_notification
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


def route_record(user, facility, **fields):
    record = RecordFactory(incident__organisation=user.organisation, **fields)
    create_status_event(
        user=user,
        record_id=record.id,
        event_id=uuid4(),
        from_status="registered",
        to_status="awaiting_transport",
        facility_id=facility.id,
    )
    return record


def log_arrival_elsewhere(user, record):
    facility = FacilityFactory(organisation=user.organisation, name="Northside")
    for from_status, to_status in [("awaiting_transport", "in_transport"), ("in_transport", "arrived")]:
        create_status_event(
            user=user,
            record_id=record.id,
            event_id=uuid4(),
            from_status=from_status,
            to_status=to_status,
            facility_id=facility.id,
        )


def void_routing(user, record):
    event = record.status_events.get()
    void_latest_status_event(user=user, record_id=record.id, status_event_id=event.id, reason="Wrong patient")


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


def test_bounds_query_count_of_a_full_page(client, receiver, record, django_assert_max_num_queries):
    NotificationFactory.create_batch(PAGE_SIZE, facility=receiver.facility, record__incident=record.incident)

    with django_assert_max_num_queries(PAGE_SIZE + 5):
        response = refresh_inbox(client)

    assert len(get_listed_records(response)) == PAGE_SIZE


def test_lists_records_beyond_the_page_size_on_the_next_page(client, receiver, record):
    NotificationFactory.create_batch(PAGE_SIZE, facility=receiver.facility, record__incident=record.incident)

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


def test_dismissed_alert_does_not_return(client, record):
    alert = refresh_inbox(client, alerts_since=record.created_at.isoformat()).context["alert"]

    assert refresh_inbox(client, alerts_since=alert.latest_at.isoformat()).context["alert"] is None


@pytest.mark.parametrize("reroute_record", [redirect_record, log_arrival_elsewhere, void_routing])
def test_alerts_when_an_unnotified_patient_is_rerouted(client, receiver, supervisor, reroute_record):
    record = route_record(supervisor, receiver.facility)
    alerts_since = timezone.now().isoformat()
    reroute_record(supervisor, record)

    assert refresh_inbox(client, alerts_since=alerts_since).context["alert"].cancelled_count == 1


@pytest.mark.parametrize(
    ("reroute_record", "expected_reason"),
    [
        (redirect_record, "Going to another facility"),
        (log_arrival_elsewhere, "Arrived at another facility"),
        (void_routing, "Withdrawn by a supervisor"),
    ],
)
def test_unnotified_former_destination_keeps_only_tag_and_reason(
    client, receiver, supervisor, reroute_record, expected_reason
):
    record = route_record(supervisor, receiver.facility, tag_number="T-1012", last_name="Reyes", triage="expectant")
    reroute_record(supervisor, record)

    content = refresh_inbox(client).text

    assert "T-1012" in content
    assert expected_reason in content
    assert [text for text in ("Reyes", "expectant", "Northside") if text in content] == []


def test_second_reroute_does_not_alert_the_first_destination(client, receiver, responder):
    record = route_record(responder, receiver.facility)
    other_facility = FacilityFactory(organisation=responder.organisation)
    send_notification(
        user=responder, notification_id=uuid4(), record_id=record.id, facility_id=other_facility.id, eta_minutes=5
    )
    alerts_since = timezone.now().isoformat()
    redirect_record(responder, record)

    assert refresh_inbox(client, alerts_since=alerts_since).context["alert"] is None


def test_own_diversion_does_not_alert(client, receiver, responder):
    record = route_record(responder, receiver.facility)
    alerts_since = timezone.now().isoformat()
    notification = NotificationFactory(facility=receiver.facility, record=record)
    reply_to_notification(user=receiver, notification_id=notification.id, status="diverted", reply="CT down")
    redirect_record(responder, record)

    assert refresh_inbox(client, alerts_since=alerts_since).context["alert"] is None


def test_idle_inbox_alerts_without_identity_actions_or_filter(client, sign_in, receiver, record):
    sign_in(receiver, is_idle=True)

    content = refresh_inbox(client, query="okafor", alerts_since=record.created_at.isoformat()).text

    assert "T-1012" in content
    assert "1 new patient" in content
    assert [text for text in ("Reyes", "Slurred", "hx-post", "hx-get") if text in content] == []


def test_idle_session_cannot_open_details(sign_in, receiver, record):
    client = sign_in(receiver, is_idle=True)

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
