import pytest

from tagtrail.accounts.models import Role
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.administration.tests.support import PROVIDER, build_url, get_audit_details, get_invalid_fields
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import OrganisationFactory


@pytest.fixture
def post_settings(administrator_client, organisation):
    def post_form(**fields):
        response = administrator_client.post(build_url(organisation), {"sign_in_method": "local", **fields})
        organisation.refresh_from_db()
        return response

    return post_form


@pytest.fixture
def partner(organisation):
    return organisation.partners.create(name="Mercy Health")


def test_partner_is_added_by_code_in_one_direction(post_settings, organisation):
    other_organisation = OrganisationFactory()

    post_settings(new_partner=f" {other_organisation.id} ")

    assert organisation.partners.get() == other_organisation
    assert not other_organisation.partners.exists()


def test_partner_removal_is_audited(post_settings, organisation, partner):
    post_settings(partners=[])

    assert not organisation.partners.exists()
    assert get_audit_details() == [f"Changed organisation “{organisation}”. Current partners: none (was Mercy Health)"]


def test_empty_client_secret_keeps_saved_one(post_settings, organisation):
    post_settings(**PROVIDER)
    post_settings(**PROVIDER | {"oidc_client_id": "console", "oidc_client_secret": ""})

    assert (organisation.oidc_client_id, organisation.get_oidc_client_secret()) == ("console", "provider-secret")


def test_saved_client_secret_is_never_shown(post_settings, administrator_client, organisation):
    post_settings(**PROVIDER)

    assert "provider-secret" not in administrator_client.get(build_url(organisation)).text
    assert "provider-secret" not in "".join(get_audit_details())


@pytest.mark.parametrize(
    "changes",
    [
        {"oidc_server_url": ""},
        {"oidc_client_id": ""},
        {"oidc_client_secret": ""},
    ],
)
def test_incomplete_provider_is_refused(post_settings, changes):
    assert get_invalid_fields(post_settings(**PROVIDER | changes)) == set(changes)


def test_new_provider_requires_new_secret(post_settings):
    post_settings(**PROVIDER)

    response = post_settings(**PROVIDER | {"oidc_server_url": "https://other.example.org", "oidc_client_secret": ""})

    assert get_invalid_fields(response) == {"oidc_client_secret"}


def test_sign_in_method_change_keeps_device_sessions(post_settings, organisation, responder, create_api_client):
    api_client = create_api_client(responder)

    post_settings(**PROVIDER)

    assert organisation.uses_oidc
    assert api_client.get("/me").status_code == 200


def test_partner_can_join_incident(administrator_client, organisation, partner):
    incident = IncidentFactory(organisation=organisation)

    administrator_client.post(build_url(incident), {"partners": [partner.id]})

    incident.refresh_from_db()
    assert set(incident.participants.all()) == {organisation, partner}
    assert incident.revision == 1
    assert get_audit_details() == [f"Changed incident “{incident}”. Partners taking part: Mercy Health (was none)"]


def test_non_partner_cannot_join_incident(administrator_client, organisation):
    incident = IncidentFactory(organisation=organisation)

    response = administrator_client.post(build_url(incident), {"partners": [OrganisationFactory().id]})

    assert get_invalid_fields(response) == {"partners"}


def test_removed_participant_loses_access_and_owner_remains(administrator_client, organisation, partner):
    incident = IncidentFactory(organisation=organisation, other_participants=[partner])

    administrator_client.post(build_url(incident), {"partners": []})

    assert incident.participants.get() == organisation
    assert not get_visible_incidents(UserFactory(organisation=partner, roles=[Role.SUPERVISOR])).exists()
