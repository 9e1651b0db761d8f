from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.core.limits import MAX_CAPACITY


class CapacityStatementSerializer(serializers.Serializer[None]):
    immediate = serializers.IntegerField(min_value=0, max_value=MAX_CAPACITY)
    delayed = serializers.IntegerField(min_value=0, max_value=MAX_CAPACITY)
    minor = serializers.IntegerField(min_value=0, max_value=MAX_CAPACITY)
    statedAt = TimestampField(
        source="stated_at", required=False, help_text="The device's time. Default and upper bound: now."
    )

    class Meta:
        ref_name = "Capacity"
