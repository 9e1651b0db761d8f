from datetime import timedelta
from functools import partial

import pytest
from django.db import IntegrityError
from django.utils import timezone

from tagtrail.core.tests.concurrency import run_concurrently
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.models import TrackingRecord
from tagtrail.records.tests.factories import AssessmentFactory, NotificationFactory

PAST_TIME = "2025-03-01T10:00:00Z"


def test_sets_status_destination_and_unit(notification, record, transport, facility):
    record.refresh_from_db()

    assert (record.status, record.destination_facility, record.unit) == ("awaiting_transport", facility, transport.unit)


def test_advances_the_handover_revision_but_not_the_version(notification, record):
    record.refresh_from_db()

    assert (record.version, record.handover_revision) == (1, record.revision)


def test_logs_the_transition_at_the_send_time(notification, record, responder):
    event = record.status_events.get()

    assert (event.from_status, event.created_by, event.occurred_at) == ("registered", responder, notification.sent_at)


def test_null_unit_keeps_the_assigned_unit(post_notification, responder, transport, facility, notification):
    assert post_notification(responder, facility, unitId=None).json()["unitId"] == str(transport.unit_id)


@pytest.mark.parametrize(("fields", "expected_triage"), [({"triage": "delayed"}, "delayed"), ({}, "immediate")])
def test_carries_the_triage_that_the_sender_saw(post_notification, responder, facility, fields, expected_triage):
    TrackingRecord.objects.update(triage="immediate")

    response = post_notification(responder, facility, **fields)

    assert (response.json()["triage"], TrackingRecord.objects.get().triage) == (expected_triage, "immediate")


def test_keeps_the_send_time_of_a_delayed_upload(post_notification, responder, facility):
    body = post_notification(responder, facility, sentAt=PAST_TIME).json()

    assert (body["sentAt"], body["status"]) == (PAST_TIME, "pending")
    assert body["deliveredAt"] > PAST_TIME


@pytest.mark.parametrize(("facility_name", "reason"), [("facility", "resent"), ("other_facility", "redirected")])
def test_newer_notification_cancels_the_open_one(
    request, post_notification, post_reply, responder, record, facility_name, reason
):
    new_facility = request.getfixturevalue(facility_name)
    post_reply("confirmed")

    post_notification(responder, new_facility)

    states = record.notifications.values_list("status", "cancellation_reason")
    assert list(states) == [("cancelled", reason), ("pending", None)]
    assert TrackingRecord.objects.get().destination_facility == new_facility


def test_older_notification_is_stored_as_cancelled(
    post_notification, supervisor, transport, facility, other_facility, notification, record
):
    unit = UnitFactory(organisation=supervisor.organisation)

    response = post_notification(supervisor, other_facility, sentAt=PAST_TIME, unitId=unit.id)

    record.refresh_from_db()
    assert (response.status_code, response.json()["cancellationReason"]) == (201, "superseded")
    assert list(record.notifications.values_list("status", flat=True)) == ["cancelled", "pending"]
    assert (record.destination_facility, record.unit) == (facility, transport.unit)


@pytest.mark.parametrize(("facility_name", "expected"), [("facility", "pending"), ("other_facility", "cancelled")])
def test_later_destination_supersedes_a_notification_to_another_facility(
    request, post_notification, post_transition, responder, supervisor, facility, facility_name, expected
):
    post_transition(supervisor, "registered", "awaiting_transport", facilityId=facility.id)

    response = post_notification(responder, request.getfixturevalue(facility_name), sentAt=PAST_TIME)

    assert (response.json()["status"], TrackingRecord.objects.get().destination_facility) == (expected, facility)


def test_fast_device_clock_supersedes_no_later_notification(post_notification, responder, facility, other_facility):
    post_notification(responder, facility, sentAt=timezone.now() + timedelta(hours=26))

    assert post_notification(responder, other_facility).json()["status"] == "pending"


@pytest.mark.parametrize("status", ["arrived", "received", "discharged"])
@pytest.mark.parametrize("user_name", ["responder", "transport"])
def test_is_stale_after_arrival(request, post_notification, other_facility, notification, user_name, status):
    TrackingRecord.objects.update(status=status)

    response = post_notification(request.getfixturevalue(user_name), other_facility)

    assert (response.status_code, response.json()["code"]) == (409, "stale_status")


def test_repeated_id_changes_nothing(post_notification, responder, other_facility, notification, record):
    response = post_notification(responder, other_facility, id=notification.id)

    assert (response.json()["facilityId"], record.notifications.count()) == (str(notification.facility_id), 1)


@pytest.mark.parametrize(
    ("field_name", "factory"), [("facilityId", FacilityFactory), ("unitId", UnitFactory), ("id", NotificationFactory)]
)
def test_refuses_an_id_from_another_organisation(post_notification, responder, facility, field_name, factory):
    assert post_notification(responder, facility, **{field_name: factory().id}).status_code == 403


def test_crew_cannot_notify_with_another_unit(post_notification, transport, facility, notification):
    unit = UnitFactory(organisation=transport.organisation)

    assert post_notification(transport, facility, unitId=unit.id).status_code == 403


def test_attaches_each_assessment_once(post_notification, responder, facility, record):
    assessment_id = str(AssessmentFactory(record=record).id)

    response = post_notification(responder, facility, assessmentIds=[assessment_id, assessment_id])

    assert response.json()["assessmentIds"] == [assessment_id]


def test_refuses_an_assessment_of_another_record(post_notification, responder, facility, incident):
    response = post_notification(responder, facility, assessmentIds=[AssessmentFactory(record__incident=incident).id])

    assert (response.status_code, list(response.json()["fields"])) == (400, ["assessmentIds"])


@pytest.mark.parametrize(("eta_minutes", "expected_status"), [(-1, 400), (0, 201), (1440, 201), (1441, 400)])
def test_eta_range(post_notification, responder, facility, eta_minutes, expected_status):
    assert post_notification(responder, facility, etaMinutes=eta_minutes).status_code == expected_status


def test_database_refuses_a_second_open_notification(notification, record):
    with pytest.raises(IntegrityError, match="unique_open_notification"):
        NotificationFactory(record=record, status="confirmed")


@pytest.mark.django_db(transaction=True)
def test_concurrent_notifications_leave_only_the_newest_open(post_notification, responder, facility, record):
    send_times = [timezone.now() - timedelta(minutes=index) for index in range(5)]

    run_concurrently([partial(post_notification, responder, facility, sentAt=sent_at) for sent_at in send_times])

    assert list(record.notifications.values_list("status", flat=True)) == ["cancelled"] * 4 + ["pending"]
