from typing import Any, cast

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import FormParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import RefreshToken

from tagtrail.accounts.exceptions import DeviceRevoked, OAuthError, UnsupportedGrantType
from tagtrail.accounts.models import DeviceSession
from tagtrail.accounts.selectors import get_active_device_session
from tagtrail.accounts.serializers import (
    AuthorizationCodeGrantSerializer,
    OAuthErrorSerializer,
    RefreshTokenGrantSerializer,
    RevocationSerializer,
    TokensSerializer,
)
from tagtrail.accounts.services import exchange_authorization_code, refresh_access_token, revoke_device_session


class OAuthView(APIView):
    """Reads a form-encoded body and refuses an invalid or oversized one with the 400 error of RFC 6749."""

    parser_classes = (FormParser,)
    permission_classes = (AllowAny,)

    def perform_authentication(self, request: Request) -> None:
        """Defer until `request.auth` is read, so that an expired bearer token does not block a valid body."""

    def handle_exception(self, exc: Exception) -> Response:
        response = super().handle_exception(exc)
        if response.status_code in {status.HTTP_400_BAD_REQUEST, status.HTTP_413_REQUEST_ENTITY_TOO_LARGE}:
            response.status_code = status.HTTP_400_BAD_REQUEST
            error_code = exc.default_code if isinstance(exc, OAuthError) else "invalid_request"
            response.data = {"error": error_code, "error_description": response.data["message"]}
        if isinstance(exc, DeviceRevoked):
            response.data["error_reason"] = exc.reason
        return response

    def validate_body(self, serializer_class: type[Serializer[None]]) -> Any:
        serializer = serializer_class(data=self.request.data)
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data


class TokenView(OAuthView):
    @extend_schema(
        operation_id="issueTokens",
        auth=[],
        request=PolymorphicProxySerializer(
            "Grant", [AuthorizationCodeGrantSerializer, RefreshTokenGrantSerializer], resource_type_field_name=None
        ),
        responses={200: TokensSerializer, 400: OAuthErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchange an authorization code or a refresh token for an access token."""
        match request.POST.get("grant_type"):
            case "authorization_code":
                grant = self.validate_body(AuthorizationCodeGrantSerializer)
                tokens = exchange_authorization_code(
                    code=grant["code"], code_verifier=grant["code_verifier"], redirect_uri=grant["redirect_uri"]
                )
            case "refresh_token":
                grant = self.validate_body(RefreshTokenGrantSerializer)
                tokens = refresh_access_token(refresh_token=grant["refresh_token"])
            case _:
                raise UnsupportedGrantType
        return Response(tokens)


class RevokeView(OAuthView):
    @extend_schema(
        operation_id="revokeDeviceSession",
        request=RevocationSerializer,
        responses={200: None, 400: OAuthErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """End the device session of `token`, or else of the bearer token. An invalid `token` also gets 200."""
        if refresh_token := self.validate_body(RevocationSerializer).get("token"):
            device_session = get_active_device_session(token_class=RefreshToken, encoded_token=refresh_token)
        elif request.auth:
            device_session = cast(DeviceSession, request.auth)
        else:
            raise ValidationError({"token": "Required when the request has no bearer token."})

        if device_session:
            revoke_device_session(device_session=device_session)
        return Response()
