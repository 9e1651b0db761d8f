from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidCursor(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_cursor"
    default_detail = "since is not a cursor that this server issued."


class ScopeChanged(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "scope_changed"
    default_detail = "The user's roles, unit or facility changed. Download again without since."


class ServerRestored(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "server_restored"
    default_detail = "The server was restored from a backup. Download again without since."
