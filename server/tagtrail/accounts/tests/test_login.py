import pytest
from django.db import IntegrityError
from django.test import Client
from pytest_django.asserts import assertContains, assertRedirects

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.accounts.tests.oauth import submit_login
from tagtrail.audit.models import AuditAction, AuditEvent

pytestmark = pytest.mark.django_db


def get_audit_entries():
    return list(AuditEvent.objects.values_list("action", "user_id"))


@pytest.mark.parametrize(
    "login", ["dana", " Dana ", "\uff44ana", "dana.cole@example.org\u200b", "DANA.COLE@example.org"]
)
def test_accepts_username_or_email_in_any_case(client, login):
    user = UserFactory(username="dana", email="Dana.Cole@example.org")

    assertRedirects(submit_login(client, login), "/", fetch_redirect_response=False)
    assert get_audit_entries() == [(AuditAction.SIGNED_IN, user.id)]


@pytest.mark.parametrize("field", ["username", "email"])
def test_login_is_unique_in_any_case(field):
    UserFactory(**{field: "dana@example.org"})

    with pytest.raises(IntegrityError):
        UserFactory(**{"email": "", field: "Dana@example.org"})


def test_refuses_incorrect_password(client, responder):
    response = submit_login(client, responder.username, "incorrect")

    assertContains(response, "The username or password is not correct.")
    assert get_audit_entries() == [(AuditAction.SIGN_IN_FAILED, responder.id)]


@pytest.mark.parametrize("login", ["unknown", "<b>🚑</b>", "a" * 500])
def test_refuses_unknown_user_with_the_same_message(client, login):
    assertContains(submit_login(client, login), "The username or password is not correct.")
    assert get_audit_entries() == [(AuditAction.SIGN_IN_FAILED, None)]


def test_refuses_deactivated_user(client):
    user = UserFactory(is_active=False)

    response = client.get(submit_login(client, user.username).url)

    assertContains(response, "Account deactivated")
    assert get_audit_entries() == [(AuditAction.SIGN_IN_FAILED, user.id)]


def test_ten_failures_lock_only_that_account(client, responder, supervisor):
    for _ in range(10):
        submit_login(client, responder.username, "incorrect")

    assertContains(submit_login(client, responder.username), "Too many failed attempts.")
    assertRedirects(submit_login(client, supervisor.username), "/", fetch_redirect_response=False)


def test_accepts_forty_users_from_one_address_after_a_failure_each(client, organisation):
    for user in UserFactory.create_batch(40, organisation=organisation):
        submit_login(client, user.username, "incorrect")

        assert submit_login(client, user.username).status_code == 302


def test_renders_rate_limit_page(client, settings):
    settings.ACCOUNT_RATE_LIMITS = {"login": "1/m/ip"}
    submit_login(client, "unknown")

    assertContains(submit_login(client, "unknown"), "Too many attempts", status_code=429)


def test_requires_csrf_token(responder):
    response = submit_login(Client(enforce_csrf_checks=True), responder.username)

    assertContains(response, "This page has expired", status_code=403)


def test_has_no_signup_route(client):
    assert client.get("/accounts/signup/").status_code == 404


def test_asks_for_missing_password(client, responder):
    assertContains(submit_login(client, responder.username, ""), "Enter your password.")


def test_sign_out_is_audited(client, responder):
    client.force_login(responder)

    assertRedirects(client.post("/accounts/logout/"), "/accounts/login/")
    assert get_audit_entries() == [(AuditAction.SIGNED_OUT, responder.id)]
