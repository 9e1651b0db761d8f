from tagtrail.records.models import TrackingRecord
from tagtrail.records.services.record import assign_unit, delete_record
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload, build_record_payload


def test_replays_the_first_response_after_a_later_edit(put_record, responder, supervisor, incident):
    payload = build_record_payload(incident, notes="First")
    first_response = put_record(responder, payload, key="a")
    put_record(supervisor, payload | {"version": 1, "notes": "Second"})

    replay = put_record(responder, payload, key="a")

    assert (replay.status_code, replay.json()) == (201, first_response.json())
    assert TrackingRecord.objects.get().notes == "Second"


def test_refuses_a_key_reused_with_another_body(put_record, responder, incident):
    payload = build_record_payload(incident)
    put_record(responder, payload, key="a")

    response = put_record(responder, payload | {"notes": "Changed"}, key="a")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_keys_are_scoped_to_the_user(put_record, responder, supervisor, incident):
    put_record(responder, build_record_payload(incident), key="a")

    assert put_record(supervisor, build_record_payload(incident), key="a").status_code == 201


def test_refused_write_can_be_retried_under_its_key(put_record, supervisor, incident):
    tag_owner = RecordFactory(incident=incident, tag_number="T-1")
    payload = build_record_payload(incident, tagNumber="T-1")
    refusal = put_record(supervisor, payload, key="a")
    delete_record(user=supervisor, record_id=tag_owner.id)

    retry = put_record(supervisor, payload, key="a")

    assert (refusal.status_code, retry.status_code) == (409, 201)


def test_replay_does_not_disclose_a_record_that_became_invisible(put_record, responder, transport, incident):
    record = RecordFactory(incident=incident, unit=transport.unit, last_name="Alvarez")
    payload = build_edit_payload(record, notes="Stable")
    first_response = put_record(transport, payload, key="a")
    assign_unit(user=responder, record_id=record.id, unit_id=None)

    replay = put_record(transport, payload, key="a")

    assert (first_response.status_code, replay.status_code) == (200, 403)
    assert replay.json()["code"] == "result_not_visible"
    assert b"Alvarez" not in replay.content


def test_refuses_an_oversized_key(put_record, responder, incident):
    response = put_record(responder, build_record_payload(incident), key="a" * 129)

    assert list(response.json()["fields"]) == ["Idempotency-Key"]
