import uuid
from typing import Self

import pgtrigger
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.organisations.models import Facility, Unit
from tagtrail.records.models.record import RecordStatus, TrackingRecord

DUPLICATE_DISPOSITION = "duplicate"


class StatusEventQuerySet(models.QuerySet["StatusEvent"]):
    def exclude_voided(self) -> Self:
        return self.filter(correction=None)


class StatusEvent(models.Model):
    """The immutable log entry of one transition."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # The index of unique_status_event_revision covers lookups by record.
    record = models.ForeignKey(TrackingRecord, models.PROTECT, related_name="status_events", db_index=False)
    from_status = models.CharField(max_length=32, choices=RecordStatus)
    to_status = models.CharField(max_length=32, choices=RecordStatus)
    facility = models.ForeignKey(Facility, models.PROTECT, null=True, blank=True, related_name="+")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="+")
    # A code that the app translates, or free text. Null unless to_status is discharged.
    disposition = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)  # noqa: DJ001
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # occurred_at is the device's time and logged_at the server's. Only the revision orders events.
    occurred_at = models.DateTimeField(default=timezone.now)
    logged_at = models.DateTimeField(default=timezone.now)
    revision = models.PositiveBigIntegerField()

    objects = StatusEventQuerySet.as_manager()

    class Meta:
        ordering = ["revision"]
        constraints = [
            models.UniqueConstraint(fields=["record", "revision"], name="unique_status_event_revision"),
            models.CheckConstraint(
                condition=~Q(to_status=RecordStatus.DISCHARGED) | Q(disposition__isnull=False),
                name="discharge_has_disposition",
            ),
        ]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_voided(self) -> bool:
        return hasattr(self, "correction")
