from uuid import uuid4

from demo_files import get_row_timestamp, read_csv_rows
from tagtrail.accounts.models import User
from tagtrail.incidents.models import CAPACITY_CATEGORIES, Incident
from tagtrail.records.services.arrival_report import create_arrival_report
from tagtrail.records.services.capacity import set_capacity


def create_capacities() -> None:
    for row in read_csv_rows("demo-data/capacities.csv"):
        set_capacity(
            user=User.objects.get(username=row["createdBy"]),
            incident_id=Incident.objects.get(name=row["incident"]).id,
            stated_at=get_row_timestamp(row),
            **{category: int(row[category]) for category in CAPACITY_CATEGORIES},
        )


def create_arrival_reports() -> None:
    for row in read_csv_rows("demo-data/arrival-reports.csv"):
        create_arrival_report(
            user=User.objects.get(username=row["createdBy"]),
            incident_id=Incident.objects.get(name=row["incident"]).id,
            report_id=uuid4(),
            tag_number=row["tagNumber"],
            reported_at=get_row_timestamp(row),
        )
