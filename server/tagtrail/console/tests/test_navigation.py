import pytest
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains

from tagtrail.console.middleware import TIME_ZONE_COOKIE, TimeZoneMiddleware

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("role", "url_name"), [("supervisor", "console:incident-list"), ("receiver", "console:inbox")])
def test_home_redirects_to_first_section(client, request, role, url_name):
    client.force_login(request.getfixturevalue(role))

    assert client.get("/console/").url == reverse(url_name)


def test_home_refers_user_without_section_to_app(client, responder):
    client.force_login(responder)

    assertContains(client.get("/console/"), "Your account has no console pages")


def test_anonymous_htmx_request_redirects_whole_page(client):
    headers = {"HX-Request": "true", "HX-Current-URL": "http://testserver/console/inbox"}

    response = client.get("/console/session", headers=headers)

    assert response["HX-Redirect"] == "/accounts/login/?next=/console/inbox"


def test_session_state_reports_idle_session(sign_in, supervisor):
    client = sign_in(supervisor, is_idle=True)

    assert client.get("/console/session").json() == {"userId": str(supervisor.id), "isIdle": True}


@pytest.mark.parametrize(
    ("path", "cookie", "expected_name"),
    [
        ("/console/", "America/Chicago", "America/Chicago"),
        ("/console/", "America", "UTC"),
        ("/console/", "", "UTC"),
        ("/incidents", "America/Chicago", "UTC"),
    ],
)
def test_time_zone_cookie_applies_to_pages_only(rf, path, cookie, expected_name):
    rf.cookies[TIME_ZONE_COOKIE] = cookie
    middleware = TimeZoneMiddleware(lambda request: timezone.get_current_timezone_name())

    assert middleware(rf.get(path)) == expected_name


@pytest.mark.parametrize("status_code", [400, 403, 404, 500])
def test_error_page_links_to_home(status_code):
    assert 'href="/console/"' in render_to_string(f"{status_code}.html")
