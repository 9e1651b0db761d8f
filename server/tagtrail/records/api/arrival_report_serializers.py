from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.incidents.models import ArrivalReportStatus
from tagtrail.records.api.fields import RequiredTagNumberField


class ArrivalReportCreationSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="report_id")
    tagNumber = RequiredTagNumberField(source="tag_number")
    reportedAt = TimestampField(
        source="reported_at", required=False, help_text="The device's time. Default and upper bound: now."
    )

    class Meta:
        ref_name = "ArrivalReport"


class ArrivalResolutionSerializer(serializers.Serializer[None]):
    status = serializers.ChoiceField([ArrivalReportStatus.CONFIRMED.value, ArrivalReportStatus.DISMISSED.value])
