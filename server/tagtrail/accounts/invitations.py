from allauth.account.forms import default_token_generator
from allauth.account.utils import user_pk_to_url_str

from tagtrail.accounts.models import User
from tagtrail.core.public_url import build_public_url


def build_password_setup_url(user: User) -> str:
    """Return a single-use URL at which `user` chooses a password. It expires after PASSWORD_RESET_TIMEOUT."""
    parameters = {"uidb36": user_pk_to_url_str(user), "key": default_token_generator.make_token(user)}
    return build_public_url("account_reset_password_from_key", **parameters)
