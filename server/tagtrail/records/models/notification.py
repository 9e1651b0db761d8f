# ruff: noqa: DJ001 (the API represents a missing reply or cancellation reason as null)
import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.organisations.models import Facility, Unit
from tagtrail.records.models.record import TrackingRecord, Triage


class NotificationStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DIVERTED = "diverted"
    CANCELLED = "cancelled"


class CancellationReason(models.TextChoices):
    RESENT = "resent"
    REDIRECTED = "redirected"
    ARRIVED_ELSEWHERE = "arrived_elsewhere"
    SUPERSEDED = "superseded"
    CORRECTED = "corrected"


OPEN_NOTIFICATION_STATUSES = (NotificationStatus.PENDING, NotificationStatus.CONFIRMED)


class Notification(models.Model):
    """Announces an incoming patient to a facility, and holds the facility's reply."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    record = models.ForeignKey(TrackingRecord, models.PROTECT, related_name="notifications")
    facility = models.ForeignKey(Facility, models.PROTECT, related_name="notifications")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, blank=True, related_name="+")
    eta_minutes = models.PositiveSmallIntegerField()
    # An array saves the feed a query. Assessments are never deleted, so no id can dangle.
    assessment_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    # The triage that the sender saw, which can differ from the record's.
    triage = models.CharField(max_length=16, choices=Triage)
    status = models.CharField(max_length=16, choices=NotificationStatus, default=NotificationStatus.PENDING)

    sent_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # sent_at is the device's time and delivered_at the server's.
    sent_at = models.DateTimeField(default=timezone.now)
    delivered_at = models.DateTimeField(default=timezone.now)
    reminder_sent_at = models.DateTimeField(null=True, blank=True)

    reply = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)
    replied_by = models.ForeignKey(User, models.PROTECT, null=True, blank=True, related_name="+")
    replied_at = models.DateTimeField(null=True, blank=True)
    # Orders the reply among the record's status events.
    reply_revision = models.PositiveBigIntegerField(default=0)

    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancellation_reason = models.CharField(max_length=32, choices=CancellationReason, null=True, blank=True)

    class Meta:
        ordering = ["sent_at", "delivered_at"]
        constraints = [
            models.UniqueConstraint(
                fields=["record"], condition=Q(status__in=OPEN_NOTIFICATION_STATUSES), name="unique_open_notification"
            ),
            models.CheckConstraint(
                condition=~Q(status=NotificationStatus.DIVERTED) | Q(reply__isnull=False), name="diversion_has_reason"
            ),
            models.CheckConstraint(
                condition=~Q(status=NotificationStatus.CANCELLED)
                | Q(cancelled_at__isnull=False, cancellation_reason__isnull=False),
                name="cancellation_has_time_and_reason",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
