import pytest

from tagtrail.records.api.notification_serializers import REDACTED_VALUES
from tagtrail.records.models import TrackingRecord


def test_confirmation_reaches_the_feed(create_api_client, post_reply, responder, receiver, incident):
    client, path = create_api_client(responder), f"/incidents/{incident.id}/records"
    cursor = client.get(path).json()["cursor"]

    post_reply("confirmed", "Bay 2")

    [record] = client.get(path, {"since": cursor}).json()["records"]
    [body] = record["notifications"]
    assert (body["status"], body["reply"], body["repliedByName"]) == ("confirmed", "Bay 2", receiver.display_name)


@pytest.mark.parametrize("notification_status", ["pending", "confirmed"])
def test_diversion_clears_the_destination_and_keeps_the_unit(post_reply, record, transport, notification_status):
    record.notifications.update(status=notification_status)

    body = post_reply("diverted", "CT down").json()

    record.refresh_from_db()
    assert (body["status"], body["reply"]) == ("diverted", "CT down")
    assert (record.status, record.destination_facility, record.unit) == ("awaiting_transport", None, transport.unit)


def test_diversion_in_transport_logs_the_return_to_awaiting_transport(post_reply, record, receiver):
    TrackingRecord.objects.update(status="in_transport")

    post_reply("diverted", "CT down")

    event = record.status_events.last()
    assert (event.from_status, event.to_status, event.created_by) == ("in_transport", "awaiting_transport", receiver)
    assert TrackingRecord.objects.get().status == "awaiting_transport"


@pytest.mark.parametrize("reason", [None, "", "  ", "a" * 201])
def test_diversion_requires_a_valid_reason(post_reply, reason):
    assert list(post_reply("diverted", reason).json()["fields"]) == ["reply"]


@pytest.mark.parametrize(("status", "expected"), [("confirmed", (200, None)), ("diverted", (409, "stale_status"))])
def test_only_a_diversion_is_stale_after_arrival(post_reply, status, expected):
    TrackingRecord.objects.update(status="arrived")

    response = post_reply(status, "Bay 2")

    assert (response.status_code, response.json().get("code")) == expected


@pytest.mark.parametrize("status", ["confirmed", "diverted"])
def test_reply_to_a_cancelled_notification_is_stale(post_reply, post_notification, responder, other_facility, status):
    post_notification(responder, other_facility)

    response = post_reply(status, "CT down")

    assert (response.status_code, set(response.json())) == (409, {"code", "message"})
    assert TrackingRecord.objects.get().destination_facility == other_facility


def test_confirmation_after_a_diversion_is_stale(post_reply):
    post_reply("diverted", "CT down")

    assert post_reply("confirmed").json()["code"] == "stale_status"


@pytest.mark.parametrize("retry_key", ["a", "b"])
def test_retried_diversion_succeeds_redacted_and_changes_nothing(
    post_reply, post_notification, responder, other_facility, retry_key
):
    first_response = post_reply("diverted", "CT down", key="a")
    post_notification(responder, other_facility)

    retry = post_reply("diverted", "CT down", key=retry_key)

    assert (retry.status_code, retry.json()) == (200, first_response.json() | REDACTED_VALUES)
    assert TrackingRecord.objects.get().destination_facility == other_facility


def test_replayed_confirmation_is_redacted_after_a_redirect(post_reply, post_notification, responder, other_facility):
    first_body = post_reply("confirmed", key="a").json()
    post_notification(responder, other_facility)

    replayed_body = post_reply("confirmed", key="a").json()

    assert first_body["sentByName"] == responder.display_name
    assert replayed_body == first_body | REDACTED_VALUES
