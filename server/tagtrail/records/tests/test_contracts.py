"""Runs the rule cases that the app's Jest suite also runs."""

import json

import pytest
from django.conf import settings

from tagtrail.accounts.models import User
from tagtrail.incidents.permissions import can_create_incident
from tagtrail.records import permissions
from tagtrail.records.api.fields import TagNumberField, VitalsSerializer
from tagtrail.records.assessment_rules import get_assessment_result
from tagtrail.records.models import Assessment, TrackingRecord
from tagtrail.records.tests.factories import build_assessment_payload

PREDICATES_BY_ACTION = {
    "view": permissions.can_view_record,
    "create": lambda user, _: permissions.can_create_record(user),
    "changeTriage": lambda user, record: "triage" in permissions.get_editable_fields(user, record),
    "editIdentity": lambda user, record: "last_name" in permissions.get_editable_fields(user, record),
    "editVitals": lambda user, record: "vitals" in permissions.get_editable_fields(user, record),
    "editNotes": lambda user, record: "notes" in permissions.get_editable_fields(user, record),
    "delete": permissions.can_delete_record,
    "assignUnit": lambda user, _: permissions.can_assign_unit(user),
    "assess": permissions.can_assess,
    "takePhoto": lambda user, _: permissions.can_take_photo(user),
    "createIncident": lambda user, _: can_create_incident(user),
}


def load_cases(file_name):
    cases = json.loads((settings.BASE_DIR.parent / "contracts" / file_name).read_bytes())
    return [pytest.param(case, id=case["name"]) for case in cases]


@pytest.mark.parametrize("case", load_cases("vitals.json"))
def test_vitals(case):
    serializer = VitalsSerializer(data=case["vitals"])
    serializer.is_valid()

    assert set(serializer.errors) == set(case["invalidFields"])


@pytest.mark.parametrize("case", load_cases("tags.json"))
def test_tags(case):
    assert TagNumberField().run_validation(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", load_cases("permissions.json"))
def test_permissions(case):
    profile, fields = case["user"], case["record"]
    user = User(id=profile["id"], roles=profile["roles"], unit_id=profile["unitId"], facility_id=profile["facilityId"])
    record = TrackingRecord(
        status=fields["status"],
        created_by_id=fields["createdBy"],
        unit_id=fields["unitId"],
        destination_facility_id=fields["destinationFacilityId"],
    )

    assert PREDICATES_BY_ACTION[case["action"]](user, record) is case["allowed"]


@pytest.mark.parametrize("case", load_cases("assessments.json"))
def test_assessments(post_assessment, responder, record, case):
    fields = {name: case[name] for name in ("type", "answers", "onsetTime", "createdAt")}

    response = post_assessment(responder, record, build_assessment_payload(**fields))

    assert response.json()["positive"] is case["positive"]
    assert get_assessment_result(Assessment.objects.get()) == case["result"]
