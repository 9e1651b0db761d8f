from typing import Any

from django import forms
from django.core.management.base import BaseCommand, CommandError, CommandParser

from tagtrail.accounts.invitations import build_password_setup_url
from tagtrail.administration.sections.user_forms import UserIdentityForm
from tagtrail.administration.services import create_organisation
from tagtrail.core.limits import MAX_TEXT_LENGTH


class OptionsForm(UserIdentityForm):
    name = forms.CharField(max_length=MAX_TEXT_LENGTH)


class Command(BaseCommand):
    help = "Creates an organisation and its first administrator, and prints the URL at which they choose a password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="name of the organisation")
        parser.add_argument("--username", required=True, help="username of the administrator")
        parser.add_argument("--email", required=True, help="email address of the administrator")
        parser.add_argument("--display-name", required=True, help="full name of the administrator")

    def handle(self, *args: Any, **options: Any) -> None:
        form = OptionsForm(options)
        if not form.is_valid():
            raise CommandError(
                "\n".join(f"--{name.replace('_', '-')}: {errors[0]}" for name, errors in form.errors.items())
            )

        administrator = create_organisation(**form.cleaned_data)
        self.stdout.write(f"Created {administrator.organisation}. Choose the password of {administrator} at:")
        self.stdout.write(build_password_setup_url(administrator))
