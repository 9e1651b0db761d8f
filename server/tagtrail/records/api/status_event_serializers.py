from typing import Any

from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.records.api.fields import NullableTextField
from tagtrail.records.models import RecordStatus


class TransitionSerializer(serializers.Serializer[Any]):
    to = serializers.ChoiceField(RecordStatus.values, source="to_status")

    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {"from": serializers.ChoiceField(RecordStatus.values, source="from_status"), **super().get_fields()}


class StatusEventSerializer(TransitionSerializer):
    id = serializers.UUIDField()
    recordId = serializers.UUIDField(source="record_id")
    at = serializers.DateTimeField(source="occurred_at")
    by = serializers.UUIDField(source="created_by_id")
    byName = serializers.CharField(source="created_by.display_name")
    unitId = serializers.UUIDField(source="unit_id", allow_null=True)
    facilityId = serializers.UUIDField(source="facility_id", allow_null=True)
    disposition = serializers.CharField(allow_null=True)
    voidedAt = serializers.DateTimeField(
        source="correction.created_at", allow_null=True, help_text="A voided event no longer counts."
    )
    voidedByName = serializers.CharField(source="correction.created_by.display_name", allow_null=True)
    voidReason = serializers.CharField(source="correction.reason", allow_null=True)


class StatusEventCreationSerializer(TransitionSerializer):
    id = serializers.UUIDField(source="event_id")
    at = TimestampField(
        source="occurred_at", required=False, help_text="The device's time. Default and upper bound: now."
    )
    facilityId = serializers.UUIDField(
        source="facility_id",
        required=False,
        allow_null=True,
        help_text="Becomes the destination for `awaiting_transport` and `arrived`. Default: the destination.",
    )
    unitId = serializers.UUIDField(
        source="unit_id", required=False, allow_null=True, help_text="Null or omitted keeps the record's unit."
    )
    disposition = NullableTextField(
        max_length=MAX_TEXT_LENGTH, help_text="A code or free text. Required for `discharged`."
    )

    class Meta:
        ref_name = "StatusEvent"
