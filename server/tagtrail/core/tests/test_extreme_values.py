"""Replaces one field of a valid write at a time with values that a schema-based generator rarely produces."""

import json
from uuid import uuid4

import pytest
from django.db import transaction

from tagtrail.core.tests.fuzzing import create_entities, get_path_id, get_stored_values, replace_values

TIMESTAMP = "2020-01-01T00:00:00Z"
OUT_OF_RANGE_TIMESTAMPS = ["0001-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59Z"]
EXTREME_VALUES = [*OUT_OF_RANGE_TIMESTAMPS, "0001-01-01", "NaN", 10**400, 2**63, -1e308, True, [{}], "ß" * 100_000]
MAX_RESPONSE_BYTES = 10_000
NEW_ID = str(uuid4())
# `get_stored_values` replaces each None.
BODIES_BY_OPERATION = {
    "POST /incidents": {"id": NEW_ID, "name": "Flood", "type": "mci", "startedAt": TIMESTAMP},
    "PUT /incidents/{id}/capacity": {"immediate": 1, "delayed": 1, "minor": 1, "statedAt": TIMESTAMP},
    "POST /incidents/{id}/arrival-reports": {"id": NEW_ID, "tagNumber": "T-2", "reportedAt": TIMESTAMP},
    "POST /notifications/{id}/reply": {"status": "diverted", "reply": "CT down", "repliedAt": TIMESTAMP},
    "POST /notifications": {"id": NEW_ID, "recordId": None, "facilityId": None, "etaMinutes": 5, "sentAt": TIMESTAMP},
    "POST /records/{id}/status-events": {
        "id": NEW_ID,
        "from": None,
        "to": None,
        "facilityId": None,
        "disposition": "Released",
        "at": TIMESTAMP,
    },
    "POST /records/{id}/assessments": {
        "id": NEW_ID,
        "type": "stemi",
        "answers": {"stElevation": True, "ecgTime": TIMESTAMP},
        "onsetTime": TIMESTAMP,
        "createdAt": TIMESTAMP,
    },
    "PUT /records/{id}": {
        "incidentId": None,
        "version": None,
        "dob": "1990-01-01",
        "vitals": {"hr": 80},
        "location": {"latitude": 0, "longitude": 0, "accuracy": 5},
        "updatedAt": TIMESTAMP,
    },
}


def iterate_fields(body):
    for name, value in body.items():
        yield name, value
        if isinstance(value, dict):
            yield from iterate_fields(value)


@pytest.fixture(params=BODIES_BY_OPERATION)
def operation(request):
    return request.param


@pytest.fixture
def send_write(create_api_client, operation):
    entities = create_entities()
    client = create_api_client(entities.user)
    method, path = operation.split()

    @transaction.atomic
    def send_request(overrides):
        body = replace_values(BODIES_BY_OPERATION[operation], get_stored_values(entities) | overrides)
        url = path.format(id=get_path_id(entities, path))
        response = client.generic(method, url, json.dumps(body), "application/json", HTTP_IDEMPOTENCY_KEY="key")
        transaction.set_rollback(True)
        return response

    assert send_request({}).status_code in {200, 201}
    return send_request


def test_answers_extreme_values_briefly_and_without_a_server_error(send_write, operation):
    for name, _ in iterate_fields(BODIES_BY_OPERATION[operation]):
        for value in EXTREME_VALUES:
            response = send_write({name: value})

            assert response.status_code < 500, f"{name}={value!r:.40}"
            assert len(response.content) < MAX_RESPONSE_BYTES, f"{name}={value!r:.40}"


def test_refuses_out_of_range_timestamps(send_write, operation):
    names = [name for name, value in iterate_fields(BODIES_BY_OPERATION[operation]) if value == TIMESTAMP]

    for timestamp in OUT_OF_RANGE_TIMESTAMPS:
        response = send_write(dict.fromkeys(names, timestamp))

        assert {path.split(".")[-1] for path in response.json()["fields"]} == set(names)
