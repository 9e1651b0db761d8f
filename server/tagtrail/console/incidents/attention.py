"""The records for which a supervisor has to act."""

from django.db import models
from django.db.models import Q
from django.utils import timezone

from tagtrail.records.models import PRE_ARRIVAL_STATUSES, Notification, NotificationStatus, RecordStatus
from tagtrail.records.services.reminder import REPLY_TIMEOUT


class AttentionReason(models.TextChoices):
    NO_DESTINATION = "no_destination", "Diverted, no destination"
    NO_RESPONSE = "no_response", "No response"
    POSSIBLE_DUPLICATE = "possible_duplicate", "Possible duplicate"


def build_attention_filters() -> dict[AttentionReason, Q]:
    """Return the record filter of each reason, most urgent first."""
    unanswered_notifications = Notification.objects.filter(
        status=NotificationStatus.PENDING, delivered_at__lte=timezone.now() - REPLY_TIMEOUT
    )
    return {
        AttentionReason.NO_DESTINATION: Q(
            status__in=[RecordStatus.AWAITING_TRANSPORT, RecordStatus.IN_TRANSPORT], destination_facility=None
        ),
        AttentionReason.NO_RESPONSE: Q(
            status__in=PRE_ARRIVAL_STATUSES, id__in=unanswered_notifications.values("record_id")
        ),
        AttentionReason.POSSIBLE_DUPLICATE: Q(duplicate_tag_number__isnull=False),
    }
