from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.core.limits import MAX_PHOTO_BYTES, MAX_TEXT_LENGTH
from tagtrail.records.exceptions import PhotoTooLarge
from tagtrail.records.models import Photo


class PhotoSerializer(serializers.Serializer[Photo]):
    id = serializers.UUIDField()
    recordId = serializers.UUIDField(source="record_id")
    caption = serializers.CharField()
    remoteKey = serializers.CharField(source="file.name", help_text="The storage key. It is not a URL.")
    takenAt = serializers.DateTimeField(source="taken_at")
    takenByName = serializers.CharField(source="taken_by.display_name")
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class PhotoUploadSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="photo_id")
    recordId = serializers.UUIDField(source="record_id")
    caption = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True)
    takenAt = TimestampField(
        source="taken_at", required=False, help_text="The device's time. Default and upper bound: now."
    )
    # An empty file passes here so that it is refused like any other non-image.
    file = serializers.FileField(
        allow_empty_file=True,
        help_text="At most 10 MB. Megapixels: 50 for a baseline JPEG, 13 for another JPEG or a PNG, 9 for a WebP.",
    )

    class Meta:
        ref_name = "Photo"

    def validate_file(self, file: UploadedFile) -> UploadedFile:
        if len(file) > MAX_PHOTO_BYTES:
            raise PhotoTooLarge
        return file
