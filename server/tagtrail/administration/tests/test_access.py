import pytest
from django.test import Client

from tagtrail.accounts.models import Role
from tagtrail.accounts.services import create_device_session
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.administration.tests.support import build_url
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory, OrganisationFactory, UnitFactory

LIST_URLS = [f"/admin/{name}/" for name in ("user", "devicesession", "facility", "unit", "incident")]


@pytest.fixture
def external_rows(organisation):
    external = OrganisationFactory(name="External organisation")
    user = UserFactory(organisation=external, display_name="External user")
    return {
        "organisation": external,
        "user": user,
        "device_session": create_device_session(user=user),
        "facility": FacilityFactory(organisation=external, name="External facility"),
        "unit": UnitFactory(organisation=external, name="External unit"),
        "incident": IncidentFactory(organisation=external, name="External incident", other_participants=[organisation]),
    }


@pytest.mark.parametrize("url", ["/admin/", *LIST_URLS])
def test_anonymous_request_redirects_to_login(client, db, url):
    assert client.get(url).url == f"/accounts/login/?next={url}"


@pytest.mark.parametrize("url", ["/admin/", "/admin/user/add/", *LIST_URLS])
def test_roles_and_superuser_flag_grant_no_access(client, db, url):
    client.force_login(UserFactory(roles=Role.values, is_staff=True, is_superuser=True))

    assert client.get(url).status_code == 403


@pytest.mark.parametrize("url", ["/admin/login/", "/admin/password_change/", "/admin/autocomplete/", "/admin/r/1/1/"])
def test_stock_views_are_not_routed(administrator_client, url):
    assert administrator_client.get(url).status_code == 404


def test_action_requires_csrf_token(administrator, responder):
    client = Client(enforce_csrf_checks=True)
    client.force_login(administrator)

    assert client.post(build_url(responder, "reset-totp")).status_code == 403


def test_pages_name_no_other_organisation_and_no_framework(administrator_client, administrator, external_rows):
    organisation = administrator.organisation
    own_rows = [administrator, organisation, IncidentFactory(organisation=organisation)]

    for url in [*LIST_URLS, "/admin/user/add/", build_url(administrator, "history"), *map(build_url, own_rows)]:
        response = administrator_client.get(url)

        assert response.status_code == 200, url
        assert "External" not in response.text, url
        assert "Django" not in response.text, url


@pytest.mark.parametrize(
    ("row_name", "action"),
    [
        *((name, "change") for name in ("user", "facility", "unit", "incident", "organisation")),
        *((name, "history") for name in ("user", "facility", "unit", "incident", "organisation")),
        ("facility", "delete"),
        ("unit", "delete"),
        ("user", "reset-totp"),
        ("user", "resend-invitation"),
        ("device_session", "revoke-session"),
    ],
)
def test_row_of_another_organisation_is_not_found(administrator_client, external_rows, row_name, action):
    assert administrator_client.post(build_url(external_rows[row_name], action), {"name": "New"}).status_code == 404


@pytest.mark.parametrize("query", ["password__startswith=a", "organisation__partners__name=a"])
def test_list_refuses_undeclared_lookup(administrator_client, query):
    assert administrator_client.get(f"/admin/user/?{query}").status_code == 400
