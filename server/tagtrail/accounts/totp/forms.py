from typing import Any

from allauth.mfa.base.forms import AuthenticateForm
from allauth.mfa.totp.forms import ActivateTOTPForm
from django import forms

from tagtrail.accounts.fields import IdentifierField

CODE_INPUT_ATTRIBUTES = {"autocomplete": "one-time-code", "class": "code-input", "inputmode": "numeric"}


class CodeField(IdentifierField):
    default_error_messages = {"required": "Enter the code."}

    def to_python(self, value: Any) -> str:
        # allauth ignores separators in an authenticator code, but not in an imported recovery code.
        return super().to_python(value).replace(" ", "").replace("-", "")


class CodeForm(AuthenticateForm):
    """Accepts an authenticator code or a recovery code."""

    code = CodeField(label="Code", widget=forms.TextInput({**CODE_INPUT_ATTRIBUTES, "autofocus": True}))


class EnrolmentForm(ActivateTOTPForm):
    code = CodeField(label="6-digit code", widget=forms.TextInput(CODE_INPUT_ATTRIBUTES))

    def __init__(self, *args: Any, secret: str, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # allauth generates a secret for each GET, but a phone can reload the page on return from the authenticator.
        self.secret = secret
