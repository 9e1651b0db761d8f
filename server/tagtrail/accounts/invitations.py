from urllib.parse import urljoin

from allauth.account.forms import default_token_generator
from allauth.account.utils import user_pk_to_url_str
from django.conf import settings
from django.urls import reverse

from tagtrail.accounts.models import User


def build_password_setup_url(user: User) -> str:
    """Return a single-use URL at which `user` chooses a password. It expires after PASSWORD_RESET_TIMEOUT."""
    parameters = {"uidb36": user_pk_to_url_str(user), "key": default_token_generator.make_token(user)}
    return urljoin(settings.PUBLIC_URL, reverse("account_reset_password_from_key", kwargs=parameters))
