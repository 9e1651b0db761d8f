# ruff: noqa: DJ001 (the API represents an unknown name, tag or address as null)
import uuid
from collections.abc import Sequence
from typing import TYPE_CHECKING

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.core.limits import MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH, MAX_TAG_LENGTH, MAX_TEXT_LENGTH
from tagtrail.incidents.models import Incident
from tagtrail.organisations.models import Facility, Unit
from tagtrail.records.search_expressions import SEARCH_NAME, SEARCH_TAG

if TYPE_CHECKING:
    from tagtrail.records.models import Assessment, Notification, Observation, Photo, StatusEvent


class RecordKind(models.TextChoices):
    PERSON = "person"
    PATIENT = "patient"
    PET = "pet"
    PROPERTY = "property"


class Sex(models.TextChoices):
    MALE = "m"
    FEMALE = "f"
    X = "x"
    UNKNOWN = "unknown"


class Triage(models.TextChoices):
    IMMEDIATE = "immediate"
    DELAYED = "delayed"
    MINOR = "minor"
    EXPECTANT = "expectant"
    DECEASED = "deceased"
    NONE = "none"


class RecordStatus(models.TextChoices):
    REGISTERED = "registered"
    AWAITING_TRANSPORT = "awaiting_transport", "Awaiting transport"
    IN_TRANSPORT = "in_transport", "In transport"
    ARRIVED = "arrived"
    RECEIVED = "received"
    DISCHARGED = "discharged"


PRE_ARRIVAL_STATUSES = (RecordStatus.REGISTERED, RecordStatus.AWAITING_TRANSPORT, RecordStatus.IN_TRANSPORT)


class TrackingRecord(models.Model):
    """A person, patient, pet or item of property. Phones see only what `save_record_revision` saves."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # The index of unique_record_revision covers lookups by incident.
    incident = models.ForeignKey(Incident, models.PROTECT, related_name="records", db_index=False)

    kind = models.CharField(max_length=16, choices=RecordKind, default=RecordKind.PATIENT)
    tag_number = models.CharField(max_length=MAX_TAG_LENGTH, null=True, blank=True)
    duplicate_tag_number = models.CharField(max_length=MAX_TAG_LENGTH, null=True, blank=True)
    first_name = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)
    last_name = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)
    dob = models.DateField(null=True, blank=True)
    estimated_age = models.PositiveSmallIntegerField(null=True, blank=True)
    sex = models.CharField(max_length=16, choices=Sex, default=Sex.UNKNOWN)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, null=True, blank=True)
    chief_complaint = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    triage = models.CharField(max_length=16, choices=Triage, default=Triage.NONE)
    vitals = models.JSONField(null=True, blank=True)
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    location = models.JSONField(null=True, blank=True)
    # The record of a pet's or an item's owner. Not a foreign key, because that record may upload later.
    owner_id = models.UUIDField(null=True, blank=True, db_index=True)

    status = models.CharField(max_length=32, choices=RecordStatus, default=RecordStatus.REGISTERED)
    destination_facility = models.ForeignKey(Facility, models.PROTECT, null=True, blank=True, related_name="records")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="records")
    # The ids of every current and former unit and destination. The feed reports a removal only to these.
    assignment_history = ArrayField(models.UUIDField(), default=list, blank=True)

    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    updated_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    updated_at = models.DateTimeField(default=timezone.now)
    vitals_updated_at = models.DateTimeField(null=True, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)
    version = models.PositiveIntegerField(default=1)
    revision = models.PositiveBigIntegerField()
    # The revision of the last change to the status, destination, unit or notifications.
    handover_revision = models.PositiveBigIntegerField(default=0)

    # Set by `preload_relations`. Plain lists avoid building two related managers and querysets per record.
    preloaded_assessments: Sequence["Assessment"]
    preloaded_observations: Sequence["Observation"]
    preloaded_photos: Sequence["Photo"]
    preloaded_status_events: Sequence["StatusEvent"]
    preloaded_notifications: Sequence["Notification"]

    class Meta:
        indexes = [
            GinIndex(OpClass(SEARCH_NAME, name="gin_trgm_ops"), name="record_search_name"),
            GinIndex(OpClass(SEARCH_TAG, name="gin_trgm_ops"), name="record_search_tag"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["incident", "revision"], name="unique_record_revision"),
            models.UniqueConstraint(
                fields=["incident", "tag_number"], condition=Q(deleted_at=None), name="unique_record_tag_number"
            ),
            models.CheckConstraint(
                condition=Q(deleted_at=None) | Q(status=RecordStatus.REGISTERED), name="deleted_record_is_registered"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
