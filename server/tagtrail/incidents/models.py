import uuid

from django.db import models

from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.organisations.models import Organisation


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

    def __str__(self) -> str:
        return self.name
