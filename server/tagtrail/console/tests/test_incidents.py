from datetime import timedelta

import pytest
from django.contrib.auth.models import Group
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.console.incidents.views import INCIDENT_PAGE_SIZE
from tagtrail.incidents.tests.factories import IncidentFactory

LIST_URL = "/console/incidents"


@pytest.fixture(params=["list", "board"])
def page_url(request, organisation):
    incident = IncidentFactory(organisation=organisation)
    return LIST_URL if request.param == "list" else reverse("console:incident-board", args=[incident.id])


def test_anonymous_user_is_redirected_to_login(client, page_url):
    assert client.get(page_url).url.startswith(reverse("account_login"))


@pytest.mark.parametrize("role", ["responder", "transport", "receiver"])
def test_other_roles_are_forbidden(client, request, page_url, role):
    client.force_login(request.getfixturevalue(role))

    assert client.get(page_url).status_code == 403


@pytest.mark.parametrize("group", ConsoleGroup)
def test_console_groups_are_forbidden(client, organisation, page_url, group):
    user = UserFactory(organisation=organisation, roles=[])
    user.groups.add(Group.objects.get_or_create(name=group)[0])
    client.force_login(user)

    assert client.get(page_url).status_code == 403


def test_incident_of_another_organisation_is_invisible(client, supervisor):
    incident = IncidentFactory()
    client.force_login(supervisor)

    assertNotContains(client.get(LIST_URL), incident.name)
    assert client.get(reverse("console:incident-board", args=[incident.id])).status_code == 404


def test_list_includes_incident_of_a_partner(client, supervisor):
    incident = IncidentFactory(other_participants=[supervisor.organisation])
    client.force_login(supervisor)

    assertContains(client.get(LIST_URL), incident.name)


def test_list_pages_closed_incidents_of_any_age(client, supervisor, organisation):
    oldest = IncidentFactory(organisation=organisation, closed=True, closed_at=timezone.now() - timedelta(days=400))
    IncidentFactory.create_batch(INCIDENT_PAGE_SIZE, organisation=organisation, closed=True)
    client.force_login(supervisor)

    response = client.get(LIST_URL, {"page": 2})

    assert list(response.context["page"]) == [oldest]


def test_empty_list_has_explanation(sign_in, supervisor):
    assertContains(sign_in(supervisor).get(LIST_URL), "No active incidents")
