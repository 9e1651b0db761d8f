from django.db import models

from tagtrail.accounts.models import User


class ConsoleGroup(models.TextChoices):
    """Console permissions. Each value is the name of a `Group` row that a migration creates."""

    ADMINISTRATOR = "administrator"
    PRIVACY_OFFICER = "privacy_officer", "Privacy officer"
    REUNIFICATION = "reunification"


def is_in_group(user: User, group: ConsoleGroup) -> bool:
    return user.groups.filter(name=group).exists()
