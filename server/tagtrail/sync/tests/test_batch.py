from unittest.mock import patch

import pytest

from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.models import TrackingRecord
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload, build_record_payload
from tagtrail.sync.record_cache import record_cache
from tagtrail.sync.tests.factories import build_batch


@pytest.fixture
def post_batch(create_api_client, responder):
    return lambda batch: create_api_client(responder).post("/records/batch", batch)


def get_statuses(response):
    return [result["status"] for result in response.json()]


def test_refused_items_do_not_affect_the_others(post_batch, incident):
    payloads = [
        build_record_payload(incident, vitals={"hr": 999}),
        build_record_payload(incident),
        build_edit_payload(RecordFactory(incident=incident), version=5),
        {"id": ["malformed"]},
        build_edit_payload(RecordFactory(incident=incident), notes="Stable"),
    ]

    assert get_statuses(post_batch(build_batch(payloads))) == [400, 201, 409, 400, 200]
    assert TrackingRecord.objects.count() == 3


def test_first_item_keeps_a_repeated_tag(post_batch, incident):
    payloads = [build_record_payload(incident, tagNumber="T-1") for _ in range(2)]

    created, refused = post_batch(build_batch(payloads)).json()

    assert (refused["body"]["code"], refused["body"]["record"]) == ("duplicate_tag", created["body"])


def test_item_can_take_a_tag_that_an_earlier_item_released(post_batch, incident):
    record = RecordFactory(incident=incident, tag_number="T-1")
    payloads = [build_edit_payload(record, tagNumber="T-2"), build_record_payload(incident, tagNumber="T-1")]

    assert get_statuses(post_batch(build_batch(payloads))) == [200, 201]


def test_put_replays_a_batch_item(post_batch, create_api_client, responder, incident):
    payload = build_record_payload(incident)
    [result] = post_batch([{"idempotencyKey": "a", "record": payload}]).json()
    record_id = payload.pop("id")

    replay = create_api_client(responder).put(f"/records/{record_id}", payload, headers={"Idempotency-Key": "a"})

    assert {"status": replay.status_code, "body": replay.json()} == result


def test_replays_each_result_under_a_key_with_json_or_array_syntax(post_batch, incident):
    keys = ["0", "null", "NULL", "a.b", "{a,b}", '"%s"', "back\\slash", "🚑"]
    batch = [{"idempotencyKey": key, "record": build_record_payload(incident, notes=key)} for key in keys]

    response = post_batch(batch)

    assert set(get_statuses(response)) == {201}
    assert post_batch(batch).json() == response.json()


def test_batch_replays_a_put_and_applies_the_other_items(post_batch, put_record, responder, incident):
    batch = build_batch([build_record_payload(incident) for _ in range(3)])
    put_record(responder, batch[1]["record"], key=batch[1]["idempotencyKey"])

    assert [result["body"]["revision"] for result in post_batch(batch).json()] == [2, 1, 3]


def test_server_error_rolls_back_the_records_and_their_keys(post_batch, incident):
    batch = build_batch([build_record_payload(incident)])
    with patch("tagtrail.records.services.revision.create_audit_event", side_effect=RuntimeError):
        failure = post_batch(batch)

    assert (failure.status_code, TrackingRecord.objects.count()) == (500, 0)
    assert get_statuses(post_batch(batch)) == [201]


@pytest.mark.parametrize(
    "defect", ["too many items", "repeated id", "repeated key", "two incidents", "no key", "not a list"]
)
def test_refuses_a_malformed_batch(post_batch, incident, defect):
    payload = build_record_payload(incident)
    batches = {
        "too many items": build_batch([build_record_payload(incident) for _ in range(101)]),
        "repeated id": build_batch([payload, payload]),
        "repeated key": [{"idempotencyKey": "a", "record": build_record_payload(incident)} for _ in range(2)],
        "two incidents": build_batch([payload, build_record_payload(IncidentFactory())]),
        "no key": [{"record": payload}],
        "not a list": payload,
    }

    response = post_batch(batches[defect])

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")
    assert not TrackingRecord.objects.exists()


def test_feed_reuses_the_representations_of_a_committed_batch(
    post_batch, get_feed, supervisor, incident, django_capture_on_commit_callbacks
):
    payloads = [
        build_record_payload(
            incident,
            vitals={"hr": 80},
            location={"latitude": 41, "longitude": -87.6},
            updatedAt="2026-06-20T09:00:00.123-05:00",
        ),
        build_edit_payload(RecordFactory(incident=incident), triage="immediate"),
        {"id": ["malformed"]},
    ]
    with django_capture_on_commit_callbacks(execute=True):
        post_batch(build_batch(payloads))

    with patch("tagtrail.sync.record_cache.load_records") as load_records:
        cached_records = get_feed(supervisor).json()["records"]
    record_cache.clear()

    load_records.assert_not_called()
    assert len(cached_records) == 2
    assert cached_records == get_feed(supervisor).json()["records"]


def test_feed_ignores_the_representations_of_a_rolled_back_batch(
    post_batch, create_api_client, get_feed, responder, incident, django_capture_on_commit_callbacks
):
    payload = build_record_payload(incident, notes="Rolled back")
    with (
        django_capture_on_commit_callbacks(execute=True),
        patch("tagtrail.core.idempotency._store_results", side_effect=RuntimeError),
    ):
        assert post_batch(build_batch([payload])).status_code == 500

    create_api_client(responder).put(f"/records/{payload['id']}", payload | {"notes": "Committed"})

    assert [record["notes"] for record in get_feed(responder).json()["records"]] == ["Committed"]


@pytest.mark.parametrize("notes", ["a\tb", "a\r\n\\.\nb", "\\N", "C:\\new", "100% {0} 'ok' 🚑"])
def test_creation_stores_the_delimiters_of_copy_as_text(post_batch, incident, notes):
    post_batch(build_batch([build_record_payload(incident, notes=notes)]))

    assert TrackingRecord.objects.get().notes == notes
