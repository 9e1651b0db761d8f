from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.organisations.tests.factories import OrganisationFactory


def test_returns_profile(create_api_client, transport, organisation):
    partner = OrganisationFactory()
    organisation.partners.add(partner)

    assert create_api_client(transport).get("/me").json() == {
        "id": str(transport.id),
        "displayName": transport.display_name,
        "organisationId": str(organisation.id),
        "organisationName": organisation.name,
        "partnerIds": [str(partner.id)],
        "roles": ["transport"],
        "facilityId": None,
        "unitId": str(transport.unit_id),
    }


def test_returns_profile_of_user_without_roles(create_api_client):
    assert create_api_client(UserFactory(roles=[])).get("/me").json()["roles"] == []
