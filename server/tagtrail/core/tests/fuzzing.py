"""Stored entities, whose ids let generated input pass the lookups and reach the services."""

from types import SimpleNamespace
from uuid import uuid4

from django.contrib.auth.models import Group

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import Role
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.services.arrival_report import create_arrival_report
from tagtrail.records.tests import factories


def create_entities():
    """Create one entity of each kind, and a user whose roles allow every operation on them."""
    incident = IncidentFactory()
    organisation = incident.organisation
    facility, unit = FacilityFactory(organisation=organisation), UnitFactory(organisation=organisation)
    user = UserFactory(organisation=organisation, roles=Role.values, facility=facility, unit=unit)
    user.groups.set(Group.objects.filter(name__in=[ConsoleGroup.PRIVACY_OFFICER, ConsoleGroup.REUNIFICATION]))
    record = factories.RecordFactory(incident=incident, tag_number="T-1")
    return SimpleNamespace(
        user=user,
        incident=incident,
        facility=facility,
        unit=unit,
        record=record,
        assessment=factories.AssessmentFactory(record=record),
        photo=factories.PhotoFactory(record=record),
        notification=factories.NotificationFactory(facility=facility, record__incident=incident),
        status_event=factories.StatusEventFactory(record__incident=incident),
        report=create_arrival_report(user=user, incident_id=incident.id, report_id=uuid4(), tag_number="T-1"),
    )


def get_path_id(entities, path):
    """Return the stored id for the `{id}` parameter of `path`."""
    entities_by_collection = {
        "arrival-reports": entities.report,
        "incidents": entities.incident,
        "notifications": entities.notification,
        "photos": entities.photo,
        "records": entities.record,
    }
    return str(entities_by_collection[path.split("/")[1]].id)


def get_stored_values(entities):
    """Return, by field name, the values that a generator cannot derive from the schema."""
    return {
        "incidentId": str(entities.incident.id),
        "recordId": str(entities.record.id),
        "facilityId": str(entities.facility.id),
        "unitId": str(entities.unit.id),
        "assessmentIds": [str(entities.assessment.id)],
        "version": entities.record.version,
        "from": "registered",
        "to": "awaiting_transport",
        "file": factories.JPEG_CONTENT,
    }


def replace_values(node, values):
    """Return a copy of the JSON `node` in which each key of `values` has that value, at any depth."""
    if isinstance(node, dict):
        return {key: values[key] if key in values else replace_values(child, values) for key, child in node.items()}
    if isinstance(node, list):
        return [replace_values(child, values) for child in node]
    return node
