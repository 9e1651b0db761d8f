import logging
from urllib.parse import urlencode

from django.contrib.auth import logout
from django.contrib.auth.views import redirect_to_login
from django.http import HttpResponse
from django.shortcuts import render
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.authentication import SessionAuthentication
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from tagtrail.accounts.account_adapter import LOGIN_TARGET_SESSION_KEY
from tagtrail.accounts.idle import is_session_idle
from tagtrail.accounts.serializers import AuthorizationQuerySerializer
from tagtrail.accounts.services import create_authorization_code, end_browser_session

logger = logging.getLogger(__name__)


class AuthorizeView(APIView):
    authentication_classes = (SessionAuthentication,)
    permission_classes = (AllowAny,)

    @extend_schema(
        operation_id="authorizeDevice",
        auth=[],
        parameters=[AuthorizationQuerySerializer],
        responses={
            302: OpenApiResponse(description="To the login page, then to `redirect_uri` with `code` and `state`."),
            (400, "text/html"): OpenApiResponse(str, description="A parameter is invalid."),
        },
    )
    def get(self, request: Request) -> HttpResponse:
        """Start the OAuth authorization code flow in the system browser."""
        serializer = AuthorizationQuerySerializer(data=request.query_params)
        if not serializer.is_valid():
            logger.warning("Authorization request with invalid %s", ", ".join(serializer.errors))
            return render(request, "account/invalid_authorization.html", status=status.HTTP_400_BAD_REQUEST)
        query = serializer.validated_data

        # Phones are shared, so a browser session counts once, and only for the request that prompted its login.
        user = request.user
        is_login_target = request.session.get(LOGIN_TARGET_SESSION_KEY) == request.get_full_path()
        if not user.is_authenticated or not is_login_target or is_session_idle(request.session):
            end_browser_session(request)
            return redirect_to_login(request.get_full_path())

        # Not audited as a sign-out: the sign-in continues as a device session.
        logout(request)
        redirect_uri = query["redirect_uri"]
        code = create_authorization_code(user=user, code_challenge=query["code_challenge"], redirect_uri=redirect_uri)
        return _redirect_to_app(redirect_uri, code=code, state=query["state"])


def _redirect_to_app(redirect_uri: str, **parameters: str) -> HttpResponse:
    # HttpResponseRedirect refuses custom URI schemes.
    separator = "&" if "?" in redirect_uri else "?"
    location = f"{redirect_uri}{separator}{urlencode(parameters)}"
    return HttpResponse(status=status.HTTP_302_FOUND, headers={"Location": location})
