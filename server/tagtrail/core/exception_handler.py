"""Translates exceptions to the API's error format, `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from itertools import islice
from typing import Any, cast

from django.core.exceptions import PermissionDenied as DjangoPermissionDenied
from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from tagtrail.core.exceptions import PayloadTooLarge

logger = logging.getLogger(__name__)

# Paths and messages can quote the request, so they are truncated to keep the response small.
MAX_MESSAGE_COUNT = 100
MAX_MESSAGE_LENGTH = 200


def handle_exception(error: Exception, context: dict[str, Any]) -> Response:
    api_error = _convert_to_api_error(error)
    # The default handler sets WWW-Authenticate and Retry-After.
    response = cast(Response, exception_handler(api_error, context))
    response.data = build_error_body(api_error)
    return response


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        fields: dict[str, list[str]] = {}
        for path, message in islice(_flatten_messages(error.detail, ()), MAX_MESSAGE_COUNT):
            fields.setdefault(path[:MAX_MESSAGE_LENGTH], []).append(message[:MAX_MESSAGE_LENGTH])
        summary = " ".join(f"{path}: {messages[0]}" for path, messages in fields.items())
        return {"code": "validation_error", "message": summary, "fields": fields}
    if isinstance(error, exceptions.NotAuthenticated | exceptions.AuthenticationFailed):
        return {"code": "not_authenticated", "message": "The access token is missing, invalid, expired or revoked."}
    return {"code": error.get_codes(), "message": str(error.detail)}


def _convert_to_api_error(error: Exception) -> exceptions.APIException:
    if isinstance(error, exceptions.APIException):
        return error
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, DjangoPermissionDenied):
        return exceptions.PermissionDenied()
    if isinstance(error, RequestDataTooBig):
        return PayloadTooLarge()
    if isinstance(error, SuspiciousOperation):
        return exceptions.ParseError()
    logger.error("Unhandled exception in an API view", exc_info=error)
    return exceptions.APIException(code="server_error")


def _flatten_messages(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yield `(dotted path, message)` pairs. An error of the whole request has the path `body`."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, str)
            yield from _flatten_messages(child, path if is_message else (*path, str(index)))
    else:
        yield ".".join(path) or "body", str(detail)
