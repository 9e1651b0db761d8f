from datetime import timedelta

from django.conf import settings

from tagtrail.accounts.invitations import build_password_setup_url
from tagtrail.accounts.models import User
from tagtrail.core.mail import send_templated_email


def is_invitation_pending(user: User) -> bool:
    """Return whether `user` has yet to choose a password or, with a provider, to sign in for the first time."""
    if user.organisation.uses_oidc:
        return user.is_active and user.last_login is None
    return user.is_active and not user.has_usable_password()


def send_invitation(user: User) -> None:
    """Email `user` how to sign in. An SMTP or connection failure raises OSError."""
    context = {"invitee": user, "validity_days": timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT).days}
    if not user.organisation.uses_oidc:
        context |= {"action_url": build_password_setup_url(user), "action_label": "Choose your password"}
    send_templated_email(
        recipient=user.email, subject="Your Tagtrail account is ready", template_name="invitation", context=context
    )
