from typing import Any

from allauth.mfa.base.forms import AuthenticateForm
from allauth.mfa.totp.forms import ActivateTOTPForm
from django import forms

CODE_INPUT_ATTRIBUTES = {"autocomplete": "one-time-code", "class": "code-input", "inputmode": "numeric"}


class CodeForm(AuthenticateForm):
    """Accepts an authenticator code or a recovery code."""

    code = forms.CharField(label="Code", widget=forms.TextInput({**CODE_INPUT_ATTRIBUTES, "autofocus": True}))

    def clean_code(self) -> str:
        # allauth ignores spaces in an authenticator code, but not in an imported recovery code.
        self.cleaned_data["code"] = "".join(self.cleaned_data["code"].split())
        return super().clean_code()


class EnrolmentForm(ActivateTOTPForm):
    code = forms.CharField(label="6-digit code", widget=forms.TextInput(CODE_INPUT_ATTRIBUTES))

    def __init__(self, *args: Any, secret: str, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # allauth generates a secret for each GET, but a phone can reload the page on return from the authenticator.
        self.secret = secret
