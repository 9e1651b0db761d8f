import uuid

import pytest
from rest_framework.exceptions import NotFound, PermissionDenied

from tagtrail.records.selectors import get_visible_records
from tagtrail.records.services.record import delete_record
from tagtrail.records.tests.factories import RecordFactory, build_record_payload


def test_deletion_hides_the_record(responder, incident):
    record = RecordFactory(incident=incident, created_by=responder)

    delete_record(user=responder, record_id=record.id)

    assert not get_visible_records(responder)


def test_deletion_releases_the_tag(put_record, supervisor, incident):
    delete_record(user=supervisor, record_id=RecordFactory(incident=incident, tag_number="T-1").id)

    assert put_record(supervisor, build_record_payload(incident, tagNumber="T-1")).status_code == 201


def test_repeated_deletion_adds_no_revision(supervisor, incident):
    record = RecordFactory(incident=incident)

    delete_record(user=supervisor, record_id=record.id)
    delete_record(user=supervisor, record_id=record.id)

    incident.refresh_from_db()
    assert incident.revision == record.revision + 1


def test_responder_cannot_delete_another_users_record(responder, incident):
    with pytest.raises(PermissionDenied):
        delete_record(user=responder, record_id=RecordFactory(incident=incident).id)


def test_only_a_registered_record_can_be_deleted(supervisor, incident):
    with pytest.raises(PermissionDenied):
        delete_record(user=supervisor, record_id=RecordFactory(incident=incident, status="in_transport").id)


def test_unknown_record_is_not_found(supervisor):
    with pytest.raises(NotFound):
        delete_record(user=supervisor, record_id=uuid.uuid4())
