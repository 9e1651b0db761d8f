"""Builds unsaved records and their histories from a seeded random generator."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from random import Random

from tagtrail.accounts.models import User
from tagtrail.incidents.models import Incident
from tagtrail.organisations.models import Unit
from tagtrail.records.models import (
    Assessment,
    AssessmentType,
    Notification,
    NotificationStatus,
    Observation,
    RecordKind,
    RecordStatus,
    StatusEvent,
    TrackingRecord,
    Triage,
)

# Each record reserves one revision per status, so that its status events precede its own revision.
REVISIONS_PER_RECORD = len(RecordStatus)
REGISTRATION_PERIOD = timedelta(hours=2)
TRANSITION_INTERVAL = timedelta(minutes=5)
KIND_WEIGHTS = {"patient": 80, "person": 14, "pet": 3, "property": 3}
TRIAGE_WEIGHTS = {"immediate": 15, "delayed": 25, "minor": 50, "expectant": 2, "deceased": 3, "none": 5}
STATUS_WEIGHTS = {
    "registered": 35,
    "awaiting_transport": 10,
    "in_transport": 10,
    "arrived": 5,
    "received": 20,
    "discharged": 20,
}
FIRST_NAMES = ("Ana", "Omar", "Mei", "Tom", "Zoë", "Sam", "Ruth", "Victor", "Priya", "José", "Chloe", "Kwame")
LAST_NAME_PREFIXES = ("Lar", "Oka", "Pet", "Had", "Rey", "Whit", "Mend", "Nov", "Del", "Lind", "Far", "Quin", "Ost")
LAST_NAME_SUFFIXES = ("sen", "for", "rov", "dad", "es", "aker", "ez", "ak", "gado", "qvist", "ouk", "ton", "ley")
COMPLAINTS = ("Head injury", "Chest pain", "Open fracture, left leg", "Smoke inhalation", "Burns to both arms")
NOTES = ("", "", "Tourniquet applied on scene.", "Allergic to penicillin. Travelling with two children.")
DISPOSITIONS = ("treated_released", "admitted", "sent_home", "transferred")
VITAL_RANGES = {"hr": (50, 150), "rr": (10, 34), "sbp": (90, 170), "dbp": (45, 89), "spo2": (85, 100), "gcs": (3, 15)}


@dataclass(frozen=True)
class RecordGenerator:
    random: Random
    incident: Incident
    responder: User
    receivers: list[User]
    units: list[Unit]

    def build_record(self, index: int) -> TrackingRecord:
        created_at = self.incident.started_at + self.random.random() * REGISTRATION_PERIOD
        record = TrackingRecord(
            incident=self.incident,
            kind=self._choose_weighted(KIND_WEIGHTS),
            tag_number=f"G-{index + 1:05}",
            first_name=self.random.choice(FIRST_NAMES),
            last_name=self.random.choice(LAST_NAME_PREFIXES) + self.random.choice(LAST_NAME_SUFFIXES),
            dob=date(1940, 1, 1) + timedelta(days=self.random.randrange(80 * 365)),
            sex=self.random.choice("mf"),
            notes=self.random.choice(NOTES),
            created_by=self.responder,
            created_at=created_at,
            updated_by=self.responder,
            updated_at=created_at,
            revision=(index + 1) * REVISIONS_PER_RECORD,
        )
        if record.kind == RecordKind.PATIENT:
            record.triage = self._choose_weighted(TRIAGE_WEIGHTS)
            record.status = self._choose_weighted(STATUS_WEIGHTS)
            record.chief_complaint = self.random.choice(COMPLAINTS)
            record.vitals = {name: self.random.randint(*bounds) for name, bounds in VITAL_RANGES.items()}
            record.vitals_updated_at = created_at
        if record.status != RecordStatus.REGISTERED:
            record.unit = self.random.choice(self.units)
            record.destination_facility_id = self.random.choice(self.receivers).facility_id
            record.assignment_history = list(filter(None, [record.unit_id, record.destination_facility_id]))
            record.handover_revision = record.revision
        return record

    def build_observation(self, record: TrackingRecord) -> Observation:
        return Observation(
            record=record,
            triage=record.triage,
            vitals=record.vitals,
            created_by=self.responder,
            observed_at=record.created_at,
            version=record.version,
        )

    def build_assessments(self, record: TrackingRecord) -> list[Assessment]:
        if record.triage != Triage.IMMEDIATE:
            return []
        answers = {name: self.random.randint(0, 1) for name in ("facialDroop", "armDrift", "speech")}
        assessment = Assessment(
            record=record,
            type=AssessmentType.STROKE,
            answers=answers,
            onset_time=self.incident.started_at,
            positive=any(answers.values()),
            created_by=self.responder,
            created_at=record.created_at,
        )
        return [assessment]

    def build_status_events(self, record: TrackingRecord) -> list[StatusEvent]:
        statuses = RecordStatus.values[: RecordStatus.values.index(record.status) + 1]
        return [
            StatusEvent(
                record=record,
                from_status=from_status,
                to_status=to_status,
                facility_id=record.destination_facility_id,
                unit_id=record.unit_id,
                disposition=self.random.choice(DISPOSITIONS) if to_status == RecordStatus.DISCHARGED else None,
                created_by=self.responder,
                occurred_at=record.created_at + number * TRANSITION_INTERVAL,
                revision=record.revision - REVISIONS_PER_RECORD + number,
            )
            for number, (from_status, to_status) in enumerate(pairwise(statuses), start=1)
        ]

    def build_notification(self, record: TrackingRecord, assessments: list[Assessment]) -> Notification:
        """Build the notification of a `record` with a destination. It is confirmed once transport has started."""
        sent_at = record.created_at + TRANSITION_INTERVAL
        receiver = next(user for user in self.receivers if user.facility_id == record.destination_facility_id)
        notification = Notification(
            record=record,
            facility_id=str(receiver.facility_id),
            unit_id=record.unit_id,
            eta_minutes=self.random.randint(5, 45),
            assessment_ids=[assessment.id for assessment in assessments],
            triage=record.triage,
            sent_by=self.responder,
            sent_at=sent_at,
            delivered_at=sent_at,
        )
        if record.status != RecordStatus.AWAITING_TRANSPORT:
            notification.status = NotificationStatus.CONFIRMED
            notification.replied_by = receiver
            notification.replied_at = sent_at + timedelta(minutes=1)
        return notification

    def _choose_weighted(self, weights: dict[str, int]) -> str:
        return self.random.choices(list(weights), list(weights.values()))[0]
