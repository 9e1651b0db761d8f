import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.incidents.models import Incident
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory, OrganisationFactory, UnitFactory


def build_incident_payload(**fields):
    return {"id": str(uuid.uuid4()), "name": "Bus collision", "type": "mci", **fields}


def get_names(response):
    return [entity["name"] for entity in response.json()]


def test_creation_adds_partners_as_participants(create_api_client, supervisor, organisation):
    partner = OrganisationFactory()
    organisation.partners.add(partner)

    response = create_api_client(supervisor).post("/incidents", build_incident_payload())

    assert sorted(response.json()["participantIds"]) == sorted([str(organisation.id), str(partner.id)])


def test_creation_stores_the_submitted_fields(create_api_client, supervisor):
    payload = build_incident_payload(locationText="Exit 12", startedAt="2024-05-01T10:00:00Z")

    response = create_api_client(supervisor).post("/incidents", payload)

    assert response.json().items() >= {**payload, "status": "active", "closedAt": None}.items()


def test_repeated_id_changes_nothing(create_api_client, supervisor, organisation):
    incident = IncidentFactory(organisation=organisation, name="Original")

    response = create_api_client(supervisor).post("/incidents", build_incident_payload(id=str(incident.id)))

    assert response.json()["name"] == Incident.objects.get().name == "Original"


def test_refuses_the_id_of_another_organisations_incident(create_api_client, supervisor):
    payload = build_incident_payload(id=str(IncidentFactory().id))

    assert create_api_client(supervisor).post("/incidents", payload).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "x" * 201), ("type", "flood"), ("locationText", "x" * 201), ("id", "1")],
)
def test_refuses_invalid_field(create_api_client, supervisor, field, value):
    response = create_api_client(supervisor).post("/incidents", build_incident_payload(**{field: value}))

    assert list(response.json()["fields"]) == [field]


def test_lists_incidents_by_participation_newest_first(create_api_client, responder, organisation):
    IncidentFactory(name="Own", organisation=organisation)
    IncidentFactory(name="Shared", other_participants=[organisation])
    IncidentFactory(name="Unrelated")

    assert get_names(create_api_client(responder).get("/incidents")) == ["Shared", "Own"]


@pytest.mark.parametrize(("days_since_closure", "expected_count"), [(6, 1), (8, 0)])
def test_lists_closed_incident_for_seven_days(create_api_client, responder, days_since_closure, expected_count):
    closed_at = timezone.now() - timedelta(days=days_since_closure)
    IncidentFactory(organisation=responder.organisation, closed=True, closed_at=closed_at)

    assert len(create_api_client(responder).get("/incidents").json()) == expected_count


@pytest.mark.parametrize(("path", "entity_factory"), [("/facilities", FacilityFactory), ("/units", UnitFactory)])
def test_lists_entities_of_related_organisations(create_api_client, responder, organisation, path, entity_factory):
    entity_factory(name="Own", organisation=organisation)
    organisation.partners.add(entity_factory(name="Partner").organisation)
    IncidentFactory(organisation=entity_factory(name="Participant").organisation, other_participants=[organisation])
    entity_factory(name="Unrelated")

    assert get_names(create_api_client(responder).get(path)) == ["Own", "Participant", "Partner"]


@pytest.mark.parametrize(
    ("path", "entity_factory"),
    [("/incidents", IncidentFactory), ("/facilities", FacilityFactory), ("/units", UnitFactory)],
)
def test_user_without_roles_gets_an_empty_list(create_api_client, organisation, path, entity_factory):
    entity_factory(organisation=organisation)

    assert create_api_client(UserFactory(organisation=organisation)).get(path).json() == []
