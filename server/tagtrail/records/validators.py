from datetime import date, timedelta

from django.utils import timezone
from rest_framework.exceptions import ValidationError

MAX_AGE_YEARS = 120
# A device's calendar date differs from the UTC date by at most one day.
TIME_ZONE_TOLERANCE = timedelta(days=1)


def validate_dob(dob: date) -> None:
    today = timezone.now().date()
    if dob > today + TIME_ZONE_TOLERANCE:
        raise ValidationError({"dob": "Must not be in the future."})
    earliest_today = today - TIME_ZONE_TOLERANCE
    # Tuples are compared because 29 February may not exist MAX_AGE_YEARS later.
    if (dob.year + MAX_AGE_YEARS, dob.month, dob.day) < earliest_today.timetuple()[:3]:
        raise ValidationError({"dob": f"Must not be more than {MAX_AGE_YEARS} years ago."})
