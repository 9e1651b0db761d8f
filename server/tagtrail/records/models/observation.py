import pgtrigger
from django.db import models

from tagtrail.accounts.models import User
from tagtrail.records.models.record import TrackingRecord, Triage


class Observation(models.Model):
    """A record's triage and vitals after its creation, or after an edit that changed either."""

    id = models.BigAutoField(primary_key=True)
    # The index of unique_observation_version covers lookups by record.
    record = models.ForeignKey(TrackingRecord, models.PROTECT, related_name="observations", db_index=False)
    triage = models.CharField(max_length=16, choices=Triage)
    vitals = models.JSONField(null=True, blank=True)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # observed_at is the device's time, so only the record's version orders observations.
    observed_at = models.DateTimeField()
    version = models.PositiveIntegerField()

    class Meta:
        ordering = ["version"]
        constraints = [models.UniqueConstraint(fields=["record", "version"], name="unique_observation_version")]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]

    def __str__(self) -> str:
        return f"{self.record_id} at version {self.version}"
