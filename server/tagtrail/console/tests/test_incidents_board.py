from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from tagtrail.accounts.idle import BACKGROUND_HEADER
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.console.incidents.selectors import MAX_ATTENTION_ROW_COUNT
from tagtrail.console.incidents.views import RECORD_PAGE_SIZE
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.services.revision import save_record_revision
from tagtrail.records.tests.factories import NotificationFactory, RecordFactory, StatusEventFactory


@pytest.fixture
def board_url(client, supervisor, incident):
    client.force_login(supervisor)
    return reverse("console:incident-board", args=[incident.id])


@pytest.fixture
def refresh_board(client, board_url):
    return lambda **filters: client.post(board_url, filters, headers={BACKGROUND_HEADER: "1"})


@pytest.fixture
def idle_session(sign_in, supervisor, board_url):
    sign_in(supervisor, is_idle=True)


def get_listed_tags(response):
    return [row.record.tag_number for row in response.context["rows"]]


def get_attention_counts(response):
    return {group.reason: group.record_count for group in response.context["attention_groups"]}


def get_audited_ids():
    return [set(event.record_ids) for event in AuditEvent.objects.filter(action=AuditAction.RECORD_READ).order_by("id")]


@pytest.mark.parametrize(
    ("filters", "expected_tags"),
    [
        ({}, ["T-2", "T-1", "T-4", "T-3"]),
        ({"triage": "minor"}, ["T-1"]),
        ({"triage": "none"}, ["T-4"]),
        ({"triage": "none", "kind": "pet"}, ["T-3"]),
        ({"status": "arrived"}, ["T-2"]),
        ({"search": " obrien JOSE "}, ["T-1"]),
        ({"search": "t2"}, ["T-2"]),
        ({"search": "T-2", "triage": "minor"}, []),
        ({"page": "99", "kind": "pet"}, ["T-3"]),
    ],
)
def test_filters_select_rows(refresh_board, incident, filters, expected_tags):
    RecordFactory(incident=incident, tag_number="T-1", triage="minor", first_name="José", last_name="O'Brien")
    RecordFactory(incident=incident, tag_number="T-2", triage="immediate", status="arrived")
    RecordFactory(incident=incident, tag_number="T-3", kind="pet")
    RecordFactory(incident=incident, tag_number="T-4")
    RecordFactory(incident=incident, tag_number="T-5", deleted_at=timezone.now())

    assert get_listed_tags(refresh_board(**filters)) == expected_tags


def test_unknown_filter_value_shows_error(refresh_board):
    assertContains(refresh_board(destination="removed"), "This filter is not available.")


def test_url_keeps_filters_and_page_without_search_text(refresh_board, board_url, incident, supervisor):
    RecordFactory.create_batch(RECORD_PAGE_SIZE + 1, incident=incident, created_by=supervisor, last_name="Reyes")

    response = refresh_board(search="Reyes", kind="patient", page=2)

    assert len(response.context["rows"]) == 1
    assert response["HX-Replace-Url"] == f"{board_url}?kind=patient&page=2"


def test_tile_counts_people_and_those_on_scene(refresh_board, incident):
    for status in ["registered", "awaiting_transport", "in_transport"]:
        RecordFactory(incident=incident, triage="immediate", status=status)

    tile = refresh_board(search="nobody").context["tiles"][0]

    assert (tile.triage, tile.people_count, tile.on_scene_count) == ("immediate", 3, 2)


def test_facility_load_counts_by_triage_and_status(refresh_board, incident, organisation):
    facility = FacilityFactory(organisation=organisation)
    RecordFactory(incident=incident, destination_facility=facility, triage="immediate", status="in_transport")
    RecordFactory.create_batch(3, incident=incident, destination_facility=facility, triage="minor", status="received")

    [load] = refresh_board().context["facility_loads"]

    assert [(segment.offset_percent, segment.width_percent) for segment in load.segments] == [(0, 25), (25, 75)]
    assert (load.incoming_count, load.present_count, load.discharged_count) == (1, 3, 0)


@pytest.mark.parametrize(
    ("record_status", "reply_status", "age_minutes", "expected_counts"),
    [
        ("in_transport", "pending", 11, {"no_response": 1}),
        ("in_transport", "pending", 9, {}),
        ("in_transport", "confirmed", 11, {}),
        ("arrived", "pending", 11, {}),
    ],
)
def test_unanswered_notification_needs_attention(
    refresh_board, incident, record_status, reply_status, age_minutes, expected_counts
):
    facility = FacilityFactory()
    record = RecordFactory(incident=incident, status=record_status, destination_facility=facility)
    delivered_at = timezone.now() - timedelta(minutes=age_minutes)
    NotificationFactory(record=record, facility=facility, status=reply_status, delivered_at=delivered_at)

    assert get_attention_counts(refresh_board()) == expected_counts


def test_diverted_record_needs_attention(refresh_board, incident):
    record = RecordFactory(incident=incident, status="awaiting_transport", tag_number="T-1")
    NotificationFactory(record=record, status="diverted", reply="CT down", replied_at=timezone.now())

    response = refresh_board()

    assertContains(response, "T-1 diverted, no destination")
    assertContains(response, "CT down")


def test_attention_filter_lists_all_unresolved_duplicates(refresh_board, incident):
    duplicate_count = MAX_ATTENTION_ROW_COUNT + 1
    RecordFactory.create_batch(duplicate_count, incident=incident, duplicate_tag_number="T-1")
    StatusEventFactory(record__incident=incident, record__duplicate_tag_number="T-1", disposition="duplicate")

    response = refresh_board(attention="possible_duplicate")

    assert get_attention_counts(response) == {"possible_duplicate": duplicate_count}
    assert len(response.context["rows"]) == duplicate_count
    assertContains(response, "Show all")


def test_closed_incident_is_readable(client, supervisor):
    record = RecordFactory(incident__organisation=supervisor.organisation, incident__closed=True, last_name="Reyes")
    client.force_login(supervisor)

    assertContains(client.get(reverse("console:incident-board", args=[record.incident_id])), "Reyes")


@pytest.mark.parametrize("hidden_text", ["Reyes", "CT down", "/console/records/"])
def test_idle_board_omits_identifying_details(refresh_board, idle_session, incident, hidden_text):
    record = RecordFactory(incident=incident, status="awaiting_transport", tag_number="T-1", last_name="Reyes")
    NotificationFactory(record=record, status="diverted", reply="CT down", replied_at=timezone.now())

    response = refresh_board(search="Reyes")

    assertContains(response, "T-1 diverted, no destination")
    assertNotContains(response, hidden_text)


def test_idle_board_ignores_search_text(refresh_board, idle_session, incident):
    RecordFactory(incident=incident, tag_number="T-1", last_name="Reyes")

    assert get_listed_tags(refresh_board(search="Okafor")) == ["T-1"]


def test_background_refresh_audits_only_changed_records(client, board_url, refresh_board, incident):
    unchanged_record, changed_record = RecordFactory.create_batch(2, incident=incident)
    client.get(board_url)

    refresh_board()
    save_record_revision(changed_record)
    refresh_board()
    refresh_board()

    assert get_audited_ids() == [{unchanged_record.id, changed_record.id}, {changed_record.id}]


def test_first_background_request_and_each_page_load_are_audited(client, board_url, refresh_board, incident):
    record = RecordFactory(incident=incident)

    refresh_board()
    client.get(board_url)

    assert get_audited_ids() == [{record.id}, {record.id}]
