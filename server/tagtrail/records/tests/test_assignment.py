import pytest
from rest_framework.exceptions import PermissionDenied

from tagtrail.organisations.tests.factories import UnitFactory
from tagtrail.records.services.record import assign_unit
from tagtrail.records.tests.factories import RecordFactory


def test_assignment_increments_revision_but_not_version(responder, transport, incident):
    record = RecordFactory(incident=incident)

    assign_unit(user=responder, record_id=record.id, unit_id=transport.unit_id)

    record.refresh_from_db()
    assert (record.unit, record.version, record.revision) == (transport.unit, 1, 2)


def test_null_clears_the_assignment(responder, transport, incident):
    record = RecordFactory(incident=incident, unit=transport.unit)

    assign_unit(user=responder, record_id=record.id, unit_id=None)

    record.refresh_from_db()
    assert record.unit is None


def test_refuses_a_unit_of_a_non_participant(responder, incident):
    with pytest.raises(PermissionDenied, match="participant"):
        assign_unit(user=responder, record_id=RecordFactory(incident=incident).id, unit_id=UnitFactory().id)
