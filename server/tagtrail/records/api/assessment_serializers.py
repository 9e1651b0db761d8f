from typing import Any

from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.records.api.fields import VITAL_RANGES
from tagtrail.records.assessment_rules import ANSWER_KEYS_BY_TYPE
from tagtrail.records.models import Assessment, AssessmentType


class IntegerAnswerField(serializers.IntegerField):
    def __init__(self, min_value: int, max_value: int) -> None:
        super().__init__(min_value=min_value, max_value=max_value, required=False)


class AssessmentAnswersSerializer(serializers.Serializer[dict[str, Any]]):
    """Holds only the keys of the assessment's type. An unanswered question has no key."""

    stElevation = serializers.BooleanField(required=False)
    ecgTime = TimestampField(required=False)

    facialDroop = IntegerAnswerField(0, 1)
    armDrift = IntegerAnswerField(0, 1)
    speech = IntegerAnswerField(0, 1)

    gcs = IntegerAnswerField(*VITAL_RANGES["gcs"])
    sbp = IntegerAnswerField(*VITAL_RANGES["sbp"])
    rr = IntegerAnswerField(*VITAL_RANGES["rr"])
    penetratingInjury = serializers.BooleanField(required=False)
    amputation = serializers.BooleanField(required=False)

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        """Return JSON values. Unknown keys are kept, so that the parent refuses them instead of dropping them."""
        known_answers = self.to_representation(super().to_internal_value(data))
        return {**data, **known_answers}


class AssessmentSerializer(serializers.Serializer[Assessment]):
    id = serializers.UUIDField()
    recordId = serializers.UUIDField(source="record_id")
    type = serializers.ChoiceField(AssessmentType.values)
    answers = AssessmentAnswersSerializer()
    onsetTime = serializers.DateTimeField(source="onset_time", allow_null=True)
    positive = serializers.BooleanField()
    createdAt = serializers.DateTimeField(source="created_at")
    createdByName = serializers.CharField(source="created_by.display_name")


class AssessmentCreationSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="assessment_id")
    type = serializers.ChoiceField(AssessmentType.values, source="assessment_type")
    answers = AssessmentAnswersSerializer()
    onsetTime = TimestampField(
        source="onset_time", required=False, allow_null=True, help_text="For a stroke, the last-known-well time."
    )
    createdAt = TimestampField(
        source="created_at", required=False, help_text="The device's time. Default and upper bound: now."
    )

    class Meta:
        ref_name = "Assessment"

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        assessment_type = attrs["assessment_type"]
        if unknown_keys := attrs["answers"].keys() - ANSWER_KEYS_BY_TYPE[assessment_type]:
            message = f"Is not a question of a {assessment_type} assessment."
            raise serializers.ValidationError({"answers": dict.fromkeys(sorted(unknown_keys), message)})
        return attrs
