from rest_framework import status
from rest_framework.exceptions import APIException

from tagtrail.core.limits import MAX_HEADER_BYTES, MAX_JSON_BYTES, MAX_URL_LENGTH


class PayloadTooLarge(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"
    default_detail = f"The JSON body exceeds {MAX_JSON_BYTES} bytes."


class ResultNotVisible(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "result_not_visible"


class IdempotencyKeyReused(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "idempotency_key_reused"
    default_detail = "The idempotency key was already used for a different request."


class UrlTooLong(APIException):
    status_code = status.HTTP_414_REQUEST_URI_TOO_LONG
    default_code = "url_too_long"
    default_detail = f"The path and query string exceed {MAX_URL_LENGTH} characters."


class HeadersTooLarge(APIException):
    status_code = status.HTTP_431_REQUEST_HEADER_FIELDS_TOO_LARGE
    default_code = "headers_too_large"
    default_detail = f"The headers exceed {MAX_HEADER_BYTES} bytes."
