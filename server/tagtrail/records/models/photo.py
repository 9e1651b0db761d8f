import uuid

from django.db import models
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.records.models.record import TrackingRecord


class Photo(models.Model):
    """An immutable photo. `file` and `thumbnail` are JPEG images without metadata."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    record = models.ForeignKey(TrackingRecord, models.PROTECT, related_name="photos")
    caption = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    file = models.FileField(upload_to="photos/%Y/%m")
    thumbnail = models.FileField(upload_to="thumbnails/%Y/%m")
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    taken_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    taken_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["taken_at", "id"]

    def __str__(self) -> str:
        return str(self.id)
