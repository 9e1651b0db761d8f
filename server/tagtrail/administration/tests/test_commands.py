from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from tagtrail.accounts.groups import ConsoleGroup, is_in_group
from tagtrail.accounts.models import User
from tagtrail.administration.tests.support import NEW_PASSWORD, choose_password
from tagtrail.organisations.models import Organisation, SignInMethod

COMMAND_OPTIONS = {"name": "Bay EMS", "username": "dortiz", "email": "dana@example.org", "display_name": "Dana Ortiz"}


def test_command_creates_administrator_without_password(db):
    call_command("create_organisation", **COMMAND_OPTIONS)

    user = User.objects.get(organisation__name="Bay EMS")
    assert is_in_group(user, ConsoleGroup.ADMINISTRATOR)
    assert not user.has_usable_password()
    assert user.organisation.requires_totp


def test_command_prints_password_setup_url(db, client):
    output = StringIO()
    call_command("create_organisation", stdout=output, **COMMAND_OPTIONS)

    choose_password(client, output.getvalue())

    assert User.objects.get().check_password(NEW_PASSWORD)


@pytest.mark.parametrize(("option", "value"), [("email", "dana"), ("username", "dana ortiz"), ("name", " ")])
def test_command_names_invalid_option_and_creates_nothing(db, option, value):
    with pytest.raises(CommandError, match=f"--{option}: "):
        call_command("create_organisation", **COMMAND_OPTIONS | {option: value})

    assert not Organisation.objects.exists()


def test_restoring_password_sign_in_lets_administrator_choose_password(administrator, client):
    Organisation.objects.update(sign_in_method=SignInMethod.OIDC)
    output = StringIO()
    call_command("restore_password_sign_in", username=administrator.username, stdout=output)

    choose_password(client, output.getvalue())

    assert not Organisation.objects.get().uses_oidc
    assert User.objects.get().check_password(NEW_PASSWORD)


def test_restoring_password_sign_in_requires_administrator(responder):
    with pytest.raises(CommandError, match="No active administrator"):
        call_command("restore_password_sign_in", username=responder.username)
