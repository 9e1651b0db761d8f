from collections.abc import Iterable, Iterator
from datetime import datetime, tzinfo

from django.utils import timezone
from django.utils.text import slugify

from tagtrail.console.exports.spreadsheet import BYTE_ORDER_MARK, Cell, encode_rows
from tagtrail.console.formatting import format_disposition, format_triage
from tagtrail.incidents.models import Incident
from tagtrail.records.models import RecordKind, RecordStatus, Sex
from tagtrail.reports.exports import ExportedRecord

MAX_FILENAME_STEM_LENGTH = 80
COLUMN_HEADERS = {
    "tag_number": "Tag",
    "kind": "Kind",
    "triage": "Triage",
    "last_name": "Last name",
    "first_name": "First name",
    "dob": "Date of birth",
    "estimated_age": "Estimated age",
    "sex": "Sex",
    "address": "Address",
    "chief_complaint": "Chief complaint",
    "status": "Status",
    "status_time": "Status time",
    "unit": "Unit",
    "destination": "Destination",
    "disposition": "Disposition",
    "hr": "Heart rate",
    "rr": "Respiratory rate",
    "sbp": "Systolic BP",
    "dbp": "Diastolic BP",
    "spo2": "SpO2",
    "gcs": "GCS",
    "notes": "Notes",
    "is_possible_duplicate": "Possible duplicate",
    "latitude": "Latitude",
    "longitude": "Longitude",
    "created_by": "Registered by",
    "created_at": "Registered time",
    "time_zone": "Time zone",
    "id": "Record ID",
    "owner_id": "Owner record ID",
}


def build_csv_filename(incident: Incident) -> str:
    stem = slugify(f"tagtrail {incident.name}")[:MAX_FILENAME_STEM_LENGTH]
    return f"{stem}-{timezone.localdate(incident.started_at)}.csv"


def stream_csv(batches: Iterable[list[ExportedRecord]], time_zone: tzinfo) -> Iterator[str]:
    """Yield one chunk per batch. It runs after the middleware has returned, so `time_zone` is no longer active."""
    yield BYTE_ORDER_MARK + encode_rows([COLUMN_HEADERS.values()])
    for batch in batches:
        rows = (_build_cells(record, time_zone) for record in batch)
        yield encode_rows([cells.get(column) for column in COLUMN_HEADERS] for cells in rows)


def _build_cells(record: ExportedRecord, time_zone: tzinfo) -> dict[str, Cell]:
    return {
        **(record.vitals or {}),
        **(record.location or {}),
        "tag_number": record.tag_number or record.duplicate_tag_number,
        "kind": RecordKind(record.kind).label,
        "triage": format_triage(record.triage),
        "last_name": record.last_name,
        "first_name": record.first_name,
        "dob": record.dob,
        "estimated_age": None if record.dob else record.estimated_age,
        "sex": Sex(record.sex).label,
        "address": record.address,
        "chief_complaint": record.chief_complaint,
        "status": RecordStatus(record.status).label,
        "status_time": record.status_changed_at and _convert_to_local_time(record.status_changed_at, time_zone),
        "unit": record.unit_name,
        "destination": record.destination_name,
        "disposition": format_disposition(record.disposition),
        "notes": record.notes,
        "is_possible_duplicate": "Yes" if record.duplicate_tag_number else "No",
        "created_by": record.created_by_name,
        "created_at": _convert_to_local_time(record.created_at, time_zone),
        "time_zone": str(time_zone),
        "id": str(record.id),
        "owner_id": str(record.owner_id) if record.owner_id else None,
    }


def _convert_to_local_time(time: datetime, time_zone: tzinfo) -> datetime:
    # Excel reads a time with a UTC offset as text, and displays one with microseconds as mm:ss.0.
    return time.astimezone(time_zone).replace(microsecond=0, tzinfo=None)
