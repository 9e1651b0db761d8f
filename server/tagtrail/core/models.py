from django.db import models
from rest_framework.utils.encoders import JSONEncoder

from tagtrail.core.limits import MAX_IDEMPOTENCY_KEY_LENGTH


class IdempotencyResult(models.Model):
    """The response to a successful write, kept so that a retry gets the same answer."""

    id = models.BigAutoField(primary_key=True)
    user_id = models.UUIDField()
    key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    fingerprint = models.CharField(max_length=64)
    # Null only inside the transaction that has reserved the key.
    status = models.PositiveSmallIntegerField(null=True)
    body = models.JSONField(null=True, encoder=JSONEncoder)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user_id", "key"], name="unique_idempotency_key"),)

    def __str__(self) -> str:
        return self.key
