from datetime import UTC, datetime
from typing import Any

from django import forms

from tagtrail.core.limits import MAX_TIMESTAMP_YEAR, MIN_TIMESTAMP_YEAR


class TimestampField(forms.DateTimeField):
    def clean(self, value: Any) -> datetime | None:
        timestamp: datetime | None = super().clean(value)
        if timestamp is None:
            return None
        if not MIN_TIMESTAMP_YEAR <= timestamp.year <= MAX_TIMESTAMP_YEAR:
            raise forms.ValidationError(f"Enter a year from {MIN_TIMESTAMP_YEAR} to {MAX_TIMESTAMP_YEAR}.")
        # Python accepts a UTC offset of up to 24 hours, and PostgreSQL only of up to 16.
        return timestamp.astimezone(UTC)
