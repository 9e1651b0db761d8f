from uuid import UUID, uuid4

from rest_framework.status import is_success

from demo_files import get_row_timestamp, read_csv_rows, read_json_rows
from tagtrail.accounts.models import User
from tagtrail.incidents.services import create_incident
from tagtrail.organisations.models import Unit
from tagtrail.records.api.upsert import build_upsert_write, run_upsert_writes
from tagtrail.records.models import TrackingRecord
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
    record_id = _create_record(incident_id, row)
    if "unit" in row:
        assign_unit(user=user, record_id=record_id, unit_id=Unit.objects.get(name=row["unit"]).id)


def _create_record(incident_id: UUID, row: dict[str, str]) -> UUID:
    """Upload the record with each of its earlier observations, and then with the values of `row`."""
    record_id = uuid4()
    earlier_rows = [
        row | observation_row
        for observation_row in read_csv_rows("demo-data/earlier-observations.csv")
        if observation_row["tagNumber"] == row.get("tagNumber")
    ]
    for version, version_row in enumerate([*earlier_rows, row]):
        _upsert_record(incident_id, record_id, version, version_row)
    return record_id


def _upsert_record(incident_id: UUID, record_id: UUID, version: int, row: dict[str, str]) -> None:
    """Write the record as an upload does, so that `row` passes the API's validation."""
    payload = {
        **row,
        "id": str(record_id),
        "incidentId": str(incident_id),
        "version": version,
        "vitals": {column: row.get(column) for column in VITAL_COLUMNS},
        "updatedAt": get_row_timestamp(row).isoformat(),
    }
    if "ownerTagNumber" in row:
        payload["ownerId"] = str(TrackingRecord.objects.get(incident=incident_id, tag_number=row["ownerTagNumber"]).id)
    user = User.objects.get(username=row["createdBy"])
    [result] = run_upsert_writes(user, [build_upsert_write(key=None, record=payload)])
    if not is_success(result.status):
        raise ValueError(f"Demo record {row} was refused: {result.body}")
