import hashlib
from uuid import UUID

from django.utils.http import urlsafe_base64_encode
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from tagtrail.accounts.models import DeviceSession

SESSION_ID_CLAIM = "sid"


def encode_token(token_class: type[Token], device_session: DeviceSession) -> str:
    token = token_class.for_user(device_session.user)
    token[SESSION_ID_CLAIM] = str(device_session.id)
    return str(token)


def decode_session_id(token_class: type[Token], encoded_token: str) -> str | None:
    """Return the device session id, or None if `encoded_token` is malformed, expired or of another type."""
    try:
        # simplejwt annotates the encoded string parameter as Token.
        token = token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    session_id: str | None = token.get(SESSION_ID_CLAIM)
    return session_id


def decode_unverified_session_id(refresh_token: str) -> UUID | None:
    """Return the device session id without checking the signature or the expiry. It must grant no access."""
    try:
        return UUID(str(RefreshToken(refresh_token, verify=False).get(SESSION_ID_CLAIM)))  # type: ignore[arg-type]
    except (TokenError, ValueError):
        return None


def compute_s256_digest(secret: str) -> str:
    """Return the SHA-256 digest of `secret` in unpadded base64url, as RFC 7636 defines S256."""
    return urlsafe_base64_encode(hashlib.sha256(secret.encode()).digest())
