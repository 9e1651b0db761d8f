from typing import Any

from allauth.account.forms import LoginForm
from django.http import HttpRequest, HttpResponse

from tagtrail.accounts.fields import IdentifierField
from tagtrail.accounts.models import User
from tagtrail.accounts.oidc_adapter import redirect_to_provider
from tagtrail.accounts.selectors import get_user_by_login

LITERAL_INPUT_ATTRIBUTES = {"autocapitalize": "none", "autocorrect": "off", "spellcheck": "false"}


class SignInForm(LoginForm):
    """Checks the password, unless `login` names a user whose organisation has an OpenID Connect provider."""

    oidc_user: User | None = None

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)

        login = self.fields["login"] = IdentifierField(label="Username or email")
        login.error_messages["required"] = "Enter your username or email."
        login.widget.attrs = {
            **LITERAL_INPUT_ATTRIBUTES,
            "autocomplete": "username",
            "autofocus": not self.is_bound,
            "inputmode": "email",
        }

        password = self.fields["password"]
        password.help_text = ""
        password.required = False
        password.widget.attrs = {**LITERAL_INPUT_ATTRIBUTES, "autocomplete": "current-password"}

    def clean(self) -> None:
        if self.errors:
            return
        user = get_user_by_login(self.cleaned_data["login"])
        if user and user.organisation.uses_oidc:
            self.oidc_user = user
        elif self.cleaned_data["password"]:
            super().clean()  # type: ignore[no-untyped-call]
        elif "work_account" in self.data:
            self.add_error("login", "No work account is set up for this name. Check it, or enter your password.")
        else:
            self.add_error("password", "Enter your password.")

    def login(self, request: HttpRequest, redirect_url: str | None = None) -> HttpResponse:
        if self.oidc_user:
            return redirect_to_provider(request, organisation=self.oidc_user.organisation, next_url=redirect_url)
        response: HttpResponse = super().login(request, redirect_url)
        return response
