from textwrap import wrap
from typing import Any, cast

from allauth.account.stages import LoginStageController
from allauth.mfa.adapter import get_adapter
from django.contrib.auth.mixins import LoginRequiredMixin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.generic import FormView

from tagtrail.accounts.models import User
from tagtrail.accounts.services import end_browser_session
from tagtrail.accounts.totp.forms import CodeForm, EnrolmentForm
from tagtrail.accounts.totp.selectors import get_totp_secret, get_unused_recovery_codes
from tagtrail.accounts.totp.services import delete_authenticators, enrol_authenticator, replace_recovery_codes
from tagtrail.accounts.totp.stages import EnrolmentStage, get_stage_user


def enrol_user(request: HttpRequest) -> HttpResponse:
    """Serve the enrolment stage: verify a first code, show the recovery codes, then resume the login."""
    stage = LoginStageController.enter(request, EnrolmentStage.key)
    if stage is None:
        return redirect("account_login")

    user = get_stage_user(stage)
    enrolled_secret = get_totp_secret(user)
    if enrolled_secret is None:
        return _verify_first_code(request, user=user, secret=stage.get_secret())
    if enrolled_secret != stage.get_secret():
        # Another browser enrolled the user, so this login has not proved the second factor.
        return cast(HttpResponse, stage.abort())
    if "continue" in request.POST:
        return cast(HttpResponse, stage.exit())
    return render(request, "mfa/recovery_codes.html", {"codes": get_unused_recovery_codes(user), "is_enrolling": True})


def _verify_first_code(request: HttpRequest, *, user: User, secret: str) -> HttpResponse:
    form = EnrolmentForm(request.POST or None, user=user, secret=secret)
    if form.is_valid():
        enrol_authenticator(user=user, secret=secret, verified_code=form.cleaned_data["code"])
        return redirect(EnrolmentStage.urlname)

    totp_url = get_adapter().build_totp_url(user, secret)
    context = {
        "form": form,
        "grouped_secret": " ".join(wrap(secret, 4)),
        "totp_svg": get_adapter().build_totp_svg(totp_url),
        "totp_url": totp_url,
    }
    return render(request, "mfa/enrol.html", context)


class CodeRequiredView(LoginRequiredMixin, FormView[CodeForm]):
    form_class = CodeForm

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "user": self.request.user}


class ReplaceRecoveryCodesView(CodeRequiredView):
    template_name = "mfa/replace_recovery_codes.html"

    def form_valid(self, form: CodeForm) -> HttpResponse:
        return render(self.request, "mfa/recovery_codes.html", {"codes": replace_recovery_codes(user=form.user)})


class RemoveAuthenticatorView(CodeRequiredView):
    template_name = "mfa/remove_authenticator.html"

    def form_valid(self, form: CodeForm) -> HttpResponse:
        delete_authenticators(user=form.user)
        end_browser_session(self.request)
        return redirect("account_login")
