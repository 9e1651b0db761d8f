from rest_framework import serializers

from tagtrail.organisations.models import Capability, Facility, Unit


class FacilitySerializer(serializers.Serializer[Facility]):
    id = serializers.UUIDField()
    organisationId = serializers.UUIDField(source="organisation_id")
    name = serializers.CharField()
    capabilities = serializers.ListField(child=serializers.ChoiceField(Capability.choices))
    diversion = serializers.BooleanField()


class UnitSerializer(serializers.Serializer[Unit]):
    id = serializers.UUIDField()
    organisationId = serializers.UUIDField(source="organisation_id")
    name = serializers.CharField()
