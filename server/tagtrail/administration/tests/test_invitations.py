from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.contrib.messages import get_messages

from tagtrail.accounts.models import User
from tagtrail.administration.invitation import send_invitation
from tagtrail.administration.tests.support import NEW_PASSWORD, NEW_USER, build_url, choose_password
from tagtrail.organisations.models import SignInMethod


@pytest.fixture
def invite_user(administrator_client, django_capture_on_commit_callbacks):
    def post_new_user():
        with django_capture_on_commit_callbacks(execute=True):
            return administrator_client.post("/admin/user/add/", NEW_USER)

    return post_new_user


def test_invitation_link_sets_password(invite_user, client, mailoutbox):
    invite_user()

    [email] = mailoutbox
    choose_password(client, email.body)

    assert email.to == ["dana@example.org"]
    assert "Choose your password" in email.alternatives[0].content
    assert User.objects.get(username="dortiz").check_password(NEW_PASSWORD)


def test_invitation_of_oidc_organisation_has_no_password_link(responder, mailoutbox):
    responder.organisation.sign_in_method = SignInMethod.OIDC

    send_invitation(responder)

    assert "password" not in mailoutbox[0].body


@pytest.mark.parametrize("error", [SMTPException, ConnectionRefusedError, TimeoutError])
def test_smtp_failure_keeps_user_and_is_reported(invite_user, error):
    with patch("django.core.mail.EmailMessage.send", side_effect=error):
        response = invite_user()

    assert User.objects.filter(username="dortiz").exists()
    assert any("could not be sent" in message.message for message in get_messages(response.wsgi_request))


def test_pending_invitation_can_be_resent(invite_user, administrator_client, mailoutbox):
    invite_user()

    administrator_client.post(build_url(User.objects.get(username="dortiz"), "resend-invitation"))

    assert len(mailoutbox) == 2


def test_accepted_invitation_is_not_resent(administrator_client, responder, mailoutbox):
    response = administrator_client.post(build_url(responder, "resend-invitation"), follow=True)

    assert "No invitation was sent" in response.text
    assert mailoutbox == []
