from datetime import datetime

from django.utils.formats import date_format
from django.utils.timezone import localtime


def format_timestamp(timestamp: datetime) -> str:
    return date_format(localtime(timestamp), "M j, Y, H:i")
