"""Display text of record values, worded as in the app's src/i18n."""

from datetime import date, datetime, timedelta

from django.template.defaultfilters import pluralize
from django.utils import dateformat, timezone
from django.utils.html import format_html

from tagtrail.records.models import TrackingRecord, Triage
from tagtrail.reports.exports import ExportedRecord

DISPOSITION_LABELS = {
    "treated_released": "Treated and released",
    "refused_care": "Refused care",
    "admitted": "Admitted",
    "sent_home": "Sent home",
    "transferred": "Transferred",
    "reunited": "Reunited",
    "deceased": "Deceased",
    "duplicate": "Duplicate record",
}
DURATION_UNITS = {"d": timedelta(days=1), "h": timedelta(hours=1), "min": timedelta(minutes=1)}


def format_clock_time(time: datetime | None) -> str:
    """Return a 24-hour time in the current time zone, with the weekday or the date unless `time` is today."""
    if not time:
        return ""
    local_time, current_time = timezone.localtime(time), timezone.localtime()
    if local_time.date() == current_time.date():
        return dateformat.format(local_time, "H:i")
    is_within_week = abs(local_time - current_time) < timedelta(days=6)
    return dateformat.format(local_time, "D H:i" if is_within_week else "M j, H:i")


def format_elapsed_time(time: datetime) -> str:
    """Return the time since `time` in its largest whole unit: "just now", "5 min ago", "2 h ago" or "3 d ago"."""
    elapsed_time = timezone.now() - time
    for symbol, unit in DURATION_UNITS.items():
        if elapsed_time >= unit:
            return f"{elapsed_time // unit} {symbol} ago"
    return "just now"


def format_record_name(record: TrackingRecord) -> str:
    return " ".join(filter(None, [record.first_name, record.last_name])) or "Unknown"


def format_record_tag(record: TrackingRecord | ExportedRecord) -> str:
    """A possible duplicate has no tag of its own, and is listed under the tag that it collided with."""
    return record.tag_number or record.duplicate_tag_number or "No tag"


def format_age(dob: date | None) -> str:
    """Return the age in days under 1 month, in months under 2 years, and in years from then on."""
    if not dob:
        return ""
    today = timezone.localdate()
    month_count = (today.year - dob.year) * 12 + today.month - dob.month - (today.day < dob.day)
    if month_count >= 24:
        return f"{month_count // 12} years"
    if month_count >= 1:
        return f"{month_count} month{pluralize(month_count)}"
    # A birth recorded in a time zone further east can be one day after `today`.
    day_count = max((today - dob).days, 0)
    return f"{day_count} day{pluralize(day_count)}"


def format_record_age(record: TrackingRecord | ExportedRecord) -> str:
    """Return the age from the date of birth, or else the estimate."""
    if record.dob or record.estimated_age is None:
        return format_age(record.dob)
    if record.estimated_age == 0:
        return "under 1 year"
    return f"about {record.estimated_age} year{pluralize(record.estimated_age)}"


def format_disposition(text: str | None) -> str:
    """Return the label of a disposition code, and any other `text` unchanged."""
    return DISPOSITION_LABELS.get(text, text) if text else ""


def format_triage(triage: str) -> str:
    return "No triage" if triage == Triage.NONE else Triage(triage).label


def render_badge(tone: str, label: str) -> str:
    return format_html('<span class="badge badge-{}">{}</span>', tone, label)
