from collections.abc import Callable
from zoneinfo import available_timezones

from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone

from tagtrail.accounts.idle import SESSION_PATH_PREFIXES

# Written by static/js/time-zone.js.
TIME_ZONE_COOKIE = "time_zone"


class TimeZoneMiddleware:
    """Renders pages in the browser's time zone. API responses stay in UTC, because they are cached across users."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response
        self.time_zone_names = available_timezones()

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        name = request.COOKIES.get(TIME_ZONE_COOKIE)
        if name not in self.time_zone_names or not request.path.startswith(SESSION_PATH_PREFIXES):
            return self.get_response(request)
        with timezone.override(name):
            return self.get_response(request)
