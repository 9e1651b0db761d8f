from tagtrail.administration.tests.support import build_url, get_audit_details
from tagtrail.organisations.tests.factories import UnitFactory
from tagtrail.records.tests.factories import RecordFactory


def test_new_facility_belongs_to_own_organisation(administrator_client, organisation):
    administrator_client.post("/admin/facility/add/", {"name": "Bay Clinic", "capabilities": ["stemi", "stroke"]})

    assert organisation.facilities.get().capabilities == ["stemi", "stroke"]
    assert get_audit_details() == ["Added facility “Bay Clinic”. Name: Bay Clinic; Capabilities: STEMI, Stroke"]


def test_unused_unit_can_be_deleted(administrator_client, organisation):
    unit = UnitFactory(organisation=organisation, name="Medic 4")

    administrator_client.post(build_url(unit, "delete"), {"post": "yes"})

    assert not organisation.units.exists()
    assert get_audit_details() == ["Deleted unit “Medic 4”"]


def test_deletion_of_used_unit_is_refused_without_naming_records(administrator_client, organisation):
    record = RecordFactory(unit=UnitFactory(organisation=organisation))

    response = administrator_client.post(build_url(record.unit, "delete"), {"post": "yes"})

    assert organisation.units.exists()
    assert "cannot be deleted" in response.text
    assert str(record) not in response.text


def test_list_is_paginated(administrator_client, organisation):
    units = [UnitFactory(organisation=organisation, name=f"Medic {index:02}") for index in range(51)]

    assert list(administrator_client.get("/admin/unit/?page=2").context["cl"].result_list) == units[50:]


def test_unit_can_change_the_case_of_its_name(administrator_client, organisation):
    unit = UnitFactory(organisation=organisation, name="medic 4")

    administrator_client.post(build_url(unit), {"name": "Medic 4"})

    assert organisation.units.get().name == "Medic 4"
