"""Inserts a large incident in bulk, because replaying its writes through the services would take minutes."""

from random import Random
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from generated_records import REGISTRATION_PERIOD, REVISIONS_PER_RECORD, TRANSITION_INTERVAL, RecordGenerator
from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.incidents.models import Incident
from tagtrail.incidents.services import allocate_revisions, create_incident
from tagtrail.records.models import Assessment, Notification, Observation, RecordStatus, StatusEvent, TrackingRecord
from tagtrail.records.services.capacity import set_capacity

RECEIVER_USERNAMES = ("receiver", "receiver2", "receiver3")


@transaction.atomic
def create_generated_incident(*, record_count: int, seed: int) -> Incident:
    responder = User.objects.get(username="responder")
    incident = create_incident(
        user=User.objects.get(username="supervisor"),
        incident_id=uuid4(),
        name=f"Exercise with {record_count:,} records",
        incident_type="mci",
        location_text="County fairground",
        started_at=timezone.now() - REGISTRATION_PERIOD - len(RecordStatus) * TRANSITION_INTERVAL,
    )
    generator = RecordGenerator(
        random=Random(seed),  # noqa: S311 (the data must be reproducible)
        incident=incident,
        responder=responder,
        receivers=[User.objects.get(username=username) for username in RECEIVER_USERNAMES],
        units=list(responder.organisation.units.order_by("name")),
    )
    records = TrackingRecord.objects.bulk_create(map(generator.build_record, range(record_count)))
    _create_histories(generator, records)
    allocate_revisions(incident, record_count * REVISIONS_PER_RECORD)
    for receiver in generator.receivers:
        set_capacity(user=receiver, incident_id=incident.id, immediate=20, delayed=50, minor=200)
    return incident


def _create_histories(generator: RecordGenerator, records: list[TrackingRecord]) -> None:
    assessments = {record.id: generator.build_assessments(record) for record in records}
    Assessment.objects.bulk_create(assessment for group in assessments.values() for assessment in group)
    Observation.objects.bulk_create(generator.build_observation(record) for record in records if record.vitals)
    StatusEvent.objects.bulk_create(event for record in records for event in generator.build_status_events(record))
    Notification.objects.bulk_create(
        generator.build_notification(record, assessments[record.id])
        for record in records
        if record.destination_facility_id
    )
    AuditEvent.objects.bulk_create(
        AuditEvent(
            action=AuditAction.RECORD_CREATED,
            user_id=generator.responder.id,
            organisation_id=generator.responder.organisation_id,
            incident_id=record.incident_id,
            record_ids=[record.id],
        )
        for record in records
    )
