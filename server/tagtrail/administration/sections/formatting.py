from datetime import datetime

from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.timezone import localtime


def format_timestamp(timestamp: datetime) -> str:
    return date_format(localtime(timestamp), "j M Y, H:i")


def render_badge(tone: str, label: str) -> str:
    return format_html('<span class="badge badge-{}">{}</span>', tone, label)
