from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from django.utils import timezone

from demo_files import read_json_rows
from tagtrail.accounts.models import User
from tagtrail.records.api.assessment_serializers import AssessmentCreationSerializer
from tagtrail.records.models import TrackingRecord
from tagtrail.records.services.assessment import create_assessment


def create_assessments() -> None:
    for row in read_json_rows("demo-data/assessments.json"):
        create_assessment(
            user=User.objects.get(username=row["createdBy"]),
            record_id=TrackingRecord.objects.filter(tag_number=row["tagNumber"]).earliest("created_at").id,
            **AssessmentCreationSerializer().run_validation(_build_payload(row, timezone.now())),
        )


def _build_payload(row: dict[str, Any], now: datetime) -> dict[str, Any]:
    payload = {**row, "id": uuid4(), "createdAt": now - timedelta(minutes=row["minutesAgo"])}
    if "onsetMinutesAgo" in row:
        payload["onsetTime"] = now - timedelta(minutes=row["onsetMinutesAgo"])
    if "ecgMinutesAgo" in row:
        payload["answers"] = {**row["answers"], "ecgTime": now - timedelta(minutes=row["ecgMinutesAgo"])}
    return payload
