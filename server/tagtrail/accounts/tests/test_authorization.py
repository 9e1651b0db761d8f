from datetime import timedelta

import pytest
from django.db.models import F
from pytest_django.asserts import assertContains

from tagtrail.accounts.models import AuthorizationCode, User
from tagtrail.accounts.tests.oauth import (
    authorize_user,
    build_authorize_url,
    exchange_code,
    parse_redirect_query,
    submit_login,
)


@pytest.fixture
def code(client, responder):
    return parse_redirect_query(authorize_user(client, responder))["code"]


def test_redirects_to_app_with_unchanged_state(client, responder):
    response = authorize_user(client, responder, state=" a&b=é ")

    assert response["Location"].startswith("tagtrail://auth?code=")
    assert parse_redirect_query(response)["state"] == " a&b=é "


def test_ends_browser_session_after_issuing_code(client, responder):
    authorize_user(client, responder)

    assert client.cookies["sessionid"].value == ""
    assert client.get(build_authorize_url()).url.startswith("/accounts/login/")


def test_existing_browser_session_still_requires_credentials(client, responder):
    client.get(build_authorize_url())
    submit_login(client, responder.username)

    assertContains(client.get(build_authorize_url(), follow=True), "Username or email")


def test_login_for_one_request_does_not_authorize_another(client, responder):
    submit_login(client, responder.username, url=client.get(build_authorize_url(state="first")).url)

    assert client.get(build_authorize_url(state="second")).url.startswith("/accounts/login/")


@pytest.mark.parametrize(
    "overrides",
    [
        {"client_id": "other"},
        {"response_type": "token"},
        {"redirect_uri": "tagtrail://auth/other"},
        {"redirect_uri": "https://example.org"},
        {"code_challenge": ""},
        {"code_challenge_method": "plain"},
        {"state": ""},
    ],
    ids=str,
)
def test_invalid_request_renders_error_without_redirect(client, overrides):
    assertContains(client.get(build_authorize_url(**overrides)), "Sign-in link not valid", status_code=400)


def test_exchanges_code_for_tokens(client, responder, code):
    tokens = exchange_code(client, code).json()

    profile = client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"}).json()
    assert profile["id"] == str(responder.id)
    assert (tokens["token_type"], tokens["expires_in"]) == ("Bearer", 600)


def test_does_not_store_plaintext_code(code):
    assert code not in AuthorizationCode.objects.values_list().get()


@pytest.mark.parametrize("overrides", [{}, {"code_verifier": "incorrect"}], ids=["accepted", "refused"])
def test_first_exchange_consumes_code(client, code, overrides):
    exchange_code(client, code, **overrides)

    assert exchange_code(client, code).json()["error"] == "invalid_grant"


def test_code_expires_after_sixty_seconds(client, code):
    AuthorizationCode.objects.update(expires_at=F("expires_at") - timedelta(seconds=60))

    assert exchange_code(client, code).json()["error"] == "invalid_grant"


@pytest.mark.parametrize("changes", [{"is_active": False}, {"password": "changed"}], ids=str)
def test_account_change_invalidates_code(client, code, changes):
    User.objects.update(**changes)

    assert exchange_code(client, code).json()["error"] == "invalid_grant"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code_verifier": "a" * 43}, "invalid_grant"),
        ({"redirect_uri": "tagtrail://other"}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"code_verifier": "a" * 3_000_000}, "invalid_request"),
        ({"client_id": "other"}, "invalid_request"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
    ],
)
def test_refuses_invalid_exchange(client, code, overrides, expected_error):
    response = exchange_code(client, code, **overrides)

    assert (response.status_code, response.json()["error"]) == (400, expected_error)
