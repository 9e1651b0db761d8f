from tagtrail.records.models.record import RecordKind, RecordStatus, Sex, TrackingRecord, Triage

__all__ = ["RecordKind", "RecordStatus", "Sex", "TrackingRecord", "Triage"]
