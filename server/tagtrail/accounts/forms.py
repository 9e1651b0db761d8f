from typing import Any

from allauth.account.forms import LoginForm

LITERAL_INPUT_ATTRIBUTES = {"autocapitalize": "none", "autocorrect": "off", "spellcheck": "false"}


class SignInForm(LoginForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, label_suffix="", **kwargs)

        login = self.fields["login"]
        login.label = "Username or email"
        login.error_messages["required"] = "Enter your username or email."
        login.widget.attrs = {
            **LITERAL_INPUT_ATTRIBUTES,
            "autocomplete": "username",
            "autofocus": not self.is_bound,
            "inputmode": "email",
        }

        password = self.fields["password"]
        password.help_text = ""
        password.error_messages["required"] = "Enter your password."
        password.widget.attrs = {**LITERAL_INPUT_ATTRIBUTES, "autocomplete": "current-password"}
