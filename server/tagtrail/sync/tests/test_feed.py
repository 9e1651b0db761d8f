import pytest
from django.core.management import call_command

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.incidents.models import Incident
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.services.record import assign_unit, delete_record
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload
from tagtrail.sync import feed
from tagtrail.sync.models import ServerEpoch
from tagtrail.sync.record_cache import get_serialized_records
from tagtrail.sync.selectors import get_record_changes


def get_record_ids(page):
    return [record["id"] for record in page["records"]]


def test_pages_through_records_in_revision_order(get_feed, responder, incident, monkeypatch):
    monkeypatch.setattr(feed, "FIRST_PAGE_SIZE", 1)
    monkeypatch.setattr(feed, "PAGE_SIZE", 2)
    record_ids = [str(record.id) for record in RecordFactory.create_batch(5, incident=incident)]

    pages = [get_feed(responder).json()]
    while pages[-1]["hasMore"]:
        pages.append(get_feed(responder, pages[-1]["cursor"]).json())

    assert [get_record_ids(page) for page in pages] == [record_ids[:1], record_ids[1:3], record_ids[3:]]


def test_idle_page_keeps_the_cursor(get_feed, responder, incident):
    RecordFactory(incident=incident)
    first_page = get_feed(responder).json()

    assert get_feed(responder, first_page["cursor"]).json() == first_page | {"records": []}


def test_edit_replaces_the_cached_record(get_feed, put_record, responder, incident):
    record = RecordFactory(incident=incident)
    cursor = get_feed(responder).json()["cursor"]

    edited_record = put_record(responder, build_edit_payload(record, triage="immediate")).json()

    assert get_feed(responder, cursor).json()["records"] == [edited_record]


def test_cached_records_are_filtered_per_user(get_feed, supervisor, transport, receiver, incident):
    unit_record = RecordFactory(incident=incident, unit=transport.unit)
    facility_record = RecordFactory(incident=incident, destination_facility=receiver.facility)
    get_feed(supervisor)

    assert get_record_ids(get_feed(transport).json()) == [str(unit_record.id)]
    assert get_record_ids(get_feed(receiver).json()) == [str(facility_record.id)]


@pytest.mark.parametrize("has_unit", [True, False])
def test_cached_query_is_not_shared_with_another_crew(get_feed, transport, organisation, incident, has_unit):
    RecordFactory(incident=incident, unit=transport.unit)
    get_feed(transport)
    other_unit = UnitFactory(organisation=organisation) if has_unit else None

    page = get_feed(UserFactory(organisation=organisation, roles=transport.roles, unit=other_unit)).json()

    assert (page["records"], page["removedIds"]) == ([], [])


def test_reports_a_deletion(get_feed, supervisor, incident):
    record = RecordFactory(incident=incident)
    cursor = get_feed(supervisor).json()["cursor"]
    delete_record(user=supervisor, record_id=record.id)

    page = get_feed(supervisor, cursor).json()

    assert (page["records"], page["removedIds"]) == ([], [str(record.id)])


@pytest.mark.parametrize("has_new_unit", [True, False])
def test_reports_a_reassignment_to_the_former_unit(get_feed, supervisor, transport, incident, has_new_unit):
    record = RecordFactory(incident=incident, unit=transport.unit)
    cursor = get_feed(transport).json()["cursor"]
    unit_id = UnitFactory(organisation=incident.organisation).id if has_new_unit else None
    assign_unit(user=supervisor, record_id=record.id, unit_id=unit_id)

    page = get_feed(transport, cursor).json()

    assert (page["records"], page["removedIds"]) == ([], [str(record.id)])


def test_omits_removals_of_records_that_were_never_visible(get_feed, supervisor, transport, incident):
    cursor = get_feed(transport).json()["cursor"]
    RecordFactory(incident=incident, unit=UnitFactory())
    delete_record(user=supervisor, record_id=RecordFactory(incident=incident).id)

    assert get_feed(transport, cursor).json()["removedIds"] == []


def test_omits_a_record_that_becomes_invisible_during_the_request(supervisor, transport, incident):
    record = RecordFactory(incident=incident, unit=transport.unit)
    changes = get_record_changes(user=transport, incident=incident, after_revision=0, limit=1)
    assign_unit(user=supervisor, record_id=record.id, unit_id=None)

    assert changes[0].is_visible
    assert get_serialized_records(user=transport, epoch="a", changes=changes) == {}


def test_audits_only_pages_that_contain_records(get_feed, responder, incident):
    record = RecordFactory(incident=incident)

    get_feed(responder, get_feed(responder).json()["cursor"])

    event = AuditEvent.objects.get(action=AuditAction.RECORD_READ)
    assert (event.user_id, event.incident_id, event.record_ids) == (responder.id, incident.id, [record.id])


@pytest.mark.parametrize(
    "since", ["12", "2024-05-01T10:00:00Z", "-1.00000000.00000000", f"{'9' * 30}.00000000.00000000"]
)
def test_refuses_a_malformed_cursor(get_feed, responder, since):
    response = get_feed(responder, since)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


@pytest.mark.parametrize(
    ("field", "build_value"), [("roles", lambda: ["responder"]), ("unit", UnitFactory), ("facility", FacilityFactory)]
)
def test_scope_change_expires_the_cursor(get_feed, transport, field, build_value):
    cursor = get_feed(transport).json()["cursor"]
    setattr(transport, field, build_value())
    transport.save()

    response = get_feed(transport, cursor)

    assert (response.status_code, response.json()["code"]) == (410, "scope_changed")


def test_new_epoch_expires_the_cursor_before_scope_is_checked(get_feed, responder):
    cursor = get_feed(responder).json()["cursor"]
    responder.roles = ["supervisor"]
    responder.save()
    call_command("start_epoch")

    response = get_feed(responder, cursor)

    assert (response.status_code, response.json()["code"]) == (410, "server_restored")


def test_first_page_has_the_time_of_the_last_restore(get_feed, responder):
    call_command("start_epoch")
    ServerEpoch.objects.update(created_at="2026-05-01T10:00:00Z")

    assert get_feed(responder).json()["restoredAt"] == "2026-05-01T10:00:00.000+00:00"


def test_new_epoch_ends_device_sessions(create_api_client, responder):
    client = create_api_client(responder)

    call_command("start_epoch")

    assert client.get("/incidents").status_code == 401


def test_cursor_ahead_of_the_incident_indicates_a_restore(get_feed, responder):
    Incident.objects.update(revision=5)
    cursor = get_feed(responder).json()["cursor"]
    Incident.objects.update(revision=4)

    assert get_feed(responder, cursor).json()["code"] == "server_restored"


@pytest.mark.parametrize(
    ("previous_status", "current_status", "expected_status_code"),
    [("active", "active", 204), ("active", "closed", 200), ("closed", "closed", 204), ("closed", "active", 200)],
)
def test_wait_treats_incident_status_change_as_new(
    create_api_client, get_feed, responder, incident, previous_status, current_status, expected_status_code
):
    Incident.objects.update(status=previous_status)
    query = {"since": get_feed(responder).json()["cursor"], "wait": "true"}
    Incident.objects.update(status=current_status)

    response = create_api_client(responder).get(f"/incidents/{incident.id}/records", query)

    assert response.status_code == expected_status_code
