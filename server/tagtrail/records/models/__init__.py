from tagtrail.records.models.assessment import Assessment, AssessmentType
from tagtrail.records.models.photo import Photo
from tagtrail.records.models.record import RecordKind, RecordStatus, Sex, TrackingRecord, Triage

__all__ = ["Assessment", "AssessmentType", "Photo", "RecordKind", "RecordStatus", "Sex", "TrackingRecord", "Triage"]
