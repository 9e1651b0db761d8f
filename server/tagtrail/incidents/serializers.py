from collections.abc import Sequence
from typing import Any
from uuid import UUID

from rest_framework import serializers

from tagtrail.accounts.models import User
from tagtrail.core.fields import TimestampField
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.incidents.models import (
    ArrivalReport,
    ArrivalReportStatus,
    FacilityCapacity,
    Incident,
    IncidentStatus,
    IncidentType,
)
from tagtrail.incidents.selectors import get_incident, preload_facility_statements


class FacilityLoadSerializer(serializers.Serializer[dict[str, int]]):
    immediate = serializers.IntegerField()
    delayed = serializers.IntegerField()
    minor = serializers.IntegerField()


class CapacitySerializer(serializers.Serializer[FacilityCapacity]):
    facilityId = serializers.UUIDField(source="facility_id")
    immediate = serializers.IntegerField()
    delayed = serializers.IntegerField()
    minor = serializers.IntegerField()
    load = FacilityLoadSerializer(help_text="The incident's people with this destination, including discharged ones.")
    statedAt = serializers.DateTimeField(source="stated_at")
    statedByName = serializers.CharField(source="stated_by.display_name")


class ArrivalReportSerializer(serializers.Serializer[ArrivalReport]):
    id = serializers.UUIDField()
    facilityId = serializers.UUIDField(source="facility_id")
    tagNumber = serializers.CharField(source="tag_number")
    reportedAt = serializers.DateTimeField(source="reported_at")
    reportedByName = serializers.CharField(source="reported_by.display_name")
    status = serializers.ChoiceField(ArrivalReportStatus.values)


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
    revision = serializers.IntegerField(help_text="A copy with a lower value is stale.")
    capacities = CapacitySerializer(source="preloaded_capacities", many=True)
    arrivalReports = ArrivalReportSerializer(
        source="preloaded_arrival_reports",
        many=True,
        help_text="Oldest first. All for a supervisor, the own facility's for a receiver, otherwise none.",
    )


class IncidentCreationSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="incident_id")
    name = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    type = serializers.ChoiceField(IncidentType.values, source="incident_type")
    locationText = serializers.CharField(
        source="location_text", max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True
    )
    startedAt = TimestampField(source="started_at", required=False)

    class Meta:
        ref_name = "Incident"


# Shared between requests because building a serializer's fields costs more than using them.
incident_serializer = IncidentSerializer()


def serialize_incidents(user: User, incidents: Sequence[Incident]) -> list[dict[str, Any]]:
    preload_facility_statements(user, incidents)
    return [incident_serializer.to_representation(incident) for incident in incidents]


def get_serialized_incident(user: User, incident_id: UUID) -> dict[str, Any]:
    return serialize_incidents(user, [get_incident(user, incident_id)])[0]
