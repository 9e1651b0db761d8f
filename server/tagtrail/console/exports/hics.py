from collections.abc import Iterable, Iterator
from datetime import tzinfo

from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.safestring import mark_safe

from tagtrail.console.formatting import format_disposition, format_record_age, format_record_tag, format_triage
from tagtrail.records.models import RecordStatus, Sex
from tagtrail.reports.exports import ExportedRecord

# Templates escape "<", so no user's text can equal this comment.
ROWS_PLACEHOLDER = mark_safe("<!-- rows -->")


def stream_hics_page(page_html: str, batches: Iterable[list[ExportedRecord]], time_zone: tzinfo) -> Iterator[str]:
    """Yield `page_html` with one chunk of table rows per batch instead of `ROWS_PLACEHOLDER`."""
    opening_html, closing_html = page_html.split(ROWS_PLACEHOLDER)
    yield opening_html
    for batch in batches:
        # The middleware has already returned, so `time_zone` is no longer active.
        with timezone.override(time_zone):
            rows = [_build_row(record, time_zone) for record in batch]
        yield render_to_string("console/exports/hics_rows.html", {"rows": rows})
    yield closing_html


def _build_row(record: ExportedRecord, time_zone: tzinfo) -> dict[str, str | bool]:
    """Format one person. Until discharge, the disposition column holds the current status."""
    disposition = format_disposition(record.disposition) or RecordStatus(record.status).label
    return {
        "tag": format_record_tag(record),
        "is_possible_duplicate": bool(record.duplicate_tag_number),
        "name": ", ".join(filter(None, [record.last_name or "Unknown", record.first_name])),
        "sex": Sex(record.sex).label,
        "dob": f"{record.dob:%m/%d/%Y}" if record.dob else "",
        "age": format_record_age(record),
        "triage": format_triage(record.triage),
        "disposition": " · ".join(filter(None, [disposition, record.destination_name])),
        "disposition_time": f"{(record.status_changed_at or record.created_at).astimezone(time_zone):%m/%d/%Y %H:%M}",
    }
