from datetime import timedelta

import pytest
from django.utils import timezone

from tagtrail.records.models import Assessment
from tagtrail.records.services.record import assign_unit
from tagtrail.records.tests.factories import RecordFactory, build_assessment_payload, build_edit_payload


def test_record_embeds_assessments_oldest_first(post_assessment, put_record, responder, record):
    newer, older = (
        post_assessment(responder, record, build_assessment_payload(createdAt=created_at)).json()
        for created_at in ("2025-01-02T00:00:00Z", "2025-01-01T00:00:00Z")
    )

    response = put_record(responder, build_edit_payload(record))

    assert response.json()["assessments"] == [older, newer]


def test_increments_revision_but_not_version(post_assessment, responder, record):
    post_assessment(responder, record, build_assessment_payload())

    record.refresh_from_db()
    assert (record.revision, record.version) == (2, 1)


def test_ignores_positive_in_the_request(post_assessment, responder, record):
    response = post_assessment(responder, record, build_assessment_payload(answers={}, positive=True))

    assert response.json()["positive"] is False


def test_future_device_time_is_clamped_without_changing_the_result(post_assessment, responder, record):
    device_time = timezone.now() + timedelta(hours=26)
    payload = build_assessment_payload(createdAt=device_time, onsetTime=device_time - timedelta(hours=25))

    post_assessment(responder, record, payload)

    assessment = Assessment.objects.get()
    assert assessment.created_at <= timezone.now()
    assert assessment.positive is False


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"type": "burn"}, "type"),
        ({"answers": []}, "answers"),
        ({"answers": {"speech": 2}}, "answers.speech"),
        ({"answers": {"speech": None}}, "answers.speech"),
        ({"answers": {"facial_droop": 1}}, "answers.facial_droop"),
        ({"answers": {"gcs": 3}}, "answers.gcs"),
        ({"type": "trauma", "answers": {"gcs": 2}}, "answers.gcs"),
        ({"type": "trauma", "answers": {"amputation": "left"}}, "answers.amputation"),
        ({"type": "stemi", "answers": {"ecgTime": "noon"}}, "answers.ecgTime"),
        ({"onsetTime": "1900-01-02T00:00:00Z", "createdAt": "2999-01-01T00:00:00Z"}, "onsetTime"),
    ],
)
def test_names_the_invalid_field(post_assessment, responder, record, fields, invalid_field):
    response = post_assessment(responder, record, build_assessment_payload(**fields))

    assert (response.status_code, list(response.json()["fields"])) == (400, [invalid_field])


def test_repeated_id_returns_the_stored_assessment(post_assessment, responder, record):
    payload = build_assessment_payload()
    first_response = post_assessment(responder, record, payload)

    response = post_assessment(responder, record, payload | {"answers": {}})

    assert (response.status_code, response.json()) == (201, first_response.json())


def test_refuses_the_id_of_another_records_assessment(post_assessment, responder, record):
    payload = build_assessment_payload()
    post_assessment(responder, RecordFactory(incident=record.incident), payload)

    assert post_assessment(responder, record, payload).status_code == 403


def test_replay_is_refused_after_the_record_became_invisible(post_assessment, responder, transport, incident):
    record, payload = RecordFactory(incident=incident, unit=transport.unit), build_assessment_payload()
    first_response = post_assessment(transport, record, payload, key="a")
    assign_unit(user=responder, record_id=record.id, unit_id=None)

    replay = post_assessment(transport, record, payload, key="a")

    assert (first_response.status_code, replay.status_code) == (201, 403)
