from datetime import timedelta

import pytest
from django.contrib.auth import SESSION_KEY
from django.contrib.auth.decorators import login_required
from django.http import JsonResponse
from django.urls import include, path
from pytest_django.asserts import assertContains, assertRedirects

from tagtrail.accounts.idle import LAST_ACTIVITY_SESSION_KEY, SIGNED_IN_SESSION_KEY, allow_idle_session
from tagtrail.accounts.tests.oauth import build_authorize_url, submit_login
from tagtrail.audit.models import AuditAction, AuditEvent

BACKGROUND_HEADERS = {"X-Background-Refresh": "1"}


def get_idle_state(request):
    return JsonResponse({"is_idle": request.is_idle})


urlpatterns = [
    path("console/unmarked", login_required(get_idle_state)),
    path("console/marked", allow_idle_session(login_required(get_idle_state))),
    path("admin/unmarked", login_required(get_idle_state)),
    path("", include("config.urls")),
]
pytestmark = pytest.mark.urls(__name__)


@pytest.fixture(autouse=True)
def sign_in(client, supervisor):
    client.force_login(supervisor)


def backdate_session(client, key=LAST_ACTIVITY_SESSION_KEY, **duration):
    session = client.session
    session[key] -= timedelta(**duration).total_seconds()
    session.save()


@pytest.mark.parametrize("url", ["/console/unmarked", "/admin/unmarked", "/accounts/security/"])
def test_idle_session_is_redirected_to_login(client, url):
    backdate_session(client, minutes=15)

    assertRedirects(client.get(url), f"/accounts/login/?next={url}")


@pytest.mark.parametrize(("headers", "expected"), [({}, False), (BACKGROUND_HEADERS, True)])
def test_only_foreground_request_is_activity(client, headers, expected):
    backdate_session(client, minutes=10)
    client.get("/console/marked", headers=headers)
    backdate_session(client, minutes=10)

    assert client.get("/console/marked").json() == {"is_idle": expected}


@pytest.mark.parametrize(("headers", "expected_status"), [({}, 302), (BACKGROUND_HEADERS, 200)])
def test_marked_view_admits_only_background_post(client, headers, expected_status):
    backdate_session(client, minutes=15)

    assert client.post("/console/marked", headers=headers).status_code == expected_status


def test_login_page_leaves_session_idle(client):
    backdate_session(client, minutes=15)

    assertContains(client.get("/accounts/login/"), "15 minutes without activity")
    assert client.get("/console/marked").json() == {"is_idle": True}


def test_sign_in_resumes_idle_session(client, supervisor):
    backdate_session(client, minutes=15)
    login_url = client.get("/console/unmarked").url

    assertRedirects(submit_login(client, supervisor.username, url=login_url), "/console/unmarked")


def test_idle_sign_out_is_audited(client, supervisor):
    backdate_session(client, minutes=15)
    client.post("/accounts/logout/")

    assert AuditEvent.objects.get(action=AuditAction.SIGNED_OUT).user_id == supervisor.id


def test_idle_session_gets_no_authorization_code(client, supervisor):
    submit_login(client, supervisor.username, url=client.get(build_authorize_url()).url)
    backdate_session(client, minutes=15)

    assert client.get(build_authorize_url())["Location"].startswith("/accounts/login/")


@pytest.mark.parametrize(("hours", "is_signed_in"), [(25, True), (26, False)])
def test_active_session_ends_at_absolute_limit(client, hours, is_signed_in):
    backdate_session(client, SIGNED_IN_SESSION_KEY, hours=hours)
    client.get("/console/marked")

    assert (SESSION_KEY in client.session) is is_signed_in
