from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from tagtrail.accounts.models import DeviceSession, User
from tagtrail.accounts.selectors import get_active_device_session


class AuthenticatedRequest(Request):
    """The static type of a request that has passed `IsAuthenticated`."""

    user: User
    auth: DeviceSession


class DeviceSessionAuthentication(BaseAuthentication):
    """Accepts a bearer access token while its device session is active. `request.auth` is that session."""

    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        device_session = get_active_device_session(token_class=AccessToken, encoded_token=access_token)
        if device_session is None:
            raise NotAuthenticated("The access token is invalid, expired or revoked.")
        return device_session.user, device_session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
