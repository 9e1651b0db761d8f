from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar

from rest_framework import serializers

InstanceT = TypeVar("InstanceT")
Converter = Callable[[Any], Any]


# For instances that are serialized by the thousand. It skips DRF's checks of each value for mappings, callables
# and defaults, so every field's `source` must be a path of plain attributes of which only the last can be None.
class AttributeSerializer(serializers.Serializer[InstanceT]):
    def to_representation(self, instance: InstanceT) -> dict[str, Any]:
        return {
            name: None if (value := get_value(instance)) is None else serialize_value(value)
            for name, get_value, serialize_value in self._field_accessors
        }

    @cached_property
    def _field_accessors(self) -> list[tuple[str, Converter, Converter]]:
        return [
            (name, attrgetter(".".join(field.source_attrs)), field.to_representation)
            for name, field in self.fields.items()
        ]
