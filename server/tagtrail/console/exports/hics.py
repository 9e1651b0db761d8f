from typing import NamedTuple

from django.utils import timezone

from tagtrail.console.formatting import format_disposition, format_record_age, format_record_tag, format_triage
from tagtrail.records.models import RecordStatus, Sex
from tagtrail.reports.exports import ExportedRecord


class HicsRow(NamedTuple):
    tag: str
    is_possible_duplicate: bool
    name: str
    sex: str
    dob: str
    age: str
    triage: str
    disposition: str
    disposition_time: str


def build_hics_row(exported_record: ExportedRecord) -> HicsRow:
    """Format one person. Until discharge, the disposition column holds the current status."""
    record, event = exported_record
    status = RecordStatus(record.status).label
    disposition = format_disposition(event.disposition) if event and event.disposition else status
    return HicsRow(
        tag=format_record_tag(record),
        is_possible_duplicate=bool(record.duplicate_tag_number),
        name=", ".join(filter(None, [record.last_name or "Unknown", record.first_name])),
        sex=Sex(record.sex).label,
        dob=f"{record.dob:%m/%d/%Y}" if record.dob else "",
        age=format_record_age(record),
        triage=format_triage(record.triage),
        disposition=f"{disposition} · {record.destination_facility.name}"
        if record.destination_facility
        else disposition,
        disposition_time=f"{timezone.localtime(event.occurred_at if event else record.created_at):%m/%d/%Y %H:%M}",
    )
