import re

import pytest
from django.contrib.auth.models import Group
from django.urls import reverse

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.records.models import TrackingRecord
from tagtrail.records.tests.factories import NotificationFactory


@pytest.fixture(autouse=True)
def sign_in_searcher(client, organisation):
    user = UserFactory(organisation=organisation)
    Group.objects.get_or_create(name=ConsoleGroup.REUNIFICATION)[0].user_set.add(user)
    client.force_login(user)


@pytest.fixture(autouse=True)
def create_patient(organisation):
    NotificationFactory(
        facility__organisation=organisation,
        facility__name="Mercy",
        record__last_name="Reyes",
        record__triage="immediate",
        record__chief_complaint="Burns",
    )


def post_search(client, query):
    """Return the HTML without the CSRF token, which differs in each response."""
    response = client.post(reverse("console:search"), {"query": query}, headers={"HX-Request": "true"})
    return re.sub(r'name="csrfmiddlewaretoken" value="\w+"', "", response.text)


def test_shows_location_without_clinical_values(client):
    content = post_search(client, "reys")

    assert "Awaiting transport to Mercy" in content
    assert not re.search("immediate|burns", content, re.IGNORECASE)


def test_deceased_and_expectant_referrals_are_identical(client):
    TrackingRecord.objects.update(triage="deceased")
    deceased_content = post_search(client, "reyes")
    TrackingRecord.objects.update(triage="expectant")

    assert post_search(client, "reyes") == deceased_content
    assert "Refer to a supervisor" in deceased_content
    assert "Mercy" not in deceased_content


@pytest.mark.parametrize(
    ("query", "expected"),
    [(" ", "Enter a name or a tag number."), ("a" * 65, "at most 64 characters"), ("<b>", "No match for “&lt;b&gt;”")],
)
def test_explains_query_without_result(client, query, expected):
    assert expected in post_search(client, query)


def test_ignores_query_in_url(client):
    assert "Reyes" not in client.get(reverse("console:search"), {"query": "reyes"}).text


@pytest.mark.parametrize("role", ["responder", "receiver", "supervisor"])
def test_refuses_user_outside_reunification_group(client, request, role):
    client.force_login(request.getfixturevalue(role))

    assert client.post(reverse("console:search"), {"query": "reyes"}).status_code == 403
