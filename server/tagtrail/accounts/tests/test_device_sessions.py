from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone
from rest_framework_simplejwt.backends import TokenBackend
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from tagtrail.accounts.models import DeviceSession, User
from tagtrail.accounts.selectors import get_active_device_session
from tagtrail.accounts.services import create_device_session, delete_expired_credentials, issue_tokens
from tagtrail.accounts.tests.oauth import post_form
from tagtrail.audit.models import AuditAction, AuditEvent


@pytest.fixture
def tokens(responder):
    return issue_tokens(device_session=create_device_session(user=responder))


def create_bearer_client(access_token):
    return Client(headers={"Authorization": f"Bearer {access_token}"})


def get_profile(access_token):
    return create_bearer_client(access_token).get("/me")


def refresh_tokens(refresh_token):
    return post_form(Client(), "/auth/token", grant_type="refresh_token", refresh_token=refresh_token)


def expire_token(token_class, encoded_token):
    token = token_class(encoded_token)
    token.set_exp(from_time=timezone.now() - token_class.lifetime)
    return str(token)


def assert_session_ended(tokens):
    assert get_profile(tokens["access_token"]).status_code == 401
    assert refresh_tokens(tokens["refresh_token"]).json()["error"] == "invalid_grant"


def test_loads_session_and_user_in_one_query(tokens, organisation, django_assert_num_queries):
    with django_assert_num_queries(1):
        device_session = get_active_device_session(token_class=AccessToken, encoded_token=tokens["access_token"])

        assert device_session.user.organisation_id == organisation.id


def test_refresh_does_not_rotate_refresh_token(tokens):
    refreshed_tokens = refresh_tokens(tokens["refresh_token"]).json()

    assert refreshed_tokens["refresh_token"] == tokens["refresh_token"]
    assert refreshed_tokens["access_token"] != tokens["access_token"]
    assert get_profile(refreshed_tokens["access_token"]).status_code == 200


def test_refuses_expired_tokens(tokens):
    access_token = expire_token(AccessToken, tokens["access_token"])
    refresh_token = expire_token(RefreshToken, tokens["refresh_token"])

    assert_session_ended({"access_token": access_token, "refresh_token": refresh_token})


def test_token_types_are_not_interchangeable(tokens):
    assert get_profile(tokens["refresh_token"]).status_code == 401
    assert refresh_tokens(tokens["access_token"]).status_code == 400


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_refuses_malformed_authorization_header(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize("changes", [{"is_active": False}, {"password": "changed"}], ids=str)
def test_account_change_ends_session(tokens, changes):
    User.objects.update(**changes)

    assert_session_ended(tokens)


@pytest.mark.parametrize("changes", [{"revoked_at": timezone.now()}, {"auth_hash": "outdated"}])
def test_active_session_does_not_validate_another_session_of_its_user(responder, changes):
    create_device_session(user=responder)
    ended_session = create_device_session(user=responder)
    DeviceSession.objects.filter(id=ended_session.id).update(**changes)

    assert_session_ended(issue_tokens(device_session=ended_session))


@pytest.mark.parametrize(
    ("model", "changes", "expected_reason"),
    [
        (DeviceSession, {"revoked_at": timezone.now(), "requires_erasure": True}, "device_revoked"),
        (User, {"is_active": False}, "device_revoked"),
        (DeviceSession, {"revoked_at": timezone.now()}, None),
        (User, {"password": "changed"}, None),
    ],
    ids=["revocation", "deactivation", "restore", "password change"],
)
@pytest.mark.parametrize("is_expired", [False, True])
def test_refusal_says_whether_to_erase(tokens, model, changes, expected_reason, is_expired):
    refresh_token = expire_token(RefreshToken, tokens["refresh_token"]) if is_expired else tokens["refresh_token"]
    model.objects.update(**changes)

    body = refresh_tokens(refresh_token).json()

    assert (body["error"], body.get("error_reason")) == ("invalid_grant", expected_reason)


@pytest.mark.parametrize(("requires_erasure", "expected_reason"), [(True, "device_revoked"), (False, None)])
def test_signature_of_another_key_erases_only_a_revoked_device(tokens, requires_erasure, expected_reason):
    DeviceSession.objects.update(requires_erasure=requires_erasure)
    payload = RefreshToken(tokens["refresh_token"]).payload

    body = refresh_tokens(TokenBackend("HS256", "previous-signing-key" * 2).encode(payload)).json()

    assert (body["error"], body.get("error_reason")) == ("invalid_grant", expected_reason)


@pytest.mark.parametrize("session_id", ["00000000-0000-4000-8000-000000000000", "text", None, [1]], ids=str)
def test_unknown_session_requires_no_erasure(tokens, session_id):
    token = RefreshToken(tokens["refresh_token"])
    token["sid"] = session_id

    body = refresh_tokens(expire_token(RefreshToken, str(token))).json()

    assert (body["error"], body.get("error_reason")) == ("invalid_grant", None)


@pytest.mark.parametrize(
    ("age_days", "requires_erasure", "is_retained"), [(89, False, True), (91, False, False), (91, True, True)]
)
def test_purge_retains_recent_and_revoked_sessions(tokens, age_days, requires_erasure, is_retained):
    created_at = timezone.now() - timedelta(days=age_days)
    DeviceSession.objects.update(created_at=created_at, requires_erasure=requires_erasure)

    delete_expired_credentials()

    assert DeviceSession.objects.exists() == is_retained


def test_user_deletion_ends_session(tokens, responder):
    responder.delete()

    assert_session_ended(tokens)


def test_revokes_session_of_bearer_token(tokens):
    assert post_form(create_bearer_client(tokens["access_token"]), "/auth/revoke").status_code == 200

    assert_session_ended(tokens)


def test_revokes_session_of_refresh_token_despite_expired_bearer_token(tokens):
    client = create_bearer_client(expire_token(AccessToken, tokens["access_token"]))

    assert post_form(client, "/auth/revoke", token=tokens["refresh_token"]).status_code == 200
    assert_session_ended(tokens)


def test_revocation_keeps_other_sessions(client, tokens, responder, create_api_client):
    other_client = create_api_client(responder)

    post_form(client, "/auth/revoke", token=tokens["refresh_token"])

    assert other_client.get("/me").status_code == 200


def test_repeated_revocation_is_audited_once(client, tokens, responder):
    for _ in range(2):
        assert post_form(client, "/auth/revoke", token=tokens["refresh_token"]).status_code == 200

    assert AuditEvent.objects.get(action=AuditAction.SIGNED_OUT).user_id == responder.id


def test_revocation_requires_a_token(client):
    assert post_form(client, "/auth/revoke").json()["error"] == "invalid_request"
