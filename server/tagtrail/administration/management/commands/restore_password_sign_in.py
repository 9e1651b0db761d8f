from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tagtrail.accounts.groups import ConsoleGroup, is_in_group
from tagtrail.accounts.invitations import build_password_setup_url
from tagtrail.accounts.selectors import get_user_by_login
from tagtrail.administration.services import restore_password_sign_in


class Command(BaseCommand):
    help = "Returns an organisation whose OpenID Connect provider no longer works to sign-in with passwords."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--username", required=True, help="username of an administrator of the organisation")

    def handle(self, *args: Any, **options: Any) -> None:
        user = get_user_by_login(options["username"])
        if not (user and user.is_active and is_in_group(user, ConsoleGroup.ADMINISTRATOR)):
            raise CommandError(f"No active administrator has the username {options['username']!r}.")

        restore_password_sign_in(administrator=user)
        self.stdout.write(f"{user.organisation} signs in with passwords. Choose the password of {user} at:")
        self.stdout.write(build_password_setup_url(user))
