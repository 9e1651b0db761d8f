from datetime import datetime
from typing import Any

from rest_framework import serializers

from tagtrail.core.limits import MAX_TIMESTAMP_YEAR, MIN_TIMESTAMP_YEAR


class TimestampField(serializers.DateTimeField):
    """A request's timestamp, limited to the years that every page and export can display."""

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = super().to_internal_value(value)
        if not MIN_TIMESTAMP_YEAR <= timestamp.year <= MAX_TIMESTAMP_YEAR:
            raise serializers.ValidationError(f"The year must be from {MIN_TIMESTAMP_YEAR} to {MAX_TIMESTAMP_YEAR}.")
        return timestamp
