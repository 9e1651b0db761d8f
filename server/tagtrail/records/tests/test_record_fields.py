import uuid
from datetime import date, datetime, timedelta

import pytest
from django.utils import timezone

from tagtrail.records.tests.factories import RecordFactory, build_edit_payload, build_record_payload

NULL_VITALS = dict.fromkeys(["hr", "rr", "sbp", "dbp", "spo2", "gcs"])
DEVICE_TIME = "2024-05-01T10:00:00Z"


def test_round_trips_every_writable_field(put_record, responder, incident):
    fields = {
        "kind": "person",
        "tagNumber": "007",
        "duplicateTagNumber": "T-1",
        "firstName": "José 🚑",
        "lastName": "<O'Neil>",
        "dob": "1981-03-14",
        "estimatedAge": 120,
        "ownerId": str(uuid.uuid4()),
        "sex": "m",
        "address": "1 Main St",
        "chiefComplaint": "Chest pain",
        "triage": "immediate",
        "vitals": {"hr": 104, "rr": 18, "sbp": 178, "dbp": 96, "spo2": 95, "gcs": 13},
        "notes": "Line 1\nLine 2",
        "location": {"latitude": 30.5, "longitude": -97.5, "accuracy": 8.0},
    }
    payload = build_record_payload(incident)
    put_record(responder, payload | fields)

    response = put_record(responder, payload | {"version": 1})

    assert response.json().items() >= fields.items()


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("tagNumber", " t-01 ", "T-01"),
        ("firstName", "  ", None),
        ("estimatedAge", 0, 0),
        ("vitals", {}, None),
        ("vitals", NULL_VITALS, None),
        ("vitals", {"hr": 0}, NULL_VITALS | {"hr": 0}),
        ("status", "discharged", "registered"),
        ("unitId", "00000000-0000-4000-8000-000000000001", None),
    ],
)
def test_normalizes_or_ignores_input(put_record, responder, incident, field, value, expected):
    response = put_record(responder, build_record_payload(incident, **{field: value}))

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "max_length"),
    [
        ("tagNumber", 64),
        ("firstName", 200),
        ("lastName", 200),
        ("chiefComplaint", 200),
        ("address", 500),
        ("notes", 10_000),
    ],
)
def test_limits_text_length(put_record, responder, incident, field, max_length):
    accepted = put_record(responder, build_record_payload(incident, **{field: "X" * max_length}))
    refused = put_record(responder, build_record_payload(incident, **{field: "X" * (max_length + 1)}))

    assert accepted.status_code == 201
    assert list(refused.json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"vitals": {"sbp": 120, "dbp": 150}}, "vitals.dbp"),
        ({"vitals": []}, "vitals"),
        ({"triage": "red"}, "triage"),
        ({"tagNumber": "ß" * 64}, "tagNumber"),
        ({"dob": "1981-02-30"}, "dob"),
        ({"dob": "1981-03-14T00:00:00Z"}, "dob"),
        ({"dob": "1890-01-01"}, "dob"),
        ({"dob": "2999-01-01"}, "dob"),
        ({"estimatedAge": -1}, "estimatedAge"),
        ({"estimatedAge": 121}, "estimatedAge"),
        ({"ownerId": "T-1"}, "ownerId"),
        ({"location": {"latitude": 91, "longitude": 0}}, "location.latitude"),
        ({"location": {"latitude": "NaN", "longitude": 0}}, "location.latitude"),
        ({"version": None}, "version"),
        ({"incidentId": "1"}, "incidentId"),
    ],
)
def test_refuses_invalid_field(put_record, responder, incident, fields, expected_path):
    response = put_record(responder, build_record_payload(incident, **fields))

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_path])


def test_record_cannot_own_itself(put_record, responder, record):
    assert list(put_record(responder, build_edit_payload(record, ownerId=record.id)).json()["fields"]) == ["ownerId"]


def test_refuses_a_body_that_is_not_an_object(create_api_client, responder):
    assert create_api_client(responder).put(f"/records/{RecordFactory().id}", [1]).status_code == 400


def test_accepts_a_birth_today_in_a_time_zone_ahead_of_utc(put_record, responder, incident):
    dob = (timezone.now().date() + timedelta(days=1)).isoformat()

    assert put_record(responder, build_record_payload(incident, dob=dob)).json()["dob"] == dob


def test_stored_dob_past_the_age_limit_does_not_block_an_edit(put_record, responder, incident):
    record = RecordFactory(incident=incident, dob=date(1890, 1, 1))

    assert put_record(responder, build_edit_payload(record, dob="1890-01-01", notes="Stable")).status_code == 200


def test_edit_ignores_location(put_record, responder, incident):
    payload = build_edit_payload(RecordFactory(incident=incident), location={"latitude": 1, "longitude": 2})

    assert put_record(responder, payload).json()["location"] is None


def test_creation_uses_the_device_time(put_record, responder, incident):
    body = put_record(responder, build_record_payload(incident, vitals={"hr": 80}, updatedAt=DEVICE_TIME)).json()

    assert body["createdAt"] == body["updatedAt"] == body["vitalsUpdatedAt"] == DEVICE_TIME


def test_clamps_a_future_device_time(put_record, responder, incident):
    body = put_record(responder, build_record_payload(incident, updatedAt="2999-01-01T00:00:00Z")).json()

    assert datetime.fromisoformat(body["updatedAt"]) <= timezone.now()


def test_unchanged_vitals_keep_their_timestamp(put_record, responder, incident):
    payload = build_record_payload(incident, vitals={"hr": 80})
    put_record(responder, payload | {"updatedAt": DEVICE_TIME})

    body = put_record(responder, payload | {"version": 1, "notes": "Stable"}).json()

    assert body["vitalsUpdatedAt"] == DEVICE_TIME != body["updatedAt"]
