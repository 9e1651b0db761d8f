from rest_framework import status
from rest_framework.exceptions import APIException

from tagtrail.core.limits import MAX_JSON_BYTES


class PayloadTooLarge(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"
    default_detail = f"The JSON body exceeds {MAX_JSON_BYTES} bytes."


class IdempotencyKeyReused(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "idempotency_key_reused"
    default_detail = "The idempotency key was already used for a different request."
