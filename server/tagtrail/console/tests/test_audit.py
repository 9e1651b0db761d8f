from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from django.contrib.auth.models import Group
from django.urls import reverse

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import Role
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.audit.services import create_audit_event
from tagtrail.console.audit import selectors
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.tests.factories import RecordFactory

EVENT_TIME = datetime(2025, 3, 14, 12, 30, 45, tzinfo=UTC)


@pytest.fixture(autouse=True)
def privacy_officer(client, organisation):
    user = UserFactory(organisation=organisation, roles=[])
    user.groups.add(Group.objects.get_or_create(name=ConsoleGroup.PRIVACY_OFFICER)[0])
    client.force_login(user)
    return user


def create_event(user, *records, action=AuditAction.RECORD_READ):
    with patch("django.utils.timezone.now", return_value=EVENT_TIME):
        create_audit_event(
            user_id=user.id,
            organisation_id=user.organisation_id,
            action=action,
            incident_id=records[0].incident_id if records else None,
            record_ids=[record.id for record in records],
        )
    return AuditEvent.objects.latest("id")


def post_filters(client, **filters):
    return client.post(reverse("console:audit"), {"end_time": "2025-12-31T00:00", **filters})


def get_events(client, **filters):
    return [row.event for row in post_filters(client, **filters).context["rows"]]


@pytest.mark.parametrize("group", [ConsoleGroup.ADMINISTRATOR, ConsoleGroup.REUNIFICATION])
def test_refuses_other_roles_and_groups(client, organisation, group):
    user = UserFactory(organisation=organisation, roles=[Role.SUPERVISOR])
    user.groups.add(Group.objects.get_or_create(name=group)[0])
    client.force_login(user)

    assert post_filters(client).status_code == 403
    assert client.get(reverse("console:audit-event", args=[create_event(user).id])).status_code == 403


def test_lists_own_user_in_foreign_incident(client, responder):
    event = create_event(responder, RecordFactory())

    assert get_events(client) == [event]


def test_lists_foreign_user_in_own_incident(client, incident):
    event = create_event(UserFactory(), RecordFactory(incident=incident))

    assert get_events(client) == [event]


def test_hides_foreign_user_in_foreign_incident(client, organisation):
    record = RecordFactory(incident=IncidentFactory(other_participants=[organisation]))
    event = create_event(record.created_by, record)
    create_event(record.created_by, action=AuditAction.SIGNED_IN)

    assert get_events(client) == []
    assert get_events(client, record=record.id) == []
    assert client.get(reverse("console:audit-event", args=[event.id])).status_code == 404


def test_failed_sign_in_without_user_is_not_attributed_to_system(client, organisation):
    create_audit_event(user_id=None, organisation_id=organisation.id, action=AuditAction.SIGN_IN_FAILED)

    assert "Unknown user" in client.get(reverse("console:audit")).text


def test_shows_tag_without_patient_name(client, responder, incident):
    create_event(responder, RecordFactory(incident=incident, tag_number="T-1003", last_name="Okafor"))

    html = client.get(reverse("console:audit")).text

    assert "T-1003" in html
    assert "Okafor" not in html


@pytest.mark.parametrize("query", ["JPATEL", " jaya "])
def test_filters_by_user(client, organisation, responder, query):
    event = create_event(UserFactory(organisation=organisation, username="jpatel", display_name="Jaya Patel"))
    create_event(responder)

    assert get_events(client, user=query) == [event]


@pytest.mark.parametrize("query", [" t-9 ", "{id}"])
def test_record_filter_lists_matched_record_of_large_event(client, responder, incident, query):
    other_records = RecordFactory.create_batch(4, incident=incident)
    record = RecordFactory(incident=incident, tag_number="T-9")
    create_event(responder, *other_records, record)
    create_event(responder, *other_records)

    [row] = post_filters(client, record=query.format(id=record.id)).context["rows"]

    assert (row.tag_numbers, row.unlisted_record_count) == ({record.id: "T-9"}, 4)


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({"user": "nobody"}, 0),
        ({"record": "T-404"}, 0),
        ({"event_action": "record_read"}, 1),
        ({"event_action": "All reads"}, 1),
        ({"event_action": "All sign-in activity"}, 0),
        ({"start_time": "2025-03-14T12:30", "end_time": "2025-03-14T12:30"}, 1),
        ({"start_time": "2025-03-14T12:31"}, 0),
        ({"end_time": "2025-03-14T12:29"}, 0),
    ],
)
def test_applies_filters(client, responder, filters, expected_count):
    create_event(responder)

    assert len(get_events(client, **filters)) == expected_count


def test_record_changes_filter_includes_voided_status_events(client, supervisor):
    create_event(supervisor, action=AuditAction.STATUS_EVENT_VOIDED)

    assert len(get_events(client, event_action="All record changes")) == 1


@pytest.mark.parametrize(
    ("filters", "expected_message"),
    [
        ({"start_time": "2026-01-01T00:00"}, "Choose a time after"),
        ({"start_time": "yesterday"}, "Enter a valid date"),
        ({"record": "T\x00"}, "Null characters"),
    ],
)
def test_reports_invalid_filter(client, filters, expected_message):
    assert expected_message in post_filters(client, **filters).text


def test_pages_through_equal_timestamps_in_both_directions(client, responder, incident, monkeypatch):
    monkeypatch.setattr(selectors, "PAGE_SIZE", 2)
    record = RecordFactory(incident=incident)
    events = [create_event(user, record) for user in [responder, UserFactory()] * 3][::-1]

    assert get_events(client) == events[:2]
    assert get_events(client, before=events[1].id) == events[2:4]
    assert get_events(client, after=events[4].id) == events[2:4]
    assert not post_filters(client, before=events[3].id).context["page"].has_older


def test_event_page_lists_every_record(client, responder, incident):
    records = [RecordFactory(incident=incident, tag_number=f"T-100{index}") for index in range(5)]

    html = client.get(reverse("console:audit-event", args=[create_event(responder, *records).id])).text

    assert all(record.tag_number in html for record in records)
