"""Runs the rule cases that the app's Jest suite also runs."""

import json
from contextlib import nullcontext

import pytest
from django.conf import settings
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.incidents.models import Incident
from tagtrail.incidents.permissions import can_close_incident, can_create_incident
from tagtrail.records import permissions
from tagtrail.records.api.fields import TagNumberField, VitalsSerializer
from tagtrail.records.assessment_rules import get_assessment_result
from tagtrail.records.exceptions import InvalidTransition
from tagtrail.records.models import Assessment, StatusEvent, TrackingRecord
from tagtrail.records.services.status_event import check_transition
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
    "notify": permissions.can_notify,
    "reply": permissions.can_receive,
}
ERRORS_BY_TRANSITION_RESULT = {"allowed": None, "forbidden": PermissionDenied, "invalid": InvalidTransition}


def load_cases(file_name):
    cases = json.loads((settings.BASE_DIR.parent / "contracts" / file_name).read_bytes())
    return [pytest.param(case, id=case["name"]) for case in cases]


def build_user(profile):
    return User(
        id=profile["id"],
        roles=profile["roles"],
        unit_id=profile["unitId"],
        facility_id=profile["facilityId"],
        organisation_id=profile.get("organisationId"),
    )


def build_record(fields):
    record = TrackingRecord(
        status=fields["status"],
        created_by_id=fields["createdBy"],
        unit_id=fields["unitId"],
        destination_facility_id=fields["destinationFacilityId"],
    )
    record.preloaded_status_events = [
        StatusEvent(from_status=event["from"], to_status=event["to"]) for event in fields.get("statusEvents", [])
    ]
    return record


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
    user = build_user(case["user"])

    if case["action"] == "closeIncident":
        is_allowed = can_close_incident(user, Incident(organisation_id=case["incident"]["organisationId"]))
    else:
        is_allowed = PREDICATES_BY_ACTION[case["action"]](user, build_record(case["record"]))

    assert is_allowed is case["allowed"]


@pytest.mark.parametrize("case", load_cases("transitions.json"))
def test_transitions(case):
    record = build_record(case["record"])
    expected_error = ERRORS_BY_TRANSITION_RESULT[case["result"]]

    with pytest.raises(expected_error) if expected_error else nullcontext():
        check_transition(build_user(case["user"]), record, record.status, case["to"])


@pytest.mark.parametrize("case", load_cases("assessments.json"))
def test_assessments(post_assessment, responder, record, case):
    fields = {name: case[name] for name in ("type", "answers", "onsetTime", "createdAt")}

    response = post_assessment(responder, record, build_assessment_payload(**fields))

    assert response.json()["positive"] is case["positive"]
    assert get_assessment_result(Assessment.objects.get()) == case["result"]
