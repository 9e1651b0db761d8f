"""A notification or status event that uploads after its record was deleted restores the record."""

import pytest

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.records.services.record import delete_record
from tagtrail.records.tests.factories import RecordFactory


@pytest.fixture
def record(incident, supervisor):
    record = RecordFactory(incident=incident, tag_number="T-1")
    delete_record(user=supervisor, record_id=record.id)
    return record


def test_notification_restores_the_record(post_notification, responder, facility, record):
    post_notification(responder, facility)

    record.refresh_from_db()
    assert (record.deleted_at, record.status, record.tag_number) == (None, "awaiting_transport", "T-1")
    assert AuditEvent.objects.get(action=AuditAction.RECORD_RESTORED).record_ids == [record.id]


def test_status_event_restores_the_record(post_transition, responder, record):
    post_transition(responder, "registered", "discharged", disposition="treated_released")

    record.refresh_from_db()
    assert (record.deleted_at, record.status) == (None, "discharged")


def test_reused_tag_makes_the_record_a_possible_duplicate(post_notification, responder, facility, incident, record):
    RecordFactory(incident=incident, tag_number="T-1")

    post_notification(responder, facility)

    record.refresh_from_db()
    assert (record.deleted_at, record.tag_number, record.duplicate_tag_number) == (None, None, "T-1")


@pytest.mark.parametrize(("user_name", "expected_status"), [("responder", 409), ("transport", 403)])
def test_refused_write_restores_nothing(request, post_transition, record, user_name, expected_status):
    response = post_transition(request.getfixturevalue(user_name), "awaiting_transport", "in_transport")

    record.refresh_from_db()
    assert response.status_code == expected_status
    assert record.deleted_at is not None
    assert not AuditEvent.objects.filter(action=AuditAction.RECORD_RESTORED).exists()
