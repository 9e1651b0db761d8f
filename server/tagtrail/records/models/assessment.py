import uuid

from django.db import models
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.records.models.record import TrackingRecord


class AssessmentType(models.TextChoices):
    STEMI = "stemi", "STEMI"
    STROKE = "stroke"
    TRAUMA = "trauma"


class Assessment(models.Model):
    """An immutable checklist. `assessment_rules.get_assessment_result` gives the result to display."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    record = models.ForeignKey(TrackingRecord, models.PROTECT, related_name="assessments")
    type = models.CharField(max_length=16, choices=AssessmentType)
    # Keyed as in the API. An unanswered question has no key.
    answers = models.JSONField(default=dict, blank=True)
    onset_time = models.DateTimeField(null=True, blank=True)
    positive = models.BooleanField()
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at", "id"]

    def __str__(self) -> str:
        return str(self.id)
