from datetime import datetime

from django.utils import timezone


def clamp_device_time(device_time: datetime | None) -> datetime:
    """Return `device_time`, or the server's time if it is missing or in the future."""
    now = timezone.now()
    return min(device_time or now, now)
