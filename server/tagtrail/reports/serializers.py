from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tagtrail.records.models import RecordStatus, Triage
from tagtrail.reports.selectors import IncidentSummary


class TriageCountsSerializer(serializers.Serializer[dict[str, int]]):
    def get_fields(self) -> dict[str, Any]:
        return {triage: serializers.IntegerField() for triage in Triage.values}


class StatusCountsSerializer(serializers.Serializer[dict[str, int]]):
    def get_fields(self) -> dict[str, Any]:
        return {status: serializers.IntegerField() for status in RecordStatus.values}


class FacilityCountsSerializer(serializers.Serializer[dict[str, Any]]):
    facilityId = serializers.UUIDField()
    total = serializers.IntegerField()
    byTriage = TriageCountsSerializer()


class PeopleCountsSerializer(serializers.Serializer[IncidentSummary]):
    total = serializers.IntegerField(source="people.total")
    byTriage = TriageCountsSerializer(source="people.by_triage")
    byStatus = StatusCountsSerializer(source="people.by_status")
    byFacility = serializers.SerializerMethodField("get_facility_counts", help_text="By destination, largest first.")

    @extend_schema_field(FacilityCountsSerializer(many=True))
    def get_facility_counts(self, summary: IncidentSummary) -> list[dict[str, Any]]:
        entries = sorted(summary.people_by_facility.items(), key=lambda entry: (-entry[1].total, entry[0]))
        return [
            {"facilityId": facility_id, "total": counts.total, "byTriage": counts.by_triage}
            for facility_id, counts in entries
        ]


class IncidentSummarySerializer(serializers.Serializer[IncidentSummary]):
    people = PeopleCountsSerializer(source="*", help_text="Records of kind `person` or `patient`.")
    petCount = serializers.IntegerField(source="pet_count")
    propertyCount = serializers.IntegerField(source="property_count")
