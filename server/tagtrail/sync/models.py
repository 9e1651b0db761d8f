from django.db import models


class ServerEpoch(models.Model):
    """One row per restore from a backup. Only cursors that carry the latest `token` are valid."""

    id = models.BigAutoField(primary_key=True)
    # Random, because a restore would roll a counter back to a value that phones have already seen.
    token = models.CharField(max_length=8)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.token
