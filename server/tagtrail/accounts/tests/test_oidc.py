import json
import time
from io import BytesIO
from urllib.parse import urlsplit

import jwt
import pytest
import requests
from django.contrib.auth import SESSION_KEY
from pytest_django.asserts import assertContains

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.accounts.tests.oauth import build_authorize_url, parse_redirect_query, submit_login
from tagtrail.accounts.totp.services import enrol_authenticator, generate_totp_secret
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.organisations.encryption import encrypt_secret

ISSUER = "https://provider.invalid"


def build_json_response(body):
    response = requests.Response()
    response.status_code = 200
    response.headers["content-type"] = "application/json"
    response.raw = BytesIO(json.dumps(body).encode())
    return response


@pytest.fixture
def user(db):
    return UserFactory(
        email="dana@example.org",
        organisation__sign_in_method="oidc",
        organisation__requires_totp=True,
        organisation__oidc_server_url=f"{ISSUER}/",
        organisation__oidc_client_id="tagtrail",
        organisation__encrypted_oidc_client_secret=encrypt_secret("client-secret"),
    )


@pytest.fixture(autouse=True)
def claims(monkeypatch):
    """Replace the HTTP transport with a provider that returns these claims."""
    now = int(time.time())
    claims = {"iss": ISSUER, "aud": "tagtrail", "sub": "1", "iat": now, "exp": now + 60, "auth_time": now}
    claims |= {"email": "Dana@example.org", "email_verified": True}
    endpoint_names = ["authorization_endpoint", "token_endpoint", "userinfo_endpoint", "jwks_uri"]

    def send_request(session, request, **kwargs):
        bodies = {
            "/.well-known/openid-configuration": {"issuer": ISSUER}
            | {name: f"{ISSUER}/{name}" for name in endpoint_names},
            "/token_endpoint": {"access_token": "token", "id_token": jwt.encode(claims, "k" * 32)},
            "/userinfo_endpoint": claims,
        }
        return build_json_response(bodies[urlsplit(request.url).path])

    monkeypatch.setattr(requests.Session, "send", send_request)
    return claims


def sign_in_at_provider(client, user, login_url="/accounts/login/"):
    query = parse_redirect_query(submit_login(client, user.username, "", url=login_url))
    return client.get(query["redirect_uri"], {"code": "code", "state": query["state"]})


def test_correct_password_only_redirects_to_provider(client, user):
    response = submit_login(client, user.username)

    assert response.url.startswith(ISSUER)
    assert parse_redirect_query(response).items() >= {"prompt": "login", "code_challenge_method": "S256"}.items()
    assert SESSION_KEY not in client.session


def test_sign_in_ends_with_authorization_code(client, user):
    response = sign_in_at_provider(client, user, client.get(build_authorize_url()).url)

    assert "code" in parse_redirect_query(client.get(response.url))
    assert AuditEvent.objects.get(user_id=user.id).action == AuditAction.SIGNED_IN


def test_skips_authenticator_from_former_password_sign_in(client, user):
    enrol_authenticator(user=user, secret=generate_totp_secret(), verified_code="0")

    assert sign_in_at_provider(client, user).url == "/"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"email": "unknown@example.org"}, "No Tagtrail user"),
        ({"email": "external@example.org"}, "No Tagtrail user"),
        ({"email_verified": False}, "has not verified"),
        ({"email": ""}, "has not verified"),
        ({"auth_time": 1}, "signed in just now"),
        ({"aud": "other-client"}, "could not finish"),
    ],
)
def test_refuses_claims(client, user, claims, overrides, expected):
    UserFactory(email="external@example.org")
    claims.update(overrides)

    assertContains(sign_in_at_provider(client, user), expected, status_code=401)
    assert SESSION_KEY not in client.session


def test_refuses_deactivated_user(client, user):
    user.is_active = False
    user.save()

    assert sign_in_at_provider(client, user).url == "/accounts/inactive/"


def test_reports_unreachable_provider(client, user, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise requests.ConnectionError

    monkeypatch.setattr(requests.Session, "send", refuse_connection)

    assertContains(submit_login(client, user.username), "did not answer", status_code=401)


@pytest.mark.parametrize("body", [{"error": "Unknown realm"}, []])
def test_reports_address_that_serves_other_json(client, user, monkeypatch, body):
    monkeypatch.setattr(requests.Session, "send", lambda *args, **kwargs: build_json_response(body))

    assertContains(submit_login(client, user.username), "could not finish", status_code=401)


def test_local_organisation_has_no_callback(client, organisation):
    assert client.get(f"/accounts/oidc/{organisation.id}/callback/").status_code == 404


def test_local_user_has_no_work_account(client, responder):
    response = client.post("/accounts/login/", {"login": responder.username, "work_account": ""})

    assertContains(response, "No work account is set up")
