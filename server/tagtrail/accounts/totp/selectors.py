from allauth.mfa.models import Authenticator

from tagtrail.accounts.models import User
from tagtrail.organisations.encryption import decrypt_secret


def get_totp_secret(user: User) -> str | None:
    authenticator = Authenticator.objects.filter(user=user, type=Authenticator.Type.TOTP).first()
    return decrypt_secret(authenticator.data["secret"]) if authenticator else None


def get_unused_recovery_codes(user: User) -> list[str]:
    authenticator = Authenticator.objects.filter(user=user, type=Authenticator.Type.RECOVERY_CODES).first()
    return authenticator.wrap().get_unused_codes() if authenticator else []
