from tagtrail.records.models.assessment import Assessment, AssessmentType
from tagtrail.records.models.correction import Correction
from tagtrail.records.models.notification import (
    OPEN_NOTIFICATION_STATUSES,
    CancellationReason,
    Notification,
    NotificationStatus,
)
from tagtrail.records.models.observation import Observation
from tagtrail.records.models.photo import Photo
from tagtrail.records.models.record import PRE_ARRIVAL_STATUSES, RecordKind, RecordStatus, Sex, TrackingRecord, Triage
from tagtrail.records.models.status_event import DUPLICATE_DISPOSITION, StatusEvent

__all__ = [
    "DUPLICATE_DISPOSITION",
    "OPEN_NOTIFICATION_STATUSES",
    "PRE_ARRIVAL_STATUSES",
    "Assessment",
    "AssessmentType",
    "CancellationReason",
    "Correction",
    "Notification",
    "NotificationStatus",
    "Observation",
    "Photo",
    "RecordKind",
    "RecordStatus",
    "Sex",
    "StatusEvent",
    "TrackingRecord",
    "Triage",
]
