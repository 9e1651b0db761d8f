from typing import TypedDict

from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from tagtrail.accounts.models import DeviceSession, User
from tagtrail.accounts.tokens import encode_token


class TokenResponse(TypedDict):
    access_token: str
    refresh_token: str
    token_type: str
    expires_in: int


def create_device_session(*, user: User) -> DeviceSession:
    return DeviceSession.objects.create(user=user, auth_hash=user.get_session_auth_hash())


def issue_tokens(*, device_session: DeviceSession) -> TokenResponse:
    return {
        "access_token": encode_token(AccessToken, device_session),
        "refresh_token": encode_token(RefreshToken, device_session),
        "token_type": "Bearer",
        "expires_in": int(AccessToken.lifetime.total_seconds()),
    }
