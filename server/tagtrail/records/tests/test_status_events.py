import uuid

import pytest

from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.tests.factories import StatusEventFactory, build_record_payload

TRANSPORT_REQUEST = ("registered", "awaiting_transport")
DEPARTURE = ("awaiting_transport", "in_transport")
ARRIVAL = ("in_transport", "arrived")


def test_creating_a_record_logs_no_event(put_record, responder, incident):
    body = put_record(responder, build_record_payload(incident)).json()

    assert (body["status"], body["statusEvents"], body["notifications"]) == ("registered", [], [])


def test_transition_stamps_time_user_and_unit(post_transition, responder, transport, facility, record):
    fields = {
        "id": str(uuid.uuid4()),
        "at": "2025-03-01T10:00:00Z",
        "facilityId": str(facility.id),
        "unitId": str(transport.unit_id),
    }

    body = post_transition(responder, *TRANSPORT_REQUEST, **fields).json()

    author = {"by": str(responder.id), "byName": responder.display_name}
    transition = {"recordId": str(record.id), "from": "registered", "to": "awaiting_transport", "disposition": None}
    correction = {"voidedAt": None, "voidedByName": None, "voidReason": None}
    assert body["statusEvents"] == [fields | author | transition | correction]


def test_transport_request_sets_destination_and_unit(post_transition, responder, transport, facility):
    body = post_transition(responder, *TRANSPORT_REQUEST, facilityId=facility.id, unitId=transport.unit_id).json()

    assert (body["destinationFacilityId"], body["unitId"]) == (str(facility.id), str(transport.unit_id))


def test_transition_increments_revision_but_not_version(post_transition, responder, facility, record):
    body = post_transition(responder, *TRANSPORT_REQUEST, facilityId=facility.id).json()

    assert (body["version"], body["revision"]) == (record.version, record.revision + 1)


def test_revision_orders_events_despite_a_slow_device_clock(post_transition, transport, receiver, notification):
    post_transition(transport, *DEPARTURE)
    post_transition(transport, *ARRIVAL)
    post_transition(receiver, "arrived", "received", at="2001-01-01T00:00:00Z")

    body = post_transition(receiver, "received", "discharged", disposition="admitted").json()

    assert [(event["to"], event["disposition"]) for event in body["statusEvents"]] == [
        ("awaiting_transport", None),
        ("in_transport", None),
        ("arrived", None),
        ("received", None),
        ("discharged", "admitted"),
    ]


@pytest.mark.parametrize(
    ("to_status", "fields", "invalid_field"),
    [
        ("awaiting_transport", {"facilityId": None}, "facilityId"),
        ("discharged", {}, "disposition"),
        ("discharged", {"disposition": "  "}, "disposition"),
        ("discharged", {"disposition": "a" * 201}, "disposition"),
        ("missing", {}, "to"),
    ],
)
def test_refuses_an_invalid_field(post_transition, responder, to_status, fields, invalid_field):
    response = post_transition(responder, "registered", to_status, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (400, [invalid_field])


@pytest.mark.parametrize(("field_name", "factory"), [("facilityId", FacilityFactory), ("unitId", UnitFactory)])
def test_refuses_a_non_participant(post_transition, responder, facility, field_name, factory):
    fields = {"facilityId": facility.id, field_name: factory().id}

    assert post_transition(responder, *TRANSPORT_REQUEST, **fields).status_code == 403


def test_crew_cannot_assign_another_unit(post_transition, transport, organisation, notification):
    response = post_transition(transport, *DEPARTURE, unitId=UnitFactory(organisation=organisation).id)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("transition", "expected"),
    [
        (("awaiting_transport", "arrived"), (400, "invalid_transition")),
        (("in_transport", "awaiting_transport"), (400, "invalid_transition")),
        (("registered", "discharged"), (409, "stale_status")),
        (ARRIVAL, (409, "stale_status")),
    ],
)
def test_refuses_an_invalid_or_stale_transition(post_transition, responder, notification, transition, expected):
    response = post_transition(responder, *transition, disposition="treated_released")

    assert (response.status_code, response.json()["code"]) == expected


def test_repeated_transition_logs_no_second_event(post_transition, responder, transport, facility, notification):
    post_transition(transport, *DEPARTURE)
    arrival = post_transition(transport, *ARRIVAL)

    repeat = post_transition(responder, *DEPARTURE, facilityId=facility.id)

    assert (repeat.status_code, repeat.json()) == (200, arrival.json())


def test_repeat_with_another_facility_is_stale(post_transition, responder, other_facility, notification):
    response = post_transition(responder, *TRANSPORT_REQUEST, facilityId=other_facility.id)

    assert (response.status_code, response.json()["code"]) == (409, "stale_status")


@pytest.mark.parametrize(("disposition", "expected_status"), [("treated_released", 200), ("deceased", 409)])
def test_second_discharge_is_a_repeat_only_with_the_same_disposition(
    post_transition, responder, supervisor, disposition, expected_status
):
    post_transition(responder, "registered", "discharged", disposition="treated_released")

    response = post_transition(supervisor, "registered", "discharged", disposition=disposition)

    assert response.status_code == expected_status


def test_departure_after_a_diversion_is_no_repeat(post_transition, post_reply, transport, facility):
    post_transition(transport, *DEPARTURE, facilityId=facility.id)
    post_reply("diverted", "CT down")

    body = post_transition(transport, *DEPARTURE, facilityId=facility.id).json()

    assert [event["to"] for event in body["statusEvents"]] == ["awaiting_transport", "in_transport"] * 2


def test_repeated_id_changes_nothing_after_a_diversion(post_transition, post_reply, transport):
    event_id = uuid.uuid4()
    post_transition(transport, *DEPARTURE, id=event_id)
    post_reply("diverted", "CT down")

    assert post_transition(transport, *DEPARTURE, id=event_id).json()["status"] == "awaiting_transport"


def test_refuses_the_event_id_of_another_record(post_transition, responder, facility):
    response = post_transition(responder, *TRANSPORT_REQUEST, id=StatusEventFactory().id, facilityId=facility.id)

    assert response.status_code == 403


def test_offline_departure_does_not_undo_a_diversion(post_transition, post_reply, transport, facility):
    post_reply("diverted", "CT down")

    body = post_transition(transport, *DEPARTURE, facilityId=facility.id).json()

    assert (body["status"], body["destinationFacilityId"]) == ("in_transport", None)


def test_accepts_an_offline_departure_and_arrival_after_a_diversion(post_transition, post_reply, transport, facility):
    post_reply("diverted", "CT down")
    post_transition(transport, *DEPARTURE, facilityId=facility.id)

    body = post_transition(transport, *ARRIVAL, facilityId=facility.id).json()

    assert (body["status"], body["destinationFacilityId"]) == ("arrived", str(facility.id))


def test_arrival_overrides_the_destination_chosen_after_a_diversion(
    post_transition, post_reply, post_notification, responder, transport, facility, other_facility
):
    post_transition(transport, *DEPARTURE)
    post_reply("diverted", "CT down")
    post_notification(responder, other_facility)

    body = post_transition(transport, *ARRIVAL, facilityId=facility.id).json()

    assert (body["status"], body["destinationFacilityId"]) == ("arrived", str(facility.id))
    assert [(item["status"], item["cancellationReason"]) for item in body["notifications"]] == [
        ("diverted", None),
        ("cancelled", "arrived_elsewhere"),
    ]


def test_arrival_elsewhere_wakes_both_facilities_the_crew_and_the_sender(
    post_transition, responder, transport, facility, other_facility, notification, monkeypatch
):
    post_transition(transport, *DEPARTURE)
    audiences = []
    monkeypatch.setattr("tagtrail.records.services.handover.publish_handover_change", audiences.append)

    post_transition(transport, *ARRIVAL, facilityId=other_facility.id)

    assert audiences == [{facility.id, other_facility.id, transport.unit_id, responder.id}]
