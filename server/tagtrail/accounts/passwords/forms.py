from typing import Any

from allauth.account.forms import ChangePasswordForm, ResetPasswordForm, ResetPasswordKeyForm, UserTokenForm
from django import forms
from django.conf import settings

from tagtrail.accounts.fields import EmailAddressField
from tagtrail.accounts.forms import LITERAL_INPUT_ATTRIBUTES
from tagtrail.accounts.selectors import can_use_password

PASSWORD_LABELS = {"oldpassword": "Current password", "password1": "New password", "password2": "Repeat new password"}


class NewPasswordForm(forms.Form):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name, field in self.fields.items():
            field.label = PASSWORD_LABELS[name]
            field.help_text = ""
            field.widget.attrs = {**LITERAL_INPUT_ATTRIBUTES, "autocomplete": field.widget.attrs["autocomplete"]}
        self.fields["password1"].help_text = f"At least {settings.MIN_PASSWORD_LENGTH} characters."


class PasswordChangeForm(NewPasswordForm, ChangePasswordForm):
    pass


class PasswordSetupForm(NewPasswordForm, ResetPasswordKeyForm):
    pass


class PasswordResetForm(ResetPasswordForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["email"] = EmailAddressField(widget=forms.EmailInput({"autocomplete": "email", "autofocus": True}))

    def clean_email(self) -> str:
        email = super().clean_email()
        self.users: list[Any] = [user for user in self.users if can_use_password(user)]
        return email


class PasswordTokenForm(UserTokenForm):
    reset_user: Any

    def clean(self) -> None:
        super().clean()  # type: ignore[no-untyped-call]
        if not can_use_password(self.reset_user):
            raise forms.ValidationError(f"User {self.reset_user.id} cannot sign in with a password.")
