"""Writes authenticators in allauth's import format, because its own flows need a user who is already signed in."""

import secrets
import string
from base64 import b32encode

from allauth.mfa.models import Authenticator
from django.db import transaction
from django.utils.crypto import get_random_string

from tagtrail.accounts.models import User
from tagtrail.organisations.encryption import encrypt_secret

RECOVERY_CODE_COUNT = 10
RECOVERY_CODE_LENGTH = 8
TOTP_SECRET_BYTES = 20


def generate_totp_secret() -> str:
    return b32encode(secrets.token_bytes(TOTP_SECRET_BYTES)).decode()


@transaction.atomic
def enrol_authenticator(*, user: User, secret: str, verified_code: str) -> None:
    """Store `secret` with new recovery codes, unless a concurrent request has already enrolled `user`."""
    authenticator, is_created = Authenticator.objects.get_or_create(
        user=user, type=Authenticator.Type.TOTP, defaults={"data": {"secret": encrypt_secret(secret)}}
    )
    if is_created:
        # Validation marks verified_code as used, so that it cannot also sign in.
        authenticator.wrap().validate_code(verified_code)
        replace_recovery_codes(user=user)


def replace_recovery_codes(*, user: User) -> list[str]:
    codes = [get_random_string(RECOVERY_CODE_LENGTH, string.digits) for _ in range(RECOVERY_CODE_COUNT)]
    Authenticator.objects.update_or_create(
        user=user,
        type=Authenticator.Type.RECOVERY_CODES,
        defaults={"data": {"migrated_codes": [encrypt_secret(code) for code in codes]}},
    )
    return codes


def delete_authenticators(*, user: User) -> None:
    Authenticator.objects.filter(user=user).delete()
