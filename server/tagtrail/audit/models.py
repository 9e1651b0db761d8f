import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models


class AuditAction(models.TextChoices):
    SIGNED_IN = "signed_in"
    SIGNED_OUT = "signed_out"
    SIGN_IN_FAILED = "sign_in_failed", "Sign-in failed"
    RECORD_READ = "record_read"
    RECORD_CREATED = "record_created"
    RECORD_UPDATED = "record_updated"
    RECORD_DELETED = "record_deleted"
    RECORD_RESTORED = "record_restored"
    UNIT_ASSIGNED = "unit_assigned"
    STATUS_CHANGED = "status_changed"
    STATUS_EVENT_VOIDED = "status_event_voided"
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
    INCIDENT_EXPORTED = "incident_exported"
    PERSON_SEARCHED = "person_searched"
    DIVERSION_CHANGED = "diversion_changed"
    CAPACITY_STATED = "capacity_stated"
    ARRIVAL_REPORTED = "arrival_reported"
    ARRIVAL_CONFIRMED = "arrival_confirmed"
    ARRIVAL_DISMISSED = "arrival_dismissed"
    ADMINISTRATION_CHANGED = "administration_changed"
    SESSION_REVOKED = "session_revoked"


class AuditEvent(models.Model):
    """An append-only log entry. It holds plain ids, not foreign keys, so it outlives the rows that it names."""

    created_at = models.DateTimeField(auto_now_add=True)
    action = models.CharField(max_length=32, choices=AuditAction.choices)
    # Both ids are null for a failed sign-in that matches no user.
    user_id = models.UUIDField(null=True)
    organisation_id = models.UUIDField(null=True)
    incident_id = models.UUIDField(null=True)
    record_ids = ArrayField(models.UUIDField(), default=list)
    # Describes an administrative change or an export format. It must hold no patient data.
    detail = models.TextField(blank=True, db_default="")

    class Meta:
        indexes = [
            models.Index(fields=["organisation_id", "created_at"], name="audit_organisation_created_at"),
            models.Index(fields=["incident_id", "created_at"], name="audit_incident_created_at"),
            models.Index(fields=["user_id", "created_at"], name="audit_user_created_at"),
            models.Index(fields=["action", "created_at"], name="audit_action_created_at"),
            GinIndex(fields=["record_ids"], name="audit_record_ids"),
        ]
        triggers = [
            pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete),
            # Protect does not support TRUNCATE.
            pgtrigger.Trigger(
                name="no_truncate",
                when=pgtrigger.Before,
                operation=pgtrigger.Truncate,
                level=pgtrigger.Statement,
                func="RAISE EXCEPTION 'Cannot truncate table %', TG_TABLE_NAME;",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.action} by user {self.user_id}"
