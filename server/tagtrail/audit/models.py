import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.db import models


class AuditAction(models.TextChoices):
    SIGNED_IN = "signed_in"
    SIGNED_OUT = "signed_out"
    SIGN_IN_FAILED = "sign_in_failed"
    RECORD_READ = "record_read"
    RECORD_CREATED = "record_created"
    RECORD_UPDATED = "record_updated"
    RECORD_DELETED = "record_deleted"
    RECORD_RESTORED = "record_restored"
    UNIT_ASSIGNED = "unit_assigned"
    STATUS_CHANGED = "status_changed"
    NOTIFICATION_SENT = "notification_sent"
    NOTIFICATION_CONFIRMED = "notification_confirmed"
    NOTIFICATION_DIVERTED = "notification_diverted"
    NOTIFICATION_READ = "notification_read"
    ASSESSMENT_CREATED = "assessment_created"
    PHOTO_CREATED = "photo_created"
    PHOTO_READ = "photo_read"
    INCIDENT_CREATED = "incident_created"
    INCIDENT_CLOSED = "incident_closed"
    INCIDENT_REOPENED = "incident_reopened"


class AuditEvent(models.Model):
    """An append-only log entry. It holds plain ids, not foreign keys, so it outlives the rows that it names."""

    created_at = models.DateTimeField(auto_now_add=True)
    action = models.CharField(max_length=32, choices=AuditAction.choices)
    # Both ids are null for a failed sign-in that matches no user.
    user_id = models.UUIDField(null=True)
    organisation_id = models.UUIDField(null=True)
    incident_id = models.UUIDField(null=True)
    record_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        indexes = [models.Index(fields=["organisation_id", "created_at"], name="audit_organisation_created_at")]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]

    def __str__(self) -> str:
        return f"{self.action} by user {self.user_id}"
