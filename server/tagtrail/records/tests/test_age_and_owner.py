import uuid

import pytest

from tagtrail.records.tests.factories import RecordFactory, build_edit_payload

UNKNOWN_RECORD_ID = str(uuid.UUID(int=1))


@pytest.mark.parametrize(
    ("name", "value"), [("estimatedAge", 0), ("estimatedAge", 120), ("ownerId", UNKNOWN_RECORD_ID)]
)
def test_valid_value_is_stored(put_record, responder, record, name, value):
    assert put_record(responder, build_edit_payload(record, **{name: value})).json()[name] == value


@pytest.mark.parametrize(("name", "value"), [("estimatedAge", -1), ("estimatedAge", 121), ("ownerId", "T-1")])
def test_invalid_value_is_refused(put_record, responder, record, name, value):
    assert list(put_record(responder, build_edit_payload(record, **{name: value})).json()["fields"]) == [name]


def test_record_cannot_own_itself(put_record, responder, record):
    assert list(put_record(responder, build_edit_payload(record, ownerId=record.id)).json()["fields"]) == ["ownerId"]


@pytest.mark.parametrize("fields", [{"estimatedAge": 40}, {"ownerId": UNKNOWN_RECORD_ID}])
def test_transport_crew_is_refused(put_record, incident, transport, fields):
    record = RecordFactory(incident=incident, unit=transport.unit)

    assert put_record(transport, build_edit_payload(record, **fields)).status_code == 403
