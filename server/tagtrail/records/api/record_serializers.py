from datetime import UTC
from typing import Any

from rest_framework import serializers

from tagtrail.core.fields import TimestampField
from tagtrail.core.limits import MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH
from tagtrail.core.serializers import AttributeSerializer
from tagtrail.records.api.assessment_serializers import AssessmentSerializer
from tagtrail.records.api.fields import (
    LocationSerializer,
    NullableTextField,
    StoredVitalsSerializer,
    TagNumberField,
    VitalsSerializer,
)
from tagtrail.records.api.notification_serializers import NotificationSerializer
from tagtrail.records.api.photo_serializers import PhotoSerializer
from tagtrail.records.api.status_event_serializers import StatusEventSerializer
from tagtrail.records.models import Observation, RecordKind, RecordStatus, Sex, TrackingRecord, Triage
from tagtrail.records.validators import MAX_AGE_YEARS


class ObservationSerializer(AttributeSerializer[Observation]):
    at = serializers.DateTimeField(source="observed_at", default_timezone=UTC)
    byName = serializers.CharField(source="created_by.display_name")
    triage = serializers.ChoiceField(Triage.values)
    vitals = StoredVitalsSerializer(allow_null=True)


# The feed caches this representation per revision for all users, so it must not depend on the caller.
class RecordSerializer(AttributeSerializer[TrackingRecord]):
    id = serializers.UUIDField()
    incidentId = serializers.UUIDField(source="incident_id")
    kind = serializers.ChoiceField(RecordKind.values)
    tagNumber = serializers.CharField(source="tag_number", allow_null=True)
    duplicateTagNumber = serializers.CharField(source="duplicate_tag_number", allow_null=True)
    firstName = serializers.CharField(source="first_name", allow_null=True)
    lastName = serializers.CharField(source="last_name", allow_null=True)
    dob = serializers.DateField(allow_null=True)
    estimatedAge = serializers.IntegerField(source="estimated_age", allow_null=True)
    sex = serializers.ChoiceField(Sex.values)
    address = serializers.CharField(allow_null=True)
    chiefComplaint = serializers.CharField(source="chief_complaint")
    triage = serializers.ChoiceField(Triage.values)
    vitals = StoredVitalsSerializer(allow_null=True)
    notes = serializers.CharField()
    location = LocationSerializer(allow_null=True)
    ownerId = serializers.UUIDField(source="owner_id", allow_null=True)
    status = serializers.ChoiceField(RecordStatus.values)
    destinationFacilityId = serializers.UUIDField(source="destination_facility_id", allow_null=True)
    unitId = serializers.UUIDField(source="unit_id", allow_null=True)
    createdBy = serializers.UUIDField(source="created_by_id")
    createdByName = serializers.CharField(source="created_by.display_name")
    createdAt = serializers.DateTimeField(source="created_at", default_timezone=UTC)
    updatedByName = serializers.CharField(source="updated_by.display_name")
    updatedAt = serializers.DateTimeField(source="updated_at", default_timezone=UTC)
    vitalsUpdatedAt = serializers.DateTimeField(source="vitals_updated_at", default_timezone=UTC, allow_null=True)
    version = serializers.IntegerField()
    revision = serializers.IntegerField()
    assessments = AssessmentSerializer(source="preloaded_assessments", many=True, help_text="Oldest first.")
    observations = ObservationSerializer(source="preloaded_observations", many=True, help_text="Oldest first.")
    photos = PhotoSerializer(source="preloaded_photos", many=True, help_text="Oldest first.")
    statusEvents = StatusEventSerializer(source="preloaded_status_events", many=True, help_text="Oldest first.")
    notifications = NotificationSerializer(source="preloaded_notifications", many=True, help_text="Oldest first.")


class RecordUpsertSerializer(serializers.Serializer[None]):
    """An omitted field keeps its value. Read-only and unknown keys are ignored."""

    incidentId = serializers.UUIDField(source="incident_id")
    version = serializers.IntegerField(min_value=0, help_text="The version that was edited; 0 for a new record.")
    kind = serializers.ChoiceField(RecordKind.values, required=False)
    tagNumber = TagNumberField(source="tag_number")
    duplicateTagNumber = TagNumberField(source="duplicate_tag_number")
    firstName = NullableTextField(source="first_name", max_length=MAX_TEXT_LENGTH)
    lastName = NullableTextField(source="last_name", max_length=MAX_TEXT_LENGTH)
    dob = serializers.DateField(required=False, allow_null=True)
    estimatedAge = serializers.IntegerField(
        source="estimated_age",
        min_value=0,
        max_value=MAX_AGE_YEARS,
        required=False,
        allow_null=True,
        help_text="In years. Applies while `dob` is null.",
    )
    sex = serializers.ChoiceField(Sex.values, required=False)
    address = NullableTextField(max_length=MAX_ADDRESS_LENGTH)
    chiefComplaint = serializers.CharField(
        source="chief_complaint", max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True
    )
    triage = serializers.ChoiceField(Triage.values, required=False)
    vitals = VitalsSerializer(required=False, allow_null=True)
    notes = serializers.CharField(max_length=MAX_NOTES_LENGTH, required=False, allow_blank=True)
    ownerId = serializers.UUIDField(
        source="owner_id",
        required=False,
        allow_null=True,
        help_text="The record of a pet's or an item's owner. It need not exist yet.",
    )
    location = LocationSerializer(required=False, allow_null=True, help_text="Stored on creation only.")
    updatedAt = TimestampField(
        source="updated_at", required=False, help_text="The device's time of the edit. Default and upper bound: now."
    )

    class Meta:
        ref_name = "Record"

    def validate_vitals(self, vitals: dict[str, Any] | None) -> dict[str, Any] | None:
        return vitals if vitals and any(value is not None for value in vitals.values()) else None


class RecordWithIdSerializer(RecordUpsertSerializer):
    id = serializers.UUIDField()

    class Meta:
        ref_name = "RecordWithId"


class AssignmentSerializer(serializers.Serializer[None]):
    unitId = serializers.UUIDField(source="unit_id", allow_null=True)


# Shared between requests because building a serializer's fields costs more than using them.
record_serializer = RecordSerializer()
record_with_id_serializer = RecordWithIdSerializer()
