import pytest

from tagtrail.records.tests.factories import RecordFactory, StatusEventFactory


@pytest.fixture
def put_capacity(create_api_client, receiver, incident):
    def send_request(**fields):
        payload = {"immediate": 3, "delayed": 6, "minor": 20, **fields}
        return create_api_client(receiver).put(f"/incidents/{incident.id}/capacity", payload)

    return send_request


@pytest.fixture
def record(incident):
    return RecordFactory(incident=incident, triage="immediate")


def test_incident_list_has_the_capacity(put_capacity, create_api_client, transport, receiver):
    put_capacity(statedAt="2024-05-01T10:00:00Z")

    assert create_api_client(transport).get("/incidents").json()[0]["capacities"] == [
        {
            "facilityId": str(receiver.facility_id),
            "immediate": 3,
            "delayed": 6,
            "minor": 20,
            "load": {"immediate": 0, "delayed": 0, "minor": 0},
            "statedAt": "2024-05-01T10:00:00Z",
            "statedByName": receiver.display_name,
        }
    ]


@pytest.mark.parametrize(("stated_at", "expected"), [("2024-05-01T09:00:00Z", 3), ("2024-05-01T11:00:00Z", 9)])
def test_newest_statement_applies(put_capacity, stated_at, expected):
    put_capacity(immediate=3, statedAt="2024-05-01T10:00:00Z")

    [capacity] = put_capacity(immediate=9, statedAt=stated_at).json()["capacities"]

    assert capacity["immediate"] == expected


@pytest.mark.parametrize("minor", [-1, 10_000, 1.5, None])
def test_invalid_capacity_is_refused(put_capacity, minor):
    assert list(put_capacity(minor=minor).json()["fields"]) == ["minor"]


def test_load_counts_only_the_people_of_the_incident(put_capacity, incident, facility, other_facility):
    fields = {"incident": incident, "destination_facility": facility, "triage": "minor"}
    for overrides in ({}, {"kind": "person"}, {"status": "discharged"}):
        RecordFactory(**fields | overrides)
    for overrides in ({"kind": "pet"}, {"triage": "expectant"}, {"destination_facility": other_facility}):
        RecordFactory(**fields | overrides)
    RecordFactory(destination_facility=facility, triage="minor")
    StatusEventFactory(record=RecordFactory(**fields), disposition="duplicate")

    assert put_capacity().json()["capacities"][0]["load"] == {"immediate": 0, "delayed": 0, "minor": 3}


def test_notification_may_exceed_the_capacity(put_capacity, post_notification, incident, responder, facility):
    put_capacity(immediate=0)

    assert post_notification(responder, facility).status_code == 201
    assert incident.capacities.get().load["immediate"] == 1


def test_diversion_lowers_the_load(put_capacity, post_reply, incident):
    assert put_capacity().json()["capacities"][0]["load"]["immediate"] == 1

    post_reply("diverted", "CT down")

    assert incident.capacities.get().load["immediate"] == 0
