import re
from unittest.mock import patch

import pytest
from pytest_django.asserts import assertContains, assertRedirects

from tagtrail.accounts.invitations import build_password_setup_url
from tagtrail.accounts.tests.factories import PASSWORD, UserFactory
from tagtrail.accounts.tests.oauth import submit_login

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "stretcher lantern gravel"
PASSWORDLESS_USER_FIELDS = [{"is_active": False}, {"organisation__sign_in_method": "oidc"}]


def request_reset(client, email):
    return client.post("/accounts/password/reset/?next=/console/", {"email": email}, follow=True)


def set_password(client, url, password=NEW_PASSWORD):
    return client.post(client.get(url).url, {"password1": password, "password2": password}, follow=True)


def test_emailed_link_resets_password(client, responder, mailoutbox):
    assertContains(request_reset(client, f" {responder.email.upper()}\u200b"), "Check your email")
    url = re.search(r"https://\S+", mailoutbox[0].body)[0]

    assertContains(set_password(client, url), "Password saved")
    assert submit_login(client, responder.username, NEW_PASSWORD).url == "/"


def test_invitation_link_works_once(client):
    url = build_password_setup_url(UserFactory(password=None))

    assertContains(set_password(client, url), "Password saved")
    assertContains(client.get(url), "This link has expired")


@pytest.mark.parametrize(
    ("password", "expected"),
    [("gravel", "too short"), ("password1234", "too common"), ("839201748392", "numeric"), ("Dana Coleman", "similar")],
)
def test_refuses_weak_password(client, password, expected):
    url = build_password_setup_url(UserFactory(display_name="Dana Coleman"))

    assertContains(set_password(client, url, password), expected)


@pytest.mark.parametrize("user_fields", [*PASSWORDLESS_USER_FIELDS, {"email": "other@example.org"}])
def test_refused_reset_shows_the_same_confirmation(client, mailoutbox, user_fields):
    UserFactory(username="dana", **user_fields)

    assertContains(request_reset(client, "dana@example.org"), "Check your email")
    assert mailoutbox == []


@pytest.mark.parametrize("user_fields", PASSWORDLESS_USER_FIELDS)
def test_refuses_link_of_user_without_password_sign_in(client, user_fields):
    assertContains(client.get(build_password_setup_url(UserFactory(**user_fields))), "This link has expired")


def test_former_email_cannot_request_reset(client, responder, mailoutbox):
    former_email = responder.email
    set_password(client, build_password_setup_url(responder))
    responder.email = "new@example.org"
    responder.save()

    request_reset(client, former_email)

    assert mailoutbox == []


def test_third_reset_request_is_throttled(client, responder):
    for _ in range(2):
        request_reset(client, responder.email)

    assertContains(request_reset(client, responder.email), "Too many attempts", status_code=429)


def test_reports_mail_failure(client, responder):
    with patch("tagtrail.core.mail.send_mail", side_effect=ConnectionRefusedError):
        assertContains(request_reset(client, responder.email), "could not be sent")


@pytest.mark.parametrize(("current", "expected"), [(PASSWORD, "Password changed"), ("other", "not your current")])
def test_change_needs_current_password(client, responder, current, expected):
    client.force_login(responder)
    data = {"oldpassword": current, "password1": NEW_PASSWORD, "password2": NEW_PASSWORD}

    assertContains(client.post("/accounts/password/change/", data, follow=True), expected)


def test_oidc_user_cannot_change_password(client):
    client.force_login(UserFactory(organisation__sign_in_method="oidc"))

    assertRedirects(client.get("/accounts/password/change/"), "/accounts/security/")
