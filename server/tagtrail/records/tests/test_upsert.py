import uuid

import pytest
from django.db import IntegrityError
from django.utils import timezone

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.records.models import TrackingRecord
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload, build_record_payload


@pytest.mark.parametrize("version", [0, 7])
def test_unknown_id_creates_version_one(put_record, responder, incident, version):
    response = put_record(responder, build_record_payload(incident, version=version))

    assert (response.status_code, response.json()["version"]) == (201, 1)


def test_unknown_incident_is_not_found(put_record, responder, incident):
    assert put_record(responder, build_record_payload(incident, incidentId=str(uuid.uuid4()))).status_code == 404


def test_edit_increments_version_and_names_the_editor(put_record, responder, supervisor, incident):
    record = RecordFactory(incident=incident, created_by=responder)

    put_record(supervisor, build_edit_payload(record, triage="minor"))

    record.refresh_from_db()
    assert (record.triage, record.version, record.created_by, record.updated_by) == ("minor", 2, responder, supervisor)


def test_stale_version_returns_the_server_copy(put_record, responder, incident):
    record = RecordFactory(incident=incident, version=2, notes="Server")

    response = put_record(responder, build_edit_payload(record, version=1, notes="Phone"))

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert response.json()["record"]["notes"] == TrackingRecord.objects.get().notes == "Server"


def test_conflict_is_audited_as_a_read(put_record, responder, incident):
    record = RecordFactory(incident=incident)

    put_record(responder, build_edit_payload(record, version=0))

    assert AuditEvent.objects.get(action=AuditAction.RECORD_READ, user_id=responder.id).record_ids == [record.id]


def test_stale_version_does_not_disclose_an_invisible_record(put_record, transport, incident):
    response = put_record(transport, build_edit_payload(RecordFactory(incident=incident), version=0))

    assert response.status_code == 403
    assert "record" not in response.json()


def test_own_incident_id_gives_no_access_to_another_incidents_record(put_record, responder, incident):
    payload = build_edit_payload(RecordFactory(), incidentId=str(incident.id))

    assert put_record(responder, payload).json()["code"] == "permission_denied"


def test_deleted_record_stays_deleted(put_record, responder, incident):
    response = put_record(responder, build_edit_payload(RecordFactory(incident=incident, deleted_at=timezone.now())))

    assert (response.status_code, response.json()["code"]) == (403, "record_deleted")


def test_duplicate_tag_returns_the_existing_record(put_record, responder, incident):
    record = RecordFactory(incident=incident, tag_number="T-1")

    response = put_record(responder, build_record_payload(incident, tagNumber=" t-1"))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_tag")
    assert response.json()["record"]["id"] == str(record.id)


def test_tag_can_repeat_in_another_incident(put_record, responder, incident):
    RecordFactory(tag_number="T-1")

    assert put_record(responder, build_record_payload(incident, tagNumber="T-1")).status_code == 201


def test_database_refuses_a_duplicate_tag(incident):
    RecordFactory(incident=incident, tag_number="T-1")

    with pytest.raises(IntegrityError, match="unique_record_tag_number"):
        RecordFactory(incident=incident, tag_number="T-1")


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"vitals": {"hr": 80}}, 200),
        ({"notes": "Stable", "triage": "minor", "lastName": ""}, 200),
        ({"triage": "immediate"}, 403),
        ({"lastName": "Alvarez"}, 403),
        ({"estimatedAge": 40}, 403),
        ({"ownerId": str(uuid.UUID(int=1))}, 403),
        ({"tagNumber": "INVISIBLE"}, 403),
    ],
)
def test_transport_changes_only_vitals_and_notes(put_record, transport, incident, fields, expected_status):
    RecordFactory(incident=incident, tag_number="INVISIBLE")
    record = RecordFactory(incident=incident, unit=transport.unit, triage="minor")

    assert put_record(transport, build_edit_payload(record, **fields)).status_code == expected_status


@pytest.mark.usefixtures("notification")
def test_role_that_cannot_edit_is_refused_before_its_version_is_checked(put_record, receiver, record):
    assert put_record(receiver, build_edit_payload(record, version=0)).status_code == 403
