from rest_framework import serializers

from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.incidents.models import Incident, IncidentStatus, IncidentType


class IncidentSerializer(serializers.Serializer[Incident]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    type = serializers.ChoiceField(IncidentType.values)
    locationText = serializers.CharField(source="location_text")
    status = serializers.ChoiceField(IncidentStatus.values)
    startedAt = serializers.DateTimeField(source="started_at")
    closedAt = serializers.DateTimeField(source="closed_at", allow_null=True)
    organisationId = serializers.UUIDField(source="organisation_id")
    participantIds = serializers.ListField(source="participant_ids", child=serializers.UUIDField())


class IncidentCreationSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="incident_id")
    name = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    type = serializers.ChoiceField(IncidentType.values, source="incident_type")
    locationText = serializers.CharField(
        source="location_text", max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True
    )
    startedAt = serializers.DateTimeField(source="started_at", required=False)

    class Meta:
        ref_name = "Incident"
