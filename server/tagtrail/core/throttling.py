"""Rate limits of the API. Each worker process counts separately."""

from typing import TYPE_CHECKING, cast

from django.db.models import Model
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from tagtrail.core.rate_limiter import RateLimiter

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

# A phone that regains its signal uploads its whole backlog within one burst.
device_session_limiter = RateLimiter(burst_size=10_000, requests_per_second=50)
# A sign-in takes 3 of these requests, so 200 phones behind one address take 600.
sign_in_limiter = RateLimiter(burst_size=3_000, requests_per_second=20)


class ApiThrottle(BaseThrottle):
    """Counts by address only before sign-in, so that no other client can exhaust a signed-in phone's limit."""

    retry_delay_seconds: float

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if AllowAny in view.permission_classes:
            key = _get_refresh_token_id(request) or f"address:{self.get_ident(request)}"
            self.retry_delay_seconds = sign_in_limiter.consume_token(key)
        else:
            self.retry_delay_seconds = device_session_limiter.consume_token(str(cast(Model, request.auth).pk))
        return self.retry_delay_seconds == 0

    def wait(self) -> float:
        return self.retry_delay_seconds


def _get_refresh_token_id(request: Request) -> str | None:
    """Return the id of the validly signed refresh token in a refresh or revocation request."""
    encoded_token = request.POST.get("refresh_token") or request.POST.get("token", "")
    try:
        # simplejwt annotates the encoded string parameter as Token.
        return str(RefreshToken(encoded_token)["jti"])  # type: ignore[arg-type]
    except TokenError:
        return None
