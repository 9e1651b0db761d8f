import uuid

from django.db import models

from tagtrail.accounts.models import User
from tagtrail.core.limits import MAX_TAG_LENGTH, MAX_TEXT_LENGTH
from tagtrail.organisations.models import Facility, Organisation

CAPACITY_CATEGORIES = ("immediate", "delayed", "minor")


class IncidentType(models.TextChoices):
    MCI = "mci", "Mass casualty"
    EVACUATION = "evacuation"
    EVENT = "event"
    CLINIC = "clinic"
    OTHER = "other"


class IncidentStatus(models.TextChoices):
    ACTIVE = "active"
    CLOSED = "closed"


class Incident(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(Organisation, models.PROTECT, related_name="owned_incidents")
    participants = models.ManyToManyField(Organisation, related_name="incidents")
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    type = models.CharField(max_length=16, choices=IncidentType)
    location_text = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=IncidentStatus, default=IncidentStatus.ACTIVE)
    started_at = models.DateTimeField()
    closed_at = models.DateTimeField(null=True, blank=True)
    # Incremented only under this row's lock, so revision order is commit order. A sequence or a
    # timestamp would let the record feed skip a transaction that commits late.
    revision = models.PositiveBigIntegerField(default=0)
    # The revisions of the last change to a capacity or its load, and to an arrival report. 0 if there is none.
    capacity_revision = models.PositiveBigIntegerField(default=0)
    arrival_report_revision = models.PositiveBigIntegerField(default=0)

    # Set by `preload_facility_statements`.
    preloaded_capacities: list["FacilityCapacity"]
    preloaded_arrival_reports: list["ArrivalReport"]

    def __str__(self) -> str:
        return self.name


class FacilityCapacity(models.Model):
    """The total number of patients per triage category that a facility can take from one incident."""

    id = models.BigAutoField(primary_key=True)
    # The index of unique_facility_capacity covers lookups by incident.
    incident = models.ForeignKey(Incident, models.PROTECT, related_name="capacities", db_index=False)
    facility = models.ForeignKey(Facility, models.PROTECT, related_name="+")
    immediate = models.PositiveSmallIntegerField()
    delayed = models.PositiveSmallIntegerField()
    minor = models.PositiveSmallIntegerField()
    # People with this destination, keyed by CAPACITY_CATEGORIES. Writes maintain it, so that no read counts records.
    load = models.JSONField()
    stated_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    stated_at = models.DateTimeField()

    class Meta:
        ordering = ["id"]
        constraints = [models.UniqueConstraint(fields=["incident", "facility"], name="unique_facility_capacity")]

    def __str__(self) -> str:
        return f"{self.facility_id} in incident {self.incident_id}"


class ArrivalReportStatus(models.TextChoices):
    OPEN = "open"
    CONFIRMED = "confirmed"
    DISMISSED = "dismissed"


class ArrivalReport(models.Model):
    """A tag that reached a facility unannounced. It references no record, so it cannot reveal one."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    incident = models.ForeignKey(Incident, models.PROTECT, related_name="arrival_reports")
    facility = models.ForeignKey(Facility, models.PROTECT, related_name="+")
    tag_number = models.CharField(max_length=MAX_TAG_LENGTH)
    status = models.CharField(max_length=16, choices=ArrivalReportStatus, default=ArrivalReportStatus.OPEN)
    reported_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    reported_at = models.DateTimeField()

    class Meta:
        ordering = ["reported_at", "id"]

    def __str__(self) -> str:
        return str(self.id)
