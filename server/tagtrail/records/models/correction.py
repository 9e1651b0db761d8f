import pgtrigger
from django.db import models
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.records.models.status_event import StatusEvent


class Correction(models.Model):
    """Voids a status event, which stays in the history and no longer counts."""

    status_event = models.OneToOneField(StatusEvent, models.PROTECT, primary_key=True, related_name="correction")
    reason = models.CharField(max_length=MAX_TEXT_LENGTH)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.CheckConstraint(condition=~models.Q(reason=""), name="correction_has_reason")]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]

    def __str__(self) -> str:
        return str(self.status_event_id)
