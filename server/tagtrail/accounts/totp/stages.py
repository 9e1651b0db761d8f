"""Login stages. allauth authenticates the browser session only after the last stage."""

from typing import cast

from allauth.account.stages import LoginStage
from allauth.mfa.stages import AuthenticateStage
from allauth.mfa.utils import is_mfa_enabled
from django.http import HttpResponse
from django.shortcuts import redirect

from tagtrail.accounts.models import User
from tagtrail.accounts.totp.services import generate_totp_secret
from tagtrail.organisations.encryption import decrypt_secret, encrypt_secret

# The response that interrupts the login, if any, and whether the login can continue.
StageResult = tuple[HttpResponse | None, bool]


def get_stage_user(stage: LoginStage) -> User:
    return cast(User, stage.login.user)


class CodeStage(AuthenticateStage):
    """Asks an enrolled user for a code. An OpenID Connect provider applies its own second factor."""

    def handle(self) -> StageResult:
        return (None, True) if get_stage_user(self).organisation.uses_oidc else super().handle()


class EnrolmentStage(LoginStage):
    key = "totp_enrolment"
    urlname = "mfa_enrol"

    def handle(self) -> StageResult:
        user = get_stage_user(self)
        if user.organisation.uses_oidc or not user.organisation.requires_totp or is_mfa_enabled(user):
            return None, True
        self.state["secret"] = encrypt_secret(generate_totp_secret())
        return redirect(self.urlname), True

    def get_secret(self) -> str:
        return decrypt_secret(self.state["secret"])
