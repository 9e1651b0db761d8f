from typing import Any

from rest_framework import serializers

from tagtrail.core.limits import MAX_TAG_LENGTH

VITAL_RANGES = {"hr": (0, 300), "rr": (0, 80), "sbp": (0, 300), "dbp": (0, 200), "spo2": (0, 100), "gcs": (3, 15)}


class NullableTextField(serializers.CharField):
    """Optional trimmed text. A blank value becomes null."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_null=True, allow_blank=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class RequiredTagNumberField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TAG_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        # Upper-casing can lengthen a string, so it precedes the max_length validator.
        return super().to_internal_value(data).upper()


class TagNumberField(RequiredTagNumberField, NullableTextField):
    pass


class VitalField(serializers.IntegerField):
    def __init__(self, min_value: int, max_value: int) -> None:
        super().__init__(min_value=min_value, max_value=max_value, allow_null=True, default=None)


class VitalsSerializer(serializers.Serializer[dict[str, int | None]]):
    hr = VitalField(*VITAL_RANGES["hr"])
    rr = VitalField(*VITAL_RANGES["rr"])
    sbp = VitalField(*VITAL_RANGES["sbp"])
    dbp = VitalField(*VITAL_RANGES["dbp"])
    spo2 = VitalField(*VITAL_RANGES["spo2"])
    gcs = VitalField(*VITAL_RANGES["gcs"])

    def validate(self, attrs: dict[str, int | None]) -> dict[str, int | None]:
        sbp, dbp = attrs["sbp"], attrs["dbp"]
        if sbp is not None and dbp is not None and dbp >= sbp:
            raise serializers.ValidationError({"dbp": "Must be below sbp."})
        return attrs


class StoredVitalsSerializer(serializers.Serializer[dict[str, int | None]]):
    """A vital that was not measured is null."""

    class Meta:
        ref_name = "Vitals"

    def get_fields(self) -> dict[str, Any]:
        return {
            name: serializers.IntegerField(min_value=min_value, max_value=max_value, allow_null=True)
            for name, (min_value, max_value) in VITAL_RANGES.items()
        }

    def to_representation(self, instance: dict[str, int | None]) -> dict[str, int | None]:
        return {name: instance.get(name) for name in VITAL_RANGES}


class LocationSerializer(serializers.Serializer[dict[str, float | None]]):
    latitude = serializers.FloatField(min_value=-90, max_value=90)
    longitude = serializers.FloatField(min_value=-180, max_value=180)
    accuracy = serializers.FloatField(min_value=0, allow_null=True, default=None, help_text="Radius in metres.")
