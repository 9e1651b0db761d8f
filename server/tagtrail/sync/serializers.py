from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tagtrail.core.limits import MAX_IDEMPOTENCY_KEY_LENGTH
from tagtrail.incidents.serializers import IncidentSerializer
from tagtrail.records.api.record_serializers import RecordSerializer, RecordWithIdSerializer


class RecordFeedSerializer(serializers.Serializer[dict[str, Any]]):
    incident = IncidentSerializer()
    records = RecordSerializer(many=True)
    removedIds = serializers.ListField(
        child=serializers.UUIDField(), help_text="Records that were deleted or are no longer visible to the user."
    )
    cursor = serializers.CharField(help_text="The `since` value of the next request.")
    hasMore = serializers.BooleanField()
    restoredAt = serializers.DateTimeField(
        required=False, help_text="When the server was last restored from a backup. Only on a feed's first page."
    )


class ChangesSerializer(serializers.Serializer[dict[str, Any]]):
    cursor = serializers.CharField(help_text="The `since` value of the next request.")
    incidentIds = serializers.ListField(child=serializers.UUIDField())


@extend_schema_field(RecordWithIdSerializer)
class BatchRecordField(serializers.DictField):
    """Passes a record through unvalidated, so that an invalid one fails only its own item."""


class BatchItemSerializer(serializers.Serializer[None]):
    idempotencyKey = serializers.CharField(source="key", max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    record = BatchRecordField()


@extend_schema_field({"oneOf": [{"$ref": "#/components/schemas/Record"}, {"$ref": "#/components/schemas/Error"}]})
class BatchResultBodyField(serializers.DictField):
    pass


class BatchResultSerializer(serializers.Serializer[dict[str, Any]]):
    status = serializers.IntegerField()
    body = BatchResultBodyField()
