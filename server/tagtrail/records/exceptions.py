from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied

from tagtrail.core.exceptions import PayloadTooLarge
from tagtrail.core.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS
from tagtrail.records.models import TrackingRecord


class RecordDeleted(PermissionDenied):
    default_code = "record_deleted"


class RecordConflict(APIException):
    """A refusal whose response carries `record`, which the caller must be allowed to see."""

    status_code = status.HTTP_409_CONFLICT

    def __init__(self, detail: str, *, record: TrackingRecord) -> None:
        super().__init__(detail)
        self.record = record


class VersionConflict(RecordConflict):
    default_code = "version_conflict"


class DuplicateTag(RecordConflict):
    default_code = "duplicate_tag"


class InvalidTransition(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_transition"


class StaleStatus(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "stale_status"


class InvalidImage(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_image"
    default_detail = "The file is not a complete JPEG, PNG or WebP image."


class PhotoTooLarge(PayloadTooLarge):
    default_detail = f"The photo exceeds {MAX_PHOTO_BYTES} bytes or {MAX_PHOTO_PIXELS} pixels."
