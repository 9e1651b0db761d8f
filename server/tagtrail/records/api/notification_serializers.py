from typing import Any

from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.records.api.fields import NullableTextField
from tagtrail.records.models import CancellationReason, Notification, NotificationStatus, Triage

MAX_ETA_MINUTES = 1440
MAX_ATTACHED_ASSESSMENTS = 100

# Replaces the fields that a former destination may not read.
REDACTED_VALUES: dict[str, Any] = {
    "etaMinutes": None,
    "unitId": None,
    "assessmentIds": [],
    "sentBy": None,
    "sentByName": None,
    "repliedBy": None,
    "repliedByName": None,
}


class NotificationSerializer(serializers.Serializer[Notification]):
    id = serializers.UUIDField()
    recordId = serializers.UUIDField(source="record_id")
    incidentId = serializers.UUIDField(source="record.incident_id")
    facilityId = serializers.UUIDField(source="facility_id")
    etaMinutes = serializers.IntegerField(source="eta_minutes")
    unitId = serializers.UUIDField(source="unit_id", allow_null=True)
    assessmentIds = serializers.ListField(source="assessment_ids", child=serializers.UUIDField())
    triage = serializers.ChoiceField(Triage.values, help_text="The triage that the sender saw.")
    sentBy = serializers.UUIDField(source="sent_by_id")
    sentByName = serializers.CharField(source="sent_by.display_name")
    sentAt = serializers.DateTimeField(source="sent_at", help_text="The device's time.")
    deliveredAt = serializers.DateTimeField(source="delivered_at", help_text="The server's time.")
    status = serializers.ChoiceField(NotificationStatus.values)
    reply = serializers.CharField(allow_null=True)
    repliedBy = serializers.UUIDField(source="replied_by_id", allow_null=True)
    repliedByName = serializers.CharField(source="replied_by.display_name", allow_null=True)
    repliedAt = serializers.DateTimeField(source="replied_at", allow_null=True)
    cancelledAt = serializers.DateTimeField(source="cancelled_at", allow_null=True)
    cancellationReason = serializers.ChoiceField(
        CancellationReason.values, source="cancellation_reason", allow_null=True
    )


class NotificationWithTagSerializer(NotificationSerializer):
    """For a former destination, the ETA, unit, assessments, sender and replier are null or empty."""

    tagNumber = serializers.SerializerMethodField("get_tag_number")
    etaMinutes = serializers.IntegerField(source="eta_minutes", allow_null=True)
    sentBy = serializers.UUIDField(source="sent_by_id", allow_null=True)
    sentByName = serializers.CharField(source="sent_by.display_name", allow_null=True)

    def get_tag_number(self, notification: Notification) -> str | None:
        return notification.record.tag_number or notification.record.duplicate_tag_number


class NotificationCreationSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="notification_id")
    recordId = serializers.UUIDField(source="record_id")
    facilityId = serializers.UUIDField(source="facility_id")
    etaMinutes = serializers.IntegerField(source="eta_minutes", min_value=0, max_value=MAX_ETA_MINUTES)
    unitId = serializers.UUIDField(
        source="unit_id", required=False, allow_null=True, help_text="Null or omitted keeps the record's unit."
    )
    assessmentIds = serializers.ListField(
        source="assessment_ids", child=serializers.UUIDField(), max_length=MAX_ATTACHED_ASSESSMENTS, required=False
    )
    triage = serializers.ChoiceField(Triage.values, required=False, help_text="Default: the record's triage.")
    sentAt = TimestampField(
        source="sent_at", required=False, help_text="The device's time. Default and upper bound: now."
    )

    class Meta:
        ref_name = "Notification"


class NotificationReplySerializer(serializers.Serializer[None]):
    status = serializers.ChoiceField([NotificationStatus.CONFIRMED.value, NotificationStatus.DIVERTED.value])
    reply = NullableTextField(max_length=MAX_TEXT_LENGTH, help_text="Required for `diverted`: the reason.")
    repliedAt = TimestampField(
        source="replied_at", required=False, help_text="The device's time. Default and upper bound: now."
    )


class NotificationQuerySerializer(serializers.Serializer[None]):
    facilityId = serializers.UUIDField(source="facility_id", required=False)
    recordId = serializers.UUIDField(source="record_id", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Exactly one of facilityId and recordId is required.")
        return attrs
