import pytest
from django.urls import reverse
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.incidents.models import Incident
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.models import Notification, StatusEvent
from tagtrail.records.services.facility import set_facility_diversion
from tagtrail.records.tests.factories import NotificationFactory

ACTIONS = ["confirm", "divert", "receive", "discharge"]


@pytest.fixture(autouse=True)
def sign_in_receiver(client, receiver):
    client.force_login(receiver)


@pytest.fixture
def notification(receiver):
    return NotificationFactory(facility=receiver.facility, record__last_name="Reyes")


def post_action(client, action, notification, **data):
    target_id = notification.id if action in ("confirm", "divert") else notification.record_id
    return client.post(reverse(f"console:inbox-{action}", args=[target_id]), {"text": "", **data})


@pytest.mark.parametrize(
    ("action", "data", "expected"),
    [
        ("confirm", {}, ("confirmed", None)),
        ("divert", {"choice": "CT down"}, ("diverted", "CT down")),
        ("divert", {"text": " Flooded "}, ("diverted", "Flooded")),
    ],
)
def test_replies_to_notification(client, notification, action, data, expected):
    post_action(client, action, notification, **data)

    assert Notification.objects.values_list("status", "reply").get() == expected


def test_diversion_requires_reason(client, notification):
    assert "Choose a reason or type one." in post_action(client, "divert", notification, text=" ").text
    assert Notification.objects.get().status == "pending"


def test_second_discharge_is_reported_and_keeps_first_disposition(client, receiver):
    notification = NotificationFactory(facility=receiver.facility, record__status="arrived")
    post_action(client, "receive", notification)
    post_action(client, "discharge", notification, choice="admitted")

    response = post_action(client, "discharge", notification, choice="sent_home")

    assert "Not saved. This patient was already discharged." in response.text
    assert list(StatusEvent.objects.values_list("to_status", "disposition")) == [
        ("received", None),
        ("discharged", "admitted"),
    ]


def test_reports_diversion_after_arrival(client, receiver):
    notification = NotificationFactory(facility=receiver.facility, record__status="arrived")

    assert (
        "Not saved. This patient has already arrived." in post_action(client, "divert", notification, text="Full").text
    )


@pytest.mark.parametrize("action", ["confirm", "divert"])
def test_reports_reply_of_former_destination_without_the_name(client, notification, action):
    post_action(client, "divert", notification, text="Full")

    content = post_action(client, action, notification).text

    assert "no longer coming" in content
    assert "Reyes" not in content


def test_reports_closed_incident(client, notification):
    Incident.objects.update(status="closed", closed_at=timezone.now())

    assert "Not saved. The incident is closed." in post_action(client, "confirm", notification).text


@pytest.mark.parametrize("action", ACTIONS)
def test_refuses_supervisor(client, notification, supervisor, action):
    client.force_login(supervisor)

    assert post_action(client, action, notification, text="Full").status_code == 403


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.parametrize("is_same_organisation", [True, False])
def test_refuses_receiver_of_another_facility(client, notification, organisation, action, is_same_organisation):
    facility = FacilityFactory(organisation=organisation) if is_same_organisation else FacilityFactory()
    client.force_login(UserFactory(organisation=facility.organisation, facility=facility, roles=["receiver"]))

    assert post_action(client, action, notification, text="Full").status_code == 404


def test_diversion_switch_audits_each_change_once(client, receiver):
    for value in ("on", "off", "on", "on"):
        client.post(reverse("console:inbox-diversion"), {"diversion": value})

    receiver.facility.refresh_from_db()
    assert receiver.facility.diversion
    assert AuditEvent.objects.filter(action=AuditAction.DIVERSION_CHANGED, user_id=receiver.id).count() == 3


def test_diversion_switch_refuses_another_facility(receiver):
    facility = FacilityFactory(organisation=receiver.organisation)

    with pytest.raises(PermissionDenied):
        set_facility_diversion(user=receiver, facility_id=facility.id, diversion=True)
