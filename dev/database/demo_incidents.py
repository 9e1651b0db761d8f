from uuid import UUID, uuid4

from rest_framework.status import HTTP_201_CREATED

from demo_files import get_row_timestamp, read_csv_rows, read_json_rows
from tagtrail.accounts.models import User
from tagtrail.incidents.services import create_incident
from tagtrail.organisations.models import Unit
from tagtrail.records.api.upsert import build_upsert_write, run_upsert_writes
from tagtrail.records.services.record import assign_unit

VITAL_COLUMNS = ("hr", "rr", "sbp", "dbp", "spo2", "gcs")


def create_incidents() -> None:
    for row in read_json_rows("demo-data/incidents.json"):
        incident = create_incident(
            user=User.objects.get(username=row["createdBy"]),
            incident_id=uuid4(),
            name=row["name"],
            incident_type=row["type"],
            location_text=row["locationText"],
            started_at=get_row_timestamp(row),
        )
        if "recordsFile" in row:
            for record_row in read_csv_rows(f"demo-data/{row['recordsFile']}"):
                _load_record(incident.id, record_row)


def _load_record(incident_id: UUID, row: dict[str, str]) -> None:
    user = User.objects.get(username=row["createdBy"])
    record_id = _create_record(user, incident_id, row)
    if "unit" in row:
        assign_unit(user=user, record_id=record_id, unit_id=Unit.objects.get(name=row["unit"]).id)


def _create_record(user: User, incident_id: UUID, row: dict[str, str]) -> UUID:
    """Create the record as an upload does, so that `row` passes the API's validation."""
    record_id = uuid4()
    payload = {
        **row,
        "id": str(record_id),
        "incidentId": str(incident_id),
        "version": 0,
        "vitals": {column: row.get(column) for column in VITAL_COLUMNS},
        "updatedAt": get_row_timestamp(row).isoformat(),
    }
    [result] = run_upsert_writes(user, [build_upsert_write(key=None, record=payload)])
    if result.status != HTTP_201_CREATED:
        raise ValueError(f"Demo record {row} was refused: {result.body}")
    return record_id
