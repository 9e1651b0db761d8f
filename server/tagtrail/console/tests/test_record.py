from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.console.record.history import get_record_history
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.tests.factories import (
    JPEG_CONTENT,
    AssessmentFactory,
    NotificationFactory,
    PhotoFactory,
    RecordFactory,
    StatusEventFactory,
)


@pytest.fixture
def record(receiver):
    return RecordFactory(
        incident__organisation=receiver.organisation,
        status="in_transport",
        destination_facility=receiver.facility,
        tag_number="T-1",
        last_name="<b>Reyes</b>",
        vitals={"hr": 0, "rr": None, "sbp": 120, "dbp": 80, "spo2": None, "gcs": None},
    )


@pytest.fixture
def other_receiver(organisation):
    return UserFactory(
        organisation=organisation, roles=["receiver"], facility=FacilityFactory(organisation=organisation)
    )


@pytest.fixture
def external_supervisor(db):
    return UserFactory(roles=["supervisor"])


@pytest.fixture(params=["record", "photo-file", "photo-thumbnail"])
def url(request, record):
    entity = record if request.param == "record" else PhotoFactory(record=record)
    return reverse(f"console:{request.param}", args=[entity.id])


def get_record_page(client, user, record):
    client.force_login(user)
    return client.get(reverse("console:record", args=[record.id]))


@pytest.mark.parametrize(
    ("user_fixture", "expected_status"),
    [
        ("supervisor", 200),
        ("receiver", 200),
        ("responder", 403),
        ("transport", 403),
        ("other_receiver", 404),
        ("external_supervisor", 404),
    ],
)
def test_only_allowed_reads_succeed_and_are_audited(client, request, record, url, user_fixture, expected_status):
    user = request.getfixturevalue(user_fixture)
    client.force_login(user)

    response = client.get(url)

    assert response.status_code == expected_status
    assert response.getvalue()
    assert AuditEvent.objects.filter(user_id=user.id, record_ids=[record.id]).exists() == (expected_status == 200)


def test_idle_session_is_redirected_to_login(sign_in, supervisor, url):
    client = sign_in(supervisor, is_idle=True)

    assert client.get(url).url.startswith(reverse("account_login"))


def test_photo_download_is_an_uncached_audited_jpeg(client, supervisor, record):
    client.force_login(supervisor)

    response = client.get(reverse("console:photo-file", args=[PhotoFactory(record=record).id]))

    assert (response["Content-Type"], response.getvalue()) == ("image/jpeg", JPEG_CONTENT)
    assert "no-store" in response["Cache-Control"]
    assert AuditEvent.objects.get(record_ids=[record.id]).action == AuditAction.PHOTO_READ


@pytest.mark.parametrize(
    "expected_text", ["&lt;b&gt;Reyes", "<dd>0 <small>/min", "120/80", "Stroke assessment", "Left forearm"]
)
def test_page_shows_record_content(client, supervisor, record, expected_text):
    AssessmentFactory(record=record)
    PhotoFactory(record=record, caption="Left forearm")

    assertContains(get_record_page(client, supervisor, record), expected_text)


@pytest.mark.parametrize(("role", "expected_label"), [("supervisor", "Incidents"), ("receiver", "Facility desk")])
def test_header_marks_section_of_role(client, request, record, role, expected_label):
    response = get_record_page(client, request.getfixturevalue(role), record)

    assertContains(response, f'aria-current="page">{expected_label}<')


def test_record_with_same_tag_is_shown_only_if_visible(client, supervisor, receiver, record):
    RecordFactory(incident=record.incident, duplicate_tag_number="T-1", last_name="Okafor")

    assertContains(get_record_page(client, supervisor, record), "Okafor")
    assertNotContains(get_record_page(client, receiver, record), "Okafor")


def test_history_merges_transitions_notifications_and_replies(client, supervisor, record):
    times = [timezone.now() + timedelta(minutes=offset) for offset in range(6)]
    NotificationFactory(record=record, sent_at=times[0], status="diverted", reply="CT down", replied_at=times[2])
    StatusEventFactory(record=record, to_status="in_transport", disposition=None, occurred_at=times[1])
    NotificationFactory(
        record=record,
        sent_at=times[3],
        replied_at=times[4],
        status="cancelled",
        cancelled_at=times[5],
        cancellation_reason="redirected",
    )

    response = get_record_page(client, supervisor, record)

    entry_types = [entry.type for entry in response.context["history"]]
    assert entry_types == ["created", "sent", "transition", "diverted", "sent", "confirmed", "cancelled"]
    assertContains(response, "CT down")
    assertContains(response, "Another facility was chosen")


def test_history_keeps_revision_order_despite_clock_skew(record):
    events = [
        StatusEventFactory(record=record, revision=revision, occurred_at=timezone.now() - timedelta(hours=revision))
        for revision in (1, 2)
    ]

    assert [entry.status_event for entry in get_record_history(record)] == [None, *events]
