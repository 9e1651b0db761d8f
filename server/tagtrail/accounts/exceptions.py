from rest_framework import status
from rest_framework.exceptions import APIException


class OAuthError(APIException):
    """An error whose `default_code` is defined in RFC 6749, section 5.2."""

    status_code = status.HTTP_400_BAD_REQUEST


class InvalidGrant(OAuthError):
    default_code = "invalid_grant"


class DeviceRevoked(InvalidGrant):
    default_detail = "An administrator revoked the device session of refresh_token."
    reason = "device_revoked"


class UnsupportedGrantType(OAuthError):
    default_code = "unsupported_grant_type"
    default_detail = "grant_type must be authorization_code or refresh_token."
